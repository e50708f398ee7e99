"""Fills a development database with the school of dev/school.json."""

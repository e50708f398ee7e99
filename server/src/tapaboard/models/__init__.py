"""The database tables. Write `models.Bus` where an API schema has the same name."""

from tapaboard.models.base import Base
from tapaboard.models.buses import Assignment, Bus
from tapaboard.models.cards import Card, CardLink
from tapaboard.models.imports import ImportJob
from tapaboard.models.scans import Scan, TripCompletion
from tapaboard.models.school_settings import SchoolSettings
from tapaboard.models.staff import Staff, StaffSession
from tapaboard.models.students import BusMembership, InactivePeriod, Student

__all__ = [
    "Assignment",
    "Base",
    "Bus",
    "BusMembership",
    "Card",
    "CardLink",
    "ImportJob",
    "InactivePeriod",
    "Scan",
    "SchoolSettings",
    "Staff",
    "StaffSession",
    "Student",
    "TripCompletion",
]

"""Temporary databases on the PostgreSQL server that DATABASE_URL points to."""

import asyncio
import os
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

from tapaboard.migrations import migrate_database

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost:5432/postgres")


def build_database_url(name):
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


async def execute_sql(statement, database_url=None):
    """Execute `statement`, by default in the maintenance database."""
    connection = await asyncpg.connect(database_url or build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_empty_database():
    name = f"tapaboard_test_{uuid4().hex}"
    await execute_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        yield build_database_url(name)
    finally:
        await execute_sql(f"DROP DATABASE {name} WITH (FORCE)")


@asynccontextmanager
async def create_migrated_database():
    async with create_empty_database() as url:
        await asyncio.to_thread(migrate_database, url)
        yield url

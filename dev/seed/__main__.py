"""Seeds the migrated database at DATABASE_URL, and prints `seeded` or `skipped`."""

from functools import partial

import typer
from sqlalchemy import Connection, exists, inspect, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from seed.history import extend_history
from seed.records import insert_records
from seed.school_file import read_school
from tapaboard import models
from tapaboard.clock import SchoolClock
from tapaboard.config import Settings
from tapaboard.database import run_transaction

TABLES_FILLED_BY_MIGRATIONS = {"alembic_version", models.SchoolSettings.__tablename__}


def has_data(connection: Connection) -> bool:
    """Check every table, including those of other applications."""
    table_names = set(inspect(connection).get_table_names()) - TABLES_FILLED_BY_MIGRATIONS
    return any(connection.scalar(select(exists().select_from(table(name)))) for name in table_names)


async def seed_school(session: AsyncSession, *, clock: SchoolClock) -> bool:
    """Return False, and write nothing, if the database has data and was never seeded."""
    school = read_school()
    if await session.get(models.Staff, school.superadmin_id) is None:
        connection = await session.connection()
        if await connection.run_sync(has_data):
            return False
        await insert_records(session, school, now=clock.get_local_time())
    await extend_history(session, school, clock=clock)
    return True


def main() -> None:
    settings = Settings()
    clock = SchoolClock(settings.school_timezone)
    is_seeded = run_transaction(str(settings.database_url), partial(seed_school, clock=clock))
    typer.echo("seeded" if is_seeded else "skipped")


if __name__ == "__main__":
    main()

"""Alembic migrations. They ship inside the package, so `tapaboard migrate` needs no checkout."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.ext.asyncio import AsyncSession


def build_alembic_config(database_url: str | None = None) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "tapaboard:migrations")
    return config


def migrate_database(database_url: str) -> None:
    """Apply every pending migration in one transaction."""
    command.upgrade(build_alembic_config(database_url), "head")


async def is_schema_current(session: AsyncSession) -> bool:
    connection = await session.connection()
    revision = await connection.run_sync(
        lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
    )
    return revision == ScriptDirectory.from_config(build_alembic_config()).get_current_head()

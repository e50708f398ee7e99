from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from tapaboard.models import Base

SELECT_DEFINITIONS = text("""
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = current_schema()::regnamespace AND conname NOT LIKE 'alembic%'
    UNION ALL
    SELECT replace(indexdef, schemaname || '.', '') FROM pg_indexes
    WHERE schemaname = current_schema() AND indexname NOT LIKE 'alembic%'
""")


async def test_every_model_change_has_a_migration(database):
    def compare_models(session):
        options = {"compare_server_default": True}
        context = MigrationContext.configure(session.connection(), opts=options)
        return compare_metadata(context, Base.metadata)

    async with database.open_session() as session:
        assert await session.run_sync(compare_models) == []


async def test_migrations_create_the_constraints_and_indexes_of_the_models(database):
    """Alembic compares neither the conditions of partial indexes nor exclusion constraints."""
    async with database.open_session() as session:
        migrated = set(await session.scalars(SELECT_DEFINITIONS))

        await session.execute(text("CREATE SCHEMA from_models"))
        await session.execute(text("SET LOCAL search_path = from_models, public"))
        connection = await session.connection()
        await connection.run_sync(Base.metadata.create_all, checkfirst=False)

        assert set(await session.scalars(SELECT_DEFINITIONS)) == migrated

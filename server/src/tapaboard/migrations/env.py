"""The script that Alembic runs for every command."""

from alembic import context
from sqlalchemy.orm import Session

from tapaboard.config import DatabaseSettings
from tapaboard.database import run_transaction
from tapaboard.models import Base


def run_migrations(session: Session) -> None:
    context.configure(
        connection=session.connection(), target_metadata=Base.metadata, compare_server_default=True
    )
    context.run_migrations()


# The `alembic` command, which generates new revisions, passes no attributes.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
run_transaction(str(database_url), lambda session: session.run_sync(run_migrations))

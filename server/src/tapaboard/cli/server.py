"""The commands that prepare, run and describe the server."""

import json
from typing import Annotated

import typer
import uvicorn
from alembic.util import CommandError

from tapaboard.api import Api
from tapaboard.cli.environment import (
    exit_on_database_error,
    exit_with_error,
    load_settings,
    require_current_schema,
)
from tapaboard.config import DatabaseSettings, Settings
from tapaboard.logs import LOG_CONFIG
from tapaboard.migrations import migrate_database

# Longer than the interval between the scans at one stop, which then reuse one connection.
_KEEP_ALIVE_SECONDS = 75
_SHUTDOWN_TIMEOUT_SECONDS = 10


def run_migrations() -> None:
    """Create or upgrade the database schema."""
    settings = load_settings(DatabaseSettings)
    with exit_on_database_error():
        try:
            migrate_database(str(settings.database_url))
        except CommandError as error:
            exit_with_error(f"{error}. The database may belong to a newer version of the server.")
    typer.echo("The database schema is up to date.")


def run_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="More than 1 needs REDIS_URL.")] = 1,
) -> None:
    """Serve the HTTP API and Socket.IO."""
    settings = load_settings(Settings)
    if workers > 1 and settings.redis_url is None:
        exit_with_error(f"REDIS_URL is not set. It is required for --workers {workers}.")
    require_current_schema(str(settings.database_url))
    uvicorn.run(
        "tapaboard.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        server_header=False,
        timeout_keep_alive=_KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=_SHUTDOWN_TIMEOUT_SECONDS,
    )


def export_openapi() -> None:
    """Print the OpenAPI document. Needs no settings."""
    typer.echo(json.dumps(Api().openapi(), indent=2))

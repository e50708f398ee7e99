"""Gives a command its settings and its database, or stops it with a message."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from tapaboard.config import DatabaseSettings
from tapaboard.database import run_transaction
from tapaboard.migrations import is_schema_current

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_error(*messages: str) -> NoReturn:
    for message in messages:
        typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with the name of each missing or invalid variable, and never with its value."""
    try:
        return settings_class()
    except ValidationError as error:
        messages = []
        for detail in error.errors():
            name = str(detail["loc"][0])
            problem = "is not set" if detail["type"] == "missing" else "is invalid"
            expected = settings_class.model_fields[name].description
            messages.append(f"{name.upper()} {problem}. Expected {expected}.")
        exit_with_error(*messages)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except (OSError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        # The first line has no DETAIL, in which PostgreSQL quotes row values.
        reason = str(cause).partition("\n")[0] or type(cause).__name__
        exit_with_error(f"Cannot use the database at DATABASE_URL: {reason}")


def require_current_schema(database_url: str) -> None:
    with exit_on_database_error():
        if not run_transaction(database_url, is_schema_current):
            exit_with_error(
                "The database schema does not match this version. Run `tapaboard migrate`."
            )

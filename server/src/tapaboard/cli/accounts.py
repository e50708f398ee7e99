"""The commands that manage an account when nobody can do so in the app."""

import sys
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.auth.passwords import hash_password
from tapaboard.auth.sessions import revoke_sessions
from tapaboard.cli.environment import (
    exit_on_database_error,
    exit_with_error,
    load_settings,
    require_current_schema,
)
from tapaboard.config import DatabaseSettings
from tapaboard.database import run_transaction
from tapaboard.enums import Role
from tapaboard.fields import Email, NewPassword
from tapaboard.models import Staff
from tapaboard.staff.schemas import DisplayName

EmailOption = Annotated[str, typer.Option(help="The account's email address.")]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from stdin; do not prompt.")
]


def create_superadmin(
    *,
    email: EmailOption,
    name: Annotated[str, typer.Option(help="The name that the app shows.")],
    password_stdin: PasswordStdinOption = False,
) -> None:
    """Create a superadmin, who sets up the rest of the school in the app."""
    email = _validate_input("--email", TypeAdapter(Email), email)
    name = _validate_input("--name", TypeAdapter(DisplayName), name)
    database_url = _load_database_url()
    password = _read_password(from_stdin=password_stdin)

    async def insert_staff(session: AsyncSession) -> None:
        if await _find_staff(session, email) is not None:
            exit_with_error(f"An account with the email {email} already exists.")
        password_hash = await hash_password(password)
        session.add(
            Staff(email=email, display_name=name, role=Role.SUPERADMIN, password_hash=password_hash)
        )

    with exit_on_database_error():
        run_transaction(database_url, insert_staff)
    typer.echo(f"Created the superadmin {email}.")


def reset_password(*, email: EmailOption, password_stdin: PasswordStdinOption = False) -> None:
    """Set an account's password and revoke its sessions."""
    email = _validate_input("--email", TypeAdapter(Email), email)
    database_url = _load_database_url()
    password = _read_password(from_stdin=password_stdin)

    async def update_staff(session: AsyncSession) -> None:
        staff = await _find_staff(session, email)
        if staff is None:
            exit_with_error(f"No account has the email {email}.")
        staff.password_hash = await hash_password(password)
        await revoke_sessions(session, staff_id=staff.id)

    with exit_on_database_error():
        run_transaction(database_url, update_staff)
    typer.echo(f"Changed the password of {email}.")


def _load_database_url() -> str:
    database_url = str(load_settings(DatabaseSettings).database_url)
    require_current_schema(database_url)
    return database_url


async def _find_staff(session: AsyncSession, email: str) -> Staff | None:
    return (await session.scalars(select(Staff).filter_by(email=email))).one_or_none()


def _read_password(*, from_stdin: bool) -> str:
    if from_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return _validate_input("The password", TypeAdapter(NewPassword), password)


def _validate_input(label: str, adapter: TypeAdapter[str], value: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        exit_with_error(f"{label} is invalid: {error.errors()[0]['msg']}.")

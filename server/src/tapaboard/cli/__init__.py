"""The `tapaboard` command."""

import typer

from tapaboard.cli.accounts import create_superadmin, reset_password
from tapaboard.cli.server import export_openapi, run_migrations, run_server

# Typer's own tracebacks can print local variables, which hold secrets.
cli = typer.Typer(
    help="The TapAboard server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.command("migrate")(run_migrations)
cli.command("create-superadmin")(create_superadmin)
cli.command("reset-password")(reset_password)
cli.command("serve")(run_server)
cli.command("export-openapi")(export_openapi)

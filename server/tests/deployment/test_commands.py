import json

import pytest

from tapaboard.models import Staff
from tests.support.clients import get_error
from tests.support.databases import create_empty_database, create_migrated_database, execute_sql

NEW_PASSWORD = "a new passphrase"
CREATE_SUPERADMIN = ("create-superadmin", "--email", "Head@Example.org", "--name", "Pat Head")


@pytest.fixture
async def empty_database_url():
    async with create_empty_database() as url:
        yield url


async def sign_in_with_new_password(client, email):
    return await client.post("/auth/sign-in", json={"email": email, "password": NEW_PASSWORD})


async def test_serve_asks_to_migrate_an_empty_database(run_command, empty_database_url):
    result = await run_command("serve", DATABASE_URL=empty_database_url)

    assert result.exit_code == 1
    assert "tapaboard migrate" in result.stderr


async def test_migrate_prepares_an_empty_database(run_command, empty_database_url):
    await run_command("migrate", DATABASE_URL=empty_database_url)

    result = await run_command(
        *CREATE_SUPERADMIN, "--password-stdin", stdin=NEW_PASSWORD, DATABASE_URL=empty_database_url
    )

    assert result.exit_code == 0


async def test_migrating_again_keeps_the_data(run_command, attendant):
    result = await run_command("migrate")

    assert result.exit_code == 0
    assert (await attendant.get("/me")).status_code == 200


async def test_migrate_refuses_the_database_of_a_newer_version(run_command):
    async with create_migrated_database() as url:
        await execute_sql("UPDATE alembic_version SET version_num = '9999'", url)

        result = await run_command("migrate", DATABASE_URL=url)

    assert result.exit_code == 1
    assert "newer version" in result.stderr


@pytest.mark.parametrize(
    ("options", "stdin"),
    [
        pytest.param(["--password-stdin"], f"{NEW_PASSWORD}\n", id="stdin"),
        pytest.param([], f"{NEW_PASSWORD}\n{NEW_PASSWORD}\n", id="prompt"),
    ],
)
async def test_created_superadmin_can_sign_in(run_command, client, options, stdin):
    await run_command(*CREATE_SUPERADMIN, *options, stdin=stdin)

    response = await sign_in_with_new_password(client, "head@example.org")

    assert response.json()["profile"]["role"] == "superadmin"


async def test_create_superadmin_refuses_a_short_password(run_command, factory):
    result = await run_command(*CREATE_SUPERADMIN, "--password-stdin", stdin="hunter2")

    assert "at least 10 characters" in result.stderr
    assert await factory.count_rows(Staff) == 0


async def test_create_superadmin_refuses_an_existing_email(run_command, factory):
    await factory.create_staff(email="head@example.org")

    result = await run_command(*CREATE_SUPERADMIN, "--password-stdin", stdin=NEW_PASSWORD)

    assert "already exists" in result.stderr
    assert await factory.count_rows(Staff, role="superadmin") == 0


@pytest.fixture
def reset_password(run_command):
    return lambda email: run_command(
        "reset-password", "--email", email, "--password-stdin", stdin=NEW_PASSWORD
    )


async def test_reset_password_sets_the_password(reset_password, client, attendant):
    await reset_password(attendant.staff.email)

    assert (await sign_in_with_new_password(client, attendant.staff.email)).status_code == 200


async def test_reset_password_revokes_the_sessions(reset_password, attendant):
    await reset_password(attendant.staff.email)

    assert get_error(await attendant.get("/me")) == (401, "invalid_token")


async def test_reset_password_reports_an_unknown_email(reset_password):
    result = await reset_password("nobody@example.org")

    assert result.exit_code == 1
    assert "No account has the email nobody@example.org" in result.stderr


async def test_export_openapi_prints_the_served_document_without_settings(run_command, client):
    result = await run_command("export-openapi", DATABASE_URL=None, JWT_SECRET=None)

    assert json.loads(result.stdout) == (await client.get("/openapi.json")).json()

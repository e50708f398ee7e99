import pytest

from tests.support.processes import find_free_port


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET", "SCHOOL_TIMEZONE"])
async def test_missing_setting_stops_the_server_and_is_named(run_command, name):
    result = await run_command("serve", **{name: None})

    assert result.exit_code == 1
    assert f"{name} is not set" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://tapaboard:hunter2@localhost/tapaboard"),
        ("JWT_SECRET", "hunter2".ljust(31, "x")),
        ("SCHOOL_TIMEZONE", "America/hunter2"),
        ("REDIS_URL", "localhost:6379/hunter2"),
        ("ALLOWED_ORIGINS", "https://example.org, hunter2.example.org"),
    ],
)
async def test_invalid_setting_stops_the_server_without_printing_its_value(
    run_command, name, value
):
    result = await run_command("serve", **{name: value})

    assert result.exit_code == 1
    assert f"{name} is invalid" in result.stderr
    assert "hunter2" not in result.output


async def test_more_than_one_worker_needs_redis(run_command):
    result = await run_command("serve", "--workers", "2")

    assert result.exit_code == 1
    assert "REDIS_URL is not set" in result.stderr


@pytest.mark.parametrize("command", ["serve", "migrate"])
async def test_unreachable_database_is_reported_without_its_password(run_command, command):
    database_url = f"postgresql://tapaboard:hunter2@127.0.0.1:{find_free_port()}/tapaboard"

    result = await run_command(command, DATABASE_URL=database_url)

    assert result.exit_code == 1
    assert "Cannot use the database at DATABASE_URL" in result.stderr
    assert "hunter2" not in result.output


async def test_settings_are_read_from_an_env_file(run_command, database_url, tmp_path):
    (tmp_path / ".env").write_text(f"DATABASE_URL={database_url}\n")

    result = await run_command("migrate", DATABASE_URL=None)

    assert result.exit_code == 0

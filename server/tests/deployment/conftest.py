import asyncio

import pytest
from typer.testing import CliRunner

from tapaboard.cli import cli
from tests.support.clients import StaffClient
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.settings import build_environment


@pytest.fixture
def run_command(database_url, tmp_path, monkeypatch):
    """Runs `tapaboard` in this process. Keyword arguments override environment variables."""
    monkeypatch.chdir(tmp_path)  # Away from a developer's .env file.

    async def run_command(*arguments, stdin=None, **variables):
        environment = build_environment(database_url) | variables
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, input=stdin, env=environment, catch_exceptions=False
        )

    return run_command


@pytest.fixture
def connect_user(exit_stack):
    """Returns a client that sends the token of `user` to a server process."""

    def connect_user(user, server):
        client = StaffClient(
            user.staff, user.token, base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False
        )
        exit_stack.push_async_callback(client.aclose)
        return client

    return connect_user

"""Points the shared fixtures at a server process and a PostgreSQL cluster of the test's own."""

import asyncio

import pytest

from tapaboard.database import Database
from tapaboard.migrations import migrate_database
from tests.faults.postgresql_cluster import run_temporary_cluster
from tests.support.polling import TIMEOUT_SECONDS


@pytest.fixture
async def cluster(exit_stack):
    return await exit_stack.enter_async_context(run_temporary_cluster())


@pytest.fixture
async def database_url(cluster):
    await asyncio.to_thread(migrate_database, cluster.url)
    return cluster.url


@pytest.fixture
def database(database_url, exit_stack):
    database = Database(database_url)
    exit_stack.push_async_callback(database.close)
    return database


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
def client_options(server):
    return {"base_url": server.url, "timeout": TIMEOUT_SECONDS, "trust_env": False}

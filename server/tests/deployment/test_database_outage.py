import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import make_url

from tests.factories import build_scan
from tests.support.clients import get_error
from tests.support.databases import execute_sql

UNAVAILABLE = (503, "service_unavailable")


@asynccontextmanager
async def interrupt_database(database_url):
    """Close every connection and refuse new ones, as a restart of PostgreSQL does."""
    name = make_url(database_url).database
    await execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    await execute_sql(
        f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
    )
    try:
        yield
    finally:
        await execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


async def test_health_follows_the_database(client, database_url):
    assert (await client.get("/health")).json() == {"status": "ok"}

    async with interrupt_database(database_url):
        assert get_error(await client.get("/health")) == UNAVAILABLE


async def test_closed_and_refused_connections_both_answer_503(attendant, bus, card, database_url):
    async with interrupt_database(database_url):
        responses = [await attendant.post("/scans", json=build_scan(bus, card)) for _ in range(2)]

    assert [get_error(response) for response in responses] == [UNAVAILABLE, UNAVAILABLE]


async def test_whole_pool_recovers_after_an_outage(client, database_url):
    await asyncio.gather(*(client.get("/health") for _ in range(20)))
    async with interrupt_database(database_url):
        await client.get("/health")

    responses = await asyncio.gather(*(client.get("/health") for _ in range(20)))

    assert {response.status_code for response in responses} == {200}


async def test_socket_is_refused_as_unavailable_during_an_outage(
    attendant, open_socket, database_url
):
    async with interrupt_database(database_url):
        socket = await open_socket({"token": attendant.token})

    assert socket.connect_error["data"]["code"] == "service_unavailable"

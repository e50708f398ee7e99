"""Runs the real application on a migrated database, which is emptied after each test."""

import asyncio
import socket
import sys
from contextlib import AsyncExitStack
from datetime import datetime, time
from zoneinfo import ZoneInfo

import httpx
import pytest
import uvicorn
from sqlalchemy import insert

from tapaboard.clock import SchoolClock
from tapaboard.config import Settings
from tapaboard.enums import Role
from tapaboard.main import create_app
from tapaboard.models import Base, SchoolSettings
from tests.factories import PASSWORD, TODAY, Factory
from tests.support.clients import SocketClient, StaffClient
from tests.support.databases import create_migrated_database
from tests.support.processes import ServerProcess
from tests.support.settings import ALLOWED_ORIGIN, JWT_SECRET, build_environment


class FixedClock(SchoolClock):
    """Stays at `local_time`, so that no test depends on the hour at which it runs."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.timezone = ZoneInfo("UTC")
        self.local_time = datetime.combine(TODAY, time(9), self.timezone)

    def get_local_time(self):
        return self.local_time


@pytest.fixture(scope="session")
async def database_url():
    async with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url):
    settings = Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        school_timezone="UTC",
        redis_url=None,
        allowed_origins=[ALLOWED_ORIGIN],
    )
    app = create_app(settings, FixedClock())
    yield app
    await app.state.resources.database.close()


@pytest.fixture
async def app(shared_app):
    yield shared_app
    resources = shared_app.state.resources
    resources.clock.reset()
    async with resources.database.open_session() as session, session.begin():
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())
        await session.execute(insert(SchoolSettings))


@pytest.fixture(scope="session")
async def server_url(shared_app):
    """The same application on a loopback port, for Socket.IO clients."""
    server = uvicorn.Server(uvicorn.Config(shared_app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve(sockets=[listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
def database(app):
    return app.state.resources.database


@pytest.fixture
def clock(app):
    return app.state.resources.clock


@pytest.fixture
def today():
    return TODAY


@pytest.fixture
def factory(database):
    return Factory(database)


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_process(tmp_path, exit_stack):
    async def start_process(scheme, command, environment=None):
        process = ServerProcess(scheme, command, tmp_path, environment)
        exit_stack.push_async_callback(process.stop)
        await process.start()
        return process

    return start_process


@pytest.fixture
def start_server(start_process, database_url):
    """Starts `tapaboard serve`. Keyword arguments override environment variables."""

    async def start_server(*arguments, **variables):
        environment = build_environment(database_url) | variables
        command = [sys.executable, "-m", "tapaboard", "serve", *arguments]
        return await start_process("http", command, environment)

    return start_server


@pytest.fixture
def client_options(app):
    return {"transport": httpx.ASGITransport(app), "base_url": "http://testserver"}


@pytest.fixture
async def client(client_options):
    """An HTTP client without a token."""
    async with httpx.AsyncClient(**client_options) as client:
        yield client


@pytest.fixture
def sign_in(client, client_options, exit_stack):
    async def sign_in(staff, client_id="phone-1"):
        credentials = {"email": staff.email, "password": PASSWORD, "clientId": client_id}
        response = await client.post("/auth/sign-in", json=credentials)
        token = response.raise_for_status().json()["token"]
        return await exit_stack.enter_async_context(StaffClient(staff, token, **client_options))

    return sign_in


@pytest.fixture
def open_socket(server_url, exit_stack):
    """Attempts a connection with any `auth`; a refusal is in the client's `connect_error`."""

    async def open_socket(auth, *, url=server_url, headers=None):
        socket_client = SocketClient()
        exit_stack.push_async_callback(socket_client.close)
        await socket_client.connect(url, auth, headers)
        return socket_client

    return open_socket


@pytest.fixture
def connect_socket(open_socket):
    async def connect_socket(user, bus=None, **options):
        auth = {"token": user.token, "busId": bus and str(bus.id)}
        socket_client = await open_socket(auth, **options)
        assert socket_client.connect_error is None
        return socket_client

    return connect_socket


@pytest.fixture
async def bus(factory):
    return await factory.create_bus(number="12", route_name="Riverside")


@pytest.fixture
async def attendant(factory, sign_in, bus):
    """A client of an attendant who is assigned to `bus` since the start of the term."""
    staff = await factory.create_staff(Role.ATTENDANT)
    await factory.create_assignment(staff, bus)
    return await sign_in(staff)


@pytest.fixture
async def admin(factory, sign_in):
    return await sign_in(await factory.create_staff(Role.ADMIN))


@pytest.fixture
async def superadmin(factory, sign_in):
    return await sign_in(await factory.create_staff(Role.SUPERADMIN))


@pytest.fixture
async def other_bus(factory):
    return await factory.create_bus(number="7", route_name="Hillside")


@pytest.fixture
async def student(factory, bus):
    return await factory.create_student(bus, full_name="Maya Okafor")


@pytest.fixture
async def card(factory, student):
    """The card that is linked to `student`."""
    return await factory.create_card(student)

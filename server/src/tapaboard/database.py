"""The PostgreSQL connection pool."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Final, TypeVar

from pydantic_core import to_json
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession, create_async_engine

POOL_SIZE = 10
# Shorter than the app's request timeout of 8 s, so that the app receives the 503.
CONNECTION_TIMEOUT_SECONDS = 5
_ISOLATION_LEVEL: Final = "READ COMMITTED"
# Failed connection or login, missing database, exhausted resources, closed database, restart.
_UNAVAILABLE_SQLSTATE_CLASSES = ("08", "28", "3D", "53", "55", "57")

Executor = AsyncConnection | AsyncSession
ResultT = TypeVar("ResultT")


class Database:
    """A fixed pool. Hold one connection or session at a time, or a full pool deadlocks."""

    def __init__(self, url: str) -> None:
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            connect_args={
                # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
                "dsn": url,
                "timeout": CONNECTION_TIMEOUT_SECONDS,
                "server_settings": {
                    # Compiling a query or starting its workers takes longer than it saves.
                    "jit": "off",
                    "max_parallel_workers_per_gather": "0",
                    # The format of a date in an exported file.
                    "DateStyle": "ISO",
                },
            },
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            pool_size=POOL_SIZE,
            max_overflow=0,
            hide_parameters=True,
            json_serializer=lambda value: to_json(value).decode(),
        )
        self._transactional_engine = self.engine.execution_options(isolation_level=_ISOLATION_LEVEL)
        # The pool lets a new request overtake the waiting ones, until some of those time out.
        # A semaphore of the same size serves them in order.
        self._semaphore = asyncio.Semaphore(POOL_SIZE)

    def open_session(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open an ORM session, whose changes are rolled back unless the caller commits."""
        return self._enter_in_order(
            AsyncSession(self._transactional_engine, expire_on_commit=False)
        )

    def open_autocommit_connection(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Open a connection that saves the BEGIN and COMMIT round trips of each statement."""
        return self._enter_in_order(self.engine.connect())

    async def close(self) -> None:
        await self.engine.dispose()

    @asynccontextmanager
    async def _enter_in_order(
        self, context: AbstractAsyncContextManager[ResultT]
    ) -> AsyncIterator[ResultT]:
        async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
            await self._semaphore.acquire()
        try:
            async with context as executor:
                yield executor
        finally:
            self._semaphore.release()


@asynccontextmanager
async def begin_transaction(connection: AsyncConnection) -> AsyncIterator[AsyncSession]:
    """Take `connection` out of autocommit, and commit the session's work when the block ends."""
    await connection.commit()  # Ends SQLAlchemy's implicit transaction; sends nothing.
    await connection.execution_options(isolation_level=_ISOLATION_LEVEL)
    async with AsyncSession(connection) as session, session.begin():
        yield session


def is_database_unavailable(error: BaseException) -> bool:
    """Tell an outage, which a retry can outlast, from a fault in a statement."""
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated or _has_unavailable_sqlstate(error.orig)
    return isinstance(error, OSError) or _has_unavailable_sqlstate(error)


def _has_unavailable_sqlstate(error: BaseException | None) -> bool:
    return (getattr(error, "sqlstate", None) or "").startswith(_UNAVAILABLE_SQLSTATE_CLASSES)


def run_transaction(url: str, operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run and commit `operation` from synchronous code, such as a command."""

    async def run_operation() -> ResultT:
        database = Database(url)
        try:
            async with database.open_session() as session, session.begin():
                return await operation(session)
        finally:
            await database.close()

    return asyncio.run(run_operation())

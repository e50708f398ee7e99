"""Assembles one worker's application from the settings."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI

from tapaboard.api import Api
from tapaboard.auth.rate_limit import PasswordAttemptLimiter
from tapaboard.auth.tokens import TokenCodec
from tapaboard.cards.cache import CardCacheLoader
from tapaboard.clock import SchoolClock
from tapaboard.config import Settings
from tapaboard.database import Database
from tapaboard.dependencies import Resources
from tapaboard.middleware import build_middleware
from tapaboard.realtime.gateway import SocketGateway
from tapaboard.realtime.publisher import Publisher
from tapaboard.realtime.reauthorizer import Reauthorizer
from tapaboard.realtime.server import create_socket_server

# At Python's default, every few large responses trigger a full collection.
_GC_ALLOCATION_THRESHOLD = 10_000


def create_app(settings: Settings | None = None, clock: SchoolClock | None = None) -> FastAPI:
    """By default, read the settings from the environment and the time from the system."""
    settings = settings or Settings()
    clock = clock or SchoolClock(settings.school_timezone)
    redis_url = str(settings.redis_url) if settings.redis_url else None

    database = Database(str(settings.database_url))
    token_codec = TokenCodec(settings.jwt_secret.get_secret_value())
    socket_server = create_socket_server(
        redis_url=redis_url, allowed_origins=settings.allowed_origins
    )
    gateway = SocketGateway(socket_server, database=database, clock=clock, token_codec=token_codec)
    reauthorizer = Reauthorizer(gateway, redis_url=redis_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Otherwise each full garbage collection walks the start-up objects and delays scans.
        gc.freeze()
        gc.set_threshold(_GC_ALLOCATION_THRESHOLD)
        async with reauthorizer.run_background_tasks():
            yield
        await socket_server.shutdown()
        await database.close()

    app = Api(middleware=build_middleware(settings.allowed_origins), lifespan=manage_lifespan)
    app.mount("/socket.io", socketio.ASGIApp(socket_server))
    app.state.resources = Resources(
        database=database,
        clock=clock,
        token_codec=token_codec,
        attempt_limiter=PasswordAttemptLimiter(redis_url),
        publisher=Publisher(socket_server, reauthorizer),
        card_cache_loader=CardCacheLoader(database, clock),
    )
    return app

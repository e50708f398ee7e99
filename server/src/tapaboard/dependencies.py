"""FastAPI dependencies on the resources that `create_app` stores in `app.state`."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.auth.rate_limit import PasswordAttemptLimiter
from tapaboard.auth.tokens import TokenCodec
from tapaboard.cards.cache import CardCacheLoader
from tapaboard.clock import SchoolClock
from tapaboard.database import Database
from tapaboard.realtime.publisher import Publisher


@dataclass(frozen=True)
class Resources:
    """The objects that live as long as the worker process."""

    database: Database
    clock: SchoolClock
    token_codec: TokenCodec
    attempt_limiter: PasswordAttemptLimiter
    publisher: Publisher
    card_cache_loader: CardCacheLoader


# Every dependency is async, because FastAPI runs a synchronous one in a thread.
async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with resources.database.open_session() as session:
        yield session


async def get_clock(resources: ResourcesDep) -> SchoolClock:
    return resources.clock


async def get_publisher(resources: ResourcesDep) -> Publisher:
    return resources.publisher


# The "function" scope returns the connection to the pool before the response is sent.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
ClockDep = Annotated[SchoolClock, Depends(get_clock)]
PublisherDep = Annotated[Publisher, Depends(get_publisher)]

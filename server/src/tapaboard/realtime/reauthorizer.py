"""Makes every worker recheck its sockets after a change of access.

Socket.IO's Redis manager addresses a socket by its id, which only the socket's own worker knows.
So the workers exchange staff ids on a channel of their own.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from tapaboard.realtime.gateway import SocketGateway
from tapaboard.redis_access import REDIS_OPTIONS, tolerate_redis_outage

_CHANNEL = "tapaboard:reauthorize"
# Sessions and assignments also expire without any request.
_FULL_CHECK_INTERVAL_SECONDS = 300
_RESUBSCRIBE_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class Reauthorizer:
    def __init__(self, gateway: SocketGateway, *, redis_url: str | None) -> None:
        self._gateway = gateway
        self._redis = Redis.from_url(redis_url, **REDIS_OPTIONS) if redis_url else None

    async def reauthorize_sockets(self, staff_id: UUID) -> None:
        await self._gateway.reauthorize_sockets(staff_id)
        if self._redis is not None:
            async with tolerate_redis_outage():
                await self._redis.publish(_CHANNEL, staff_id.bytes)

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        jobs = [_repeat_job(self._gateway.reauthorize_all_sockets, _FULL_CHECK_INTERVAL_SECONDS)]
        if self._redis is not None:
            receive_requests = partial(self._receive_requests, self._redis)
            jobs.append(_repeat_job(receive_requests, _RESUBSCRIBE_INTERVAL_SECONDS))
        tasks = [asyncio.create_task(job) for job in jobs]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
            if self._redis is not None:
                await self._redis.aclose()

    async def _receive_requests(self, redis: Redis) -> None:
        """Requests are lost without a subscription, so each attempt also checks every socket."""
        try:
            async with redis.pubsub() as subscription:
                await subscription.subscribe(_CHANNEL)
                async for message in subscription.listen():
                    if message["type"] == "message":
                        await self._gateway.reauthorize_sockets(UUID(bytes=message["data"]))
                    else:
                        await self._gateway.reauthorize_all_sockets()
        except RedisError:
            logger.warning("Redis is unreachable; cannot subscribe to %s", _CHANNEL)
            await self._gateway.reauthorize_all_sockets()


async def _repeat_job(job: Callable[[], Awaitable[None]], interval_seconds: float) -> None:
    while True:
        try:
            await job()
        except Exception:
            logger.exception("Socket reauthorization failed; retrying in %s s", interval_seconds)
        await asyncio.sleep(interval_seconds)

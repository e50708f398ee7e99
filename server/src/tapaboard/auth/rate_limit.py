"""The limit on wrong passwords, per email and client address."""

import asyncio
from http import HTTPStatus
from weakref import WeakValueDictionary

from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter

from tapaboard.auth.passwords import verify_password
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.redis_access import REDIS_OPTIONS, tolerate_redis_outage

FAILURE_LIMIT = RateLimitItemPerMinute(10, multiples=15)


class PasswordAttemptLimiter:
    """Counts failures in Redis for all workers, and in memory in case Redis is down."""

    def __init__(self, redis_url: str | None) -> None:
        self._limiters = [MovingWindowRateLimiter(MemoryStorage())]
        if redis_url is not None:
            storage = RedisStorage(f"async+{redis_url}", implementation="redispy", **REDIS_OPTIONS)
            self._limiters.append(MovingWindowRateLimiter(storage))
        self._locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()

    async def verify_attempt(
        self, *, email: str, client_address: str, password: str, password_hash: str | None
    ) -> bool:
        """Return whether `password` matches, or raise 429 once the limit is reached."""
        key = f"{client_address}/{email}"
        # Without the lock, parallel attempts would all pass the check before one is counted.
        async with self._locks.setdefault(key, asyncio.Lock()):
            await self._check_limit(key)
            is_match = await verify_password(password, password_hash)
            if not is_match:
                await self._record_failure(key)
            return is_match

    async def _check_limit(self, key: str) -> None:
        for limiter in self._limiters:
            async with tolerate_redis_outage():
                if not await limiter.test(FAILURE_LIMIT, key):
                    raise ApiError(
                        HTTPStatus.TOO_MANY_REQUESTS,
                        ErrorCode.TOO_MANY_ATTEMPTS,
                        f"Wrong passwords are limited to {FAILURE_LIMIT}",
                    )

    async def _record_failure(self, key: str) -> None:
        for limiter in self._limiters:
            async with tolerate_redis_outage():
                await limiter.hit(FAILURE_LIMIT, key)

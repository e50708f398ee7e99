"""What every use of Redis shares. Redis holds nothing that a request may fail for."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from redis import RedisError

_TIMEOUT_SECONDS = 2

# No read timeout here, because a subscription is idle between messages.
REDIS_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": _TIMEOUT_SECONDS,
    "socket_keepalive": True,
}

logger = logging.getLogger(__name__)


@asynccontextmanager
async def tolerate_redis_outage() -> AsyncIterator[None]:
    """Abandon the block if Redis fails, or if it hangs and would accumulate open connections."""
    try:
        async with asyncio.timeout(_TIMEOUT_SECONDS):
            yield
    except (RedisError, TimeoutError):
        logger.warning("Redis is unreachable; events and rate limits stay within this worker")

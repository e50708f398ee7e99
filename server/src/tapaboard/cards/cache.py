"""Serves the card cache, which every phone refetches at once after a change."""

import asyncio
import gzip
from dataclasses import dataclass
from hashlib import sha256
from typing import Self

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import bindparam, exists, select

from tapaboard.auth.sessions import Caller
from tapaboard.cards.cache_query import SELECT_CACHE_JSON
from tapaboard.cards.schemas import CardsCache
from tapaboard.clock import SchoolClock
from tapaboard.database import Database
from tapaboard.middleware import GZIP_LEVEL
from tapaboard.models import Assignment

_HAS_ASSIGNMENT = select(
    exists().where(
        Assignment.staff_id == bindparam("staff_id"),
        Assignment.is_current_or_future(bindparam("today")),
    )
)


@dataclass(frozen=True)
class CacheSnapshot:
    """A serialized CardsCache."""

    content: bytes
    gzip_content: bytes
    digest: str

    @classmethod
    def from_json(cls, content: bytes) -> Self:
        return cls(content, gzip.compress(content, GZIP_LEVEL), sha256(content).hexdigest())


_EMPTY_SNAPSHOT = CacheSnapshot.from_json(
    CardsCache(students=[], retired_uids=[], buses=[]).model_dump_json().encode()
)


class CardCacheLoader:
    """Lets concurrent requests share one query. One each would leave no connection for scans."""

    def __init__(self, database: Database, clock: SchoolClock) -> None:
        self._database = database
        self._clock = clock
        self._lock = asyncio.Lock()
        self._query_count = 0
        self._snapshot_query_number = 0
        self._snapshot = _EMPTY_SNAPSHOT

    async def load_snapshot(self, caller: Caller) -> CacheSnapshot:
        """The snapshot includes every change that was committed before this call."""
        # A query that is already running may have missed such a change.
        next_query_number = self._query_count + 1
        if not caller.is_admin and not await self._has_assignment(caller):
            return _EMPTY_SNAPSHOT
        async with self._lock:
            if self._snapshot_query_number < next_query_number:
                self._query_count += 1
                self._snapshot = await self._query_snapshot()
                self._snapshot_query_number = self._query_count
            return self._snapshot

    async def _has_assignment(self, caller: Caller) -> bool:
        parameters = {"staff_id": caller.id, "today": self._clock.get_today()}
        async with self._database.open_autocommit_connection() as connection:
            return bool(await connection.scalar(_HAS_ASSIGNMENT, parameters))

    async def _query_snapshot(self) -> CacheSnapshot:
        async with self._database.open_autocommit_connection() as connection:
            result = await connection.execute(SELECT_CACHE_JSON, {"today": self._clock.get_today()})
        return await run_in_threadpool(CacheSnapshot.from_json, result.scalar_one())

import asyncio
from uuid import uuid4

import pytest

from tapaboard.auth.sessions import Caller
from tapaboard.cards.cache import CardCacheLoader
from tapaboard.enums import Role

ADMIN = Caller(id=uuid4(), role=Role.ADMIN, session_id=uuid4())


@pytest.fixture
async def snapshots(database, clock):
    """The results of 20 requests. All but the first arrive while the first one's query runs."""
    loader = CardCacheLoader(database, clock)
    return await asyncio.gather(*(loader.load_snapshot(ADMIN) for _ in range(20)))


async def test_waiting_requests_share_one_query(snapshots):
    assert all(snapshot is snapshots[1] for snapshot in snapshots[2:])


async def test_request_never_gets_the_result_of_a_query_that_started_before_it(snapshots):
    assert snapshots[1] is not snapshots[0]

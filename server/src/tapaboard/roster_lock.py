"""Serializes changes to buses, assignments, students and cards."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

_ADVISORY_LOCK_KEY = 7_001


async def lock_roster(session: AsyncSession) -> None:
    """Hold the school-wide lock until the transaction ends. Call it before the first read.

    The rules span several tables and an import touches thousands of rows, so row locks could
    deadlock. These changes are rare, and scans and reads never wait for this lock.
    """
    await session.execute(select(func.pg_advisory_xact_lock(_ADVISORY_LOCK_KEY)))

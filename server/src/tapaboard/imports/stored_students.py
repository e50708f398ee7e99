"""The students that both imports compare a file with."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.models import Student


class StoredStudent(NamedTuple):
    id: UUID
    roster_ref: str
    full_name: str
    bus_id: UUID
    active: bool


async def load_students_by_ref(session: AsyncSession) -> dict[str, StoredStudent]:
    rows = await session.execute(
        select(
            Student.id, Student.roster_ref, Student.full_name, Student.bus_id, Student.active
        ).order_by(Student.roster_ref)
    )
    return {row.roster_ref: StoredStudent(*row) for row in rows}

from datetime import date

from sqlalchemy import ColumnExpressionArgument, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.assignments.service import list_assignments
from tapaboard.cards.queries import IS_LINK_OPEN
from tapaboard.enums import Role
from tapaboard.models import Bus, Card, SchoolSettings, Staff, Student
from tapaboard.school_settings.schemas import SetupStatus


async def update_settings(session: AsyncSession, *, cooldown_seconds: int) -> None:
    await session.execute(update(SchoolSettings).values(cooldown_seconds=cooldown_seconds))


async def get_setup_status(session: AsyncSession, *, today: date) -> SetupStatus:
    async def count_rows(*conditions: ColumnExpressionArgument[bool]) -> int:
        return (await session.execute(select(func.count()).where(*conditions))).scalar_one()

    return SetupStatus(
        bus_count=await count_rows(Bus.active),
        student_count=await count_rows(Student.active),
        card_count=await count_rows(Card.retired_at.is_(None)),
        linked_card_count=await count_rows(IS_LINK_OPEN),
        attendant_count=await count_rows(Staff.active, Staff.role == Role.ATTENDANT),
        assignment_count=len(await list_assignments(session, today=today)),
    )

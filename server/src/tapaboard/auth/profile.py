"""What the app needs to know about its user."""

from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tapaboard.auth.schemas import Profile, ProfileAssignment
from tapaboard.models import Assignment, SchoolSettings, Staff


async def load_profile(session: AsyncSession, *, staff_id: UUID, today: date) -> Profile:
    staff = await session.get_one(Staff, staff_id)
    settings = (await session.scalars(select(SchoolSettings))).one()
    rows = await session.scalars(
        select(Assignment)
        .options(joinedload(Assignment.bus))
        .where(Assignment.staff_id == staff_id, Assignment.is_current_or_future(today))
        .order_by(Assignment.created_at.desc())
    )
    assignments = [ProfileAssignment.model_validate(row) for row in rows]
    todays_buses = (assignment.bus for assignment in assignments if assignment.start_date <= today)
    return Profile(
        id=staff.id,
        email=staff.email,
        display_name=staff.display_name,
        role=staff.role,
        bus=next(todays_buses, None),
        assignments=assignments,
        cooldown_seconds=settings.cooldown_seconds,
        server_time=datetime.now(UTC),
    )

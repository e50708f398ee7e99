"""The card cache that phones download."""

from datetime import date

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.assignments.service import list_assignments
from tapaboard.auth.sessions import Caller
from tapaboard.buses.queries import list_buses
from tapaboard.cards.queries import HELD_CARDS
from tapaboard.cards.schemas import CachedStudent, CardsCache
from tapaboard.models import BusMembership, Card, Student


async def build_cards_cache(session: AsyncSession, *, caller: Caller, today: date) -> CardsCache:
    """Every list has a fixed order, so that equal data gives an equal ETag."""
    if not caller.is_admin and not await list_assignments(session, today=today, staff_id=caller.id):
        return CardsCache(students=[], retired_uids=[], buses=[])
    retired_uids = await session.scalars(
        select(Card.uid).where(Card.retired_at.is_not(None)).order_by(Card.uid)
    )
    return CardsCache(
        students=await _list_active_students(session, today=today),
        retired_uids=list(retired_uids),
        buses=await list_buses(session),
    )


async def _list_active_students(session: AsyncSession, *, today: date) -> list[CachedStudent]:
    # Until the start date of a scheduled move, the student still rides the previous bus.
    bus_id = func.coalesce(BusMembership.bus_id, Student.bus_id).label("bus_id")
    rows = await session.execute(
        select(Student.id, Student.roster_ref, Student.full_name, bus_id, HELD_CARDS.c.card_uid)
        .select_from(Student)
        .outerjoin(HELD_CARDS)
        .outerjoin(
            BusMembership,
            and_(BusMembership.student_id == Student.id, BusMembership.covers_date(today)),
        )
        .where(Student.active)
        .order_by(Student.id)
    )
    return [CachedStudent.model_validate(row) for row in rows]

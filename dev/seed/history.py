"""Extends the attendance history to yesterday. Today has no generated scans."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seed.school_file import School, derive_id
from seed.trips import Rider, TripGenerator
from tapaboard.clock import SchoolClock
from tapaboard.enums import Trip
from tapaboard.models import BusMembership, Card, CardLink, Scan

HISTORY_DAY_COUNT = 28
SCHOOL_DAYS_PER_WEEK = 5


async def extend_history(session: AsyncSession, school: School, *, clock: SchoolClock) -> None:
    for service_date in await list_missing_dates(session, today=clock.get_today()):
        for bus in school.buses:
            bus_id = derive_id(bus.number)
            roster = await load_roster(session, bus_id=bus_id, service_date=service_date)
            for trip in Trip:
                generator = TripGenerator(
                    bus_id=bus_id,
                    staff_id=derive_id(school.get_attendant(bus).email),
                    service_date=service_date,
                    trip=trip,
                    timezone=clock.timezone,
                    unknown_card_uid=school.unknown_card_uid,
                )
                session.add_all(generator.generate_rows(roster))


async def list_missing_dates(session: AsyncSession, *, today: date) -> list[date]:
    """List the recent school days that are after the latest scan and before `today`."""
    latest_date = await session.scalar(select(func.max(Scan.service_date))) or date.min
    recent_dates = (today - timedelta(days=age) for age in range(HISTORY_DAY_COUNT, 0, -1))
    return [
        service_date
        for service_date in recent_dates
        if service_date > latest_date and service_date.weekday() < SCHOOL_DAYS_PER_WEEK
    ]


async def load_roster(session: AsyncSession, *, bus_id: UUID, service_date: date) -> list[Rider]:
    """Read the roster from the database, which may have been edited since it was seeded."""
    is_current_link = and_(
        CardLink.student_id == BusMembership.student_id, CardLink.unlinked_at.is_(None)
    )
    rows = await session.execute(
        select(BusMembership.student_id, Card.uid)
        .select_from(BusMembership)
        .outerjoin(CardLink, is_current_link)
        .outerjoin(Card, Card.id == CardLink.card_id)
        .where(BusMembership.bus_id == bus_id, BusMembership.covers_date(service_date))
        .order_by(BusMembership.student_id)
    )
    return [Rider(student_id, card_uid) for student_id, card_uid in rows]

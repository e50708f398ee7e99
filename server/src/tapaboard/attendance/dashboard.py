"""The current state of one trip of one bus."""

from datetime import timedelta

from sqlalchemy import any_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.attendance.counts import TripKey, count_trips
from tapaboard.attendance.schemas import Dashboard, UnfinishedTrip
from tapaboard.clock import SchoolClock
from tapaboard.enums import Trip
from tapaboard.scans.queries import NEWEST_FIRST, SELECT_SCANS
from tapaboard.scans.schemas import Scan
from tapaboard.schemas import Bus


async def load_dashboard(session: AsyncSession, *, clock: SchoolClock, key: TripKey) -> Dashboard:
    keys = [key, *_list_other_trips(key)]
    counts, *other_counts = await count_trips(session, clock=clock, keys=keys)
    return Dashboard(
        bus=Bus.model_validate(await session.get_one(models.Bus, key.bus_id)),
        counts=counts,
        scans=await _load_trip_scans(session, key),
        unfinished_trips=[
            UnfinishedTrip.model_validate(other) for other in other_counts if other.on_bus_count
        ],
    )


def _list_other_trips(key: TripKey) -> list[TripKey]:
    dates = (key.service_date - timedelta(days=1), key.service_date)
    keys = (TripKey(key.bus_id, service_date, trip) for service_date in dates for trip in Trip)
    return [other for other in keys if other != key]


async def _load_trip_scans(session: AsyncSession, key: TripKey) -> list[Scan]:
    roster = select(models.BusMembership.student_id).where(
        models.BusMembership.bus_id == key.bus_id,
        models.BusMembership.covers_date(key.service_date),
    )
    # Unlike IN (subquery), = ANY (array) can use an index inside an OR.
    is_on_roster = models.Scan.student_id == any_(func.array(roster.scalar_subquery()))
    rows = await session.execute(
        SELECT_SCANS.where(
            models.Scan.service_date == key.service_date,
            models.Scan.trip == key.trip,
            or_(models.Scan.bus_id == key.bus_id, is_on_roster),
        ).order_by(*NEWEST_FIRST)
    )
    return [Scan.model_validate(row._asdict()) for row in rows]

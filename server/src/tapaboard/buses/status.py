"""The state of every trip of a date, for the admin's Buses screen and Dashboard alert."""

import asyncio
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.assignments.service import list_effective_assignments
from tapaboard.attendance.counts import (
    Counts,
    TripKey,
    count_school_trips,
    count_trips,
    list_trip_keys,
)
from tapaboard.buses.queries import list_buses
from tapaboard.buses.schemas import BusAttendant, BusTripStatus
from tapaboard.clock import SchoolClock
from tapaboard.database import Database
from tapaboard.enums import ScanAction
from tapaboard.models import Scan
from tapaboard.schemas import Bus

ATTENTION_THRESHOLD = timedelta(minutes=30)


async def list_trip_statuses(
    database: Database, *, clock: SchoolClock, service_date: date
) -> list[BusTripStatus]:
    """Return the trips that need attention first, then the previous day's, then by bus number."""
    async with database.open_session() as session:
        buses = {bus.id: bus for bus in await list_buses(session)}
    previous_statuses, statuses = await asyncio.gather(
        _list_occupied_statuses(database, clock, buses, service_date - timedelta(days=1)),
        _list_current_statuses(database, clock, buses, service_date),
    )
    return sorted([*previous_statuses, *statuses], key=lambda status: not status.needs_attention)


async def _list_current_statuses(
    database: Database, clock: SchoolClock, buses: Mapping[UUID, Bus], service_date: date
) -> list[BusTripStatus]:
    async with database.open_session() as session:
        counts = await count_school_trips(
            session, clock=clock, all_bus_ids=list(buses), service_date=service_date
        )
        statuses = await _build_statuses(session, counts, buses=buses, today=clock.get_today())
    return [status for status in statuses if status.bus.active or status.counts.on_bus_count]


async def _list_occupied_statuses(
    database: Database, clock: SchoolClock, buses: Mapping[UUID, Bus], service_date: date
) -> list[BusTripStatus]:
    async with database.open_session() as session:
        keys = await _list_unfinished_trips(session, bus_ids=list(buses), service_date=service_date)
        counts = await count_trips(session, clock=clock, keys=keys)
        statuses = await _build_statuses(session, counts, buses=buses, today=clock.get_today())
    return [status for status in statuses if status.counts.on_bus_count]


async def _list_unfinished_trips(
    session: AsyncSession, *, bus_ids: Sequence[UUID], service_date: date
) -> list[TripKey]:
    """Return the trips that have a Board without a later Drop. Counting all trips costs more."""
    last_board_at = func.max(Scan.occurred_at).filter(Scan.action == ScanAction.BOARD)
    rows = await session.execute(
        select(Scan.bus_id, Scan.trip)
        .distinct()
        # The index starts with bus_id, so the date alone would read every scan.
        .where(Scan.bus_id.in_(bus_ids), Scan.service_date == service_date, Scan.is_effective())
        .group_by(Scan.bus_id, Scan.trip, Scan.student_id)
        .having(last_board_at == func.max(Scan.occurred_at))
    )
    unfinished_keys = {TripKey(bus_id, service_date, trip) for bus_id, trip in rows}
    return [key for key in list_trip_keys(bus_ids, service_date) if key in unfinished_keys]


async def _build_statuses(
    session: AsyncSession, trip_counts: Sequence[Counts], *, buses: Mapping[UUID, Bus], today: date
) -> list[BusTripStatus]:
    """All `trip_counts` have one service date."""
    if not trip_counts:
        return []
    assignments = await list_effective_assignments(
        session, service_date=trip_counts[0].service_date, today=today
    )
    attendants: dict[UUID, list[BusAttendant]] = defaultdict(list)
    for assignment in assignments:
        attendants[assignment.bus_id].append(BusAttendant.model_validate(assignment.staff))
    return [
        BusTripStatus(
            bus=buses[counts.bus_id],
            counts=counts,
            attendants=attendants[counts.bus_id],
            needs_attention=_needs_attention(counts),
        )
        for counts in trip_counts
    ]


def _needs_attention(counts: Counts) -> bool:
    return (
        counts.on_bus_count > 0
        and counts.last_scan_at is not None
        and counts.counted_at - counts.last_scan_at >= ATTENTION_THRESHOLD
    )

"""The state of every trip of a date, for the admin's Buses screen and Dashboard alert."""

from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.assignments.service import list_effective_assignments
from tapaboard.attendance.counts import Counts, TripKey, count_trips
from tapaboard.buses.queries import list_buses
from tapaboard.buses.schemas import BusAttendant, BusTripStatus
from tapaboard.clock import SchoolClock
from tapaboard.enums import Trip

ATTENTION_THRESHOLD = timedelta(minutes=30)


async def list_trip_statuses(
    session: AsyncSession, *, clock: SchoolClock, service_date: date
) -> list[BusTripStatus]:
    """Return the trips that need attention first, and otherwise order by date and bus number."""
    previous_statuses = await _build_statuses(session, clock, service_date - timedelta(days=1))
    statuses = await _build_statuses(session, clock, service_date)
    listed_statuses = [
        *(status for status in previous_statuses if status.counts.on_bus_count),
        *(status for status in statuses if status.bus.active or status.counts.on_bus_count),
    ]
    return sorted(listed_statuses, key=lambda status: not status.needs_attention)


async def _build_statuses(
    session: AsyncSession, clock: SchoolClock, service_date: date
) -> list[BusTripStatus]:
    buses = {bus.id: bus for bus in await list_buses(session)}
    attendants: dict[UUID, list[BusAttendant]] = defaultdict(list)
    for assignment in await list_effective_assignments(session, service_date=service_date):
        attendants[assignment.bus_id].append(BusAttendant.model_validate(assignment.staff))

    keys = [TripKey(bus_id, service_date, trip) for bus_id in buses for trip in Trip]
    return [
        BusTripStatus(
            bus=buses[counts.bus_id],
            counts=counts,
            attendants=attendants[counts.bus_id],
            needs_attention=_needs_attention(counts),
        )
        for counts in await count_trips(session, clock=clock, keys=keys)
    ]


def _needs_attention(counts: Counts) -> bool:
    return (
        counts.on_bus_count > 0
        and counts.last_scan_at is not None
        and counts.counted_at - counts.last_scan_at >= ATTENTION_THRESHOLD
    )

"""The counts of a trip, for any number of trips in one query."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row

from tapaboard.attendance.counts_query import SELECT_COUNTS, SELECT_SCHOOL_COUNTS
from tapaboard.clock import SchoolClock
from tapaboard.database import Executor
from tapaboard.enums import Trip
from tapaboard.schemas import ApiModel


class TripKey(NamedTuple):
    bus_id: UUID
    service_date: date
    trip: Trip


class Counts(ApiModel):
    bus_id: UUID
    service_date: date
    trip: Trip
    roster_size: int
    boarded: int
    remaining: int
    absent: int
    on_bus_count: int
    completed_at: datetime | None
    last_scan_at: datetime | None
    counted_at: datetime


def list_trip_keys(bus_ids: Iterable[UUID], service_date: date) -> list[TripKey]:
    return [TripKey(bus_id, service_date, trip) for bus_id in bus_ids for trip in Trip]


async def count_trips(
    executor: Executor, *, clock: SchoolClock, keys: Sequence[TripKey]
) -> list[Counts]:
    """Return the counts in the order of `keys`. After a write, commit first."""
    rows = await executor.execute(SELECT_COUNTS, {"trips": [key._asdict() for key in keys]})
    return _build_counts(rows, clock=clock, keys=keys)


async def count_school_trips(
    executor: Executor, *, clock: SchoolClock, all_bus_ids: Sequence[UUID], service_date: date
) -> list[Counts]:
    """Return the counts of both trips of every bus, in the order of `all_bus_ids`."""
    keys = list_trip_keys(all_bus_ids, service_date)
    parameters = {"all_bus_ids": all_bus_ids, "service_date": service_date}
    rows = await executor.execute(
        SELECT_SCHOOL_COUNTS, parameters | {"trips": [key._asdict() for key in keys]}
    )
    return _build_counts(rows, clock=clock, keys=keys)


def _build_counts(
    rows: Iterable[Row[*tuple[Any, ...]]], *, clock: SchoolClock, keys: Sequence[TripKey]
) -> list[Counts]:
    counts_by_key = {}
    for row in rows:
        key = TripKey(row.bus_id, row.service_date, row.trip)
        remaining = row.roster_size - row.boarded
        counts_by_key[key] = Counts(
            **key._asdict(),
            roster_size=row.roster_size,
            boarded=row.boarded,
            remaining=remaining,
            absent=remaining if clock.is_trip_closed(key.service_date, key.trip) else 0,
            on_bus_count=row.on_bus_count,
            completed_at=None if row.on_bus_count else row.completed_at,
            last_scan_at=row.last_scan_at,
            counted_at=row.now,
        )
    return [counts_by_key[key] for key in keys]

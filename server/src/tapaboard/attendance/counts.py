"""The counts of a trip, for any number of trips in one query."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on

from tapaboard.clock import SchoolClock
from tapaboard.database import Executor
from tapaboard.enums import ScanAction, Trip
from tapaboard.json_table import build_json_table
from tapaboard.models import BusMembership, Scan, TripCompletion
from tapaboard.models.base import inline_enum
from tapaboard.scans.queries import NEWEST_FIRST, select_boarding_time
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


_trips = build_json_table("trips", Scan.bus_id, Scan.service_date, Scan.trip)
_BOARD = inline_enum(ScanAction.BOARD)


def _match_trip(model: type[Scan | TripCompletion]) -> ColumnElement[bool]:
    return and_(
        model.bus_id == _trips.c.bus_id,
        model.service_date == _trips.c.service_date,
        model.trip == _trips.c.trip,
    )


_boarding_time = select_boarding_time(
    BusMembership.student_id, _trips.c.service_date, _trips.c.trip
)
_roster = (
    select(func.count().label("roster_size"), func.count(_boarding_time).label("boarded"))
    .where(
        BusMembership.bus_id == _trips.c.bus_id, BusMembership.covers_date(_trips.c.service_date)
    )
    .lateral("roster")
)
_latest_scans = (
    select(Scan.action)
    .ext(distinct_on(Scan.student_id))
    .where(_match_trip(Scan), Scan.is_effective())
    .order_by(Scan.student_id, *NEWEST_FIRST)
    .correlate(_trips)
    .subquery("latest_scans")
)
_occupancy = (
    select(func.count().label("on_bus_count"))
    .where(_latest_scans.c.action == _BOARD)
    .lateral("occupancy")
)
_activity = (
    select(
        func.max(Scan.occurred_at).label("last_scan_at"),
        func.max(Scan.occurred_at)
        .filter(Scan.action == _BOARD, Scan.is_effective())
        .label("last_board_at"),
    )
    .where(_match_trip(Scan))
    .lateral("activity")
)
_completion = (
    select(func.max(TripCompletion.completed_at).label("completed_at"))
    .where(
        _match_trip(TripCompletion),
        or_(
            _activity.c.last_board_at.is_(None),
            _activity.c.last_board_at <= TripCompletion.completed_at,
        ),
    )
    .lateral("completion")
)

SELECT_ROSTER_COUNTS = select(_trips, _roster).join_from(_trips, _roster, true())
_SELECT_COUNTS = (
    # now() is read before the statement's snapshot, and every writer counts after its commit.
    # So the counts with the latest counted_at include every commit, whichever worker made them.
    SELECT_ROSTER_COUNTS.add_columns(_occupancy, _activity, _completion, func.now().label("now"))
    .join(_occupancy, true())
    .join(_activity, true())
    .join(_completion, true())
)


async def count_trips(
    executor: Executor, *, clock: SchoolClock, keys: Sequence[TripKey]
) -> list[Counts]:
    """Return the counts in the order of `keys`. After a write, commit first."""
    rows = await executor.execute(_SELECT_COUNTS, {"trips": [key._asdict() for key in keys]})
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

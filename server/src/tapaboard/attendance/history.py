"""Past attendance: a summary per trip, and the raw scans of a date."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import ColumnElement, FromClause, and_, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.attendance.roster import ROSTER_BOARDS, select_roster_size
from tapaboard.attendance.schemas import DaySummary, RawScan
from tapaboard.attendance.scope import BusDate
from tapaboard.clock import SchoolClock
from tapaboard.enums import ScanAction, Trip
from tapaboard.json_table import build_json_table
from tapaboard.models import Scan
from tapaboard.models.base import ONE_ROW
from tapaboard.scans.queries import BOARDING_TIME, NEWEST_FIRST, SELECT_SCANS

NO_BOARD_RECORDED = and_(
    Scan.action == ScanAction.DROP, Scan.is_effective(), BOARDING_TIME.is_(None)
).label("no_board_recorded")

_bus_dates = build_json_table("bus_dates", Scan.bus_id, Scan.service_date)
_has_scans = (
    select(Scan.trip)
    .where(Scan.bus_id == _bus_dates.c.bus_id, Scan.service_date == _bus_dates.c.service_date)
    .limit(ONE_ROW)
    .scalar_subquery()
    .is_not(None)
)
_SELECT_ROSTER_SIZES = (
    select(
        _bus_dates.c.service_date,
        select_roster_size(_bus_dates.c.bus_id, _bus_dates.c.service_date),
    )
    .where(_has_scans)
    .order_by(_bus_dates.c.service_date.desc())
)


def match_bus_dates(table: FromClause, bus_dates: Sequence[BusDate]) -> ColumnElement[bool]:
    """Match each run of consecutive dates of one bus as a range, which takes one index scan."""
    runs: list[list[BusDate]] = []
    for bus_id, service_date in bus_dates:
        if not runs or runs[-1][-1] != (bus_id, service_date - timedelta(days=1)):
            runs.append([])
        runs[-1].append(BusDate(bus_id, service_date))
    conditions = (
        and_(
            table.c.bus_id == run[0].bus_id,
            table.c.service_date.between(run[0].service_date, run[-1].service_date),
        )
        for run in runs
    )
    return or_(false(), *conditions)


async def summarize_days(
    session: AsyncSession, *, clock: SchoolClock, bus_dates: Sequence[BusDate]
) -> list[DaySummary]:
    """Summarize both trips of each date that has scans. `bus_dates` has one bus per date."""
    present_counts = await _count_present_students(session, bus_dates)
    roster_sizes = await session.execute(
        _SELECT_ROSTER_SIZES, {"bus_dates": [bus_date._asdict() for bus_date in bus_dates]}
    )
    return [
        DaySummary(
            date=service_date,
            trip=trip,
            roster_size=roster_size,
            present=present_counts[service_date, trip],
            absent=roster_size - present_counts[service_date, trip],
            is_closed=clock.is_trip_closed(service_date, trip),
        )
        for service_date, roster_size in roster_sizes
        for trip in Trip
    ]


async def _count_present_students(
    session: AsyncSession, bus_dates: Sequence[BusDate]
) -> Counter[tuple[date, Trip]]:
    trip_columns = (ROSTER_BOARDS.c.service_date, ROSTER_BOARDS.c.trip)
    rows = await session.execute(
        select(*trip_columns, func.count())
        .where(match_bus_dates(ROSTER_BOARDS, bus_dates))
        .group_by(*trip_columns)
    )
    return Counter({(service_date, trip): count for service_date, trip, count in rows})


async def load_raw_scans(session: AsyncSession, *, bus_dates: Sequence[BusDate]) -> list[RawScan]:
    rows = await session.execute(
        SELECT_SCANS.add_columns(NO_BOARD_RECORDED)
        .where(match_bus_dates(Scan.__table__, bus_dates))
        .order_by(*NEWEST_FIRST)
    )
    return [RawScan.model_validate(row._asdict()) for row in rows]

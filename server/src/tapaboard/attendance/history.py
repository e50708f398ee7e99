"""Past attendance: a summary per trip, and the raw scans of a date."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.attendance.counts import SELECT_ROSTER_COUNTS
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
_SELECT_DATES_WITH_SCANS = select(_bus_dates).where(
    select(Scan.trip)
    .where(Scan.bus_id == _bus_dates.c.bus_id, Scan.service_date == _bus_dates.c.service_date)
    .limit(ONE_ROW)
    .scalar_subquery()
    .is_not(None)
)


def match_bus_dates(bus_dates: Sequence[BusDate]) -> ColumnElement[bool]:
    return tuple_(Scan.bus_id, Scan.service_date).in_(bus_dates)


async def summarize_days(
    session: AsyncSession, *, clock: SchoolClock, bus_dates: Sequence[BusDate]
) -> list[DaySummary]:
    """Summarize both trips of each date that has scans."""
    dates_with_scans = await session.execute(
        _SELECT_DATES_WITH_SCANS, {"bus_dates": [bus_date._asdict() for bus_date in bus_dates]}
    )
    trips = [{**row._asdict(), "trip": trip} for row in dates_with_scans for trip in Trip]
    summaries = [
        DaySummary(
            date=row.service_date,
            trip=row.trip,
            roster_size=row.roster_size,
            present=row.boarded,
            absent=row.roster_size - row.boarded,
            is_closed=clock.is_trip_closed(row.service_date, row.trip),
        )
        for row in await session.execute(SELECT_ROSTER_COUNTS, {"trips": trips})
    ]
    return sorted(
        summaries, key=lambda summary: (summary.date, summary.trip is Trip.MORNING), reverse=True
    )


async def load_raw_scans(session: AsyncSession, *, bus_dates: Sequence[BusDate]) -> list[RawScan]:
    rows = await session.execute(
        SELECT_SCANS.add_columns(NO_BOARD_RECORDED)
        .where(match_bus_dates(bus_dates))
        .order_by(*NEWEST_FIRST)
    )
    return [RawScan.model_validate(row._asdict()) for row in rows]

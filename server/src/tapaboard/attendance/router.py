from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response

from tapaboard.attendance.counts import TripKey
from tapaboard.attendance.dashboard import load_dashboard
from tapaboard.attendance.export import export_scans
from tapaboard.attendance.history import load_raw_scans, summarize_days
from tapaboard.attendance.schemas import Dashboard, DaySummaryList, RawScanList
from tapaboard.attendance.scope import BusScopeDep, DatesDep
from tapaboard.auth.dependencies import require_admin
from tapaboard.dependencies import ClockDep, SessionDep
from tapaboard.enums import Trip
from tapaboard.fields import BoundedDate

router = APIRouter(tags=["attendance"])


@router.get("/dashboard")
async def get_dashboard(
    service_date: Annotated[BoundedDate, Query(alias="date")],
    trip: Trip,
    scope: BusScopeDep,
    session: SessionDep,
    clock: ClockDep,
) -> Dashboard:
    bus_id = scope.resolve_dashboard_bus_id(service_date)
    if bus_id is None:
        return Dashboard(bus=None, counts=None, scans=[], unfinished_trips=[])
    return await load_dashboard(session, clock=clock, key=TripKey(bus_id, service_date, trip))


@router.get("/history")
async def get_history(
    scope: BusScopeDep, dates: DatesDep, session: SessionDep, clock: ClockDep
) -> DaySummaryList:
    """Summarize both trips of each date that has scans, for at most 92 days."""
    bus_dates = scope.resolve_history_dates(dates)
    return DaySummaryList(items=await summarize_days(session, clock=clock, bus_dates=bus_dates))


@router.get("/history/{date}/scans")
async def list_raw_scans(
    service_date: Annotated[BoundedDate, Path(alias="date")],
    scope: BusScopeDep,
    session: SessionDep,
) -> RawScanList:
    bus_dates = scope.resolve_history_dates([service_date])
    return RawScanList(items=await load_raw_scans(session, bus_dates=bus_dates))


@router.get(
    "/history/export",
    dependencies=[Depends(require_admin)],
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_history(
    scope: BusScopeDep, dates: DatesDep, session: SessionDep, clock: ClockDep
) -> Response:
    """Export the raw scans as CSV, with times in the school's time zone."""
    bus_dates = scope.resolve_history_dates(dates)
    content = await export_scans(session, bus_dates=bus_dates, timezone=clock.timezone)
    disposition = f'attachment; filename="attendance-{dates[0]}-to-{dates[-1]}.csv"'
    return Response(content, media_type="text/csv", headers={"Content-Disposition": disposition})

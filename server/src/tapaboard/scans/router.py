"""The endpoints of the phone's queue. Each is idempotent, so the phone may resend freely."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Path

from tapaboard.auth.dependencies import CallerDep
from tapaboard.dependencies import ResourcesDep, SessionDep
from tapaboard.scans.schemas import (
    ScanBatchRequest,
    ScanBatchResponse,
    ScanRequest,
    ScanResponse,
    TripCompletionRequest,
    TripCompletionResponse,
    VoidRequest,
)
from tapaboard.scans.service import record_scans
from tapaboard.scans.trip_completions import record_trip_completion
from tapaboard.scans.updates import publish_scans, publish_trips
from tapaboard.scans.voids import record_void

router = APIRouter(tags=["scans"])


@router.post("/scans")
async def create_scan(
    body: ScanRequest, caller: CallerDep, resources: ResourcesDep, background_tasks: BackgroundTasks
) -> ScanResponse:
    """Record a scan. A duplicate, unknown or rejected one is stored too, with that status."""
    [scan] = await record_scans(
        resources.database, caller=caller, requests=[body], today=resources.clock.get_today()
    )
    [counts] = await publish_scans(resources, background_tasks, [scan])
    return ScanResponse(scan=scan, counts=counts)


@router.post("/scans/batch")
async def create_scan_batch(
    body: ScanBatchRequest,
    caller: CallerDep,
    resources: ResourcesDep,
    background_tasks: BackgroundTasks,
) -> ScanBatchResponse:
    """Record all of the scans or none. The response lists them in request order."""
    scans = await record_scans(
        resources.database, caller=caller, requests=body.scans, today=resources.clock.get_today()
    )
    counts = await publish_scans(resources, background_tasks, scans)
    return ScanBatchResponse(scans=scans, counts=counts)


@router.post("/scans/{id}/void")
async def void_scan(
    scan_id: Annotated[UUID, Path(alias="id")],
    caller: CallerDep,
    session: SessionDep,
    resources: ResourcesDep,
    background_tasks: BackgroundTasks,
    body: VoidRequest | None = None,
) -> ScanBatchResponse:
    """Undo a scan. The response holds it, followed by the promoted duplicate Board, if any."""
    scans = await record_void(
        session, caller=caller, scan_id=scan_id, request=body or VoidRequest()
    )
    await session.commit()
    counts = await publish_scans(resources, background_tasks, scans)
    return ScanBatchResponse(scans=scans, counts=counts)


@router.post("/trip-completions")
async def create_trip_completion(
    body: TripCompletionRequest,
    caller: CallerDep,
    session: SessionDep,
    resources: ResourcesDep,
    background_tasks: BackgroundTasks,
) -> TripCompletionResponse:
    """End a trip. It counts as ended while nobody is on the bus and no Board is later."""
    key = await record_trip_completion(
        session, caller=caller, request=body, today=resources.clock.get_today()
    )
    await session.commit()
    counts_by_trip = await publish_trips(resources, background_tasks, {key: []})
    return TripCompletionResponse(id=body.id, counts=counts_by_trip[key])

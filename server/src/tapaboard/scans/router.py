"""The endpoints of the phone's queue. Each is idempotent, so the phone may resend freely."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tapaboard.database import begin_transaction
from tapaboard.scans.context import UploadContextDep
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
async def create_scan(body: ScanRequest, context: UploadContextDep) -> ScanResponse:
    """Record a scan. A duplicate, unknown or rejected one is stored too, with that status."""
    [scan] = await record_scans(context, [body])
    [counts] = await publish_scans(context, [scan])
    return ScanResponse(scan=scan, counts=counts)


@router.post("/scans/batch")
async def create_scan_batch(body: ScanBatchRequest, context: UploadContextDep) -> ScanBatchResponse:
    """Record all of the scans or none. The response lists them in request order."""
    scans = await record_scans(context, body.scans)
    return ScanBatchResponse(scans=scans, counts=await publish_scans(context, scans))


@router.post("/scans/{id}/void")
async def void_scan(
    scan_id: Annotated[UUID, Path(alias="id")],
    context: UploadContextDep,
    body: VoidRequest | None = None,
) -> ScanBatchResponse:
    """Undo a scan. The response holds it, followed by the promoted duplicate Board, if any."""
    async with begin_transaction(context.connection) as session:
        scans = await record_void(
            session, caller=context.caller, scan_id=scan_id, request=body or VoidRequest()
        )
    return ScanBatchResponse(scans=scans, counts=await publish_scans(context, scans))


@router.post("/trip-completions")
async def create_trip_completion(
    body: TripCompletionRequest, context: UploadContextDep
) -> TripCompletionResponse:
    """End a trip. It counts as ended while nobody is on the bus and no Board is later."""
    async with begin_transaction(context.connection) as session:
        key = await record_trip_completion(
            session, caller=context.caller, request=body, today=context.clock.get_today()
        )
    counts_by_trip = await publish_trips(context, {key: []})
    return TripCompletionResponse(id=body.id, counts=counts_by_trip[key])

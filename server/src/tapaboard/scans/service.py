"""Records scans, each id exactly once."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.database import begin_transaction
from tapaboard.enums import ScanStatus
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.scans.authorization import check_service_date, resolve_author
from tapaboard.scans.context import UploadContext
from tapaboard.scans.evaluation import EvaluatedScan, RequestRow, build_request_row, evaluate_scans
from tapaboard.scans.schemas import Scan, ScanRequest
from tapaboard.scans.storage import (
    evaluate_and_insert_scan,
    insert_scans,
    load_scans,
    lock_students,
)


async def record_scans(context: UploadContext, requests: Sequence[ScanRequest]) -> list[Scan]:
    """Commit all of `requests` or none, and return the stored scan for each, in request order."""
    rows = await _build_request_rows(context, requests)

    # The usual request is one new scan, and a single statement needs no transaction or lock.
    if len(requests) == 1 and (scan := await evaluate_and_insert_scan(context.connection, rows[0])):
        return [scan]

    async with begin_transaction(context.connection) as session:
        stored = await _store_scans(session, await evaluate_scans(session, rows))
        for request in requests:
            _check_same_bus(request, stored[request.id])
    return [stored[request.id] for request in requests]


async def _build_request_rows(
    context: UploadContext, requests: Sequence[ScanRequest]
) -> list[RequestRow]:
    """Check each request's date and author. Return one row per id, from its first request."""
    authors = {}
    for staff_id in {request.staff_id for request in requests}:
        item_times = [request.occurred_at for request in requests if request.staff_id == staff_id]
        authors[staff_id] = await resolve_author(
            context.connection, caller=context.caller, staff_id=staff_id, item_times=item_times
        )

    today = context.clock.get_today()
    rows_by_id: dict[UUID, RequestRow] = {}
    for request in requests:
        check_service_date(request.service_date, today=today)
        row = build_request_row(request, author=authors[request.staff_id], caller=context.caller)
        rows_by_id.setdefault(request.id, row)
    return list(rows_by_id.values())


async def _store_scans(session: AsyncSession, scans: Sequence[EvaluatedScan]) -> dict[UUID, Scan]:
    await lock_students(session, scans)
    # Of a student's Boards in one batch, the earliest is accepted.
    stored = await insert_scans(session, sorted(scans, key=lambda scan: scan.occurred_at))
    conflicting = [
        scan.model_copy(update={"status": ScanStatus.DUPLICATE})
        for scan in scans
        if scan.id not in stored
    ]
    if conflicting:
        # A second Board is stored now. A resend conflicts again and keeps its stored row.
        await insert_scans(session, conflicting)
        stored |= await load_scans(session, [scan.id for scan in conflicting])
    return stored


def _check_same_bus(request: ScanRequest, stored: Scan) -> None:
    if stored.bus_id != request.bus_id:
        message = f"Scan id={request.id} is already stored for another bus"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.SCAN_ID_CONFLICT, message)

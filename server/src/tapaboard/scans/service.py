"""Records scans, each id exactly once."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.database import begin_transaction
from tapaboard.enums import ScanStatus
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.scans.authorization import check_service_date
from tapaboard.scans.context import UploadContext
from tapaboard.scans.evaluation import EvaluatedScan, evaluate_scans
from tapaboard.scans.schemas import Scan, ScanRequest
from tapaboard.scans.storage import insert_scans, load_scans, lock_students


async def record_scans(context: UploadContext, requests: Sequence[ScanRequest]) -> list[Scan]:
    """Commit all of `requests` or none, and return the stored scan for each, in request order."""
    today = context.clock.get_today()
    first_requests: dict[UUID, ScanRequest] = {}
    for request in requests:
        check_service_date(request.service_date, today=today)
        first_requests.setdefault(request.id, request)
    scans = await evaluate_scans(
        context.connection, caller=context.caller, requests=[*first_requests.values()]
    )

    # The usual request is one scan without a conflict, and one INSERT needs no transaction.
    if len(requests) == 1 and (inserted := await insert_scans(context.connection, scans)):
        return list(inserted.values())

    async with begin_transaction(context.connection) as session:
        stored = await _store_scans(session, scans)
        for request in requests:
            _check_same_bus(request, stored[request.id])
    return [stored[request.id] for request in requests]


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

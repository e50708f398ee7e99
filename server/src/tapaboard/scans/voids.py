"""Undoes a scan. The row stays, marked as voided."""

from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.auth.sessions import Caller
from tapaboard.enums import ScanAction, ScanStatus
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.scans.authorization import authorize_upload, resolve_author
from tapaboard.scans.schemas import Scan, VoidRequest
from tapaboard.scans.storage import load_scans, lock_students


async def record_void(
    session: AsyncSession, *, caller: Caller, scan_id: UUID, request: VoidRequest
) -> list[Scan]:
    """Return the voided scan, followed by the Board that is accepted in its stead, if any."""
    scan = await session.get(models.Scan, scan_id)
    if scan is None:
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.SCAN_NOT_FOUND, f"No scan has id={scan_id}")
    author = await resolve_author(
        session,
        caller=caller,
        staff_id=request.staff_id,
        item_times=[request.voided_at or scan.occurred_at],
    )
    await authorize_upload(
        session, author=author, bus_id=scan.bus_id, service_date=scan.service_date
    )

    await lock_students(session, [scan])
    await session.refresh(scan)  # The previous holder of the lock may have voided or promoted it.
    if scan.voided_at is None:
        scan.voided_at = request.voided_at or datetime.now(UTC)
        scan.voided_by = author.id

    scan_ids = [scan.id]
    was_accepted_board = scan.action is ScanAction.BOARD and scan.status is ScanStatus.ACCEPTED
    if was_accepted_board and (successor := await _find_successor(session, scan)):
        successor.status = ScanStatus.ACCEPTED
        scan_ids.append(successor.id)
    scans_by_id = await load_scans(session, scan_ids)
    return [scans_by_id[changed_id] for changed_id in scan_ids]


async def _find_successor(session: AsyncSession, voided: models.Scan) -> models.Scan | None:
    """Find the earliest duplicate Board or, for a resent void, the Board accepted since."""
    boards = await session.scalars(
        select(models.Scan)
        .filter_by(student_id=voided.student_id, service_date=voided.service_date, trip=voided.trip)
        .where(models.Scan.action == ScanAction.BOARD, models.Scan.is_effective())
        .order_by(models.Scan.status != ScanStatus.ACCEPTED, models.Scan.occurred_at)
    )
    return boards.first()

"""What the office needs to answer "did my child get off the bus?"."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.buses.queries import load_bus
from tapaboard.cards.queries import find_card
from tapaboard.enums import ScanAction
from tapaboard.scans.queries import NEWEST_FIRST, SELECT_SCANS
from tapaboard.schemas import Bus
from tapaboard.students.schemas import StudentDetail, StudentLocation, StudentScan

RECENT_SCAN_LIMIT = 20

_SELECT_NEWEST_SCANS = (
    SELECT_SCANS.add_columns(
        models.Staff.display_name.label("staff_name"), models.Bus.number.label("bus_number")
    )
    .join(models.Staff, models.Staff.id == models.Scan.staff_id)
    .join(models.Bus, models.Bus.id == models.Scan.bus_id)
    .order_by(*NEWEST_FIRST)
)


async def build_student_detail(session: AsyncSession, student: models.Student) -> StudentDetail:
    bus = await load_bus(session, student.bus_id)
    card = await find_card(session, models.CardLink.student_id == student.id)
    scan_rows = await session.execute(
        _SELECT_NEWEST_SCANS.where(models.Scan.student_id == student.id).limit(RECENT_SCAN_LIMIT)
    )
    return StudentDetail(
        id=student.id,
        roster_ref=student.roster_ref,
        full_name=student.full_name,
        active=student.active,
        bus_id=bus.id,
        bus_number=bus.number,
        bus=Bus.model_validate(bus),
        card_uid=card.uid if card else None,
        card=card,
        location=await _find_location(session, student.id),
        recent_scans=[StudentScan.model_validate(row) for row in scan_rows],
    )


async def _find_location(session: AsyncSession, student_id: UUID) -> StudentLocation | None:
    statement = _SELECT_NEWEST_SCANS.where(
        models.Scan.student_id == student_id, models.Scan.is_effective()
    )
    scan = (await session.execute(statement.limit(1))).first()
    if scan is None:
        return None
    return StudentLocation(
        is_on_bus=scan.action is ScanAction.BOARD,
        bus_id=scan.bus_id,
        bus_number=scan.bus_number,
        service_date=scan.service_date,
        trip=scan.trip,
        since=scan.occurred_at,
    )

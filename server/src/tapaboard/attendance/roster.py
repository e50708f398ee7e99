"""SQL for the roster of a bus and its Boards, shared by the live counts and the history."""

from datetime import date
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select

from tapaboard.models import BusMembership, Scan

# One row per accepted Board, under the student's own bus on that date, whichever bus scanned it.
ROSTER_BOARDS = (
    select(BusMembership.bus_id, Scan.service_date, Scan.trip, Scan.bus_id.label("scanned_bus_id"))
    .join(Scan, Scan.student_id == BusMembership.student_id)
    .where(BusMembership.covers_date(Scan.service_date), Scan.is_accepted_board())
    .subquery("roster_boards")
)


def select_roster_size(
    bus_id: SQLColumnExpression[UUID], service_date: SQLColumnExpression[date]
) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(BusMembership.bus_id == bus_id, BusMembership.covers_date(service_date))
        .correlate_except(BusMembership)
        .scalar_subquery()
    )

"""SQL fragments for reading scans."""

from datetime import date
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, case, select
from sqlalchemy.orm import aliased

from tapaboard.enums import ScanStatus
from tapaboard.models import BusMembership, Scan, Student

_StudentId = SQLColumnExpression[UUID | None]


def select_student_name(student_id: _StudentId) -> ScalarSelect[str]:
    return (
        select(Student.full_name)
        .where(Student.id == student_id)
        .correlate_except(Student)
        .scalar_subquery()
    )


def select_student_bus_id(
    student_id: _StudentId, service_date: SQLColumnExpression[date]
) -> ScalarSelect[UUID]:
    return (
        select(BusMembership.bus_id)
        .where(BusMembership.student_id == student_id, BusMembership.covers_date(service_date))
        .correlate_except(BusMembership)
        .scalar_subquery()
    )


_board = aliased(Scan, name="board")
# The time of the student's accepted Board of the same trip on any bus, or null.
BOARDING_TIME = (
    select(_board.occurred_at)
    .where(_board.student_id == Scan.student_id, _board.service_date == Scan.service_date)
    .where(_board.trip == Scan.trip, _board.is_accepted_board())
    .correlate_except(_board)
    .scalar_subquery()
)
NEWEST_FIRST = (Scan.occurred_at.desc(), Scan.received_at.desc())

# Every field of the Scan schema.
SELECT_SCANS = select(
    *Scan.__table__.columns,
    select_student_name(Scan.student_id).label("student_name"),
    select_student_bus_id(Scan.student_id, Scan.service_date).label("student_bus_id"),
    case((Scan.status == ScanStatus.DUPLICATE, BOARDING_TIME)).label("first_boarded_at"),
).select_from(Scan)

"""SQL fragments for reading scans."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, case, select
from sqlalchemy.orm import aliased

from tapaboard.enums import ScanStatus, Trip
from tapaboard.models import BusMembership, Scan, Student

_StudentId = SQLColumnExpression[UUID | None]


def select_boarding_time(
    student_id: _StudentId, service_date: SQLColumnExpression[date], trip: SQLColumnExpression[Trip]
) -> ScalarSelect[datetime]:
    """Select the time of the student's accepted Board on any bus, or null."""
    board = aliased(Scan, name="board")
    return (
        select(board.occurred_at)
        .where(board.student_id == student_id, board.service_date == service_date)
        .where(board.trip == trip, board.is_accepted_board())
        .correlate_except(board)
        .scalar_subquery()
    )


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


BOARDING_TIME = select_boarding_time(Scan.student_id, Scan.service_date, Scan.trip)
NEWEST_FIRST = (Scan.occurred_at.desc(), Scan.received_at.desc())

# Every field of the Scan schema.
SELECT_SCANS = select(
    *Scan.__table__.columns,
    select_student_name(Scan.student_id).label("student_name"),
    select_student_bus_id(Scan.student_id, Scan.service_date).label("student_bus_id"),
    case((Scan.status == ScanStatus.DUPLICATE, BOARDING_TIME)).label("first_boarded_at"),
).select_from(Scan)

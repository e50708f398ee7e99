"""SQL for the roster of a bus and its Boards, shared by the live counts and the history."""

from datetime import date
from uuid import UUID

from sqlalchemy import FromClause, ScalarSelect, SQLColumnExpression, Subquery, func, select

from tapaboard.models import BusMembership, Scan

SELECT_ACCEPTED_BOARDS = select(Scan.student_id, Scan.service_date, Scan.trip).where(
    Scan.is_accepted_board()
)


def join_rosters(boards: FromClause) -> Subquery:
    """List each of `boards` under its student's own bus on that date, whichever bus scanned it."""
    return (
        select(BusMembership.bus_id, boards.c.service_date, boards.c.trip)
        .join(boards, boards.c.student_id == BusMembership.student_id)
        .where(BusMembership.covers_date(boards.c.service_date))
        .subquery("roster_boards")
    )


ROSTER_BOARDS = join_rosters(SELECT_ACCEPTED_BOARDS.subquery("boards"))


def select_roster_size(
    bus_id: SQLColumnExpression[UUID], service_date: SQLColumnExpression[date]
) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(BusMembership.bus_id == bus_id, BusMembership.covers_date(service_date))
        .correlate_except(BusMembership)
        .scalar_subquery()
    )

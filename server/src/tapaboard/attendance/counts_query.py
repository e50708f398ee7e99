"""The SQL of the counts. The parameter `trips` lists the trips to count."""

from sqlalchemy import ColumnElement, FromClause, and_, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on

from tapaboard.attendance.roster import (
    ROSTER_BOARDS,
    SELECT_ACCEPTED_BOARDS,
    join_rosters,
    select_roster_size,
)
from tapaboard.enums import ScanAction
from tapaboard.json_table import build_json_table
from tapaboard.models import Scan, TripCompletion
from tapaboard.models.base import inline_enum
from tapaboard.scans.queries import NEWEST_FIRST

_trips = build_json_table("trips", Scan.bus_id, Scan.service_date, Scan.trip)
_BOARD = inline_enum(ScanAction.BOARD)


def _match_trip(table: FromClause) -> ColumnElement[bool]:
    return and_(*(table.c[name] == column for name, column in _trips.c.items()))


_roster_size = select_roster_size(_trips.c.bus_id, _trips.c.service_date).label("roster_size")
_latest_scans = (
    select(Scan.action)
    .ext(distinct_on(Scan.student_id))
    .where(_match_trip(Scan.__table__), Scan.is_effective())
    .order_by(Scan.student_id, *NEWEST_FIRST)
    .correlate(_trips)
    .subquery("latest_scans")
)
_occupancy = (
    select(func.count().label("on_bus_count"))
    .where(_latest_scans.c.action == _BOARD)
    .lateral("occupancy")
)
_activity = (
    select(
        func.max(Scan.occurred_at).label("last_scan_at"),
        func.max(Scan.occurred_at)
        .filter(Scan.action == _BOARD, Scan.is_effective())
        .label("last_board_at"),
    )
    .where(_match_trip(Scan.__table__))
    .lateral("activity")
)
_completion = (
    select(func.max(TripCompletion.completed_at).label("completed_at"))
    .where(
        _match_trip(TripCompletion.__table__),
        or_(
            _activity.c.last_board_at.is_(None),
            _activity.c.last_board_at <= TripCompletion.completed_at,
        ),
    )
    .lateral("completion")
)

_SELECT_COUNTS_WITHOUT_BOARDED = (
    # now() is read before the statement's snapshot, and every writer counts after its commit.
    # So the counts with the latest counted_at include every commit, whichever worker made them.
    select(func.now(), _trips, _roster_size, _occupancy, _activity, _completion)
    .join_from(_trips, _occupancy, true())
    .join(_activity, true())
    .join(_completion, true())
)

SELECT_COUNTS = _SELECT_COUNTS_WITHOUT_BOARDED.add_columns(
    select(func.count()).where(_match_trip(ROSTER_BOARDS)).label("boarded")
)

# For a whole school, one pass over the date's Boards is faster than a lookup per student.
_date_boards = join_rosters(
    SELECT_ACCEPTED_BOARDS.where(
        Scan.bus_id.in_(bindparam("all_bus_ids")), Scan.service_date == bindparam("service_date")
    )
    .cte("boards")
    .prefix_with("MATERIALIZED")
)
_board_counts = (
    select(_date_boards, func.count().label("boarded"))
    .group_by(*_date_boards.c)
    .subquery("board_counts")
)
SELECT_SCHOOL_COUNTS = _SELECT_COUNTS_WITHOUT_BOARDED.add_columns(
    func.coalesce(_board_counts.c.boarded, 0).label("boarded")
).outerjoin(_board_counts, _match_trip(_board_counts))

"""Raw scans as a CSV file for a spreadsheet.

PostgreSQL writes the file, because doing so in Python would block the event loop.
"""

from codecs import BOM_UTF8
from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, case, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.attendance.history import NO_BOARD_RECORDED, match_bus_dates
from tapaboard.attendance.scope import BusDate
from tapaboard.csv_copy import copy_to_csv
from tapaboard.models import Bus, Scan, Staff, Student

_FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
# A spreadsheet would read a UID such as 04123456 or 0412E456 as a number.
_UID_WITH_COLONS = func.rtrim(func.regexp_replace(Scan.card_uid, "..", r"\&:", "g"), ":")
# Each scan of a bus is on a disk page of its own. The setting is 0 where prefetching is missing.
_ENABLE_PREFETCH = text(
    "SELECT set_config('effective_io_concurrency', '128', true)"
    " WHERE current_setting('effective_io_concurrency') <> '0'"
)


def _escape_formula(value: SQLColumnExpression[str]) -> ColumnElement[str]:
    return case((func.left(value, 1).in_(_FORMULA_PREFIXES), "'" + value), else_=value)


def _format_local_time(timestamp: SQLColumnExpression[datetime | None]) -> ColumnElement[str]:
    local_time = func.timezone(bindparam("timezone", type_=Text), timestamp)
    return func.to_char(local_time, "YYYY-MM-DD HH24:MI:SS")


# The labels are the file's header row.
_SELECT_EXPORT_ROWS = (
    select(
        Scan.service_date.label("date"),
        _escape_formula(Bus.number).label("bus"),
        Scan.trip,
        _format_local_time(Scan.occurred_at).label("time"),
        Scan.action,
        _escape_formula(Student.roster_ref).label("roster_ref"),
        _escape_formula(Student.full_name).label("student"),
        _UID_WITH_COLONS.label("card_uid"),
        Scan.source,
        Scan.status,
        Scan.reason_code.label("reason"),
        case((NO_BOARD_RECORDED, "yes")).label("no_board_recorded"),
        _format_local_time(Scan.voided_at).label("undone_at"),
        _escape_formula(Staff.display_name).label("staff"),
    )
    .join_from(Scan, Bus)
    .join(Staff, Staff.id == Scan.staff_id)
    .outerjoin(Student, Student.id == Scan.student_id)
    .order_by(Scan.service_date, Scan.occurred_at, Scan.received_at)
)


async def export_scans(
    session: AsyncSession, *, bus_dates: Sequence[BusDate], timezone: ZoneInfo
) -> bytes:
    """Return the file, oldest scan first. Excel needs its BOM to read it as UTF-8."""
    await session.execute(_ENABLE_PREFETCH)
    statement = _SELECT_EXPORT_ROWS.where(match_bus_dates(Scan.__table__, bus_dates))
    return BOM_UTF8 + await copy_to_csv(session, statement.params(timezone=timezone.key))

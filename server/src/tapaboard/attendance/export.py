"""Raw scans as a CSV file for a spreadsheet."""

import csv
import io
from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.attendance.history import NO_BOARD_RECORDED, match_bus_dates
from tapaboard.attendance.scope import BusDate
from tapaboard.models import Bus, Scan, Staff, Student

_FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
# A spreadsheet would read a UID such as 04123456 or 0412E456 as a number.
_UID_WITH_COLONS = func.regexp_replace(Scan.card_uid, "(..)(?!$)", r"\1:", "g")

# The labels are the file's header row.
_SELECT_EXPORT_ROWS = (
    select(
        Scan.service_date.label("date"),
        Bus.number.label("bus"),
        Scan.trip,
        Scan.occurred_at.label("time"),
        Scan.action,
        Student.roster_ref,
        Student.full_name.label("student"),
        _UID_WITH_COLONS.label("card_uid"),
        Scan.source,
        Scan.status,
        Scan.reason_code.label("reason"),
        NO_BOARD_RECORDED,
        Scan.voided_at.label("undone_at"),
        Staff.display_name.label("staff"),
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
    rows = await session.execute(_SELECT_EXPORT_ROWS.where(match_bus_dates(bus_dates)))
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(rows.keys())
    writer.writerows([_format_cell(value, timezone) for value in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _format_cell(value: object, timezone: ZoneInfo) -> object:
    if isinstance(value, str):
        return f"'{value}" if value.startswith(_FORMULA_PREFIXES) else value
    if isinstance(value, bool):
        return "yes" if value else ""
    if isinstance(value, datetime):
        return value.astimezone(timezone).replace(tzinfo=None, microsecond=0)
    return value

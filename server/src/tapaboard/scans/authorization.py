"""Who may upload a scan, a void or a trip completion."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from tapaboard.auth.bus_access import BusNotAssignedError, BusNotFoundError
from tapaboard.auth.sessions import IS_SESSION_VALID, Caller
from tapaboard.database import Executor
from tapaboard.enums import Role
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Assignment, Bus, Staff, StaffSession
from tapaboard.models.base import ONE_ROW

# A phone in another time zone can be one date ahead of the school.
_MAX_SERVICE_DATE_LEAD = timedelta(days=1)


@dataclass(frozen=True)
class Author:
    """The staff member who made a queue item, and whose permissions apply to it."""

    id: UUID
    role: Role

    def check_bus_access(self, bus_id: UUID, *, is_assigned: bool, bus_exists: bool) -> None:
        if self.role is Role.ATTENDANT and not is_assigned:
            raise BusNotAssignedError(bus_id)
        if not bus_exists:
            raise BusNotFoundError(bus_id)


def build_access_columns(
    staff_id: UUID | SQLColumnExpression[UUID],
    bus_id: UUID | SQLColumnExpression[UUID],
    service_date: date | SQLColumnExpression[date],
) -> tuple[Label[bool], Label[bool]]:
    """Return the columns `is_assigned` and `bus_exists`, for `Author.check_bus_access`."""
    assignment = (
        select(Assignment.id)
        .where(Assignment.staff_id == staff_id, Assignment.bus_id == bus_id)
        .where(Assignment.covers_date(service_date))
        .limit(ONE_ROW)
    )
    bus = select(Bus.id).where(Bus.id == bus_id)
    return (
        assignment.scalar_subquery().is_not(None).label("is_assigned"),
        bus.scalar_subquery().is_not(None).label("bus_exists"),
    )


async def authorize_upload(
    executor: Executor, *, author: Author, bus_id: UUID, service_date: date
) -> None:
    result = await executor.execute(select(*build_access_columns(author.id, bus_id, service_date)))
    is_assigned, bus_exists = result.one()
    author.check_bus_access(bus_id, is_assigned=is_assigned, bus_exists=bus_exists)


async def resolve_author(
    executor: Executor, *, caller: Caller, staff_id: UUID | None, item_times: Collection[datetime]
) -> Author:
    """Return the caller, or the person whose queue a 401 left on the caller's phone.

    Every one of `item_times` must then lie between that person's sign-in and the caller's.
    """
    if staff_id is None or staff_id == caller.id:
        return Author(caller.id, caller.role)
    caller_session = aliased(StaffSession)
    role = await executor.scalar(
        select(Staff.role)
        .join(StaffSession)
        .join(caller_session, caller_session.client_id == StaffSession.client_id)
        .where(Staff.id == staff_id, ~IS_SESSION_VALID, caller_session.id == caller.session_id)
        # A phone's timestamps have millisecond precision.
        .where(func.date_trunc("milliseconds", StaffSession.created_at) <= min(item_times))
        .where(caller_session.created_at >= max(item_times))
    )
    if role is None:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            ErrorCode.STAFF_ID_NOT_ALLOWED,
            f"staffId={staff_id} has no expired or revoked session on this client at that time",
        )
    return Author(staff_id, role)


def check_service_date(service_date: date, *, today: date) -> None:
    if service_date > today + _MAX_SERVICE_DATE_LEAD:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.SERVICE_DATE_IN_FUTURE,
            f"serviceDate={service_date} is more than one day after {today}",
        )

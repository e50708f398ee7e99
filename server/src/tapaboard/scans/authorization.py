"""Who may upload a scan, a void or a trip completion."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func, literal, select
from sqlalchemy.orm import aliased

from tapaboard.auth.bus_access import BusNotAssignedError, BusNotFoundError
from tapaboard.auth.sessions import IS_SESSION_VALID, Caller
from tapaboard.database import Executor
from tapaboard.enums import Role
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Assignment, Bus, Staff, StaffSession
from tapaboard.models.base import ONE_ROW, inline_enum

# A phone in another time zone can be one date ahead of the school.
_MAX_SERVICE_DATE_LEAD = timedelta(days=1)


@dataclass(frozen=True)
class Author:
    """The staff member who made a queue item, and whose permissions apply to it."""

    id: UUID
    role: Role


def select_refusal_code(
    *,
    staff_id: SQLColumnExpression[UUID],
    role: SQLColumnExpression[Role],
    bus_id: SQLColumnExpression[UUID],
    service_date: SQLColumnExpression[date],
) -> ColumnElement[str | None]:
    """Select the ErrorCode that refuses an item for this bus and date, or null if it is allowed."""
    assignment = (
        select(Assignment.id)
        .where(Assignment.staff_id == staff_id, Assignment.bus_id == bus_id)
        .where(Assignment.covers_date(service_date))
        .limit(ONE_ROW)
        .scalar_subquery()
    )
    bus = select(Bus.id).where(Bus.id == bus_id).scalar_subquery()
    is_attendant = role == inline_enum(Role.ATTENDANT)
    return case(
        (and_(is_attendant, assignment.is_(None)), inline_enum(ErrorCode.BUS_NOT_ASSIGNED)),
        (bus.is_(None), inline_enum(ErrorCode.BUS_NOT_FOUND)),
    )


def raise_for_refusal(refusal_code: str | None, *, bus_id: UUID) -> None:
    if refusal_code == ErrorCode.BUS_NOT_ASSIGNED:
        raise BusNotAssignedError(bus_id)
    if refusal_code == ErrorCode.BUS_NOT_FOUND:
        raise BusNotFoundError(bus_id)


async def authorize_upload(
    executor: Executor, *, author: Author, bus_id: UUID, service_date: date
) -> None:
    refusal_code = select_refusal_code(
        staff_id=literal(author.id),
        role=literal(author.role, Staff.role.type),
        bus_id=literal(bus_id),
        service_date=literal(service_date),
    )
    raise_for_refusal(await executor.scalar(select(refusal_code)), bus_id=bus_id)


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

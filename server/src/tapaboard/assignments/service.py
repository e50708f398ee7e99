from datetime import date
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from tapaboard.assignments.schemas import AssignmentCreate, StaffAssignment
from tapaboard.buses.queries import check_bus_active, load_bus
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Assignment, Staff
from tapaboard.roster_lock import lock_roster
from tapaboard.staff.service import load_staff

# A disabled account keeps its assignments, and they apply again once it is enabled.
_SELECT_ASSIGNMENTS = (
    select(Assignment)
    .join(Assignment.staff)
    .options(contains_eager(Assignment.staff))
    .where(Staff.active)
    .order_by(Assignment.created_at)
)


async def list_effective_assignments(
    session: AsyncSession, *, service_date: date, today: date
) -> list[Assignment]:
    """Return each staff member's newest assignment that covers `service_date`."""
    assignments = await session.scalars(
        _SELECT_ASSIGNMENTS.where(Assignment.covers_date(service_date))
    )
    newest_by_staff_id = {
        assignment.staff_id: assignment
        for assignment in assignments
        if assignment.applies_on_date(service_date, today=today)
    }
    return list(newest_by_staff_id.values())


async def list_assignments(
    session: AsyncSession, *, today: date, bus_id: UUID | None = None, staff_id: UUID | None = None
) -> list[Assignment]:
    """Return the current and future assignments, oldest first."""
    statement = _SELECT_ASSIGNMENTS.options(joinedload(Assignment.bus)).where(
        Assignment.is_current_or_future(today)
    )
    if bus_id is not None:
        statement = statement.where(Assignment.bus_id == bus_id)
    if staff_id is not None:
        statement = statement.where(Assignment.staff_id == staff_id)
    return list(await session.scalars(statement))


def describe_assignment(assignment: Assignment) -> StaffAssignment:
    return StaffAssignment(
        id=assignment.id,
        bus_id=assignment.bus_id,
        bus_number=assignment.bus.number,
        staff_id=assignment.staff_id,
        staff_name=assignment.staff.display_name,
        start_date=assignment.start_date,
        end_date=assignment.end_date,
    )


async def create_assignment(session: AsyncSession, *, body: AssignmentCreate) -> Assignment:
    if body.end_date is not None and body.end_date < body.start_date:
        message = f"endDate {body.end_date} is before startDate {body.start_date}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.DATE_RANGE_INVALID, message)
    await lock_roster(session)
    bus = await load_bus(session, body.bus_id)
    check_bus_active(bus)
    staff = await load_staff(session, body.staff_id)
    if not staff.active:
        message = f"Staff member {staff.id} is disabled"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.STAFF_INACTIVE, message)

    assignment = Assignment(
        bus=bus, staff=staff, start_date=body.start_date, end_date=body.end_date
    )
    session.add(assignment)
    await session.flush()
    return assignment


async def end_assignment(session: AsyncSession, *, assignment_id: UUID, today: date) -> UUID:
    """Return the id of the assignment's staff member."""
    staff_ids = await end_assignments(session, Assignment.id == assignment_id, today=today)
    if not staff_ids:
        message = f"No assignment has id {assignment_id}"
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.ASSIGNMENT_NOT_FOUND, message)
    return staff_ids.pop()


async def end_assignments(
    session: AsyncSession, condition: ColumnElement[bool], *, today: date
) -> set[UUID]:
    """End the matching assignments, and return the ids of their staff members.

    `today` stays covered, so that scans in those staff members' queues still upload.
    """
    staff_ids = await session.scalars(
        update(Assignment)
        .where(condition)
        .values(
            # LEAST ignores null, so an assignment without an end date ends today.
            end_date=func.least(Assignment.end_date, today),
            ended_at=func.coalesce(Assignment.ended_at, func.now()),
        )
        .returning(Assignment.staff_id)
    )
    return set(staff_ids)

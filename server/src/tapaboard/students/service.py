from datetime import date
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.buses.queries import check_bus_active, load_bus
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Student
from tapaboard.roster_lock import lock_roster
from tapaboard.students.memberships import (
    Enrollment,
    RosterChanges,
    check_history_preserved,
    save_roster_changes,
)
from tapaboard.students.schemas import StudentCreate, StudentUpdate


async def load_student(session: AsyncSession, student_id: UUID) -> Student:
    student = await session.get(Student, student_id)
    if student is None:
        message = f"No student has id {student_id}"
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.STUDENT_NOT_FOUND, message)
    return student


async def create_student(session: AsyncSession, *, body: StudentCreate, today: date) -> Student:
    await lock_roster(session)
    await _check_roster_ref_available(session, body.roster_ref)
    enrollment = Enrollment(body.bus_id, body.active)
    await _check_enrollment(session, enrollment)

    student = Student(**body.model_dump(by_alias=False, exclude={"start_date"}))
    session.add(student)
    await session.flush()
    await _save_enrollment(
        session, student.id, old=None, new=enrollment, start_date=body.start_date, today=today
    )
    return student


async def update_student(
    session: AsyncSession, *, student_id: UUID, body: StudentUpdate, today: date
) -> Student:
    await lock_roster(session)
    student = await load_student(session, student_id)
    if body.roster_ref is not None and body.roster_ref != student.roster_ref:
        await _check_roster_ref_available(session, body.roster_ref)
    enrollment = Enrollment(
        bus_id=body.bus_id or student.bus_id,
        active=student.active if body.active is None else body.active,
    )
    await _check_enrollment(session, enrollment)

    old = Enrollment(student.bus_id, student.active)
    await _save_enrollment(
        session, student_id, old=old, new=enrollment, start_date=body.start_date, today=today
    )
    columns = body.model_dump(by_alias=False, exclude_none=True, exclude={"start_date"})
    for name, value in columns.items():
        setattr(student, name, value)
    return student


async def _save_enrollment(
    session: AsyncSession,
    student_id: UUID,
    *,
    old: Enrollment | None,
    new: Enrollment,
    start_date: date | None,
    today: date,
) -> None:
    changes = RosterChanges()
    changes.add_change(student_id, old=old, new=new)
    start_date = start_date or today
    await check_history_preserved(session, changes, start_date=start_date, today=today)
    await save_roster_changes(session, changes, start_date=start_date, today=today)


async def _check_roster_ref_available(session: AsyncSession, roster_ref: str) -> None:
    if await session.scalar(select(exists().where(Student.roster_ref == roster_ref))):
        message = f"A student with rosterRef {roster_ref} exists"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.ROSTER_REF_TAKEN, message)


async def _check_enrollment(session: AsyncSession, enrollment: Enrollment) -> None:
    bus = await load_bus(session, enrollment.bus_id)
    if enrollment.active:
        check_bus_active(bus)

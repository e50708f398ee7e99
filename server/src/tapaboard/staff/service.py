from http import HTTPStatus
from uuid import UUID

from sqlalchemy import and_, exists, func, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.auth.passwords import hash_password
from tapaboard.auth.sessions import Caller, revoke_sessions
from tapaboard.enums import Role
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Staff
from tapaboard.staff.schemas import StaffCreate, StaffUpdate

_IS_ACTIVE_SUPERADMIN = and_(Staff.role == Role.SUPERADMIN, Staff.active)


async def list_staff(session: AsyncSession) -> list[Staff]:
    statement = select(Staff).order_by(func.lower(func.unaccent(Staff.display_name)), Staff.email)
    return list(await session.scalars(statement))


async def load_staff(session: AsyncSession, staff_id: UUID) -> Staff:
    staff = await session.get(Staff, staff_id)
    if staff is None:
        message = f"No staff member has id {staff_id}"
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.STAFF_NOT_FOUND, message)
    return staff


async def create_staff(session: AsyncSession, *, body: StaffCreate, caller: Caller) -> Staff:
    _check_manages_role(caller, body.role)
    staff = Staff(
        email=body.email,
        display_name=body.display_name,
        role=body.role,
        active=body.active,
        password_hash=await hash_password(body.password),
    )
    await _save_staff(session, staff)
    return staff


async def update_staff(
    session: AsyncSession, *, staff_id: UUID, body: StaffUpdate, caller: Caller
) -> Staff:
    changes = body.model_dump(by_alias=False, exclude_none=True, exclude={"password"})
    if body.password is not None:
        changes["password_hash"] = await hash_password(body.password)

    await _lock_with_superadmins(session, staff_id)
    staff = await load_staff(session, staff_id)
    previous_role = staff.role
    _check_manages_role(caller, previous_role)
    _check_manages_role(caller, body.role or previous_role)
    for name, value in changes.items():
        setattr(staff, name, value)
    await _save_staff(session, staff)

    if previous_role is Role.SUPERADMIN:
        await _check_superadmin_remains(session)
    if body.password is not None or body.active is False:
        await revoke_sessions(session, staff_id=staff_id)
    return staff


def _check_manages_role(caller: Caller, role: Role) -> None:
    if role is not Role.ATTENDANT and caller.role is not Role.SUPERADMIN:
        message = f"Role superadmin is required to manage an account with role {role}"
        raise ApiError(HTTPStatus.FORBIDDEN, ErrorCode.FORBIDDEN, message)


async def _lock_with_superadmins(session: AsyncSession, staff_id: UUID) -> None:
    """Stop two superadmins from demoting each other at the same time.

    The fixed order prevents deadlocks, and FOR NO KEY UPDATE lets their scans be inserted.
    """
    await session.execute(
        select(Staff.id)
        .where(or_(Staff.id == staff_id, _IS_ACTIVE_SUPERADMIN))
        .order_by(Staff.id)
        .with_for_update(key_share=True)
    )


async def _check_superadmin_remains(session: AsyncSession) -> None:
    if not await session.scalar(select(exists().where(_IS_ACTIVE_SUPERADMIN))):
        message = "The last active superadmin cannot be disabled or demoted"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.LAST_SUPERADMIN, message)


async def _save_staff(session: AsyncSession, staff: Staff) -> None:
    session.add(staff)
    try:
        await session.flush()
    except IntegrityError as error:
        # The unique email is the only constraint that a validated request can violate.
        message = "Another staff member has this email"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.EMAIL_TAKEN, message) from error

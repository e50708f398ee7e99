"""The life cycle of a staff session, and the check that every request makes against it."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.auth.tokens import InvalidTokenError
from tapaboard.database import Executor
from tapaboard.enums import Role
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Staff, StaffSession

SESSION_LIFETIME = timedelta(days=30)

IS_SESSION_VALID = and_(StaffSession.revoked_at.is_(None), StaffSession.expires_at > func.now())

_SELECT_CALLER = (
    select(Staff.id, Staff.role, Staff.active, IS_SESSION_VALID.label("is_session_valid"))
    .join(StaffSession)
    .where(StaffSession.id == bindparam("session_id"))
)


class AccountDisabledError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, ErrorCode.ACCOUNT_DISABLED, "Account is disabled")


@dataclass(frozen=True)
class Caller:
    """The authenticated staff member of a request or a socket."""

    id: UUID
    role: Role
    session_id: UUID

    @property
    def is_admin(self) -> bool:
        return self.role is not Role.ATTENDANT


async def authenticate_session(executor: Executor, *, session_id: UUID) -> Caller:
    row = (await executor.execute(_SELECT_CALLER, {"session_id": session_id})).first()
    # Disabling an account also revokes its sessions, and the user must learn the real cause.
    if row is not None and not row.active:
        raise AccountDisabledError
    if row is None or not row.is_session_valid:
        raise InvalidTokenError("Session is expired, revoked or signed out")
    return Caller(id=row.id, role=row.role, session_id=session_id)


async def create_session(
    session: AsyncSession, *, staff_id: UUID, client_id: str | None
) -> StaffSession:
    staff_session = StaffSession(
        staff_id=staff_id, client_id=client_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME
    )
    session.add(staff_session)
    await session.flush()
    return staff_session


async def extend_session(session: AsyncSession, *, session_id: UUID) -> StaffSession:
    staff_session = await session.scalar(
        update(StaffSession)
        .where(StaffSession.id == session_id)
        .values(expires_at=func.now() + SESSION_LIFETIME)
        .returning(StaffSession)
    )
    if staff_session is None:
        raise InvalidTokenError("Session was signed out during the refresh")
    return staff_session


async def delete_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(StaffSession).where(StaffSession.id == session_id))


async def revoke_sessions(
    session: AsyncSession, *, staff_id: UUID, except_session_id: UUID | None = None
) -> None:
    """After the commit, call `Publisher.reauthorize_sockets` to disconnect their sockets."""
    await session.execute(
        update(StaffSession)
        .where(
            StaffSession.staff_id == staff_id,
            StaffSession.id != except_session_id,
            StaffSession.revoked_at.is_(None),
        )
        .values(revoked_at=func.now())
    )

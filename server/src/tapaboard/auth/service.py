"""Sign-in and password change.

Neither holds a database connection while it waits for bcrypt, because a burst of sign-ins would
leave no connection for scans.
"""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.auth.passwords import hash_password
from tapaboard.auth.profile import load_profile
from tapaboard.auth.schemas import PasswordChangeRequest, SignInRequest, SignInResponse
from tapaboard.auth.sessions import AccountDisabledError, Caller, create_session, revoke_sessions
from tapaboard.dependencies import Resources
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Staff


class _WrongPasswordError(ApiError):
    def __init__(self) -> None:
        # Not 401, which would sign the user out.
        super().__init__(HTTPStatus.FORBIDDEN, ErrorCode.WRONG_PASSWORD, "currentPassword is wrong")


async def sign_in(
    resources: Resources, *, request: SignInRequest, client_address: str
) -> SignInResponse:
    email = request.email.lower()
    verified_hash = await _verify_credentials(resources, email, request.password, client_address)
    async with resources.database.open_session() as session, session.begin():
        staff = await _lock_verified_staff(session, email, verified_hash)
        if staff is None:
            message = "email or password is incorrect"
            raise ApiError(HTTPStatus.UNAUTHORIZED, ErrorCode.INVALID_CREDENTIALS, message)
        if not staff.active:
            raise AccountDisabledError
        staff_session = await create_session(
            session, staff_id=staff.id, client_id=request.client_id
        )
        profile = await load_profile(session, staff_id=staff.id, today=resources.clock.get_today())
    return SignInResponse(token=resources.token_codec.encode_token(staff_session), profile=profile)


async def change_password(
    resources: Resources, *, caller: Caller, request: PasswordChangeRequest, client_address: str
) -> None:
    """Set the caller's password and revoke their other sessions."""
    async with resources.database.open_session() as session:
        email = (await session.get_one(Staff, caller.id)).email
    verified_hash = await _verify_credentials(
        resources, email, request.current_password, client_address
    )
    if verified_hash is None:
        raise _WrongPasswordError
    new_hash = await hash_password(request.new_password)
    async with resources.database.open_session() as session, session.begin():
        staff = await _lock_verified_staff(session, email, verified_hash)
        if staff is None:
            raise _WrongPasswordError
        staff.password_hash = new_hash
        await revoke_sessions(session, staff_id=caller.id, except_session_id=caller.session_id)


async def _verify_credentials(
    resources: Resources, email: str, password: str, client_address: str
) -> str | None:
    """Return the stored hash if `password` matches it."""
    async with resources.database.open_autocommit_connection() as connection:
        password_hash = await connection.scalar(select(Staff.password_hash).filter_by(email=email))
    is_match = await resources.attempt_limiter.verify_attempt(
        email=email, client_address=client_address, password=password, password_hash=password_hash
    )
    return password_hash if is_match else None


async def _lock_verified_staff(
    session: AsyncSession, email: str, verified_hash: str | None
) -> Staff | None:
    """Return the account, unless the password was wrong or has been reset since it was verified."""
    if verified_hash is None:
        return None
    matches = await session.scalars(
        select(Staff)
        .filter_by(email=email, password_hash=verified_hash)
        .with_for_update(key_share=True)
    )
    return matches.one_or_none()

"""Authentication and role checks, as FastAPI dependencies."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tapaboard.auth.sessions import Caller, authenticate_session
from tapaboard.auth.tokens import InvalidTokenError
from tapaboard.dependencies import ResourcesDep
from tapaboard.enums import Role
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_request(credentials: _Credentials, resources: ResourcesDep) -> Caller:
    if credentials is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    claims = resources.token_codec.decode_token(credentials.credentials)
    async with resources.database.open_autocommit_connection() as connection:
        return await authenticate_session(connection, session_id=claims.session_id)


CallerDep = Annotated[Caller, Depends(authenticate_request)]


async def require_admin(caller: CallerDep) -> Caller:
    if not caller.is_admin:
        raise ApiError(HTTPStatus.FORBIDDEN, ErrorCode.FORBIDDEN, "Role admin is required")
    return caller


async def require_superadmin(caller: CallerDep) -> Caller:
    if caller.role is not Role.SUPERADMIN:
        raise ApiError(HTTPStatus.FORBIDDEN, ErrorCode.FORBIDDEN, "Role superadmin is required")
    return caller


AdminDep = Annotated[Caller, Depends(require_admin)]
SuperadminDep = Annotated[Caller, Depends(require_superadmin)]

"""Authentication and role checks, as FastAPI dependencies."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tapaboard.auth.sessions import Caller, authenticate_session
from tapaboard.auth.tokens import InvalidTokenError, TokenCodec
from tapaboard.dependencies import ResourcesDep
from tapaboard.enums import Role
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError

CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def read_session_id(credentials: HTTPAuthorizationCredentials | None, codec: TokenCodec) -> UUID:
    if credentials is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return codec.decode_token(credentials.credentials).session_id


async def authenticate_request(credentials: CredentialsDep, resources: ResourcesDep) -> Caller:
    session_id = read_session_id(credentials, resources.token_codec)
    async with resources.database.open_autocommit_connection() as connection:
        return await authenticate_session(connection, session_id=session_id)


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

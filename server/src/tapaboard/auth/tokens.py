"""The bearer token: a signed reference to a row of staff_sessions."""

from datetime import UTC, datetime
from functools import lru_cache
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

import jwt

from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import StaffSession

_ALGORITHM = "HS256"
_CACHED_TOKEN_COUNT = 4096


class InvalidTokenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, ErrorCode.INVALID_TOKEN, message)


class TokenClaims(NamedTuple):
    staff_id: UUID
    session_id: UUID
    expires_at: datetime


class TokenCodec:
    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, _ALGORITHM)
        # A phone sends the same token with every scan. Invalid tokens raise and are not cached.
        self._verify_token_cached = lru_cache(_CACHED_TOKEN_COUNT)(self._verify_token)

    def encode_token(self, staff_session: StaffSession) -> str:
        payload = {
            "sub": str(staff_session.staff_id),
            "sid": str(staff_session.id),
            "iat": datetime.now(UTC),
            "exp": staff_session.expires_at,
        }
        return jwt.encode(payload, self._key, _ALGORITHM)

    def decode_token(self, token: str) -> TokenClaims:
        claims = self._verify_token_cached(token)
        if claims.expires_at <= datetime.now(UTC):
            raise InvalidTokenError("Bearer token is expired")
        return claims

    def _verify_token(self, token: str) -> TokenClaims:
        try:
            payload = jwt.decode(
                token,
                self._key,
                [_ALGORITHM],
                options={"require": ["sub", "sid", "exp"], "verify_exp": False},
            )
            return TokenClaims(
                staff_id=UUID(payload["sub"]),
                session_id=UUID(payload["sid"]),
                expires_at=datetime.fromtimestamp(payload["exp"], UTC),
            )
        except (jwt.InvalidTokenError, ValueError) as error:
            raise InvalidTokenError("Bearer token is invalid") from error

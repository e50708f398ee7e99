"""The one error shape of the API."""

from http import HTTPStatus

from tapaboard.error_codes import ErrorCode
from tapaboard.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Ends the request with `status` and an ErrorResponse. `message` is for developers."""

    def __init__(self, status: HTTPStatus, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message)

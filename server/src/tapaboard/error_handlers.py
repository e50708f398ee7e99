"""Converts every exception into an ErrorResponse."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tapaboard.database import is_database_unavailable
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError

_MAX_REPORTED_VALIDATION_ERRORS = 5
_CODES_BY_STATUS = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def convert_exception(error: Exception) -> ApiError:
    """Return what the client is told about `error`, and log it if the server is at fault."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        message = _describe_validation_error(error)
        return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_ERROR, message)
    if isinstance(error, HTTPException):
        status = HTTPStatus(error.status_code)
        code = _CODES_BY_STATUS.get(status, ErrorCode.VALIDATION_ERROR)
        return ApiError(status, code, error.detail)
    if is_database_unavailable(error):
        logger.error("Database is unavailable: %s", type(error).__name__)
        return ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "Database is unavailable"
        )
    logger.error("Unhandled exception", exc_info=error)
    return ApiError(
        HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "Unhandled server error"
    )


def _describe_validation_error(error: RequestValidationError) -> str:
    """Name the invalid fields, but not their values: one may be a password."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:_MAX_REPORTED_VALIDATION_ERRORS]
    )


def build_error_response(error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    headers = dict(error.headers or {}) if isinstance(error, HTTPException) else {}
    if api_error.status is HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(api_error.body.model_dump(), api_error.status, headers)


async def _handle_exception(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(error)


def add_error_handlers(app: FastAPI) -> None:
    """Handle the expected exceptions. UnhandledErrorMiddleware handles all others."""
    for error_class in (ApiError, HTTPException, RequestValidationError):
        app.add_exception_handler(error_class, _handle_exception)

"""Pure ASGI middleware. BaseHTTPMiddleware would add a task and a stream to every request."""

from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tapaboard.error_handlers import build_error_response

# The largest import file, 1 MiB, plus its multipart framing.
MAX_BODY_BYTES = (1024 + 64) * 1024
GZIP_LEVEL = 4


@dataclass
class NoStoreMiddleware:
    """Keeps student data and tokens out of HTTP caches."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)


@dataclass
class BodyLimitMiddleware:
    """Refuses an oversized body as it arrives. Starlette's own limit answers in plain text."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI would turn any other exception from reading the body into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"Request body exceeds {MAX_BODY_BYTES} bytes"
        )


@dataclass
class UnhandledErrorMiddleware:
    """Answers 500 or 503. Starlette's handler of Exception runs outside the CORS middleware."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        can_respond = scope["type"] == "http"

        async def send_and_track(message: Message) -> None:
            nonlocal can_respond
            can_respond = False
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:
            if not can_respond:
                raise
            await build_error_response(error)(scope, receive, send)


def build_middleware(allowed_origins: list[str]) -> list[Middleware]:
    """Return the middleware, outermost first."""
    return [
        Middleware(NoStoreMiddleware),
        Middleware(
            CORSMiddleware,
            allow_origins=allowed_origins,
            allow_methods=["GET", "POST", "PATCH", "DELETE"],
            allow_headers=["Authorization", "If-None-Match"],
            expose_headers=["Content-Disposition", "ETag"],
        ),
        Middleware(GZipMiddleware, minimum_size=1400, compresslevel=GZIP_LEVEL),
        Middleware(UnhandledErrorMiddleware),
        Middleware(BodyLimitMiddleware),
    ]

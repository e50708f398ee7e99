"""The Socket.IO server's configuration."""

import logging
from typing import Any

import socketio

from tapaboard.redis_access import REDIS_OPTIONS

# Clients send nothing but the handshake.
_MAX_CLIENT_MESSAGE_BYTES = 4096


def create_socket_server(
    *, redis_url: str | None, allowed_origins: list[str]
) -> socketio.AsyncServer:
    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the server's own address as the origin.
        host = environ.get("HTTP_HOST")
        return origin in (f"https://{host}", f"http://{host}", *allowed_origins)

    client_manager = None
    if redis_url is not None:
        client_manager = socketio.AsyncRedisManager(
            redis_url, channel="tapaboard:events", redis_options=REDIS_OPTIONS
        )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=client_manager,
        transports=["websocket"],
        cors_allowed_origins=is_origin_allowed,
        max_http_buffer_size=_MAX_CLIENT_MESSAGE_BYTES,
        # Given no logger, the libraries add handlers that bypass RedactingFormatter.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )

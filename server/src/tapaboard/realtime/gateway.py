"""This worker's sockets: who may connect, and which bus's room each one is in."""

import asyncio
from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import socketio
from pydantic import ValidationError

from tapaboard.auth.bus_access import load_bus_access
from tapaboard.auth.sessions import authenticate_session
from tapaboard.auth.tokens import InvalidTokenError, TokenClaims, TokenCodec
from tapaboard.clock import SchoolClock
from tapaboard.database import Database
from tapaboard.error_handlers import convert_exception
from tapaboard.errors import ApiError
from tapaboard.schemas import ApiModel

SIGNED_IN_ROOM = "signed-in"


def format_bus_room(bus_id: UUID) -> str:
    return f"bus:{bus_id}"


class _Handshake(ApiModel):
    token: str
    bus_id: UUID | None = None


@dataclass
class _Socket:
    sid: str
    claims: TokenClaims
    requested_bus_id: UUID | None
    rooms: frozenset[str] = frozenset()


class SocketGateway:
    def __init__(
        self,
        server: socketio.AsyncServer,
        *,
        database: Database,
        clock: SchoolClock,
        token_codec: TokenCodec,
    ) -> None:
        self._server = server
        self._database = database
        self._clock = clock
        self._token_codec = token_codec
        self._sockets: dict[str, _Socket] = {}
        # One check at a time per staff member, so that a stale result never overwrites a newer one.
        self._locks: defaultdict[UUID, asyncio.Lock] = defaultdict(asyncio.Lock)
        server.on("connect", self._handle_connect)
        server.on("disconnect", self._handle_disconnect)

    async def reauthorize_sockets(self, staff_id: UUID) -> None:
        """Disconnect the sockets whose session is over, and correct the rooms of the others."""
        async with self._locks[staff_id]:
            for socket in list(self._sockets.values()):
                if socket.claims.staff_id != staff_id:
                    continue
                try:
                    await self._update_rooms(socket)
                except ApiError:
                    await self._server.disconnect(socket.sid, ignore_queue=True)

    async def reauthorize_all_sockets(self) -> None:
        for staff_id in {socket.claims.staff_id for socket in self._sockets.values()}:
            await self.reauthorize_sockets(staff_id)

    async def _handle_connect(
        self, sid: str, _environ: dict[str, Any], auth: object = None
    ) -> None:
        try:
            socket = self._sockets[sid] = self._parse_handshake(sid, auth)
            async with self._locks[socket.claims.staff_id]:
                await self._update_rooms(socket)
        except Exception as error:
            self._sockets.pop(sid, None)
            body = convert_exception(error).body
            # Any other exception would leave the client waiting for an answer.
            raise socketio.exceptions.ConnectionRefusedError(
                body.message, body.model_dump()
            ) from error

    async def _handle_disconnect(self, sid: str, _reason: str) -> None:
        self._sockets.pop(sid, None)

    def _parse_handshake(self, sid: str, auth: object) -> _Socket:
        try:
            handshake = _Handshake.model_validate(auth)
        except ValidationError as error:
            raise InvalidTokenError("auth must be {token, busId?}") from error
        return _Socket(sid, self._token_codec.decode_token(handshake.token), handshake.bus_id)

    async def _update_rooms(self, socket: _Socket) -> None:
        rooms = await self._load_authorized_rooms(socket)
        if socket.sid not in self._sockets:  # It disconnected during the queries.
            return
        for room in socket.rooms - rooms:
            await self._server.leave_room(socket.sid, room)
        for room in rooms - socket.rooms:
            await self._server.enter_room(socket.sid, room)
        socket.rooms = rooms

    async def _load_authorized_rooms(self, socket: _Socket) -> frozenset[str]:
        today = self._clock.get_today()
        async with self._database.open_session() as session:
            caller = await authenticate_session(session, session_id=socket.claims.session_id)
            access = await load_bus_access(session, caller=caller, today=today)
        bus_id = socket.requested_bus_id or access.find_assigned_bus_id(today)
        # A socket without a bus stays connected, to learn of its next assignment.
        if bus_id is None or not access.can_subscribe(bus_id):
            return frozenset({SIGNED_IN_ROOM})
        return frozenset({SIGNED_IN_ROOM, format_bus_room(bus_id)})

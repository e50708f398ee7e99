"""What a request tells the connected phones. Call it from BackgroundTasks, after the commit."""

from collections.abc import Iterable
from uuid import UUID

import socketio

from tapaboard.realtime.gateway import SIGNED_IN_ROOM, format_bus_room
from tapaboard.realtime.reauthorizer import Reauthorizer
from tapaboard.realtime.schemas import CountsUpdateEvent
from tapaboard.redis_access import tolerate_redis_outage


class Publisher:
    def __init__(self, server: socketio.AsyncServer, reauthorizer: Reauthorizer) -> None:
        self._server = server
        self._reauthorizer = reauthorizer

    async def emit_counts_updates(self, updates: Iterable[CountsUpdateEvent]) -> None:
        for update in updates:
            payload = update.model_dump(mode="json")
            await self._emit_event("counts:update", format_bus_room(update.bus_id), payload)

    async def emit_card_changed(self) -> None:
        await self._emit_event("card:changed", SIGNED_IN_ROOM)

    async def emit_cache_invalidated(self) -> None:
        await self._emit_event("cache:invalidated", SIGNED_IN_ROOM)

    async def reauthorize_sockets(self, staff_id: UUID) -> None:
        """Apply a change of sessions, role or assignments to this person's open sockets."""
        await self._reauthorizer.reauthorize_sockets(staff_id)

    async def _emit_event(self, name: str, room: str, payload: object = None) -> None:
        # This worker's sockets receive the event before Redis does.
        async with tolerate_redis_outage():
            await self._server.emit(name, payload, to=room)

"""The HTTP and Socket.IO clients that stand for a phone."""

import asyncio
from collections import defaultdict

import httpx
import socketio

from tests.factories import TODAY, build_scan
from tests.support.polling import TIMEOUT_SECONDS


def get_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


class StaffClient(httpx.AsyncClient):
    """An HTTP client that is signed in as `staff`."""

    def __init__(self, staff, token, **options):
        super().__init__(headers={"Authorization": f"Bearer {token}"}, **options)
        self.staff = staff
        self.token = token

    async def post_scan(self, bus, card=None, **fields):
        response = await self.post("/scans", json=build_scan(bus, card, **fields))
        assert response.status_code == 200, response.text
        return response.json()

    async def post_batch(self, *scans):
        response = await self.post("/scans/batch", json={"scans": scans})
        return response.raise_for_status().json()

    async def void_scan(self, scan):
        response = await self.post(f"/scans/{scan['id']}/void")
        return response.raise_for_status().json()

    async def get_dashboard(self, **parameters):
        defaults = {"date": TODAY, "trip": "morning"}
        response = await self.get("/dashboard", params=defaults | parameters)
        return response.raise_for_status().json()


class SocketClient:
    """Records the events that it receives, `connect_error` and `disconnect` included."""

    def __init__(self):
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._payloads = defaultdict(asyncio.Queue)
        self._client.on("*", self._record_event)
        self._client.on("connect", lambda: self._record_event("handshake"))
        self._client.on("connect_error", lambda error: self._record_event("handshake", error))
        self._client.on("disconnect", lambda reason: self._record_event("disconnect", reason))
        self.connect_error = None

    async def connect(self, url, auth, headers=None):
        await self._client.connect(
            url, headers=headers or {}, auth=auth, transports=["websocket"], wait=False
        )
        self.connect_error = await self.wait_for_event("handshake")

    async def close(self):
        await self._client.disconnect()

    async def wait_for_event(self, name):
        """Return the payload of the next event called `name`."""
        return await asyncio.wait_for(self._payloads[name].get(), TIMEOUT_SECONDS)

    def count_unread_events(self, name):
        return self._payloads[name].qsize()

    def _record_event(self, name, payload=None):
        self._payloads[name].put_nowait(payload)

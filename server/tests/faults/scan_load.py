"""Concurrent uploads that a fault interrupts."""

import asyncio

import httpx

from tests.factories import build_scan
from tests.support.polling import TIMEOUT_SECONDS

_CONNECTION_COUNT = 16
_SCAN_COUNT_BEFORE_FAULT = 100


class ScanLoad:
    """Each connection posts new scans until one fails, and leaves that one pending."""

    def __init__(self, user, bus, card):
        self._user = user
        self._bus = bus
        self._card = card
        self._is_ready_for_fault = asyncio.Event()
        self.acknowledged_ids = set()
        self.pending_scans = []
        self.error_statuses = set()

    async def run_until_fault(self, inject_fault):
        async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            for _ in range(_CONNECTION_COUNT):
                tasks.create_task(self._run_connection())
            await self._is_ready_for_fault.wait()
            await inject_fault()

    async def _run_connection(self):
        while True:
            # A Drop is stored by a single statement, and a repeated Board in a transaction.
            action = "drop" if len(self.acknowledged_ids) % 2 else "board"
            scan = build_scan(self._bus, self._card, action=action)
            if not await self._send_scan(scan):
                self.pending_scans.append(scan)
                return
            self.acknowledged_ids.add(scan["id"])
            if len(self.acknowledged_ids) == _SCAN_COUNT_BEFORE_FAULT:
                self._is_ready_for_fault.set()

    async def _send_scan(self, scan):
        """Return whether the server acknowledged `scan`."""
        try:
            response = await self._user.post("/scans", json=scan)
        except httpx.TransportError:
            return False
        if response.is_error:
            self.error_statuses.add(response.status_code)
        return response.is_success

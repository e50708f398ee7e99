"""Real server processes on loopback ports."""

import asyncio
import os
import socket

from tests.support.polling import wait_until


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    """Runs `command --port N` in `directory`, with its output in a log file there."""

    def __init__(self, scheme, command, directory, environment=None):
        self._port = find_free_port()
        self._command = [*command, "--port", str(self._port)]
        self._directory = directory
        self._environment = os.environ | (environment or {})
        self._log_path = directory / f"{self._port}.log"
        self.url = f"{scheme}://127.0.0.1:{self._port}"

    async def start(self):
        with self._log_path.open("a") as log:
            self._process = await asyncio.create_subprocess_exec(
                *self._command, cwd=self._directory, env=self._environment, stdout=log, stderr=log
            )
        await wait_until(self._is_listening)

    async def stop(self):
        if self._process.returncode is None:
            self._process.terminate()
        await self._process.wait()

    async def kill(self):
        self._process.kill()
        await self._process.wait()

    def read_log(self):
        return self._log_path.read_text()

    async def _is_listening(self):
        assert self._process.returncode is None, self.read_log()
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self._port)) == 0

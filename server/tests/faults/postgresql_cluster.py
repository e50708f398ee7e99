"""A private PostgreSQL server that a test may crash."""

import asyncio
import os
import shutil
import subprocess
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.processes import find_free_port

# PostgreSQL refuses to run as root.
_SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_binary_directory():
    """Debian installs initdb outside PATH."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class PostgresqlCluster:
    def __init__(self, data_directory):
        self._data_directory = data_directory
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"

    async def initialize(self):
        await self._run_binary(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        # The long delay makes a crash lose every commit that did not wait for its WAL write.
        (self._data_directory / "postgresql.conf").write_text(f"""
            listen_addresses = '127.0.0.1'
            port = {self._port}
            unix_socket_directories = ''
            wal_writer_delay = 10s
        """)

    async def start(self):
        await self._run_binary("pg_ctl", "start", "--log=postgresql.log")

    async def stop_immediately(self):
        """Skip the shutdown checkpoint, so that the next start runs crash recovery."""
        await self._run_binary("pg_ctl", "stop", "--mode=immediate")

    def is_running(self):
        return (self._data_directory / "postmaster.pid").exists()

    async def _run_binary(self, name, *arguments):
        command = [find_binary_directory() / name, f"--pgdata={self._data_directory}", *arguments]
        await asyncio.to_thread(
            subprocess.run, command, cwd=self._data_directory, user=_SYSTEM_USER, check=True
        )


@asynccontextmanager
async def run_temporary_cluster():
    # Not under pytest's tmp_path, which only the current user may enter.
    with TemporaryDirectory(prefix="tapaboard-postgresql-") as data_directory:
        if _SYSTEM_USER:
            shutil.chown(data_directory, _SYSTEM_USER)
        cluster = PostgresqlCluster(Path(data_directory))
        try:
            await cluster.initialize()
            await cluster.start()
            yield cluster
        finally:
            if cluster.is_running():
                await cluster.stop_immediately()

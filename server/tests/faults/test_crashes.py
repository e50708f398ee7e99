import pytest
from sqlalchemy import select

from tapaboard.models import Scan
from tests.faults.scan_load import ScanLoad


@pytest.fixture
def load(attendant, bus, card):
    return ScanLoad(attendant, bus, card)


@pytest.fixture(params=["server", "PostgreSQL"])
def crash_and_restart(request, server, cluster):
    """A test that uses it runs once for each of the two processes."""

    async def crash_and_restart(load):
        if request.param == "server":
            await load.run_until_fault(server.kill)
            await server.start()
        else:
            await load.run_until_fault(cluster.stop_immediately)
            await cluster.start()

    return crash_and_restart


async def load_scan_ids(database):
    await database.close()  # Discards the pooled connections from before the crash.
    async with database.open_session() as session:
        return {str(scan_id) for scan_id in await session.scalars(select(Scan.id))}


async def test_crash_loses_no_acknowledged_scan(load, crash_and_restart, database):
    await crash_and_restart(load)

    assert load.acknowledged_ids - await load_scan_ids(database) == set()


async def test_pending_scans_upload_after_the_restart(load, crash_and_restart, attendant, database):
    await crash_and_restart(load)

    await attendant.post_batch(*load.pending_scans)

    pending_ids = {scan["id"] for scan in load.pending_scans}
    assert await load_scan_ids(database) == load.acknowledged_ids | pending_ids


async def test_scans_that_a_postgresql_crash_interrupts_get_503(load, cluster):
    await load.run_until_fault(cluster.stop_immediately)

    assert load.error_statuses == {503}

import asyncio
import os
from pathlib import Path

from tests.factories import TODAY, YESTERDAY, build_scan
from tests.support.databases import create_empty_database

DEPLOYMENT_GUIDE = Path(__file__).parents[3] / "docs" / "deployment.md"


async def run_documented_command(program, database_url, directory):
    [command] = [
        line for line in DEPLOYMENT_GUIDE.read_text().splitlines() if line.startswith(f"{program} ")
    ]
    environment = os.environ | {"DATABASE_URL": database_url}
    process = await asyncio.create_subprocess_shell(command, cwd=directory, env=environment)
    assert await process.wait() == 0


async def read_history(user):
    paths = [f"/history?from={YESTERDAY}&to={TODAY}", f"/history/{YESTERDAY}/scans"]
    return [(await user.get(path)).json()["items"] for path in paths]


async def test_restored_backup_gives_the_same_history(
    attendant, bus, card, database_url, tmp_path, start_server, connect_user
):
    await attendant.post_batch(
        *(
            build_scan(bus, card, serviceDate=YESTERDAY, action=action)
            for action in ("board", "drop")
        )
    )
    await run_documented_command("pg_dump", database_url, tmp_path)

    async with create_empty_database() as restored_url:
        await run_documented_command("pg_restore", restored_url, tmp_path)
        server = await start_server(DATABASE_URL=restored_url)
        restored_history = await read_history(connect_user(attendant, server))

    assert [len(items) for items in restored_history] == [2, 2]
    assert restored_history == await read_history(attendant)

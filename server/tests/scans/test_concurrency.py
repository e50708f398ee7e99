import asyncio
from collections import Counter
from datetime import datetime

from sqlalchemy import text

from tapaboard.models import Bus, Scan
from tests.factories import build_scan
from tests.support.polling import wait_until


async def count_accepted_boards(factory, **columns):
    return await factory.count_rows(
        Scan, action="board", status="accepted", voided_at=None, **columns
    )


async def test_concurrent_boards_of_one_student_give_one_accepted_row(
    attendant, bus, card, factory
):
    results = await asyncio.gather(*(attendant.post_scan(bus, card) for _ in range(50)))

    assert Counter(result["scan"]["status"] for result in results) == {
        "accepted": 1,
        "duplicate": 49,
    }
    assert await count_accepted_boards(factory) == 1


async def test_concurrent_resends_give_one_row(attendant, bus, card, factory):
    request = build_scan(bus, card)

    responses = await asyncio.gather(*(attendant.post("/scans", json=request) for _ in range(50)))

    assert {response.json()["scan"]["status"] for response in responses} == {"accepted"}
    assert await factory.count_rows(Scan) == 1


async def test_opposing_batches_accept_each_student_once(attendant, bus, factory):
    students = [await factory.create_student(bus) for _ in range(40)]
    batches = [
        [build_scan(bus, student=student) for student in order]
        for order in [students, students[::-1]] * 4
    ]

    await asyncio.gather(*(attendant.post_batch(*batch) for batch in batches))

    assert await count_accepted_boards(factory) == 40
    assert await factory.count_rows(Scan) == 8 * 40


async def test_newest_counts_of_concurrent_scans_include_them_all(attendant, bus, factory):
    students = [await factory.create_student(bus) for _ in range(30)]

    results = await asyncio.gather(
        *(attendant.post_scan(bus, student=student) for student in students)
    )

    newest = max(results, key=lambda result: datetime.fromisoformat(result["counts"]["countedAt"]))
    assert newest["counts"]["boarded"] == 30


async def test_concurrent_voids_promote_the_board_that_remains(attendant, bus, card, factory):
    *voided, remaining = (await attendant.post_batch(*(build_scan(bus, card) for _ in range(10))))[
        "scans"
    ]

    await asyncio.gather(*(attendant.void_scan(scan) for scan in voided))

    assert await count_accepted_boards(factory, id=remaining["id"]) == 1


async def test_void_promotes_a_duplicate_that_is_about_to_be_committed(
    admin, bus, other_bus, card, factory, database
):
    mistake = (await admin.post_scan(other_bus, card))["scan"]
    board = build_scan(bus, card)

    async with database.open_session() as blocker:
        # The duplicate's foreign key check waits for this lock, after the Board has conflicted.
        await blocker.get(Bus, bus.id, with_for_update=True)
        boarding = asyncio.create_task(admin.post("/scans", json=board))
        await wait_for_blocked_transactions(database, 1)
        voiding = asyncio.create_task(admin.void_scan(mistake))
        await wait_for_blocked_transactions(database, 2)
    await asyncio.gather(boarding, voiding)

    assert await count_accepted_boards(factory, id=board["id"]) == 1


async def wait_for_blocked_transactions(database, expected_count):
    count_blocked = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with database.open_autocommit_connection() as connection:

        async def has_expected_count():
            return await connection.scalar(count_blocked) == expected_count

        await wait_until(has_expected_count)

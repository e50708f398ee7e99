from uuid import uuid4

import pytest

from tapaboard.models import Scan
from tests.factories import build_scan, offset_now
from tests.support.clients import get_error


@pytest.fixture
async def board(attendant, bus, card):
    return (await attendant.post_scan(bus, card))["scan"]


async def test_void_keeps_the_row_and_stores_who_voided_it(admin, board, factory):
    [scan] = (await admin.void_scan(board))["scans"]

    assert scan["voidedAt"] is not None
    assert await factory.count_rows(Scan, id=board["id"], voided_by=admin.staff.id) == 1


async def test_void_stores_the_time_from_the_phone(attendant, board):
    voided_at = "2026-03-02T07:30:00Z"

    response = await attendant.post(f"/scans/{board['id']}/void", json={"voidedAt": voided_at})

    assert response.json()["scans"][0]["voidedAt"] == voided_at


async def test_voided_board_no_longer_counts(attendant, board):
    [counts] = (await attendant.void_scan(board))["counts"]

    assert (counts["boarded"], counts["onBusCount"]) == (0, 0)


@pytest.mark.usefixtures("board")
async def test_voided_drop_puts_the_student_back_on_the_bus(attendant, bus, card):
    drop = (await attendant.post_scan(bus, card, action="drop"))["scan"]

    [counts] = (await attendant.void_scan(drop))["counts"]

    assert counts["onBusCount"] == 1


async def test_board_after_a_void_is_accepted(attendant, bus, card, board):
    await attendant.void_scan(board)

    result = await attendant.post_scan(bus, card)

    assert result["scan"]["status"] == "accepted"


async def test_resending_a_voided_scan_leaves_it_voided(attendant, bus, card, board):
    [voided] = (await attendant.void_scan(board))["scans"]

    result = await attendant.post_scan(bus, card, id=board["id"])

    assert result["scan"] == voided


async def test_void_promotes_the_earliest_duplicate(attendant, bus, card, board):
    await attendant.post_scan(bus, card, scannedAt=offset_now(minutes=2))
    earliest = (await attendant.post_scan(bus, card, scannedAt=offset_now(minutes=1)))["scan"]

    _, promoted = (await attendant.void_scan(board))["scans"]

    assert promoted == earliest | {"status": "accepted", "firstBoardedAt": None}


@pytest.mark.usefixtures("board")
async def test_voiding_a_duplicate_promotes_nothing(attendant, bus, card):
    first, _ = (await attendant.post_batch(build_scan(bus, card), build_scan(bus, card)))["scans"]

    result = await attendant.void_scan(first)

    assert [scan["id"] for scan in result["scans"]] == [first["id"]]


async def test_resent_void_returns_the_same_scans(attendant, bus, card, board):
    await attendant.post_batch(build_scan(bus, card), build_scan(bus, card))
    first = await attendant.void_scan(board)

    second = await attendant.void_scan(board)

    assert second["scans"] == first["scans"]


async def test_late_void_from_the_wrong_bus_leaves_the_student_on_their_own_bus_only(
    attendant, admin, bus, other_bus, factory
):
    card = await factory.create_card(await factory.create_student(other_bus))
    mistake = (await attendant.post_scan(bus, card))["scan"]
    await admin.post_scan(other_bus, card)

    wrong_bus, own_bus = (await attendant.void_scan(mistake))["counts"]

    assert (wrong_bus["boarded"], wrong_bus["onBusCount"]) == (0, 0)
    assert (own_bus["boarded"], own_bus["onBusCount"]) == (1, 1)


async def test_void_of_an_unknown_id_is_not_found(attendant):
    response = await attendant.post(f"/scans/{uuid4()}/void")

    assert get_error(response) == (404, "scan_not_found")

import pytest

from tapaboard.models import Scan
from tests.factories import build_scan, offset_now
from tests.support.clients import get_error


async def test_scans_are_returned_in_request_order(attendant, bus, card):
    requests = [
        build_scan(bus, card, action="drop", scannedAt=offset_now(minutes=-minutes))
        for minutes in range(5)
    ]

    result = await attendant.post_batch(*requests)

    assert [scan["id"] for scan in result["scans"]] == [request["id"] for request in requests]


async def test_counts_cover_each_trip_of_the_batch(attendant, bus, card):
    result = await attendant.post_batch(
        build_scan(bus, card),
        build_scan(bus, card, action="drop"),
        build_scan(bus, card, trip="evening"),
    )

    on_bus_counts = [(counts["trip"], counts["onBusCount"]) for counts in result["counts"]]
    assert on_bus_counts == [("morning", 0), ("evening", 1)]


async def test_earliest_board_of_a_student_is_the_accepted_one(attendant, bus, card):
    result = await attendant.post_batch(
        build_scan(bus, card), build_scan(bus, card, scannedAt=offset_now(minutes=-1))
    )

    assert [scan["status"] for scan in result["scans"]] == ["duplicate", "accepted"]


async def test_request_order_decides_between_scans_of_the_same_instant(attendant, bus, card):
    board = build_scan(bus, card)
    drop = build_scan(bus, card, action="drop", scannedAt=board["scannedAt"])

    result = await attendant.post_batch(board, drop)

    assert result["counts"][0]["onBusCount"] == 0


async def test_same_id_twice_is_stored_once_and_answered_twice(attendant, bus, card, factory):
    request = build_scan(bus, card)

    result = await attendant.post_batch(request, request)

    assert [scan["status"] for scan in result["scans"]] == ["accepted", "accepted"]
    assert await factory.count_rows(Scan) == 1


async def test_resent_batch_returns_the_same_scans(attendant, bus, card):
    requests = [build_scan(bus, card), build_scan(bus, card), build_scan(bus, cardUid="DEADBEEF")]
    first = await attendant.post_batch(*requests)

    second = await attendant.post_batch(*requests)

    assert second["scans"] == first["scans"]


async def test_one_forbidden_scan_stores_nothing(attendant, bus, other_bus, card, factory):
    scans = [build_scan(bus, card), build_scan(other_bus, card)]

    response = await attendant.post("/scans/batch", json={"scans": scans})

    assert get_error(response) == (403, "bus_not_assigned")
    assert await factory.count_rows(Scan) == 0


async def test_one_conflicting_id_rolls_the_batch_back(admin, bus, other_bus, card, factory):
    stored = (await admin.post_scan(bus, card))["scan"]
    scans = [build_scan(bus, card, action="drop"), build_scan(other_bus, card, id=stored["id"])]

    response = await admin.post("/scans/batch", json={"scans": scans})

    assert get_error(response) == (409, "scan_id_conflict")
    assert await factory.count_rows(Scan) == 1


@pytest.mark.parametrize(("scan_count", "expected_status"), [(0, 200), (200, 200), (201, 422)])
async def test_batch_holds_at_most_200_scans(attendant, bus, card, scan_count, expected_status):
    scans = [build_scan(bus, card) for _ in range(scan_count)]

    response = await attendant.post("/scans/batch", json={"scans": scans})

    assert response.status_code == expected_status

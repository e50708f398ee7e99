from datetime import datetime
from uuid import uuid4

import pytest

from tapaboard.models import Scan
from tests.factories import TODAY, YESTERDAY, build_scan
from tests.support.clients import get_error


async def test_linked_card_is_accepted_with_its_student(attendant, bus, student, card):
    request = build_scan(bus, card, scannedAt="2026-03-02T07:30:00-06:00")

    response = await attendant.post("/scans", json=request)

    scan = response.json()["scan"]
    assert datetime.fromisoformat(scan.pop("receivedAt")).tzinfo is not None
    assert scan == {
        "id": request["id"],
        "cardUid": card.uid,
        "studentId": str(student.id),
        "studentName": "Maya Okafor",
        "studentBusId": str(bus.id),
        "busId": str(bus.id),
        "serviceDate": str(TODAY),
        "trip": "morning",
        "action": "board",
        "source": "card",
        "scannedAt": "2026-03-02T13:30:00Z",
        "occurredAt": "2026-03-02T13:30:00Z",
        "staffId": str(attendant.staff.id),
        "status": "accepted",
        "reasonCode": None,
        "voidedAt": None,
        "firstBoardedAt": None,
    }


async def test_occurred_at_adds_the_clock_offset(attendant, bus, card):
    result = await attendant.post_scan(
        bus, card, scannedAt="2026-03-02T07:30:00Z", clockOffsetMs=-90_000
    )

    assert result["scan"]["occurredAt"] == "2026-03-02T07:28:30Z"


async def test_lowercase_uid_finds_its_card(attendant, bus, card):
    scan = (await attendant.post_scan(bus, cardUid=card.uid.lower()))["scan"]

    assert (scan["status"], scan["cardUid"]) == ("accepted", card.uid)


async def test_unregistered_card_is_stored_as_unknown(attendant, bus, factory):
    result = await attendant.post_scan(bus, cardUid="DEADBEEF")

    assert result["scan"]["status"] == "unknown_card"
    assert await factory.count_rows(Scan, status="unknown_card", student_id=None) == 1


async def test_second_read_of_an_unknown_card_is_not_a_duplicate(attendant, bus):
    await attendant.post_scan(bus, cardUid="DEADBEEF")

    result = await attendant.post_scan(bus, cardUid="DEADBEEF")

    assert result["scan"]["status"] == "unknown_card"


async def test_second_board_is_a_duplicate_with_the_time_of_the_first(attendant, bus, card):
    first = (await attendant.post_scan(bus, card))["scan"]

    second = (await attendant.post_scan(bus, card))["scan"]

    assert (second["status"], second["firstBoardedAt"]) == ("duplicate", first["occurredAt"])


@pytest.mark.parametrize("fields", [{"trip": "evening"}, {"serviceDate": YESTERDAY}])
async def test_board_of_another_trip_is_not_a_duplicate(attendant, bus, card, fields):
    await attendant.post_scan(bus, card)

    result = await attendant.post_scan(bus, card, **fields)

    assert result["scan"]["status"] == "accepted"


async def test_drop_without_a_board_is_accepted(attendant, bus, card):
    result = await attendant.post_scan(bus, card, action="drop")

    assert result["scan"]["status"] == "accepted"


async def test_scan_with_a_student_id_is_manual(attendant, bus, student):
    scan = (await attendant.post_scan(bus, student=student))["scan"]

    assert (scan["status"], scan["source"], scan["cardUid"]) == ("accepted", "manual", None)


async def test_card_after_a_manual_board_is_a_duplicate(attendant, bus, student, card):
    await attendant.post_scan(bus, student=student)

    result = await attendant.post_scan(bus, card)

    assert result["scan"]["status"] == "duplicate"


async def test_manual_scan_of_a_missing_student_is_refused(attendant, bus):
    response = await attendant.post("/scans", json=build_scan(bus, studentId=uuid4()))

    assert get_error(response) == (404, "student_not_found")


async def test_student_of_another_bus_is_accepted_with_their_own_bus(
    attendant, bus, other_bus, factory
):
    visitor = await factory.create_student(other_bus)

    scan = (await attendant.post_scan(bus, student=visitor))["scan"]

    assert (scan["status"], scan["studentBusId"]) == ("accepted", str(other_bus.id))


async def test_resent_id_returns_the_stored_scan_and_changes_nothing(attendant, bus, card, factory):
    stored = (await attendant.post_scan(bus, card))["scan"]

    resent = await attendant.post_scan(bus, card, id=stored["id"], action="drop")

    assert resent["scan"] == stored
    assert await factory.count_rows(Scan) == 1


async def test_resent_id_for_another_bus_is_a_conflict(admin, bus, other_bus, card):
    stored = (await admin.post_scan(bus, card))["scan"]

    response = await admin.post("/scans", json=build_scan(other_bus, card, id=stored["id"]))

    assert get_error(response) == (409, "scan_id_conflict")

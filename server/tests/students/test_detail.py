from datetime import UTC, datetime
from uuid import uuid4

from tests.factories import build_scan
from tests.support.clients import get_error


async def get_detail(user, student):
    return (await user.get(f"/students/{student.id}")).json()


async def test_detail_has_the_bus(admin, student):
    assert (await get_detail(admin, student))["bus"]["routeName"] == "Riverside"


async def test_detail_has_the_card_with_its_link_time(admin, factory, student):
    card = await factory.create_card()
    await factory.create_link(card, student, linked_at=datetime(2026, 9, 2, 8, tzinfo=UTC))

    detail = await get_detail(admin, student)

    assert (detail["card"]["uid"], detail["card"]["linkedAt"]) == (card.uid, "2026-09-02T08:00:00Z")


async def test_new_student_has_no_card_location_or_scans(admin, student):
    detail = await get_detail(admin, student)

    assert (detail["card"], detail["location"], detail["recentScans"]) == (None, None, [])


async def test_location_is_the_bus_that_the_student_boarded(admin, other_bus, student, card):
    scan = (await admin.post_scan(other_bus, card))["scan"]

    location = (await get_detail(admin, student))["location"]

    assert (location["isOnBus"], location["busNumber"]) == (True, "7")
    assert location["since"] == scan["occurredAt"]


async def test_dropped_student_is_not_on_the_bus(admin, bus, student, card):
    await admin.post_scan(bus, card)
    await admin.post_scan(bus, card, action="drop")

    assert (await get_detail(admin, student))["location"]["isOnBus"] is False


async def test_undone_drop_leaves_the_student_on_the_bus(admin, bus, student, card):
    await admin.post_scan(bus, card)
    drop = (await admin.post_scan(bus, card, action="drop"))["scan"]
    await admin.post(f"/scans/{drop['id']}/void", json={})

    assert (await get_detail(admin, student))["location"]["isOnBus"] is True


async def test_recent_scan_names_its_staff_member_and_bus(admin, attendant, bus, student, card):
    await attendant.post_scan(bus, card)

    [scan] = (await get_detail(admin, student))["recentScans"]

    assert (scan["staffName"], scan["busNumber"]) == (attendant.staff.display_name, "12")


async def test_recent_scans_are_the_newest_twenty(admin, bus, student, card):
    scans = [build_scan(bus, card, clockOffsetMs=index) for index in range(21)]
    await admin.post("/scans/batch", json={"scans": scans})

    recent_scans = (await get_detail(admin, student))["recentScans"]

    assert [scan["id"] for scan in recent_scans] == [scan["id"] for scan in reversed(scans[1:])]


async def test_unknown_student_is_404(admin):
    response = await admin.get(f"/students/{uuid4()}")

    assert get_error(response) == (404, "student_not_found")

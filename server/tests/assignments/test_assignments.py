from uuid import uuid4

import pytest
from pydantic_core import to_jsonable_python

from tests.factories import TODAY, TOMORROW, YESTERDAY, build_scan
from tests.support.clients import get_error


@pytest.fixture
async def substitute(factory, sign_in):
    return await sign_in(await factory.create_staff(display_name="Omar Siddiqui"))


async def post_assignment(user, staff, bus, **fields):
    defaults = {"staffId": staff.id, "busId": bus.id, "startDate": TODAY}
    return await user.post("/assignments", json=to_jsonable_python(defaults | fields))


async def list_assignments(user, **params):
    return (await user.get("/assignments", params=params)).json()["items"]


async def end_assignment(user, staff):
    [assignment] = await list_assignments(user, staffId=staff.id)
    (await user.delete(f"/assignments/{assignment['id']}")).raise_for_status()


async def test_created_assignment_names_the_staff_member_and_bus(admin, substitute, bus):
    response = await post_assignment(admin, substitute.staff, bus)

    assert response.status_code == 201
    assert (response.json()["staffName"], response.json()["busNumber"]) == ("Omar Siddiqui", "12")


async def test_list_has_one_bus_current_and_future_assignments(admin, factory, bus, other_bus):
    staff = await factory.create_staff()
    current = await factory.create_assignment(staff, bus, end_date=TODAY)
    future = await factory.create_assignment(staff, bus, start_date=TOMORROW)
    await factory.create_assignment(staff, bus, end_date=YESTERDAY)
    await factory.create_assignment(staff, other_bus)

    items = await list_assignments(admin, busId=bus.id)

    assert [item["id"] for item in items] == [str(current.id), str(future.id)]


async def test_list_omits_disabled_staff(admin, factory, bus):
    await factory.create_assignment(await factory.create_staff(active=False), bus)

    assert await list_assignments(admin) == []


async def test_newer_assignment_overrides_an_older_one(admin, attendant, other_bus):
    await post_assignment(admin, attendant.staff, other_bus, endDate=TODAY)

    assert (await attendant.get("/me")).json()["bus"]["number"] == "7"


async def test_substitute_scans_without_signing_in_again(admin, substitute, bus, card):
    await post_assignment(admin, substitute.staff, bus, endDate=TODAY)

    assert (await substitute.post_scan(bus, card))["scan"]["status"] == "accepted"


async def test_replaced_attendants_queued_scan_uploads(admin, attendant, substitute, bus, card):
    queued_scan = build_scan(bus, card)
    await end_assignment(admin, attendant.staff)
    await post_assignment(admin, substitute.staff, bus)

    response = await attendant.post("/scans", json=queued_scan)

    assert response.json()["scan"]["status"] == "accepted"


async def test_ended_assignment_does_not_cover_tomorrow(admin, attendant, bus, card):
    await end_assignment(admin, attendant.staff)

    response = await attendant.post("/scans", json=build_scan(bus, card, serviceDate=TOMORROW))

    assert get_error(response) == (403, "bus_not_assigned")


async def test_ended_assignment_is_no_longer_todays_bus(admin, attendant):
    await end_assignment(admin, attendant.staff)

    assert (await attendant.get("/me")).json()["bus"] is None


async def test_future_assignment_can_be_ended(admin, substitute, bus):
    await post_assignment(admin, substitute.staff, bus, startDate=TOMORROW)

    await end_assignment(admin, substitute.staff)

    assert await list_assignments(admin) == []


async def test_ending_removes_the_socket_from_the_room(admin, attendant, connect_socket, bus, card):
    socket = await connect_socket(attendant, bus)
    await end_assignment(admin, attendant.staff)

    await admin.post_scan(bus, card)

    # Events arrive in order, so counts:update would precede this card:changed.
    await admin.post(f"/cards/{card.id}/unlink")
    await socket.wait_for_event("card:changed")
    assert socket.count_unread_events("counts:update") == 0


async def test_end_date_cannot_precede_start_date(admin, substitute, bus):
    response = await post_assignment(admin, substitute.staff, bus, endDate=YESTERDAY)

    assert get_error(response) == (422, "date_range_invalid")


async def test_disabled_staff_member_cannot_be_assigned(admin, factory, bus):
    response = await post_assignment(admin, await factory.create_staff(active=False), bus)

    assert get_error(response) == (409, "staff_inactive")


async def test_inactive_bus_cannot_be_assigned(admin, factory, substitute):
    inactive_bus = await factory.create_bus(active=False)

    response = await post_assignment(admin, substitute.staff, inactive_bus)

    assert get_error(response) == (409, "bus_inactive")


async def test_unknown_assignment_is_404(admin):
    response = await admin.delete(f"/assignments/{uuid4()}")

    assert get_error(response) == (404, "assignment_not_found")

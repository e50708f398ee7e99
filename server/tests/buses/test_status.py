from uuid import UUID

import pytest

from tapaboard.models import Assignment
from tests.factories import TODAY, TOMORROW, YESTERDAY, offset_now


async def list_statuses(user, **params):
    return (await user.get("/buses/status", params=params)).json()["items"]


def get_trip_key(status):
    return status["bus"]["number"], status["counts"]["serviceDate"], status["counts"]["trip"]


@pytest.mark.usefixtures("bus")
@pytest.mark.parametrize(("params", "service_date"), [({}, TODAY), ({"date": TOMORROW}, TOMORROW)])
async def test_both_trips_of_each_active_bus_are_listed(admin, factory, params, service_date):
    await factory.create_bus(active=False)

    statuses = await list_statuses(admin, **params)

    assert [get_trip_key(status) for status in statuses] == [
        ("12", str(service_date), "morning"),
        ("12", str(service_date), "evening"),
    ]


async def test_school_without_buses_has_no_trips(admin):
    assert await list_statuses(admin) == []


async def test_trip_has_its_counts_and_last_scan_time(admin, factory, bus, card):
    await factory.create_student(bus)
    scan = (await admin.post_scan(bus, card))["scan"]

    counts = (await list_statuses(admin))[0]["counts"]

    assert (counts["rosterSize"], counts["boarded"], counts["onBusCount"]) == (2, 1, 1)
    assert counts["lastScanAt"] == scan["occurredAt"]


async def test_board_on_another_bus_counts_for_the_students_own_bus(admin, other_bus, card):
    await admin.post_scan(other_bus, card)

    statuses = await list_statuses(admin)

    boarded_trips = [get_trip_key(status) for status in statuses if status["counts"]["boarded"]]
    assert boarded_trips == [("12", str(TODAY), "morning")]


async def test_attendant_is_listed_only_on_their_newest_bus(admin, attendant, factory, other_bus):
    await factory.create_assignment(attendant.staff, other_bus, start_date=TODAY, end_date=TODAY)

    statuses = await list_statuses(admin)

    assert {status["bus"]["number"]: status["attendants"] for status in statuses} == {
        "7": [{"id": str(attendant.staff.id), "displayName": attendant.staff.display_name}],
        "12": [],
    }


@pytest.mark.parametrize(("minutes", "expected"), [(25, False), (31, True)])
async def test_occupied_bus_needs_attention_after_30_minutes(admin, bus, card, minutes, expected):
    await admin.post_scan(bus, card, scannedAt=offset_now(minutes=-minutes))

    assert (await list_statuses(admin))[0]["needsAttention"] is expected


async def test_empty_bus_needs_no_attention(admin, bus, card):
    await admin.post_scan(bus, card, scannedAt=offset_now(minutes=-60))
    await admin.post_scan(bus, card, action="drop", scannedAt=offset_now(minutes=-45))

    assert (await list_statuses(admin))[0]["needsAttention"] is False


@pytest.mark.usefixtures("other_bus")
async def test_trip_that_needs_attention_comes_first(admin, bus, card):
    await admin.post_scan(bus, card, trip="evening", scannedAt=offset_now(minutes=-45))

    assert get_trip_key((await list_statuses(admin))[0]) == ("12", str(TODAY), "evening")


async def test_previous_days_trip_is_listed_while_a_student_is_on_the_bus(admin, bus, card):
    await admin.post_scan(bus, card, serviceDate=YESTERDAY, trip="evening")

    assert [get_trip_key(status) for status in await list_statuses(admin)] == [
        ("12", str(YESTERDAY), "evening"),
        ("12", str(TODAY), "morning"),
        ("12", str(TODAY), "evening"),
    ]


async def test_ended_assignment_names_the_attendant_of_the_previous_day_only(
    admin, attendant, factory, bus, card
):
    await attendant.post_scan(bus, card, serviceDate=YESTERDAY, trip="evening")
    await factory.update_rows(Assignment, {"ended_at": offset_now(), "end_date": TODAY})

    statuses = await list_statuses(admin)

    assert [len(status["attendants"]) for status in statuses] == [1, 0, 0]


async def test_previous_days_trips_are_in_bus_number_order(admin, factory, card):
    for number, bus_id in [("10", UUID(int=1)), ("9", UUID(int=2))]:
        bus = await factory.create_bus(id=bus_id, number=number)
        await admin.post_scan(bus, card, serviceDate=YESTERDAY)

    statuses = await list_statuses(admin)

    assert [status["bus"]["number"] for status in statuses[:2]] == ["9", "10"]


async def test_inactive_bus_is_listed_while_a_student_is_on_it(admin, other_bus, card):
    await admin.post_scan(other_bus, card)
    (await admin.patch(f"/buses/{other_bus.id}", json={"active": False})).raise_for_status()

    assert get_trip_key((await list_statuses(admin))[0]) == ("7", str(TODAY), "morning")

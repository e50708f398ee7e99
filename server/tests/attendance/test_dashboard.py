from datetime import timedelta

import pytest

from tapaboard.models import Assignment
from tests.factories import TODAY, TOMORROW, YESTERDAY, build_scan, offset_now


async def test_dashboard_shows_the_assigned_bus(attendant, bus):
    dashboard = await attendant.get_dashboard()

    assert dashboard["bus"] == {
        "id": str(bus.id),
        "number": "12",
        "routeName": "Riverside",
        "active": True,
    }


async def test_dashboard_is_empty_without_an_assignment(admin):
    dashboard = await admin.get_dashboard()

    assert dashboard == {"bus": None, "counts": None, "scans": [], "unfinishedTrips": []}


@pytest.mark.parametrize(
    ("service_date", "expected_number"),
    [(TODAY, "7"), (TOMORROW, "12")],
    ids=["covered", "not covered"],
)
async def test_newest_assignment_that_covers_the_date_decides_the_bus(
    attendant, other_bus, factory, service_date, expected_number
):
    await factory.create_assignment(attendant.staff, other_bus, start_date=TODAY, end_date=TODAY)

    dashboard = await attendant.get_dashboard(date=service_date)

    assert dashboard["bus"]["number"] == expected_number


async def test_ended_assignment_gives_no_bus_today(attendant, factory):
    await factory.update_rows(Assignment, {"ended_at": offset_now(), "end_date": TODAY})

    assert (await attendant.get_dashboard())["bus"] is None


async def test_scans_are_those_of_the_bus_and_of_its_roster_newest_first(
    attendant, admin, bus, other_bus, card, factory
):
    unknown = (await attendant.post_scan(bus, cardUid="DEADBEEF"))["scan"]
    on_other_bus = (await admin.post_scan(other_bus, card))["scan"]
    await admin.post_scan(other_bus, student=await factory.create_student(other_bus))
    await attendant.post_scan(bus, card, trip="evening")

    dashboard = await attendant.get_dashboard()

    assert dashboard["scans"] == [on_other_bus, unknown]


async def test_scans_include_voided_ones(attendant, bus, card):
    voided = await attendant.void_scan((await attendant.post_scan(bus, card))["scan"])

    dashboard = await attendant.get_dashboard()

    assert dashboard["scans"] == voided["scans"]


async def test_other_trips_of_two_days_with_students_on_the_bus_are_unfinished(
    attendant, bus, card
):
    await attendant.post_batch(
        build_scan(bus, card, serviceDate=TODAY - timedelta(days=2)),
        build_scan(bus, card, serviceDate=YESTERDAY, trip="evening"),
        build_scan(bus, card, trip="morning"),
        build_scan(bus, card, trip="evening"),
    )

    dashboard = await attendant.get_dashboard(trip="evening")

    assert dashboard["unfinishedTrips"] == [
        {"serviceDate": str(YESTERDAY), "trip": "evening"},
        {"serviceDate": str(TODAY), "trip": "morning"},
    ]


async def test_trip_with_everyone_dropped_is_not_unfinished(attendant, bus, card):
    await attendant.post_batch(build_scan(bus, card), build_scan(bus, card, action="drop"))

    dashboard = await attendant.get_dashboard(trip="evening")

    assert dashboard["unfinishedTrips"] == []

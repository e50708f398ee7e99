from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.factories import TODAY, TOMORROW, YESTERDAY, offset_now


async def test_board_moves_a_student_from_remaining_to_boarded(attendant, bus, card, factory):
    await factory.create_student(bus)

    counts = (await attendant.post_scan(bus, card))["counts"]

    assert (counts["rosterSize"], counts["boarded"], counts["remaining"]) == (2, 1, 1)


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(
    ("trip", "elapsed", "expected_absent"),
    [
        ("morning", timedelta(hours=11, minutes=59), 0),
        ("morning", timedelta(hours=12), 1),
        ("evening", timedelta(hours=23, minutes=59), 0),
        ("evening", timedelta(hours=24), 1),
    ],
    ids=str,
)
async def test_remaining_students_are_absent_once_the_trip_closes(
    attendant, clock, trip, elapsed, expected_absent
):
    clock.local_time = clock.local_time.replace(hour=0) + elapsed

    dashboard = await attendant.get_dashboard(trip=trip)

    assert dashboard["counts"]["absent"] == expected_absent


@pytest.mark.usefixtures("student")
async def test_trip_closes_by_the_school_time_zone(attendant, clock):
    clock.timezone = ZoneInfo("Asia/Kolkata")  # 09:00 UTC is 14:30 there.

    dashboard = await attendant.get_dashboard()

    assert dashboard["counts"]["absent"] == 1


async def test_roster_holds_the_members_of_that_date(attendant, bus, factory):
    await factory.create_student(bus, start_date=TODAY, end_date=TODAY)
    await factory.create_student(bus, end_date=YESTERDAY)
    await factory.create_student(bus, start_date=TOMORROW)

    dashboard = await attendant.get_dashboard()

    assert dashboard["counts"]["rosterSize"] == 1


async def test_student_of_another_bus_is_on_the_bus_but_not_boarded(admin, other_bus, card):
    counts = (await admin.post_scan(other_bus, card))["counts"]

    assert (counts["onBusCount"], counts["boarded"], counts["remaining"]) == (1, 0, 0)


async def test_student_on_another_bus_is_boarded_but_not_on_the_bus(
    attendant, admin, other_bus, card
):
    await admin.post_scan(other_bus, card)

    counts = (await attendant.get_dashboard())["counts"]

    assert (counts["boarded"], counts["onBusCount"]) == (1, 0)


async def test_unknown_and_rejected_scans_count_nobody(attendant, bus, factory):
    await attendant.post_scan(bus, cardUid="DEADBEEF")
    former_student = await factory.create_student(bus, active=False)

    counts = (await attendant.post_scan(bus, student=former_student))["counts"]

    assert (counts["boarded"], counts["onBusCount"]) == (0, 0)


async def test_drop_takes_a_student_off_the_bus_and_leaves_them_boarded(attendant, bus, card):
    await attendant.post_scan(bus, card)

    counts = (await attendant.post_scan(bus, card, action="drop"))["counts"]

    assert (counts["boarded"], counts["onBusCount"]) == (1, 0)


async def test_board_that_is_uploaded_after_its_drop_leaves_the_bus_empty(attendant, bus, card):
    await attendant.post_scan(bus, card, action="drop")

    result = await attendant.post_scan(bus, card, scannedAt=offset_now(minutes=-20))

    assert result["counts"]["onBusCount"] == 0


async def test_phones_with_clocks_100_seconds_apart_agree_after_each_step(attendant, bus, card):
    on_bus_counts = []

    for action, lead_seconds in [("board", 100), ("drop", 0), ("board", 100)]:
        phone_clock = {
            "scannedAt": offset_now(seconds=lead_seconds),
            "clockOffsetMs": -lead_seconds * 1000,
        }
        result = await attendant.post_scan(bus, card, action=action, **phone_clock)
        on_bus_counts.append(result["counts"]["onBusCount"])

    assert on_bus_counts == [1, 0, 1]


async def test_last_scan_time_is_the_latest_occurrence(attendant, bus, card):
    latest = (await attendant.post_scan(bus, card, action="drop"))["scan"]

    result = await attendant.post_scan(bus, card, scannedAt=offset_now(minutes=-20))

    assert result["counts"]["lastScanAt"] == latest["occurredAt"]

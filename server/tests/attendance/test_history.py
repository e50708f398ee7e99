from datetime import timedelta

import pytest

from tapaboard.models import Assignment
from tests.factories import TODAY, TOMORROW, YESTERDAY, build_scan, offset_now
from tests.support.clients import get_error

LAST_WEEK = {"from": TODAY - timedelta(days=6), "to": TODAY}


async def get_history(user, **parameters):
    response = await user.get("/history", params=LAST_WEEK | parameters)
    return response.raise_for_status().json()["items"]


async def get_raw_scans(user, service_date=TODAY):
    response = await user.get(f"/history/{service_date}/scans")
    return response.raise_for_status().json()["items"]


@pytest.fixture
async def four_of_ten_boarded(attendant, bus, factory):
    students = [await factory.create_student(bus) for _ in range(10)]
    for student in students[:4]:
        await attendant.post_scan(bus, student=student, serviceDate=YESTERDAY)


@pytest.mark.usefixtures("student")
async def test_history_without_scans_is_empty(attendant):
    assert await get_history(attendant) == []


@pytest.mark.usefixtures("four_of_ten_boarded")
async def test_date_with_scans_lists_present_and_absent_for_both_trips(attendant):
    day = {"date": str(YESTERDAY), "rosterSize": 10, "isClosed": True}

    assert await get_history(attendant) == [
        day | {"trip": "morning", "present": 4, "absent": 6},
        day | {"trip": "evening", "present": 0, "absent": 10},
    ]


@pytest.mark.usefixtures("four_of_ten_boarded")
async def test_date_opens_to_its_raw_scans(attendant):
    assert len(await get_raw_scans(attendant, YESTERDAY)) == 4


async def test_trips_of_this_morning_are_not_closed(attendant, bus, card):
    await attendant.post_scan(bus, card)

    assert [summary["isClosed"] for summary in await get_history(attendant)] == [False, False]


async def test_dates_in_the_range_are_listed_newest_first(attendant, bus, card):
    for age_days in (7, 6, 0):
        await attendant.post_scan(bus, card, serviceDate=TODAY - timedelta(days=age_days))

    dates = [summary["date"] for summary in await get_history(attendant)]

    assert dates == [str(TODAY)] * 2 + [str(LAST_WEEK["from"])] * 2


async def test_history_of_a_former_bus_holds_only_the_assigned_dates(
    attendant, admin, other_bus, card, factory
):
    await factory.create_assignment(attendant.staff, other_bus, end_date=YESTERDAY)
    await admin.post_batch(
        build_scan(other_bus, card, serviceDate=YESTERDAY), build_scan(other_bus, card)
    )

    history = await get_history(attendant, busId=other_bus.id)

    assert {summary["date"] for summary in history} == {str(YESTERDAY)}


async def test_each_date_counts_the_bus_that_the_attendant_had_on_it(
    attendant, admin, bus, other_bus, card, factory
):
    earlier_date = YESTERDAY - timedelta(days=1)
    await factory.update_rows(Assignment, {"end_date": earlier_date})
    await factory.create_assignment(
        attendant.staff, other_bus, start_date=YESTERDAY, end_date=YESTERDAY
    )
    await admin.post_scan(bus, card, serviceDate=earlier_date)
    await admin.post_scan(other_bus, card, serviceDate=YESTERDAY)

    history = await get_history(attendant)

    mornings = [(day["date"], day["present"]) for day in history if day["trip"] == "morning"]
    assert mornings == [(str(YESTERDAY), 0), (str(earlier_date), 1)]


@pytest.mark.usefixtures("four_of_ten_boarded")
async def test_attendant_without_a_bus_today_sees_the_dates_that_they_worked(attendant, factory):
    await factory.update_rows(Assignment, {"start_date": YESTERDAY, "end_date": YESTERDAY})

    assert (await get_history(attendant))[0]["present"] == 4


async def test_admin_without_a_bus_has_an_empty_history(admin):
    assert (await get_history(admin), await get_raw_scans(admin)) == ([], [])


async def test_range_of_92_days_is_allowed(attendant):
    assert await get_history(attendant, **{"from": TODAY - timedelta(days=91)}) == []


@pytest.mark.parametrize(
    "first_date", [TODAY - timedelta(days=92), TOMORROW], ids=["93 days", "reversed"]
)
async def test_invalid_range_is_refused(attendant, first_date):
    response = await attendant.get("/history", params={"from": first_date, "to": TODAY})

    assert get_error(response) == (422, "date_range_invalid")


async def test_raw_scans_of_every_status_are_newest_first(attendant, bus, card):
    await attendant.post_batch(
        build_scan(bus, card), build_scan(bus, card), build_scan(bus, cardUid="DEADBEEF")
    )

    statuses = [scan["status"] for scan in await get_raw_scans(attendant)]

    assert statuses == ["unknown_card", "duplicate", "accepted"]


async def test_drop_without_a_board_is_flagged(attendant, bus, card):
    await attendant.post_scan(bus, card, action="drop")

    assert [scan["noBoardRecorded"] for scan in await get_raw_scans(attendant)] == [True]


async def test_flag_clears_when_the_board_is_uploaded(attendant, bus, card):
    await attendant.post_scan(bus, card, action="drop")

    await attendant.post_scan(bus, card, scannedAt=offset_now(minutes=-20))

    assert [scan["noBoardRecorded"] for scan in await get_raw_scans(attendant)] == [False, False]

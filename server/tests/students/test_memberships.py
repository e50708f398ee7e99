import pytest

from tests.factories import TODAY, TOMORROW, YESTERDAY
from tests.students.api_calls import get_roster_sizes, patch_student, post_student
from tests.support.clients import get_error


async def test_roster_changes_leave_an_earlier_days_history(admin, factory, bus, other_bus):
    students = [await factory.create_student(bus) for _ in range(10)]
    for student in students[:4]:
        await admin.post_scan(bus, student=student, serviceDate=YESTERDAY)

    await patch_student(admin, students[0], active=False)
    await patch_student(admin, students[1], busId=other_bus.id)
    for _ in range(3):
        await post_student(admin, bus)

    params = {"from": YESTERDAY, "to": YESTERDAY, "busId": bus.id}
    days = (await admin.get("/history", params=params)).json()["items"]
    [morning] = [day for day in days if day["trip"] == "morning"]
    assert (morning["present"], morning["absent"]) == (4, 6)
    assert await get_roster_sizes(admin, bus, TODAY) == [11]


@pytest.mark.parametrize(
    ("fields", "expected_sizes"),
    [
        ({}, [0, 1, 1]),
        ({"startDate": YESTERDAY}, [1, 1, 1]),
        ({"startDate": TOMORROW}, [0, 0, 1]),
        ({"active": False}, [0, 0, 0]),
    ],
)
async def test_new_student_joins_the_roster_on_the_start_date(admin, bus, fields, expected_sizes):
    (await post_student(admin, bus, **fields)).raise_for_status()

    assert await get_roster_sizes(admin, bus, YESTERDAY, TODAY, TOMORROW) == expected_sizes


async def test_move_takes_effect_today(admin, bus, other_bus, student):
    await patch_student(admin, student, busId=other_bus.id)

    assert await get_roster_sizes(admin, bus, YESTERDAY, TODAY) == [1, 0]
    assert await get_roster_sizes(admin, other_bus, YESTERDAY, TODAY) == [0, 1]


async def test_move_can_be_scheduled(admin, bus, other_bus, student):
    await patch_student(admin, student, busId=other_bus.id, startDate=TOMORROW)

    assert await get_roster_sizes(admin, bus, TODAY, TOMORROW) == [1, 0]


@pytest.mark.parametrize("start_date", [TODAY, TOMORROW])
async def test_move_can_be_reversed(admin, bus, other_bus, student, start_date):
    await patch_student(admin, student, busId=other_bus.id, startDate=start_date)
    await patch_student(admin, student, busId=bus.id)

    assert await get_roster_sizes(admin, bus, YESTERDAY, TODAY, TOMORROW) == [1, 1, 1]
    assert await get_roster_sizes(admin, other_bus, TODAY, TOMORROW) == [0, 0]


async def test_move_can_be_backdated_over_days_without_scans(admin, other_bus, student):
    await patch_student(admin, student, busId=other_bus.id, startDate=YESTERDAY)

    assert await get_roster_sizes(admin, other_bus, YESTERDAY) == [1]


async def test_move_cannot_be_backdated_over_a_day_with_scans(admin, bus, other_bus, student):
    await admin.post_scan(bus, student=student, serviceDate=YESTERDAY)

    response = await patch_student(admin, student, busId=other_bus.id, startDate=YESTERDAY)

    assert get_error(response) == (409, "start_date_changes_history")


async def test_new_student_cannot_be_backdated_over_a_day_with_scans(admin, bus, student):
    await admin.post_scan(bus, student=student, serviceDate=YESTERDAY)

    response = await post_student(admin, bus, startDate=YESTERDAY)

    assert get_error(response) == (409, "start_date_changes_history")


async def test_deactivation_cancels_a_scheduled_move(admin, other_bus, student):
    await patch_student(admin, student, busId=other_bus.id, startDate=TOMORROW)
    await patch_student(admin, student, active=False)

    assert await get_roster_sizes(admin, other_bus, TOMORROW) == [0]


async def test_reactivated_student_stays_off_the_rosters_in_between(admin, bus, student):
    await patch_student(admin, student, active=False)
    await patch_student(admin, student, active=True, startDate=TOMORROW)

    assert await get_roster_sizes(admin, bus, YESTERDAY, TODAY, TOMORROW) == [1, 0, 1]

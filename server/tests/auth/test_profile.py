from datetime import UTC, datetime

import pytest

from tapaboard.models import Assignment
from tests.factories import TODAY, TOMORROW, YESTERDAY, offset_now


async def get_profile(user):
    return (await user.get("/me")).raise_for_status().json()


async def test_profile_describes_the_caller(admin):
    profile = await get_profile(admin)

    del profile["serverTime"]
    assert profile == {
        "id": str(admin.staff.id),
        "email": admin.staff.email,
        "displayName": admin.staff.display_name,
        "role": "admin",
        "bus": None,
        "assignments": [],
        "cooldownSeconds": 3,
    }


async def test_server_time_is_the_time_of_the_request(attendant):
    requested_at = datetime.now(UTC)

    profile = await get_profile(attendant)

    assert requested_at <= datetime.fromisoformat(profile["serverTime"]) <= datetime.now(UTC)


async def test_newest_assignment_that_covers_today_is_todays_bus(attendant, other_bus, factory):
    await factory.create_assignment(attendant.staff, other_bus, start_date=TODAY, end_date=TODAY)

    assert (await get_profile(attendant))["bus"]["number"] == "7"


async def test_future_assignment_is_not_todays_bus(attendant, other_bus, factory):
    await factory.create_assignment(attendant.staff, other_bus, start_date=TOMORROW)

    assert (await get_profile(attendant))["bus"]["number"] == "12"


async def test_current_and_future_assignments_are_listed_newest_first(
    attendant, other_bus, factory
):
    await factory.create_assignment(attendant.staff, other_bus, start_date=TOMORROW)

    assignments = (await get_profile(attendant))["assignments"]

    assert [assignment["bus"]["number"] for assignment in assignments] == ["7", "12"]


@pytest.mark.parametrize(
    "values",
    [{"end_date": YESTERDAY}, {"end_date": TODAY, "ended_at": offset_now()}],
    ids=["past", "ended today"],
)
async def test_finished_assignment_is_omitted(attendant, factory, values):
    await factory.update_rows(Assignment, values)

    profile = await get_profile(attendant)

    assert (profile["bus"], profile["assignments"]) == (None, [])

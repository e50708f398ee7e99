from datetime import timedelta
from uuid import uuid4

from tests.factories import TODAY, build_scan, build_trip_completion
from tests.support.clients import get_error


async def complete_trip(user, bus, **fields):
    response = await user.post("/trip-completions", json=build_trip_completion(bus, **fields))
    return response.raise_for_status().json()["counts"]


async def test_completion_ends_the_trip_of_an_empty_bus(attendant, bus, card):
    await attendant.post_batch(build_scan(bus, card), build_scan(bus, card, action="drop"))
    request = build_trip_completion(bus)

    result = (await attendant.post("/trip-completions", json=request)).json()

    assert (result["id"], result["counts"]["completedAt"]) == (
        request["id"],
        request["completedAt"],
    )


async def test_trip_is_not_ended_while_a_student_is_on_the_bus(attendant, bus, card):
    await attendant.post_scan(bus, card)

    counts = await complete_trip(attendant, bus)

    assert counts["completedAt"] is None


async def test_trip_ends_when_the_missing_drop_is_uploaded(attendant, bus, card):
    await attendant.post_scan(bus, card)
    await complete_trip(attendant, bus)

    result = await attendant.post_scan(bus, card, action="drop")

    assert result["counts"]["completedAt"] is not None


async def test_later_board_reopens_the_trip_even_after_its_drop(attendant, bus, card):
    await complete_trip(attendant, bus)

    result = await attendant.post_batch(build_scan(bus, card), build_scan(bus, card, action="drop"))

    assert result["counts"][0]["completedAt"] is None


async def test_voiding_the_later_board_ends_the_trip_again(attendant, bus, card):
    await complete_trip(attendant, bus)
    board = (await attendant.post_scan(bus, card))["scan"]

    [counts] = (await attendant.void_scan(board))["counts"]

    assert counts["completedAt"] is not None


async def test_resent_completion_changes_nothing(attendant, bus):
    completion_id = uuid4()
    first = await complete_trip(attendant, bus, id=completion_id)

    second = await complete_trip(attendant, bus, id=completion_id)

    assert second["completedAt"] == first["completedAt"]


async def test_resent_id_for_another_bus_is_a_conflict(admin, bus, other_bus):
    request = build_trip_completion(other_bus)
    await complete_trip(admin, bus, id=request["id"])

    response = await admin.post("/trip-completions", json=request)

    assert get_error(response) == (409, "trip_completion_id_conflict")


async def test_completion_two_days_ahead_is_refused(attendant, bus):
    request = build_trip_completion(bus, serviceDate=TODAY + timedelta(days=2))

    response = await attendant.post("/trip-completions", json=request)

    assert get_error(response) == (422, "service_date_in_future")

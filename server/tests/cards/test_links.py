import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.factories import build_scan
from tests.support.clients import get_error


@pytest.fixture
async def spare_card(factory):
    return await factory.create_card()


@pytest.fixture
async def other_student(factory, bus):
    return await factory.create_student(bus)


async def link_card(user, card, student, **fields):
    return await user.post(f"/cards/{card.id}/link", json={"studentId": str(student.id), **fields})


async def get_status(user, card):
    return (await user.get("/cards", params={"uid": card.uid})).json()["items"][0]["status"]


async def test_linked_card_scans_as_its_student(admin, bus, spare_card, student):
    response = await link_card(admin, spare_card, student)

    assert response.json()["status"] == "linked"
    assert (await admin.post_scan(bus, spare_card))["scan"]["studentName"] == "Maya Okafor"


async def test_unlinked_card_scans_as_unknown(admin, bus, card):
    response = await admin.post(f"/cards/{card.id}/unlink")

    assert response.json()["status"] == "unlinked"
    assert (await admin.post_scan(bus, card))["scan"]["status"] == "unknown_card"


async def test_retired_card_is_rejected_under_its_holder(admin, bus, card):
    await admin.post(f"/cards/{card.id}/retire")

    scan = (await admin.post_scan(bus, card))["scan"]

    assert (scan["reasonCode"], scan["studentName"]) == ("card_retired", "Maya Okafor")


async def test_second_retirement_keeps_the_first_time(admin, bus, card):
    await admin.post(f"/cards/{card.id}/retire")
    queued_scan = build_scan(bus, card)
    await admin.post(f"/cards/{card.id}/retire")

    response = await admin.post("/scans", json=queued_scan)

    assert response.json()["scan"]["reasonCode"] == "card_retired"


async def test_card_of_another_student_is_refused(admin, card, other_student):
    response = await link_card(admin, card, other_student)

    assert get_error(response) == (409, "card_already_linked")


@pytest.mark.usefixtures("card")
async def test_second_card_is_refused(admin, spare_card, student):
    response = await link_card(admin, spare_card, student)

    assert get_error(response) == (409, "student_has_card")


async def test_retired_card_cannot_be_linked(admin, factory, student):
    retired_card = await factory.create_card(retired_at=datetime.now(UTC))

    response = await link_card(admin, retired_card, student)

    assert get_error(response) == (409, "card_retired")


async def test_inactive_student_cannot_get_a_card(admin, factory, bus, spare_card):
    response = await link_card(admin, spare_card, await factory.create_student(bus, active=False))

    assert get_error(response) == (409, "student_inactive")


async def test_unlinking_an_unlinked_card_is_refused(admin, spare_card):
    response = await admin.post(f"/cards/{spare_card.id}/unlink")

    assert get_error(response) == (409, "card_not_linked")


async def test_replacement_retires_one_card_and_links_the_other(admin, card, spare_card, student):
    await link_card(admin, spare_card, student, retireCurrentCard=True)

    assert await get_status(admin, card) == "retired"
    assert await get_status(admin, spare_card) == "linked"


async def test_refused_replacement_keeps_the_old_card(admin, factory, card, student, other_student):
    other_card = await factory.create_card(other_student)

    await link_card(admin, other_card, student, retireCurrentCard=True)

    assert await get_status(admin, card) == "linked"


async def test_replacing_a_card_with_itself_keeps_it_linked(admin, card, student):
    response = await link_card(admin, card, student, retireCurrentCard=True)

    assert (response.status_code, await get_status(admin, card)) == (200, "linked")


@pytest.mark.parametrize("action", ["link", "unlink", "retire"])
async def test_unknown_card_is_404(admin, student, action):
    response = await admin.post(f"/cards/{uuid4()}/{action}", json={"studentId": str(student.id)})

    assert get_error(response) == (404, "card_not_found")


async def test_concurrent_links_of_one_card_give_one_conflict(
    admin, superadmin, spare_card, student, other_student
):
    responses = await asyncio.gather(
        link_card(admin, spare_card, student), link_card(superadmin, spare_card, other_student)
    )

    outcomes = {(response.status_code, response.json().get("code")) for response in responses}
    assert outcomes == {(200, None), (409, "card_already_linked")}


async def test_concurrent_links_to_one_student_give_one_conflict(admin, factory, student):
    cards = [await factory.create_card(), await factory.create_card()]

    responses = await asyncio.gather(*(link_card(admin, card, student) for card in cards))

    outcomes = {(response.status_code, response.json().get("code")) for response in responses}
    assert outcomes == {(200, None), (409, "student_has_card")}


async def test_scan_queued_before_a_card_changed_holder_belongs_to_the_first(
    admin, attendant, bus, card, student, other_student
):
    queued_scan = build_scan(bus, card)
    await admin.post(f"/cards/{card.id}/unlink")
    (await link_card(admin, card, other_student)).raise_for_status()

    scan = (await attendant.post("/scans", json=queued_scan)).json()["scan"]

    assert (scan["status"], scan["studentId"]) == ("accepted", str(student.id))

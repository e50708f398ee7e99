import asyncio

import pytest

from tests.support.clients import get_error


async def test_registered_card_is_normalized_and_unlinked(superadmin):
    response = await superadmin.post("/cards", json={"uid": "5a:3c:9e:21", "label": " Blue 1 "})

    card = response.json()
    assert response.status_code == 201
    assert (card["uid"], card["label"], card["status"]) == ("5A3C9E21", "Blue 1", "unlinked")


async def test_blank_label_is_null(superadmin):
    response = await superadmin.post("/cards", json={"uid": "5A3C9E21", "label": " "})

    assert response.json()["label"] is None


async def test_existing_uid_is_refused(superadmin, card):
    response = await superadmin.post("/cards", json={"uid": card.uid.lower()})

    assert get_error(response) == (409, "card_already_registered")


async def test_concurrent_registrations_create_one_card(superadmin):
    responses = await asyncio.gather(
        *(superadmin.post("/cards", json={"uid": "5A3C9E21"}) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("uid", "expected_code"), [("08C41F7A", "uid_random"), ("04G7112B", "uid_invalid")]
)
async def test_unusable_uid_is_refused(superadmin, uid, expected_code):
    response = await superadmin.post("/cards", json={"uid": uid})

    assert get_error(response) == (422, expected_code)


async def test_lookup_returns_the_card_and_its_holder(admin, factory, student, card):
    await factory.create_card()

    [found] = (await admin.get("/cards", params={"uid": card.uid.lower()})).json()["items"]

    assert (found["id"], found["status"]) == (str(card.id), "linked")
    assert (found["studentId"], found["studentName"]) == (str(student.id), "Maya Okafor")


@pytest.mark.parametrize("uid", ["5A3C9E21", "08C41F7A"], ids=["unregistered", "random"])
async def test_lookup_of_an_unknown_uid_is_empty(admin, uid):
    assert (await admin.get("/cards", params={"uid": uid})).json() == {"items": []}

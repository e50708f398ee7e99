from datetime import UTC, datetime

import pytest

from tapaboard.cards.schemas import CardsCache
from tests.factories import TODAY, TOMORROW, YESTERDAY


async def test_cache_lists_each_student_with_their_card(attendant, bus, student, card):
    cache = (await attendant.get("/cards-cache")).json()

    assert cache == {
        "students": [
            {
                "id": str(student.id),
                "rosterRef": student.roster_ref,
                "fullName": "Maya Okafor",
                "busId": str(bus.id),
                "cardUid": card.uid,
            }
        ],
        "retiredUids": [],
        "buses": [{"id": str(bus.id), "number": "12", "routeName": "Riverside", "active": True}],
    }


@pytest.mark.usefixtures("card")
async def test_json_from_postgresql_matches_the_documented_schema(attendant):
    cache = (await attendant.get("/cards-cache")).json()

    assert CardsCache.model_validate(cache).model_dump(mode="json") == cache


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
async def test_cache_is_compressed_if_the_client_accepts_it(attendant, accepted, expected_encoding):
    response = await attendant.get("/cards-cache", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert len(response.json()["buses"]) == 1


async def test_cache_includes_students_of_other_buses(attendant, factory, other_bus):
    await factory.create_student(other_bus)

    [cached_student] = (await attendant.get("/cards-cache")).json()["students"]

    assert cached_student["busId"] == str(other_bus.id)


async def test_cache_omits_inactive_students(admin, factory, bus):
    await factory.create_student(bus, active=False)

    assert (await admin.get("/cards-cache")).json()["students"] == []


async def test_retired_card_moves_from_its_student_to_retired_uids(admin, card):
    await admin.post(f"/cards/{card.id}/retire")

    cache = (await admin.get("/cards-cache")).json()

    assert (cache["students"][0]["cardUid"], cache["retiredUids"]) == (None, [card.uid])


async def test_student_keeps_their_bus_until_a_scheduled_move(admin, bus, other_bus, student):
    move = {"busId": str(other_bus.id), "startDate": str(TOMORROW)}
    (await admin.patch(f"/students/{student.id}", json=move)).raise_for_status()

    [cached_student] = (await admin.get("/cards-cache")).json()["students"]

    assert cached_student["busId"] == str(bus.id)


async def test_current_etag_gives_304(attendant):
    etag = (await attendant.get("/cards-cache")).headers["ETag"]

    response = await attendant.get("/cards-cache", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_change_invalidates_the_etag(admin, card):
    etag = (await admin.get("/cards-cache")).headers["ETag"]
    await admin.post(f"/cards/{card.id}/unlink")

    response = await admin.get("/cards-cache", headers={"If-None-Match": etag})

    assert response.status_code == 200


@pytest.mark.usefixtures("card")
@pytest.mark.parametrize(
    "assignments",
    [[], [{"end_date": YESTERDAY}], [{"end_date": TODAY, "ended_at": datetime.now(UTC)}]],
    ids=["none", "past", "ended"],
)
async def test_cache_is_empty_without_a_current_assignment(factory, sign_in, bus, assignments):
    staff = await factory.create_staff()
    for columns in assignments:
        await factory.create_assignment(staff, bus, **columns)

    response = await (await sign_in(staff)).get("/cards-cache")

    assert response.json() == {"students": [], "retiredUids": [], "buses": []}


async def test_future_assignment_gives_the_cache(factory, sign_in, bus, student):
    staff = await factory.create_staff()
    await factory.create_assignment(staff, bus, start_date=TOMORROW)

    response = await (await sign_in(staff)).get("/cards-cache")

    assert response.json()["students"][0]["id"] == str(student.id)

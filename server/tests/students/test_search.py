import pytest


async def search_names(user, **params):
    response = await user.get("/students", params=params)
    return [student["fullName"] for student in response.json()["items"]]


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(
    ("full_name", "query"),
    [
        ("José Peña", "PENA"),
        ("Jose Pena", "peña"),
        ("José Peña", "Jose\u0301"),
        ("Elif Y\u0131lmaz", "yilmaz"),
        ("Søren Holm", "soren"),
        ("Dubois, Chloé", "chloe dubois"),
        ("Liam O'Brien", "o\u2019brien"),
    ],
)
async def test_search_ignores_case_accents_and_word_order(admin, factory, bus, full_name, query):
    await factory.create_student(bus, full_name=full_name)

    assert await search_names(admin, q=query) == [full_name]


async def test_exact_roster_number_comes_first(admin, factory, bus):
    await factory.create_student(bus, full_name="Ana", roster_ref="A-170")
    await factory.create_student(bus, full_name="Zoe", roster_ref="A-17")

    assert await search_names(admin, q="a-17") == ["Zoe", "Ana"]


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize("character", ["%", "_", "\\"])
async def test_like_wildcard_is_plain_text(admin, factory, bus, character):
    await factory.create_student(bus, full_name=f"A{character}B")

    assert await search_names(admin, q=character) == [f"A{character}B"]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [({}, ["Ana", "Ben"]), ({"active": True}, ["Ana"]), ({"active": False}, ["Ben"])],
)
async def test_active_filter_selects_students(admin, factory, bus, params, expected_names):
    await factory.create_student(bus, full_name="Ben", active=False)
    await factory.create_student(bus, full_name="Ana")

    assert await search_names(admin, **params) == expected_names


async def test_total_count_includes_matches_past_the_limit(admin, factory, bus):
    for _ in range(3):
        await factory.create_student(bus)

    page = (await admin.get("/students", params={"limit": 2})).json()

    assert (len(page["items"]), page["totalCount"]) == (2, 3)


async def test_result_has_the_bus_number_and_card_uid(admin, card):
    [found] = (await admin.get("/students")).json()["items"]

    assert (found["busNumber"], found["cardUid"]) == ("12", card.uid)

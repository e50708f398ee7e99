import asyncio
from unittest.mock import Mock

import pytest

from tapaboard.models import Card, ImportJob
from tests.support.clients import get_error

MIXED_FILE = (
    b"uid,label,student_ref\n"
    b"5A3C9E21,Blue 1,\nD70B41C2,Blue 2,\n04A1B2C3D4E580,,\n04G7112B,Bad,\n11AA22BB,Existing,\n"
)
DESK_READER_FILE = b"uid\n0564018266\n3259042775\n"


@pytest.fixture
async def existing_card(factory):
    return await factory.create_card(uid="11AA22BB")


@pytest.mark.usefixtures("existing_card")
async def test_preview_gives_each_row_a_status_and_reason(import_cards):
    rows = (await import_cards(MIXED_FILE, dryRun=True)).json()["rows"]

    assert [(row["rowNumber"], row["uid"], row["status"], row["reasonCode"]) for row in rows] == [
        (2, "5A3C9E21", "valid", None),
        (3, "D70B41C2", "valid", None),
        (4, "04A1B2C3D4E580", "valid", None),
        (5, "04G7112B", "invalid", "uid_not_hex"),
        (6, "11AA22BB", "invalid", "card_already_registered"),
    ]


async def test_preview_stores_nothing(import_cards, factory):
    (await import_cards(MIXED_FILE, dryRun=True)).raise_for_status()

    assert (await factory.count_rows(Card), await factory.count_rows(ImportJob)) == (0, 0)


@pytest.mark.usefixtures("existing_card")
async def test_import_creates_valid_rows_and_skips_the_others(import_cards, factory):
    result = (await import_cards(MIXED_FILE)).json()

    assert (result["rowsTotal"], result["created"], result["skipped"]) == (5, 3, 2)
    assert await factory.count_rows(Card) == 4


async def test_import_records_a_job(import_cards, superadmin, factory):
    await import_cards(MIXED_FILE)

    job_count = await factory.count_rows(
        ImportJob,
        kind="cards",
        file_name="spring order.csv",
        rows_total=5,
        created_count=4,
        skipped_count=1,
        errors=[{"rowNumber": 5, "reasonCode": "uid_not_hex"}],
        imported_by=superadmin.staff.id,
    )
    assert job_count == 1


async def test_failure_after_the_inserts_stores_nothing(import_cards, factory, monkeypatch):
    monkeypatch.setattr("tapaboard.imports.router.build_import_job", Mock(side_effect=RuntimeError))

    response = await import_cards(MIXED_FILE)

    assert (response.status_code, await factory.count_rows(Card)) == (500, 0)


async def test_uid_repeated_in_another_spelling_is_a_duplicate(import_cards):
    rows = (await import_cards(b"uid\n5a:3c:9e:21\n5A 3C 9E 21\n")).json()["rows"]

    assert [row["status"] for row in rows] == ["valid", "duplicate"]


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (b",Blue 1,", "uid_missing"),
        (b"4.12E+13,,", "uid_scientific_notation"),
        (b"4123456789080,,", "uid_odd_length"),
        (b"0564018266,,", "uid_decimal"),
        (b"A1B2,,", "uid_wrong_length"),
        (b"08C41F7A,,", "uid_random"),
        (b"5A3C9E21," + b"a" * 101, "label_too_long"),
        (b"5A3C9E21,,R-0", "student_not_found"),
        (b"5A3C9E21,Blue, spare,R-0", "too_many_values"),
    ],
)
async def test_invalid_row_is_skipped_with_its_reason(import_cards, line, expected_reason):
    result = (await import_cards(b"uid,label,student_ref\n" + line)).json()

    assert (result["created"], result["rows"][0]["reasonCode"]) == (0, expected_reason)


async def test_student_ref_links_the_card(import_cards, superadmin, student):
    await import_cards(f"uid,student_ref\n5A3C9E21,{student.roster_ref}")

    assert (await superadmin.get(f"/students/{student.id}")).json()["cardUid"] == "5A3C9E21"


@pytest.mark.usefixtures("card")
async def test_student_with_a_card_makes_the_row_invalid(import_cards, student):
    response = await import_cards(f"uid,student_ref\n5A3C9E21,{student.roster_ref}")

    assert response.json()["rows"][0]["reasonCode"] == "student_has_card"


async def test_student_named_twice_gets_the_first_card(import_cards, factory, bus):
    await factory.create_student(bus, roster_ref="17")

    rows = (await import_cards(b"uid,student_ref\n5A3C9E21,17\nD70B41C2,17")).json()["rows"]

    assert [row["reasonCode"] for row in rows] == [None, "student_has_card"]


async def test_inactive_student_makes_the_row_invalid(import_cards, factory, bus):
    await factory.create_student(bus, roster_ref="17", active=False)

    response = await import_cards(b"uid,student_ref\n5A3C9E21,17")

    assert response.json()["rows"][0]["reasonCode"] == "student_inactive"


async def test_sample_uid_converts_every_row(import_cards):
    result = (await import_cards(DESK_READER_FILE, sampleUid="5A3C9E21")).json()

    assert result["uidFormat"] == "reversed_decimal"
    assert [row["uid"] for row in result["rows"]] == ["5A3C9E21", "D70B41C2"]


async def test_sample_uid_that_is_not_in_the_file_is_refused(import_cards):
    response = await import_cards(DESK_READER_FILE, sampleUid="11AA22BB")

    assert get_error(response) == (422, "sample_not_in_file")


async def test_concurrent_imports_create_each_card_once(import_cards, factory):
    content = "uid\n" + "\n".join(f"A0{number:06X}" for number in range(200))

    responses = await asyncio.gather(import_cards(content), import_cards(content))

    assert sorted(response.json()["created"] for response in responses) == [0, 200]
    assert await factory.count_rows(Card) == 200

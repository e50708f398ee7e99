import asyncio

import pytest

from tapaboard.models import Bus, ImportJob, Student
from tests.factories import TODAY, TOMORROW, YESTERDAY
from tests.students.api_calls import get_roster_sizes

HEADER = "roster_ref,full_name,bus,route_name\n"


@pytest.fixture
async def student(factory, bus):
    return await factory.create_student(bus, roster_ref="00417", full_name="José Peña")


async def test_windows_file_keeps_zeros_accents_and_commas(import_students, superadmin):
    await import_students(
        b'Roster Ref,Full Name,Bus\r\n007,Ren\xe9e Mu\xf1oz,12\r\n008,"Roux, Zo\xeb",7\r\n'
    )

    students = (await superadmin.get("/students")).json()["items"]
    assert [(item["rosterRef"], item["fullName"], item["busNumber"]) for item in students] == [
        ("007", "Renée Muñoz", "12"),
        ("008", "Roux, Zoë", "7"),
    ]


@pytest.mark.usefixtures("student")
async def test_preview_stores_nothing(import_students, factory):
    response = await import_students(HEADER + "1,Ana,3,", dryRun=True, deactivateMissing=True)

    assert response.status_code == 200
    assert [await factory.count_rows(model) for model in (Student, Bus, ImportJob)] == [1, 1, 0]
    assert await factory.count_rows(Student, active=False) == 0


@pytest.mark.usefixtures("student")
async def test_preview_equals_the_import(import_students):
    content = HEADER + "00417,José Reyes,3,\n1,Ana,3,\n1,Ana,3,\n2,,3,"
    preview = await import_students(content, dryRun=True)

    assert preview.json() == (await import_students(content)).raise_for_status().json()


@pytest.mark.usefixtures("bus")
async def test_unknown_bus_is_created_once_with_its_first_route_name(import_students, factory):
    response = await import_students(HEADER + "1,Ana,3,\n2,Ben,3,Harbor\n3,Cy,3,Docks\n4,Di,12,")

    assert response.json()["newBuses"] == ["3"]
    assert await factory.count_rows(Bus, number="3", route_name="Harbor") == 1


@pytest.mark.parametrize(("stored", "listed"), [("07", "7"), ("7", "7.0"), ("12A", "12a")])
async def test_reformatted_bus_number_matches_the_bus(import_students, factory, stored, listed):
    await factory.create_bus(number=stored)

    result = (await import_students(HEADER + f"1,Ana,{listed},")).json()

    assert (result["rows"][0]["bus"], result["newBuses"]) == (stored, [])


async def test_new_bus_number_loses_its_zero_fraction(import_students):
    assert (await import_students(HEADER + "1,Ana,3.0,")).json()["newBuses"] == ["3"]


@pytest.mark.usefixtures("student")
async def test_identical_row_is_unchanged(import_students):
    result = (await import_students(HEADER + "00417,José Peña,12,")).json()

    assert result["rows"][0]["change"] == "unchanged"
    assert (result["unchangedCount"], result["updatedCount"], result["skipped"]) == (1, 0, 0)


@pytest.mark.usefixtures("student")
async def test_changed_row_reports_the_previous_values(import_students):
    [row] = (await import_students(HEADER + "00417,José Reyes,3,")).json()["rows"]

    assert row["change"] == "updated"
    assert (row["previousFullName"], row["previousBus"]) == ("José Peña", "12")


async def test_changed_name_updates_the_student(import_students, factory, student):
    await import_students(HEADER + "00417,José Reyes,12,")

    assert await factory.count_rows(Student, id=student.id, full_name="José Reyes") == 1


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(
    ("params", "expected_sizes"), [({}, [0, 2, 2]), ({"startDate": TOMORROW}, [0, 0, 2])]
)
async def test_students_join_the_roster_on_the_start_date(
    import_students, superadmin, other_bus, params, expected_sizes
):
    await import_students(HEADER + "00417,José Peña,7,\n1,Ana,7,", **params)

    sizes = await get_roster_sizes(superadmin, other_bus, YESTERDAY, TODAY, TOMORROW)
    assert sizes == expected_sizes


async def test_listed_inactive_student_is_reactivated(import_students, superadmin, factory, bus):
    student = await factory.create_student(bus, roster_ref="1", full_name="Ana", active=False)

    [row] = (await import_students(HEADER + "1,Ana,12,")).json()["rows"]

    assert row["isReactivated"] is True
    assert (await superadmin.post_scan(bus, student=student))["counts"]["boarded"] == 1


async def test_repeated_roster_number_is_a_duplicate(import_students):
    rows = (await import_students(HEADER + "1,Ana,3,\n1,Anna,3,")).json()["rows"]

    assert [row["status"] for row in rows] == ["valid", "duplicate"]


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (",Ana,3,", "roster_ref_missing"),
        ("1" * 41 + ",Ana,3,", "roster_ref_too_long"),
        ("417,José Peña,3,", "roster_ref_altered"),
        ("417.0,José Peña,3,", "roster_ref_altered"),
        ("2.03E+11,Ana,3,", "roster_ref_altered"),
        ("10417.0,Ana,3,", "roster_ref_altered"),
        ('"10,417",Ana,3,', "roster_ref_altered"),
        ("00 417,José Peña,3,", "roster_ref_altered"),
        ("\uff14\uff11\uff17,José Peña,3,", "roster_ref_altered"),
        ("1,,3,", "full_name_missing"),
        ("1," + "a" * 121 + ",3,", "full_name_too_long"),
        ("1,Ana", "bus_missing"),
        ("1,Ana," + "3" * 21, "bus_too_long"),
        ("1,Ana,9,", "bus_inactive"),
        ("1,Ana,3," + "a" * 101, "route_name_too_long"),
        ("1,Silva, Ana,3,Harbor", "too_many_values"),
    ],
)
async def test_invalid_row_changes_nothing(import_students, factory, line, expected_reason):
    await factory.create_bus(number="9", active=False)

    result = (await import_students(HEADER + line)).json()

    assert result["rows"][0]["reasonCode"] == expected_reason
    assert (result["created"], result["skipped"], result["newBuses"]) == (0, 1, [])


@pytest.mark.usefixtures("student")
async def test_similar_roster_numbers_in_one_file_are_two_students(import_students):
    rows = (await import_students(HEADER + "417,Ana,12,\n00417,José Peña,12,")).json()["rows"]

    assert [row["change"] for row in rows] == ["created", "unchanged"]


@pytest.mark.usefixtures("student")
async def test_missing_student_stays_active_by_default(import_students, factory):
    await import_students(HEADER + "1,Ana,12,")

    assert await factory.count_rows(Student, active=True) == 2


@pytest.mark.usefixtures("student")
async def test_deactivate_missing_reports_only_active_students(import_students, factory, bus):
    await factory.create_student(bus, active=False)

    result = (await import_students(HEADER + "1,Ana,12,", deactivateMissing=True)).json()

    assert result["deactivatedCount"] == 1
    assert [item["fullName"] for item in result["deactivatedStudents"]] == ["José Peña"]


@pytest.mark.usefixtures("student")
async def test_deactivate_missing_keeps_earlier_rosters(import_students, superadmin, bus):
    await import_students(HEADER + "1,Ana,3,", deactivateMissing=True)

    assert await get_roster_sizes(superadmin, bus, YESTERDAY, TODAY) == [1, 0]


@pytest.mark.usefixtures("student")
async def test_student_of_an_invalid_row_is_not_missing(import_students):
    result = (await import_students(HEADER + "00417,José Peña,,", deactivateMissing=True)).json()

    assert (result["skipped"], result["deactivatedCount"]) == (1, 0)


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize("line", [",José Peña,12,", "417,José Peña,12,", "00,417,José Peña,12,A"])
async def test_deactivate_missing_is_refused_if_a_row_names_no_student(import_students, line):
    response = await import_students(HEADER + "1,Ana,12,\n" + line, deactivateMissing=True)

    error = response.json()
    assert (error["code"], error["rowNumber"]) == ("row_student_unidentified", 3)


async def test_concurrent_imports_create_each_student_once(import_students):
    content = HEADER + "\n".join(f"{number},Student {number},3," for number in range(200))

    responses = await asyncio.gather(import_students(content), import_students(content))

    assert sorted(response.json()["created"] for response in responses) == [0, 200]

import codecs
import csv
import io
from zoneinfo import ZoneInfo

import pytest

from tests.factories import TODAY, TOMORROW, YESTERDAY, build_scan
from tests.support.clients import get_error


async def request_export(user, bus):
    return await user.get(
        "/history/export", params={"from": YESTERDAY, "to": TODAY, "busId": bus.id}
    )


async def export_rows(user, bus):
    response = await request_export(user, bus)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def test_row_describes_a_scan_in_the_school_time_zone(admin, bus, student, factory, clock):
    clock.timezone = ZoneInfo("America/Chicago")
    card = await factory.create_card(student, uid="0412E456")
    await admin.post_scan(bus, card, action="drop", scannedAt="2026-03-02T13:30:05.250Z")

    assert await export_rows(admin, bus) == [
        {
            "date": str(TODAY),
            "bus": "12",
            "trip": "morning",
            "time": "2026-03-02 07:30:05",
            "action": "drop",
            "roster_ref": student.roster_ref,
            "student": "Maya Okafor",
            "card_uid": "04:12:E4:56",
            "source": "card",
            "status": "accepted",
            "reason": "",
            "no_board_recorded": "yes",
            "undone_at": "",
            "staff": admin.staff.display_name,
        }
    ]


async def test_export_holds_the_bus_and_the_range_oldest_first(admin, bus, other_bus, card):
    await admin.post_batch(
        build_scan(bus, card),
        build_scan(bus, card, serviceDate=YESTERDAY),
        build_scan(bus, card, serviceDate=TOMORROW),
        build_scan(other_bus, card),
    )

    assert [row["date"] for row in await export_rows(admin, bus)] == [str(YESTERDAY), str(TODAY)]


async def test_export_is_csv_with_a_byte_order_mark(admin, bus):
    response = await request_export(admin, bus)

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(codecs.BOM_UTF8)


async def test_name_with_quotes_commas_and_accents_is_unchanged(admin, bus, factory):
    name = 'Núñez, José "Pepe"'
    await admin.post_scan(bus, student=await factory.create_student(bus, full_name=name))

    assert [row["student"] for row in await export_rows(admin, bus)] == [name]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_text_never_becomes_a_formula(admin, bus, factory, name):
    await admin.post_scan(bus, student=await factory.create_student(bus, full_name=name))

    assert [row["student"] for row in await export_rows(admin, bus)] == [f"'{name}"]


async def test_attendant_cannot_export(attendant, bus):
    assert get_error(await request_export(attendant, bus)) == (403, "forbidden")

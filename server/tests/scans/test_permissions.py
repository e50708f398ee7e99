from uuid import uuid4

import pytest

from tapaboard.models import Assignment
from tests.factories import TODAY, TOMORROW, YESTERDAY, build_scan, offset_now
from tests.support.clients import get_error


async def test_attendant_uploads_for_their_bus(upload_item, attendant, bus):
    response = await upload_item(attendant, bus)

    assert response.status_code == 200


async def test_attendant_cannot_upload_for_another_bus(upload_item, attendant, other_bus):
    response = await upload_item(attendant, other_bus)

    assert get_error(response) == (403, "bus_not_assigned")


@pytest.mark.parametrize("service_date", [YESTERDAY, TOMORROW], ids=["before", "after"])
async def test_attendant_cannot_upload_outside_the_assigned_dates(
    upload_item, attendant, other_bus, factory, service_date
):
    await factory.create_assignment(attendant.staff, other_bus, start_date=TODAY, end_date=TODAY)

    response = await upload_item(attendant, other_bus, service_date=service_date)

    assert get_error(response) == (403, "bus_not_assigned")


async def test_assignment_ended_today_still_uploads_todays_queue(
    upload_item, attendant, bus, factory
):
    await factory.update_rows(Assignment, {"ended_at": offset_now(), "end_date": TODAY})

    response = await upload_item(attendant, bus)

    assert response.status_code == 200


async def test_admin_uploads_without_an_assignment(upload_item, admin, bus):
    response = await upload_item(admin, bus)

    assert response.status_code == 200


async def test_scan_for_a_missing_bus_is_not_found(admin, bus, card):
    response = await admin.post("/scans", json=build_scan(bus, card, busId=uuid4()))

    assert get_error(response) == (404, "bus_not_found")

from uuid import uuid4

import pytest

from tapaboard.models import Assignment
from tests.factories import TODAY, YESTERDAY
from tests.support.clients import get_error


@pytest.fixture(
    params=[
        "/dashboard?date={date}&trip=morning&busId={bus_id}",
        "/history?from={date}&to={date}&busId={bus_id}",
        "/history/{date}/scans?busId={bus_id}",
    ],
    ids=["dashboard", "history", "raw scans"],
)
def url_template(request):
    return request.param


async def test_attendant_cannot_read_another_bus(url_template, attendant, other_bus):
    response = await attendant.get(url_template.format(date=TODAY, bus_id=other_bus.id))

    assert get_error(response) == (403, "bus_not_assigned")


async def test_attendant_reads_earlier_dates_of_todays_bus(url_template, attendant, bus, factory):
    await factory.update_rows(Assignment, {"start_date": TODAY})

    response = await attendant.get(url_template.format(date=YESTERDAY, bus_id=bus.id))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("service_date", "expected_status"),
    [(YESTERDAY, 200), (TODAY, 403)],
    ids=["covered", "not covered"],
)
async def test_attendant_reads_a_former_bus_on_the_assigned_dates_only(
    url_template, attendant, other_bus, factory, service_date, expected_status
):
    await factory.create_assignment(attendant.staff, other_bus, end_date=YESTERDAY)

    response = await attendant.get(url_template.format(date=service_date, bus_id=other_bus.id))

    assert response.status_code == expected_status


async def test_admin_reads_every_bus(url_template, admin, bus):
    response = await admin.get(url_template.format(date=TODAY, bus_id=bus.id))

    assert response.status_code == 200


async def test_missing_bus_is_not_found(url_template, admin):
    response = await admin.get(url_template.format(date=TODAY, bus_id=uuid4()))

    assert get_error(response) == (404, "bus_not_found")

from uuid import uuid4

import pytest

from tests.factories import YESTERDAY
from tests.support.clients import get_error


async def test_created_bus_is_listed(admin):
    response = await admin.post("/buses", json={"number": "4", "routeName": "Hillcrest"})

    assert response.status_code == 201
    assert (await admin.get("/buses")).json()["items"] == [
        {"id": response.json()["id"], "number": "4", "routeName": "Hillcrest", "active": True}
    ]


async def test_buses_are_listed_in_natural_order(admin, factory):
    for number in ["100", "12A", "Spare", "2", "12"]:
        await factory.create_bus(number=number)

    buses = (await admin.get("/buses")).json()["items"]

    assert [bus["number"] for bus in buses] == ["2", "12", "12A", "100", "Spare"]


async def test_edit_may_repeat_the_own_number(admin, bus):
    await admin.patch(f"/buses/{bus.id}", json={"number": bus.number, "routeName": "Harbor"})

    assert (await admin.get("/buses")).json()["items"][0]["routeName"] == "Harbor"


async def test_new_bus_cannot_take_a_number(admin, bus):
    response = await admin.post("/buses", json={"number": bus.number, "routeName": "Harbor"})

    assert get_error(response) == (409, "bus_number_taken")


async def test_edit_cannot_take_a_number(admin, bus, other_bus):
    response = await admin.patch(f"/buses/{bus.id}", json={"number": other_bus.number})

    assert get_error(response) == (409, "bus_number_taken")


async def test_unknown_bus_is_404(admin):
    response = await admin.patch(f"/buses/{uuid4()}", json={})

    assert get_error(response) == (404, "bus_not_found")


@pytest.mark.usefixtures("student")
async def test_bus_with_students_cannot_be_deactivated(admin, bus):
    response = await admin.patch(f"/buses/{bus.id}", json={"active": False})

    assert get_error(response) == (409, "bus_has_students")


async def test_bus_with_only_former_students_can_be_deactivated(admin, factory, bus):
    await factory.create_student(bus, end_date=YESTERDAY)

    response = await admin.patch(f"/buses/{bus.id}", json={"active": False})

    assert response.json()["active"] is False


async def test_deactivation_ends_the_assignments(admin, attendant, bus):
    await admin.patch(f"/buses/{bus.id}", json={"active": False})

    assert (await attendant.get("/me")).json()["bus"] is None

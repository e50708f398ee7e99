from datetime import UTC, datetime

import pytest

from tests.factories import YESTERDAY


@pytest.mark.usefixtures("attendant", "card", "other_bus")
async def test_status_counts_the_records_in_use(admin, factory):
    await factory.create_card()

    assert (await admin.get("/setup-status")).json() == {
        "busCount": 2,
        "studentCount": 1,
        "cardCount": 2,
        "linkedCardCount": 1,
        "attendantCount": 1,
        "assignmentCount": 1,
    }


async def test_status_ignores_records_that_are_out_of_use(admin, factory):
    now = datetime.now(UTC)
    bus = await factory.create_bus(active=False)
    student = await factory.create_student(bus, active=False)
    await factory.create_link(await factory.create_card(retired_at=now), student, unlinked_at=now)
    await factory.create_staff(active=False)
    await factory.create_assignment(admin.staff, bus, end_date=YESTERDAY)

    assert set((await admin.get("/setup-status")).json().values()) == {0}

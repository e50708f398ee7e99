from datetime import timedelta

import pytest

from tapaboard.models import CardLink, InactivePeriod
from tests.factories import offset_now


@pytest.fixture
async def reissued_card(factory, bus, student):
    """Maya Okafor held it from 3 to 2 hours ago. Liam Berg has held it for an hour."""
    card = await factory.create_card()
    await factory.create_link(
        card, student, linked_at=offset_now(hours=-3), unlinked_at=offset_now(hours=-2)
    )
    next_holder = await factory.create_student(bus, full_name="Liam Berg")
    await factory.create_link(card, next_holder, linked_at=offset_now(hours=-1))
    return card


@pytest.fixture
async def retired_card(factory, student):
    """Retired an hour ago, while `student` held it."""
    card = await factory.create_card(retired_at=offset_now(hours=-1))
    await factory.create_link(
        card, student, linked_at=offset_now(hours=-3), unlinked_at=card.retired_at
    )
    return card


@pytest.mark.parametrize(
    ("age_minutes", "expected_name"),
    [
        pytest.param(240, "Maya Okafor", id="before the first link"),
        pytest.param(150, "Maya Okafor", id="during the first link"),
        pytest.param(90, None, id="between the links"),
        pytest.param(30, "Liam Berg", id="during the second link"),
    ],
)
async def test_queued_scan_belongs_to_the_holder_at_its_time(
    attendant, bus, reissued_card, age_minutes, expected_name
):
    result = await attendant.post_scan(
        bus, reissued_card, scannedAt=offset_now(minutes=-age_minutes)
    )

    assert result["scan"]["studentName"] == expected_name


async def test_holder_is_found_by_the_corrected_time(attendant, bus, reissued_card):
    result = await attendant.post_scan(bus, reissued_card, clockOffsetMs=-150 * 60_000)

    assert result["scan"]["studentName"] == "Maya Okafor"


async def test_clock_slightly_behind_a_new_link_finds_the_new_holder(
    attendant, bus, student, reissued_card, factory
):
    await factory.update_rows(CardLink, {"unlinked_at": offset_now(minutes=-1)}, unlinked_at=None)
    link = await factory.create_link(reissued_card, student, linked_at=offset_now())

    result = await attendant.post_scan(
        bus, reissued_card, scannedAt=link.linked_at - timedelta(seconds=2)
    )

    assert result["scan"]["studentId"] == str(student.id)


async def test_card_that_was_never_linked_is_unknown(attendant, bus, factory):
    result = await attendant.post_scan(bus, await factory.create_card())

    assert result["scan"]["status"] == "unknown_card"


async def test_card_is_unknown_right_after_it_is_unlinked(attendant, bus, card, factory):
    await attendant.post_scan(bus, card)
    await factory.update_rows(CardLink, {"unlinked_at": offset_now()})

    result = await attendant.post_scan(bus, card)

    assert result["scan"]["status"] == "unknown_card"


async def test_retired_card_is_rejected_and_names_its_last_holder(attendant, bus, retired_card):
    scan = (await attendant.post_scan(bus, retired_card))["scan"]

    assert (scan["status"], scan["reasonCode"]) == ("rejected", "card_retired")
    assert scan["studentName"] == "Maya Okafor"


async def test_scan_from_before_the_retirement_is_accepted(attendant, bus, retired_card):
    result = await attendant.post_scan(bus, retired_card, scannedAt=offset_now(hours=-2))

    assert result["scan"]["status"] == "accepted"


async def test_rejected_scan_does_not_block_a_manual_board(attendant, bus, student, retired_card):
    await attendant.post_scan(bus, retired_card)

    result = await attendant.post_scan(bus, student=student)

    assert result["scan"]["status"] == "accepted"


async def test_student_who_left_is_rejected(attendant, bus, factory):
    card = await factory.create_card(await factory.create_student(bus, active=False))

    scan = (await attendant.post_scan(bus, card))["scan"]

    assert (scan["status"], scan["reasonCode"]) == ("rejected", "student_inactive")


@pytest.mark.parametrize(
    ("age_hours", "expected_status"), [(4, "accepted"), (2, "rejected"), (0, "accepted")]
)
async def test_reactivated_student_is_rejected_only_while_they_were_inactive(
    attendant, bus, student, factory, age_hours, expected_status
):
    await factory.save(
        InactivePeriod(
            student_id=student.id, started_at=offset_now(hours=-3), ended_at=offset_now(hours=-1)
        )
    )

    result = await attendant.post_scan(bus, student=student, scannedAt=offset_now(hours=-age_hours))

    assert result["scan"]["status"] == expected_status

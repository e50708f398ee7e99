from uuid import uuid4

from tests.students.api_calls import patch_student, post_student
from tests.support.clients import get_error


async def test_created_student_is_active_on_their_bus(admin, bus):
    response = await post_student(admin, bus, rosterRef=" 00417 ")

    created = response.json()
    assert response.status_code == 201
    assert (created["rosterRef"], created["busNumber"], created["active"]) == ("00417", "12", True)


async def test_edit_may_repeat_the_students_own_roster_number(admin, student):
    await patch_student(admin, student, fullName="Maya Reyes", rosterRef=student.roster_ref)

    assert (await admin.get(f"/students/{student.id}")).json()["fullName"] == "Maya Reyes"


async def test_new_student_cannot_take_a_roster_number(admin, bus, student):
    response = await post_student(admin, bus, rosterRef=student.roster_ref)

    assert get_error(response) == (409, "roster_ref_taken")


async def test_edit_cannot_take_a_roster_number(admin, factory, bus, student):
    other_student = await factory.create_student(bus)

    response = await patch_student(admin, student, rosterRef=other_student.roster_ref)

    assert get_error(response) == (409, "roster_ref_taken")


async def test_move_to_an_unknown_bus_is_404(admin, student):
    response = await patch_student(admin, student, busId=uuid4())

    assert get_error(response) == (404, "bus_not_found")


async def test_student_cannot_join_an_inactive_bus(admin, factory):
    response = await post_student(admin, await factory.create_bus(active=False))

    assert get_error(response) == (409, "bus_inactive")


async def test_student_cannot_be_reactivated_on_an_inactive_bus(admin, factory):
    student = await factory.create_student(await factory.create_bus(active=False), active=False)

    response = await patch_student(admin, student, active=True)

    assert get_error(response) == (409, "bus_inactive")


async def test_deactivated_students_card_is_rejected(admin, bus, student, card):
    await patch_student(admin, student, active=False)

    assert (await admin.post_scan(bus, card))["scan"]["reasonCode"] == "student_inactive"


async def test_deactivation_can_be_repeated(admin, student):
    await patch_student(admin, student, active=False)

    assert (await patch_student(admin, student, active=False)).status_code == 200


async def test_reactivated_students_card_works_again(admin, bus, student, card):
    (await patch_student(admin, student, active=False)).raise_for_status()
    await patch_student(admin, student, active=True)

    assert (await admin.post_scan(bus, card))["scan"]["status"] == "accepted"

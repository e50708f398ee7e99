"""Every change that affects a phone's caches sends one event to every signed-in phone."""

import pytest

from tests.factories import PASSWORD, TODAY

CARD_CHANGES = ["register card", "link card", "unlink card", "retire card", "import cards"]
OTHER_CHANGES = [
    "create student",
    "update student",
    "import students",
    "create bus",
    "update bus",
    "create assignment",
    "end assignment",
    "create staff",
    "update staff",
    "update settings",
]


@pytest.fixture
async def send_change(superadmin, factory, bus, student, card):
    spare_card = await factory.create_card()
    staff = await factory.create_staff()
    assignment = await factory.create_assignment(staff, bus)
    link = {"studentId": str(student.id), "retireCurrentCard": True}
    new_student = {"rosterRef": "1", "fullName": "Ana", "busId": str(bus.id)}
    new_assignment = {"busId": str(bus.id), "staffId": str(staff.id), "startDate": str(TODAY)}
    new_staff = {"email": "a@b.org", "displayName": "Al", "role": "admin", "password": PASSWORD}
    card_file = {"file": b"uid\n5A3C9E21\nD70B41C2"}
    student_file = {"file": b"roster_ref,full_name,bus\n1,Ana,12\n2,Ben,3"}
    build = superadmin.build_request
    requests = {
        "register card": build("POST", "/cards", json={"uid": "5A3C9E21"}),
        "register existing card": build("POST", "/cards", json={"uid": card.uid}),
        "link card": build("POST", f"/cards/{spare_card.id}/link", json=link),
        "unlink card": build("POST", f"/cards/{card.id}/unlink"),
        "retire card": build("POST", f"/cards/{card.id}/retire"),
        "import cards": build("POST", "/cards/import", files=card_file),
        "preview cards": build("POST", "/cards/import?dryRun=true", files=card_file),
        "create student": build("POST", "/students", json=new_student),
        "update student": build("PATCH", f"/students/{student.id}", json={"active": False}),
        "import students": build("POST", "/students/import", files=student_file),
        "create bus": build("POST", "/buses", json={"number": "3", "routeName": "Harbor"}),
        "update bus": build("PATCH", f"/buses/{bus.id}", json={"routeName": "Harbor"}),
        "create assignment": build("POST", "/assignments", json=new_assignment),
        "end assignment": build("DELETE", f"/assignments/{assignment.id}"),
        "create staff": build("POST", "/staff", json=new_staff),
        "update staff": build("PATCH", f"/staff/{staff.id}", json={"role": "admin"}),
        "update settings": build("PATCH", "/settings", json={"cooldownSeconds": 5}),
    }
    return lambda change: superadmin.send(requests[change])


@pytest.fixture
async def count_events(attendant, connect_socket, send_change):
    socket = await connect_socket(attendant)

    async def count_events(name):
        """Events arrive in order, so a later event of the other kind proves that all are here."""
        if name == "card:changed":
            await send_change("update settings")
            await socket.wait_for_event("cache:invalidated")
        else:
            await send_change("register card")
            await socket.wait_for_event("card:changed")
        return socket.count_unread_events(name)

    return count_events


@pytest.mark.parametrize("change", CARD_CHANGES)
async def test_card_change_emits_card_changed_once(send_change, count_events, change):
    await send_change(change)

    assert await count_events("card:changed") == 1


@pytest.mark.parametrize("change", OTHER_CHANGES)
async def test_other_change_emits_cache_invalidated_once(send_change, count_events, change):
    await send_change(change)

    assert await count_events("cache:invalidated") == 1


@pytest.mark.parametrize("change", ["preview cards", "register existing card"])
async def test_request_that_changes_nothing_emits_nothing(send_change, count_events, change):
    await send_change(change)

    assert await count_events("card:changed") == 0

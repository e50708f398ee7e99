from uuid import uuid4

import pytest

from tests.factories import PASSWORD
from tests.staff.api_calls import patch_staff, post_staff
from tests.support.clients import get_error

NEW_PASSWORD = "a different password"


async def test_new_staff_member_can_sign_in(admin, client):
    created = await post_staff(admin, email="Dana@Example.org")

    credentials = {"email": "dana@example.org", "password": PASSWORD}
    response = await client.post("/auth/sign-in", json=credentials)

    assert (created.status_code, response.status_code) == (201, 200)


async def test_list_is_sorted_by_name_and_includes_disabled_accounts(admin, factory):
    await factory.create_staff(display_name="Zoe", active=False)
    await factory.create_staff(display_name="Émile")

    names = [staff["displayName"] for staff in (await admin.get("/staff")).json()["items"]]

    assert names == ["Émile", admin.staff.display_name, "Zoe"]


async def test_response_has_no_password_field(admin):
    [staff] = (await admin.get("/staff")).json()["items"]

    assert set(staff) == {"id", "email", "displayName", "role", "active", "createdAt"}


async def test_new_account_cannot_take_an_email(admin):
    response = await post_staff(admin, email=admin.staff.email.upper())

    assert get_error(response) == (409, "email_taken")


async def test_edit_cannot_take_an_email(admin, attendant):
    response = await patch_staff(admin, attendant.staff, email=admin.staff.email)

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize("password", ["a" * 9, "é" * 37], ids=["9 characters", "74 bytes"])
async def test_password_outside_the_length_limits_is_refused(admin, password):
    assert (await post_staff(admin, password=password)).status_code == 422


async def test_renamed_staff_member_stays_signed_in(admin, attendant):
    await patch_staff(admin, attendant.staff, displayName="Dana Kim", active=True)

    assert (await attendant.get("/me")).json()["displayName"] == "Dana Kim"


async def test_reset_password_signs_in(admin, attendant, client):
    await patch_staff(admin, attendant.staff, password=NEW_PASSWORD)

    credentials = {"email": attendant.staff.email, "password": NEW_PASSWORD}
    assert (await client.post("/auth/sign-in", json=credentials)).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({"active": False}, "account_disabled"), ({"password": NEW_PASSWORD}, "invalid_token")],
)
async def test_disabling_or_resetting_revokes_sessions(admin, attendant, fields, expected_code):
    await patch_staff(admin, attendant.staff, **fields)

    response = await attendant.get("/me")

    assert get_error(response) == (401, expected_code)


@pytest.mark.parametrize("fields", [{"active": False}, {"password": NEW_PASSWORD}])
async def test_disabling_or_resetting_disconnects_sockets(admin, attendant, connect_socket, fields):
    socket = await connect_socket(attendant)

    await patch_staff(admin, attendant.staff, **fields)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_enabling_an_account_does_not_restore_its_sessions(admin, attendant):
    await patch_staff(admin, attendant.staff, active=False)
    await patch_staff(admin, attendant.staff, active=True)

    assert (await attendant.get("/me")).json()["code"] == "invalid_token"


async def test_unknown_staff_member_is_404(admin):
    response = await admin.patch(f"/staff/{uuid4()}", json={})

    assert get_error(response) == (404, "staff_not_found")

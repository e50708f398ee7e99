import pytest

from tests.factories import PASSWORD
from tests.support.clients import get_error

NEW_PASSWORD = "a new passphrase"


async def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await user.post("/me/password", json=body)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_the_new_password_signs_in(client, attendant, password, expected_status):
    await change_password(attendant)

    response = await client.post(
        "/auth/sign-in", json={"email": attendant.staff.email, "password": password}
    )

    assert response.status_code == expected_status


async def test_change_revokes_only_the_callers_other_sessions(attendant, admin, sign_in):
    other_phone = await sign_in(attendant.staff, client_id="phone-2")

    await change_password(attendant)

    statuses = [(await user.get("/me")).status_code for user in (attendant, other_phone, admin)]
    assert statuses == [200, 401, 200]


async def test_wrong_current_password_is_forbidden_and_not_a_sign_out(attendant):
    response = await change_password(attendant, current_password="wrong")

    assert get_error(response) == (403, "wrong_password")


async def test_wrong_current_passwords_are_limited(attendant):
    for _ in range(10):
        await change_password(attendant, current_password="wrong")

    assert get_error(await change_password(attendant)) == (429, "too_many_attempts")


@pytest.mark.parametrize(
    ("new_password", "expected_status"),
    [
        pytest.param("x" * 9, 422, id="9 characters"),
        pytest.param("x" * 10, 204, id="10 characters"),
        pytest.param("é" * 36, 204, id="72 bytes"),
        pytest.param("é" * 36 + "x", 422, id="73 bytes"),
    ],
)
async def test_new_password_has_10_characters_to_72_bytes(attendant, new_password, expected_status):
    response = await change_password(attendant, new_password=new_password)

    assert response.status_code == expected_status


async def test_validation_error_names_the_field_and_not_the_password(attendant):
    message = (await change_password(attendant, new_password="hunter2")).json()["message"]

    assert "newPassword" in message
    assert "hunter2" not in message

import pytest
import socketio

from tapaboard.models import Staff, StaffSession
from tests.factories import PASSWORD, offset_now
from tests.support.settings import ALLOWED_ORIGIN


@pytest.mark.parametrize("auth", [None, "text", {"token": 1}, {"token": "not-a-token"}], ids=repr)
@pytest.mark.usefixtures("app")
async def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    socket = await open_socket(auth)

    assert socket.connect_error["data"]["code"] == "invalid_token"


@pytest.mark.parametrize(
    ("active", "expected_code"), [(True, "invalid_token"), (False, "account_disabled")]
)
async def test_socket_of_a_revoked_session_is_refused_with_the_cause(
    attendant, factory, open_socket, active, expected_code
):
    await factory.update_rows(StaffSession, {"revoked_at": offset_now()})
    await factory.update_rows(Staff, {"active": active})

    socket = await open_socket({"token": attendant.token})

    assert socket.connect_error["data"]["code"] == expected_code


async def test_own_and_configured_origins_may_connect(attendant, open_socket, server_url):
    for origin in (server_url, server_url.replace("http:", "https:"), ALLOWED_ORIGIN):
        socket = await open_socket({"token": attendant.token}, headers={"Origin": origin})

        assert socket.connect_error is None


async def test_another_origin_is_refused(attendant, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(attendant, headers={"Origin": "https://other.example.org"})


async def test_sign_out_disconnects_only_the_socket_of_that_session(
    attendant, bus, card, sign_in, connect_socket, count_updates
):
    other_phone = await sign_in(attendant.staff, client_id="phone-2")
    signed_out_socket = await connect_socket(attendant)
    other_socket = await connect_socket(other_phone)

    await attendant.post("/auth/sign-out")

    assert await signed_out_socket.wait_for_event("disconnect") == "server disconnect"
    await other_phone.post_scan(bus, card)
    assert await count_updates(other_socket) == 1


async def test_password_change_disconnects_the_other_phones(attendant, sign_in, connect_socket):
    socket = await connect_socket(await sign_in(attendant.staff, client_id="phone-2"))

    await attendant.post(
        "/me/password", json={"currentPassword": PASSWORD, "newPassword": "x" * 10}
    )

    assert await socket.wait_for_event("disconnect") == "server disconnect"

import jwt
import pytest

from tapaboard.models import Staff, StaffSession
from tests.factories import build_scan, offset_now
from tests.support.clients import get_error
from tests.support.settings import JWT_SECRET

INVALID_TOKEN = (401, "invalid_token")


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def sign_claims(claims, secret=JWT_SECRET):
    return jwt.encode(claims, jwt.Key.load(secret, "HS256"), "HS256")


async def get_profile(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


async def test_request_without_a_token_is_refused(client):
    assert get_error(await client.get("/me")) == INVALID_TOKEN


async def test_malformed_token_is_refused(client):
    assert get_error(await get_profile(client, "not-a-token")) == INVALID_TOKEN


async def test_token_signed_with_another_secret_is_refused(client, attendant):
    token = sign_claims(read_claims(attendant.token), secret="x" * 32)

    assert get_error(await get_profile(client, token)) == INVALID_TOKEN


async def test_expired_token_of_a_valid_session_is_refused(client, attendant):
    token = sign_claims(read_claims(attendant.token) | {"exp": offset_now(minutes=-1)})

    assert get_error(await get_profile(client, token)) == INVALID_TOKEN


async def test_token_lasts_30_days(attendant):
    claims = read_claims(attendant.token)

    assert round((claims["exp"] - claims["iat"]) / 86_400) == 30


@pytest.mark.parametrize("column", ["expires_at", "revoked_at"])
async def test_token_of_an_ended_session_is_refused(attendant, factory, column):
    await factory.update_rows(StaffSession, {column: offset_now(minutes=-1)})

    assert get_error(await attendant.get("/me")) == INVALID_TOKEN


async def test_revoked_session_of_a_disabled_account_reports_the_account(attendant, factory):
    await factory.update_rows(StaffSession, {"revoked_at": offset_now()})
    await factory.update_rows(Staff, {"active": False})

    assert get_error(await attendant.get("/me")) == (401, "account_disabled")


async def test_role_change_applies_to_an_existing_token(admin, bus, card, factory):
    await factory.update_rows(Staff, {"role": "attendant"})

    response = await admin.post("/scans", json=build_scan(bus, card))

    assert response.status_code == 403


async def test_refresh_returns_a_working_token_for_another_30_days(client, attendant, factory):
    await factory.update_rows(StaffSession, {"expires_at": offset_now(days=1)})

    token = (await attendant.post("/auth/refresh")).json()["token"]

    assert read_claims(token)["exp"] > offset_now(days=29).timestamp()
    assert (await get_profile(client, token)).status_code == 200


async def test_previous_token_survives_a_refresh_whose_response_is_lost(attendant):
    await attendant.post("/auth/refresh")

    assert (await attendant.get("/me")).status_code == 200


async def test_sign_out_invalidates_the_token(attendant):
    response = await attendant.post("/auth/sign-out")

    assert response.status_code == 204
    assert get_error(await attendant.get("/me")) == INVALID_TOKEN


async def test_sign_out_keeps_the_session_of_another_phone(attendant, sign_in):
    other_phone = await sign_in(attendant.staff, client_id="phone-2")

    await attendant.post("/auth/sign-out")

    assert (await other_phone.get("/me")).status_code == 200

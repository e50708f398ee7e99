import asyncio
from collections import Counter

import httpx
import pytest

from tapaboard.auth.passwords import hash_password
from tests.factories import PASSWORD
from tests.support.clients import get_error

WRONG_PASSWORD = "not the password"


@pytest.fixture
async def staff(factory):
    return await factory.create_staff()


async def post_credentials(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def fail_sign_ins(client, email, attempt_count):
    return await asyncio.gather(
        *(post_credentials(client, email, WRONG_PASSWORD) for _ in range(attempt_count))
    )


async def test_sign_in_returns_the_profile_and_a_working_token(client, staff):
    result = (await post_credentials(client, staff.email)).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert response.json()["id"] == result["profile"]["id"] == str(staff.id)


async def test_email_ignores_case_and_surrounding_spaces(client, staff):
    response = await post_credentials(client, f" {staff.email.upper()} ")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "password", [WRONG_PASSWORD, "", "é" * 500], ids=["wrong", "empty", "too long"]
)
async def test_incorrect_password_is_refused(client, staff, password):
    response = await post_credentials(client, staff.email, password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_password_that_only_starts_with_the_right_72_bytes_is_refused(client, factory):
    staff = await factory.create_staff(password_hash=await hash_password("x" * 72))

    response = await post_credentials(client, staff.email, "x" * 73)

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_answer_of_a_wrong_password(client, staff):
    wrong_password = await post_credentials(client, staff.email, WRONG_PASSWORD)

    unknown_email = await post_credentials(client, "nobody@example.org")

    assert (unknown_email.status_code, unknown_email.json()) == (401, wrong_password.json())


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(PASSWORD, "account_disabled"), (WRONG_PASSWORD, "invalid_credentials")],
)
async def test_disabled_account_is_revealed_only_with_the_right_password(
    client, factory, password, expected_code
):
    staff = await factory.create_staff(active=False)

    response = await post_credentials(client, staff.email, password)

    assert get_error(response) == (401, expected_code)


async def test_right_password_is_refused_after_ten_failures(client, staff):
    await fail_sign_ins(client, staff.email, 10)

    assert get_error(await post_credentials(client, staff.email)) == (429, "too_many_attempts")


async def test_parallel_attempts_cannot_exceed_the_limit(client, staff):
    responses = await fail_sign_ins(client, staff.email, 30)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 20}


async def test_successful_sign_ins_are_not_limited(client, staff):
    responses = await asyncio.gather(*(post_credentials(client, staff.email) for _ in range(20)))

    assert {response.status_code for response in responses} == {200}


async def test_limit_does_not_affect_another_email(client, staff, factory):
    await fail_sign_ins(client, (await factory.create_staff()).email, 10)

    assert (await post_credentials(client, staff.email)).status_code == 200


async def test_limit_does_not_affect_another_client_address(app, client, staff):
    transport = httpx.ASGITransport(app, client=("192.0.2.1", 40000))
    async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as other_client:
        await fail_sign_ins(other_client, staff.email, 10)

    assert (await post_credentials(client, staff.email)).status_code == 200

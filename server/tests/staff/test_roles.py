import asyncio

import pytest

from tests.staff.api_calls import patch_staff, post_staff
from tests.support.clients import get_error


@pytest.mark.parametrize("role", ["admin", "superadmin"])
async def test_admin_cannot_add_an_admin_or_superadmin(admin, role):
    assert (await post_staff(admin, role=role)).status_code == 403


@pytest.mark.parametrize("role", ["admin", "superadmin"])
async def test_superadmin_adds_any_role(superadmin, role):
    assert (await post_staff(superadmin, role=role)).json()["role"] == role


async def test_admin_cannot_raise_their_own_role(admin):
    assert (await patch_staff(admin, admin.staff, role="superadmin")).status_code == 403


async def test_admin_cannot_promote_an_attendant(admin, attendant):
    assert (await patch_staff(admin, attendant.staff, role="admin")).status_code == 403


@pytest.mark.parametrize("role", ["admin", "superadmin"])
@pytest.mark.parametrize(
    "fields",
    [{"role": "attendant"}, {"active": False}, {"password": "a" * 10}, {"email": "a@example.org"}],
)
async def test_admin_cannot_change_an_admin_or_superadmin(admin, factory, role, fields):
    staff = await factory.create_staff(role)

    assert (await patch_staff(admin, staff, **fields)).status_code == 403


async def test_demotion_applies_to_an_open_session(superadmin, admin):
    await patch_staff(superadmin, admin.staff, role="attendant")

    assert (await admin.get("/staff")).status_code == 403


@pytest.mark.parametrize("fields", [{"role": "admin"}, {"active": False}])
async def test_last_active_superadmin_cannot_be_removed(superadmin, factory, fields):
    await factory.create_staff("superadmin", active=False)

    response = await patch_staff(superadmin, superadmin.staff, **fields)

    assert get_error(response) == (409, "last_superadmin")
    assert (await superadmin.get("/me")).json()["role"] == "superadmin"


async def test_concurrent_demotions_leave_one_superadmin(factory, sign_in):
    superadmins = [await sign_in(await factory.create_staff("superadmin")) for _ in range(4)]

    responses = await asyncio.gather(
        *(patch_staff(user, user.staff, role="admin") for user in superadmins)
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]

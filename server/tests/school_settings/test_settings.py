import pytest


@pytest.mark.parametrize("seconds", [1, 10])
async def test_cooldown_reaches_every_profile(admin, attendant, seconds):
    await admin.patch("/settings", json={"cooldownSeconds": seconds})

    assert (await attendant.get("/me")).json()["cooldownSeconds"] == seconds


@pytest.mark.parametrize("seconds", [0, 11, 2.5, True, None])
async def test_invalid_cooldown_is_refused(admin, seconds):
    assert (await admin.patch("/settings", json={"cooldownSeconds": seconds})).status_code == 422

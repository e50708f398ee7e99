from tests.factories import PASSWORD


async def post_staff(user, **fields):
    defaults = {
        "email": "dana@example.org",
        "displayName": "Dana Reyes",
        "role": "attendant",
        "password": PASSWORD,
    }
    return await user.post("/staff", json=defaults | fields)


async def patch_staff(user, staff, **fields):
    return await user.patch(f"/staff/{staff.id}", json=fields)

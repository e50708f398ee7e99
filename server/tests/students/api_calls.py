from uuid import uuid4

from pydantic_core import to_jsonable_python


async def post_student(user, bus, **fields):
    defaults = {"rosterRef": uuid4().hex, "fullName": "Ana Silva", "busId": bus.id}
    return await user.post("/students", json=to_jsonable_python(defaults | fields))


async def patch_student(user, student, **fields):
    return await user.patch(f"/students/{student.id}", json=to_jsonable_python(fields))


async def get_roster_sizes(user, bus, *service_dates):
    sizes = []
    for service_date in service_dates:
        params = {"date": service_date, "trip": "morning", "busId": bus.id}
        sizes.append((await user.get("/dashboard", params=params)).json()["counts"]["rosterSize"])
    return sizes

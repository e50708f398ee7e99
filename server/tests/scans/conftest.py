import pytest
from pydantic_core import to_jsonable_python

from tests.factories import TODAY, build_scan, build_trip_completion, offset_now


@pytest.fixture(params=["scan", "void", "trip completion"])
def upload_item(request, admin, card):
    """Uploads a queue item. A test that uses it runs once for each kind of item."""

    async def upload_item(user, bus, *, service_date=TODAY, author=None, item_time=None):
        item_time = item_time or offset_now()
        fields = {"serviceDate": service_date, "staffId": author and author.id}
        if request.param == "scan":
            return await user.post(
                "/scans", json=build_scan(bus, card, scannedAt=item_time, **fields)
            )
        if request.param == "trip completion":
            body = build_trip_completion(bus, completedAt=item_time, **fields)
            return await user.post("/trip-completions", json=body)
        scan = (await admin.post_scan(bus, card, serviceDate=service_date))["scan"]
        body = to_jsonable_python({"staffId": fields["staffId"], "voidedAt": item_time})
        return await user.post(f"/scans/{scan['id']}/void", json=body)

    return upload_item

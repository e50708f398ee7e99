import pytest

from tapaboard.models import Scan, StaffSession
from tests.factories import offset_now
from tests.support.clients import get_error

NOT_ALLOWED = (403, "staff_id_not_allowed")


@pytest.fixture
def sign_in_successor(factory, sign_in):
    """Signs in another attendant, who has no assignment, by default on the same phone."""

    async def sign_in_successor(client_id="phone-1"):
        return await sign_in(await factory.create_staff(), client_id=client_id)

    return sign_in_successor


@pytest.fixture
async def queued_item(attendant, factory):
    """The author and time of an item that was in the queue when its session was revoked."""
    await factory.update_rows(
        StaffSession, {"revoked_at": offset_now()}, staff_id=attendant.staff.id
    )
    return {"author": attendant.staff, "item_time": offset_now()}


async def test_successor_uploads_the_queue_of_a_revoked_session(
    upload_item, queued_item, sign_in_successor, bus
):
    response = await upload_item(await sign_in_successor(), bus, **queued_item)

    assert response.status_code == 200


async def test_successor_uploads_the_queue_of_an_expired_session(
    upload_item, attendant, sign_in_successor, bus, factory
):
    expired_at = offset_now()
    await factory.update_rows(StaffSession, {"expires_at": expired_at}, staff_id=attendant.staff.id)

    response = await upload_item(
        await sign_in_successor(), bus, author=attendant.staff, item_time=expired_at
    )

    assert response.status_code == 200


async def test_scan_stores_its_author_and_its_uploader(
    queued_item, sign_in_successor, bus, card, factory
):
    author_id = queued_item["author"].id
    successor = await sign_in_successor()

    await successor.post_scan(bus, card, staffId=author_id, scannedAt=queued_item["item_time"])

    assert await factory.count_rows(Scan, staff_id=author_id, uploaded_by=successor.staff.id) == 1


async def test_permissions_are_the_authors_even_if_an_admin_uploads(
    upload_item, queued_item, sign_in, admin, other_bus
):
    response = await upload_item(await sign_in(admin.staff), other_bus, **queued_item)

    assert get_error(response) == (403, "bus_not_assigned")


async def test_another_phone_cannot_upload_the_queue(
    upload_item, queued_item, sign_in_successor, bus
):
    response = await upload_item(await sign_in_successor("phone-2"), bus, **queued_item)

    assert get_error(response) == NOT_ALLOWED


async def test_sessions_without_a_client_id_are_not_the_same_phone(
    upload_item, queued_item, sign_in_successor, bus, factory
):
    await factory.update_rows(StaffSession, {"client_id": None})

    response = await upload_item(await sign_in_successor(None), bus, **queued_item)

    assert get_error(response) == NOT_ALLOWED


async def test_item_from_before_the_authors_sign_in_is_refused(
    upload_item, queued_item, sign_in_successor, bus
):
    successor = await sign_in_successor()

    response = await upload_item(
        successor, bus, author=queued_item["author"], item_time=offset_now(hours=-1)
    )

    assert get_error(response) == NOT_ALLOWED


async def test_item_from_after_the_successors_sign_in_is_refused(
    upload_item, queued_item, sign_in_successor, bus
):
    successor = await sign_in_successor()

    response = await upload_item(
        successor, bus, author=queued_item["author"], item_time=offset_now()
    )

    assert get_error(response) == NOT_ALLOWED


async def test_author_with_a_valid_session_is_refused(
    upload_item, attendant, sign_in_successor, bus
):
    item_time = offset_now()

    response = await upload_item(
        await sign_in_successor(), bus, author=attendant.staff, item_time=item_time
    )

    assert get_error(response) == NOT_ALLOWED


async def test_author_who_signed_out_is_refused(upload_item, attendant, sign_in_successor, bus):
    item_time = offset_now()
    await attendant.post("/auth/sign-out")

    response = await upload_item(
        await sign_in_successor(), bus, author=attendant.staff, item_time=item_time
    )

    assert get_error(response) == NOT_ALLOWED


async def test_own_staff_id_is_allowed_for_an_item_of_any_time(upload_item, attendant, bus):
    response = await upload_item(
        attendant, bus, author=attendant.staff, item_time=offset_now(hours=-1)
    )

    assert response.status_code == 200


async def test_void_without_a_time_takes_the_time_of_its_scan(
    queued_item, sign_in_successor, bus, card
):
    author = {"staffId": str(queued_item["author"].id)}
    successor = await sign_in_successor()
    result = await successor.post_scan(bus, card, scannedAt=queued_item["item_time"], **author)

    response = await successor.post(f"/scans/{result['scan']['id']}/void", json=author)

    assert response.status_code == 200

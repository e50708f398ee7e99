import asyncio
import socket

import pytest
from redis.asyncio import Redis

from tests.factories import PASSWORD
from tests.support.polling import wait_until


@pytest.fixture
async def redis_server(start_process):
    return await start_process("redis", ["redis-server", "--bind", "127.0.0.1", "--save", ""])


@pytest.fixture
async def workers(start_server, redis_server):
    """Two server processes on their own ports, so that a test can choose between them."""
    return await asyncio.gather(*(start_server(REDIS_URL=redis_server.url) for _ in range(2)))


@pytest.fixture
async def second_workers_socket(workers, attendant, connect_socket, redis_server):
    socket_client = await connect_socket(attendant, url=workers[1].url)
    await wait_for_subscriptions(redis_server)
    return socket_client


async def wait_for_subscriptions(redis_server):
    async with Redis.from_url(redis_server.url) as redis:

        async def has_both_channels():
            return len(await redis.pubsub_channels("tapaboard:*")) == 2

        await wait_until(has_both_channels)


async def attempt_sign_in(user, password):
    credentials = {"email": user.staff.email, "password": password}
    return (await user.post("/auth/sign-in", json=credentials)).status_code


async def test_scan_on_one_worker_reaches_a_socket_on_the_other(
    workers, second_workers_socket, connect_user, admin, bus, card
):
    result = await connect_user(admin, workers[0]).post_scan(bus, card)

    update = await second_workers_socket.wait_for_event("counts:update")
    assert update["scans"] == [result["scan"]]


async def test_disabling_an_account_on_one_worker_disconnects_it_on_the_other(
    workers, second_workers_socket, connect_user, admin, attendant
):
    await connect_user(admin, workers[0]).patch(
        f"/staff/{attendant.staff.id}", json={"active": False}
    )

    assert await second_workers_socket.wait_for_event("disconnect") == "server disconnect"


async def test_workers_share_the_limit_on_wrong_passwords(workers, connect_user, attendant):
    for _ in range(10):
        await attempt_sign_in(connect_user(attendant, workers[0]), "wrong")

    assert await attempt_sign_in(connect_user(attendant, workers[1]), PASSWORD) == 429


async def test_events_cross_workers_again_after_redis_restarts(
    workers, second_workers_socket, redis_server, connect_user, admin, bus, card
):
    await redis_server.stop()
    await redis_server.start()
    await wait_for_subscriptions(redis_server)

    await connect_user(admin, workers[0]).post_scan(bus, card)

    assert (await second_workers_socket.wait_for_event("counts:update"))["boarded"] == 1


async def test_scans_and_sign_in_work_while_redis_is_down(
    start_server, redis_server, connect_user, attendant, bus, card
):
    user = connect_user(attendant, await start_server("--workers", "2", REDIS_URL=redis_server.url))

    await redis_server.stop()

    assert (await user.post_scan(bus, card))["scan"]["status"] == "accepted"
    assert await attempt_sign_in(user, PASSWORD) == 200


async def test_wrong_passwords_are_still_limited_while_redis_is_down(
    start_server, redis_server, connect_user, attendant
):
    await redis_server.stop()
    user = connect_user(attendant, await start_server(REDIS_URL=redis_server.url))

    statuses = [await attempt_sign_in(user, "wrong") for _ in range(11)]

    assert statuses == [401] * 10 + [429]


async def test_sign_in_works_while_redis_accepts_connections_but_never_answers(
    start_server, connect_user, attendant
):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = await start_server(REDIS_URL=f"redis://127.0.0.1:{listener.getsockname()[1]}")

        assert await attempt_sign_in(connect_user(attendant, server), PASSWORD) == 200

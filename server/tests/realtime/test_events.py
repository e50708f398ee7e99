from tests.factories import build_scan, build_trip_completion


async def test_scan_reaches_another_phone_on_the_bus(attendant, admin, bus, card, connect_socket):
    socket = await connect_socket(admin, bus)

    result = await attendant.post_scan(bus, card)

    assert await socket.wait_for_event("counts:update") == result["counts"] | {
        "scans": [result["scan"]]
    }


async def test_scan_on_another_bus_reaches_the_students_own_bus(
    attendant, admin, bus, other_bus, card, connect_socket
):
    socket = await connect_socket(attendant, bus)

    result = await admin.post_scan(other_bus, card)

    update = await socket.wait_for_event("counts:update")
    assert (update["busId"], update["boarded"], update["scans"]) == (
        str(bus.id),
        1,
        [result["scan"]],
    )


async def test_scan_does_not_reach_an_unrelated_bus(
    attendant, admin, bus, other_bus, card, connect_socket, count_updates
):
    socket = await connect_socket(admin, other_bus)

    await attendant.post_scan(bus, card)

    assert await count_updates(socket) == 0


async def test_batch_emits_one_event_per_trip(attendant, bus, card, connect_socket, count_updates):
    socket = await connect_socket(attendant, bus)

    await attendant.post_batch(
        *(build_scan(bus, card, trip=trip) for trip in ["morning", "evening"] * 3)
    )

    assert await count_updates(socket) == 2


async def test_void_emits_the_voided_and_the_promoted_scan(attendant, bus, card, connect_socket):
    board, _ = (await attendant.post_batch(build_scan(bus, card), build_scan(bus, card)))["scans"]
    socket = await connect_socket(attendant, bus)

    result = await attendant.void_scan(board)

    assert (await socket.wait_for_event("counts:update"))["scans"] == result["scans"]


async def test_trip_completion_emits_the_counts(attendant, bus, connect_socket):
    socket = await connect_socket(attendant, bus)

    response = await attendant.post("/trip-completions", json=build_trip_completion(bus))

    assert await socket.wait_for_event("counts:update") == response.json()["counts"] | {"scans": []}

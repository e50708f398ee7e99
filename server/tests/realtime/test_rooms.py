async def test_socket_without_a_bus_id_joins_todays_bus(
    attendant, bus, card, connect_socket, count_updates
):
    socket = await connect_socket(attendant)

    await attendant.post_scan(bus, card)

    assert await count_updates(socket) == 1


async def test_attendant_cannot_join_another_bus(
    attendant, admin, other_bus, connect_socket, count_updates
):
    socket = await connect_socket(attendant, other_bus)

    await admin.post_scan(other_bus, cardUid="DEADBEEF")

    assert await count_updates(socket) == 0


async def test_ending_an_assignment_removes_the_socket_from_the_room(
    attendant, admin, other_bus, factory, connect_socket, count_updates
):
    assignment = await factory.create_assignment(attendant.staff, other_bus)
    socket = await connect_socket(attendant, other_bus)

    await admin.delete(f"/assignments/{assignment.id}")
    await admin.post_scan(other_bus, cardUid="DEADBEEF")

    assert await count_updates(socket) == 0


async def test_demoted_admin_leaves_the_room(
    admin, superadmin, bus, card, connect_socket, count_updates
):
    socket = await connect_socket(admin, bus)

    await superadmin.patch(f"/staff/{admin.staff.id}", json={"role": "attendant"})
    await superadmin.post_scan(bus, card)

    assert await count_updates(socket) == 0

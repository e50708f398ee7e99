import pytest


@pytest.fixture
def count_updates(app):
    """Counts the unread `counts:update` events of a socket, once all of them have arrived."""

    async def count_updates(socket):
        # A socket receives its events in order, so this one arrives last.
        await app.state.resources.publisher.emit_card_changed()
        await socket.wait_for_event("card:changed")
        return socket.count_unread_events("counts:update")

    return count_updates

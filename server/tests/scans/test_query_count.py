import pytest
from sqlalchemy import event

from tests.factories import build_scan


@pytest.fixture
def statements(database):
    """The SQL statements that the application executes."""
    executed = []

    def record_statement(statement, **_):
        executed.append(statement)

    engine = database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield executed
    event.remove(engine, "before_cursor_execute", record_statement)


async def test_one_scan_takes_three_statements(attendant, bus, card, statements):
    statements.clear()

    await attendant.post_scan(bus, card)

    assert len(statements) == 3


async def test_batch_takes_five_statements_whatever_its_size(attendant, bus, card, statements):
    statements.clear()

    await attendant.post_batch(*(build_scan(bus, card, action="drop") for _ in range(200)))

    assert len(statements) == 5

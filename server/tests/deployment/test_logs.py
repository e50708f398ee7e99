import pytest

from tests.factories import PASSWORD
from tests.support.databases import execute_sql


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
async def failing_student_insert(database_url):
    """Makes PostgreSQL refuse every new student, with an error that quotes the row."""
    await execute_sql("ALTER TABLE students ADD CONSTRAINT refuse_all CHECK (false)", database_url)
    yield
    await execute_sql("ALTER TABLE students DROP CONSTRAINT refuse_all", database_url)


async def test_access_log_has_the_path_without_the_query_string(server, connect_user, admin):
    await connect_user(admin, server).get("/students", params={"q": "Maya Okafor"})

    await server.stop()
    assert '"GET /students HTTP/1.1" 200' in server.read_log()
    assert "Okafor" not in server.read_log()


async def test_log_of_a_sign_in_a_socket_and_a_scan_holds_no_secret_or_name(
    server, connect_user, connect_socket, attendant, bus, card
):
    user = connect_user(attendant, server)

    await user.post("/auth/sign-in", json={"email": user.staff.email, "password": PASSWORD})
    await connect_socket(user, url=server.url)
    await user.post_scan(bus, card)

    await server.stop()
    log = server.read_log()
    assert "POST /scans" in log
    assert [text for text in (user.token, PASSWORD, "Okafor", "EIO=") if text in log] == []


@pytest.mark.usefixtures("failing_student_insert")
async def test_sql_error_is_logged_with_its_traceback_but_no_values(
    server, connect_user, admin, bus
):
    student = {"rosterRef": "R1", "fullName": "Maya Okafor", "busId": str(bus.id)}

    await connect_user(admin, server).post("/students", json=student)

    await server.stop()
    log = server.read_log()
    assert "Traceback" in log
    assert "SQLSTATE 23514" in log
    assert "Okafor" not in log

import pytest

from tapaboard.middleware import MAX_BODY_BYTES
from tests.support.clients import get_error
from tests.support.settings import ALLOWED_ORIGIN

JSON_CONTENT = {"Content-Type": "application/json"}


async def test_unknown_path_is_an_error_response(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_wrong_method_is_an_error_response(client):
    assert get_error(await client.delete("/scans")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"{", id="invalid JSON"),
        pytest.param(rb'{"email": "a\u0000@example.org", "password": "x"}', id="NUL"),
        pytest.param(rb'{"email": "a@example.org", "password": "\ud800"}', id="lone surrogate"),
    ],
)
async def test_malformed_body_is_a_validation_error(client, content):
    response = await client.post("/auth/sign-in", content=content, headers=JSON_CONTENT)

    assert get_error(response) == (422, "validation_error")


async def test_unhandled_exception_is_an_error_response_that_a_browser_may_read(attendant, clock):
    clock.local_time = None

    response = await attendant.get("/me", headers={"Origin": ALLOWED_ORIGIN})

    assert get_error(response) == (500, "internal_error")
    assert response.headers["Access-Control-Allow-Origin"] == ALLOWED_ORIGIN


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"),
    [
        pytest.param({"Content-Length": str(10 * MAX_BODY_BYTES)}, 0, id="declared length"),
        pytest.param({}, 2, id="chunked"),
    ],
)
async def test_oversized_body_is_refused_before_it_is_read_whole(
    client, headers, expected_chunk_count
):
    chunk_count = 0

    async def generate_body():
        nonlocal chunk_count
        for _ in range(10):
            chunk_count += 1
            yield b" " * MAX_BODY_BYTES

    response = await client.post(
        "/auth/sign-in", content=generate_body(), headers=JSON_CONTENT | headers
    )

    assert get_error(response) == (413, "payload_too_large")
    assert chunk_count == expected_chunk_count


async def test_responses_are_not_stored_by_caches(attendant):
    assert (await attendant.get("/me")).headers["Cache-Control"] == "no-store"


async def test_large_response_is_compressed(client):
    response = await client.get("/openapi.json", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("origin", "expected_status"), [(ALLOWED_ORIGIN, 200), ("https://other.example.org", 400)]
)
async def test_preflight_allows_only_the_configured_origins(client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "GET",
        "Access-Control-Request-Headers": "authorization, content-type, if-none-match",
    }

    assert (await client.options("/cards-cache", headers=headers)).status_code == expected_status


async def test_browser_may_read_the_etag(attendant):
    response = await attendant.get("/cards-cache", headers={"Origin": ALLOWED_ORIGIN})

    assert "ETag" in response.headers["Access-Control-Expose-Headers"]

"""Who may call each route. A new route fails here until it is added to the table."""

from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tapaboard.api import Api
from tests.factories import TODAY
from tests.support.clients import get_error

# Each caller may do everything that the earlier ones may.
CALLERS = ["anonymous", "attendant", "admin", "superadmin"]

MINIMUM_CALLERS = {
    "GET /health": "anonymous",
    "GET /openapi.json": "anonymous",
    "POST /auth/sign-in": "anonymous",
    "POST /auth/refresh": "attendant",
    "POST /auth/sign-out": "attendant",
    "GET /me": "attendant",
    "POST /me/password": "attendant",
    "GET /cards-cache": "attendant",
    "POST /scans": "attendant",
    "POST /scans/batch": "attendant",
    "POST /scans/{id}/void": "attendant",
    "POST /trip-completions": "attendant",
    "GET /dashboard": "attendant",
    "GET /history": "attendant",
    "GET /history/{date}/scans": "attendant",
    "GET /history/export": "admin",
    "GET /students": "admin",
    "POST /students": "admin",
    "GET /students/{id}": "admin",
    "PATCH /students/{id}": "admin",
    "GET /cards": "admin",
    "POST /cards/{id}/link": "admin",
    "POST /cards/{id}/unlink": "admin",
    "POST /cards/{id}/retire": "admin",
    "GET /buses": "admin",
    "POST /buses": "admin",
    "PATCH /buses/{id}": "admin",
    "GET /buses/status": "admin",
    "GET /staff": "admin",
    "POST /staff": "admin",
    "PATCH /staff/{id}": "admin",
    "GET /assignments": "admin",
    "POST /assignments": "admin",
    "DELETE /assignments/{id}": "admin",
    "PATCH /settings": "admin",
    "GET /setup-status": "admin",
    "POST /cards": "superadmin",
    "POST /cards/import": "superadmin",
    "POST /students/import": "superadmin",
}


def test_table_lists_every_route():
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(Api().routes)
        for method in route.methods - {"HEAD"}
    }

    assert routes == set(MINIMUM_CALLERS)


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", MINIMUM_CALLERS)
async def test_route_admits_only_its_roles(client, factory, sign_in, route, caller):
    """The requests carry no parameters, because authorization precedes validation."""
    method, path = route.format(id=uuid4(), date=TODAY).split()
    user = client if caller == "anonymous" else await sign_in(await factory.create_staff(caller))

    response = await user.request(method, path)

    if CALLERS.index(caller) >= CALLERS.index(MINIMUM_CALLERS[route]):
        assert response.status_code in {200, 204, 404, 422}
    elif caller == "anonymous":
        assert get_error(response) == (401, "invalid_token")
    else:
        assert get_error(response) == (403, "forbidden")

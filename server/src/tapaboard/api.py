"""The HTTP API: its routes and its OpenAPI document."""

from collections.abc import Sequence
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.types import Lifespan

from tapaboard.assignments.router import router as assignments_router
from tapaboard.attendance.router import router as attendance_router
from tapaboard.auth.router import router as auth_router
from tapaboard.buses.router import router as buses_router
from tapaboard.cards.router import router as cards_router
from tapaboard.error_handlers import add_error_handlers
from tapaboard.errors import ErrorResponse
from tapaboard.health.router import router as health_router
from tapaboard.imports.router import router as imports_router
from tapaboard.realtime.schemas import CountsUpdateEvent
from tapaboard.scans.router import router as scans_router
from tapaboard.school_settings.router import router as school_settings_router
from tapaboard.staff.router import router as staff_router
from tapaboard.students.router import router as students_router

# Routes are matched in this order, so the busiest router comes first.
_ROUTERS = (
    scans_router,
    attendance_router,
    auth_router,
    cards_router,
    students_router,
    imports_router,
    buses_router,
    assignments_router,
    staff_router,
    school_settings_router,
    health_router,
)


class Api(FastAPI):
    """Needs no settings to describe itself. `create_app` adds what it needs to serve."""

    def __init__(
        self, *, middleware: Sequence[Middleware] = (), lifespan: Lifespan[FastAPI] | None = None
    ) -> None:
        super().__init__(
            title="TapAboard",
            version=version("tapaboard"),
            middleware=middleware,
            lifespan=lifespan,
            responses={
                "4XX": {"model": ErrorResponse, "description": "The request was refused."},
                "5XX": {"model": ErrorResponse, "description": "The server failed; retry later."},
            },
            generate_unique_id_function=lambda route: route.name,
            # Both pages load their scripts from a third party.
            docs_url=None,
            redoc_url=None,
            # Telemetry would export query strings and exception messages, which the log omits.
            telemetry={"tracing": False, "metrics": False, "logs": False},
        )
        add_error_handlers(self)
        for router in _ROUTERS:
            self.include_router(router)

    def openapi(self) -> dict[str, Any]:
        """Add the Socket.IO payload, so that the app's types for it are generated too."""
        document = super().openapi()
        event_schema = CountsUpdateEvent.model_json_schema(
            mode="serialization", ref_template="#/components/schemas/{model}"
        )
        del event_schema["$defs"]
        document["components"]["schemas"][CountsUpdateEvent.__name__] = event_schema
        return document

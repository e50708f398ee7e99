"""Which buses a staff member may read, on which dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.auth.sessions import Caller
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Assignment


class BusNotAssignedError(ApiError):
    def __init__(self, bus_id: UUID) -> None:
        message = f"No assignment covers busId={bus_id} on the requested date"
        super().__init__(HTTPStatus.FORBIDDEN, ErrorCode.BUS_NOT_ASSIGNED, message)


class BusNotFoundError(ApiError):
    def __init__(self, bus_id: UUID) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.BUS_NOT_FOUND, f"No bus has id={bus_id}")


@dataclass(frozen=True)
class BusAccess:
    is_admin: bool
    today: date
    assignments_newest_first: Sequence[Assignment]

    def find_assigned_bus_id(self, service_date: date) -> UUID | None:
        return next(iter(self._list_assigned_bus_ids(service_date)), None)

    def can_subscribe(self, bus_id: UUID) -> bool:
        return self.is_admin or bus_id in self._list_assigned_bus_ids(self.today)

    def can_read(self, bus_id: UUID, service_date: date) -> bool:
        if self.is_admin or bus_id == self.find_assigned_bus_id(self.today):
            return True
        return any(
            assignment.bus_id == bus_id and assignment.includes_date(service_date)
            for assignment in self.assignments_newest_first
        )

    def _list_assigned_bus_ids(self, service_date: date) -> list[UUID]:
        return [
            assignment.bus_id
            for assignment in self.assignments_newest_first
            if assignment.applies_on_date(service_date, today=self.today)
        ]


async def load_bus_access(session: AsyncSession, *, caller: Caller, today: date) -> BusAccess:
    assignments = await session.scalars(
        select(Assignment)
        .where(Assignment.staff_id == caller.id)
        .order_by(Assignment.created_at.desc())
    )
    return BusAccess(caller.is_admin, today, assignments.all())

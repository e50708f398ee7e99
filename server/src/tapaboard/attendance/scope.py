"""Resolves a request's dates and optional bus to the attendance that its caller may read."""

from dataclasses import dataclass
from datetime import date, timedelta
from http import HTTPStatus
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends, Query

from tapaboard.auth.bus_access import BusAccess, BusNotAssignedError, load_bus_access
from tapaboard.auth.dependencies import CallerDep
from tapaboard.buses.queries import load_bus
from tapaboard.dependencies import ClockDep, SessionDep
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.fields import BoundedDate

MAX_RANGE_DAYS = 92


class BusDate(NamedTuple):
    bus_id: UUID
    service_date: date


@dataclass(frozen=True)
class BusScope:
    access: BusAccess
    requested_bus_id: UUID | None

    def resolve_dashboard_bus_id(self, service_date: date) -> UUID | None:
        """Return the requested bus, or by default the caller's bus on `service_date`."""
        if self.requested_bus_id is None:
            return self.access.find_assigned_bus_id(service_date)
        if not self.access.can_read(self.requested_bus_id, service_date):
            raise BusNotAssignedError(self.requested_bus_id)
        return self.requested_bus_id

    def resolve_history_dates(self, dates: list[date]) -> list[BusDate]:
        """Return the readable dates of the requested bus, or by default of today's bus.

        A caller who has no bus today gets the bus that they had on each date.
        """
        bus_id = self.requested_bus_id or self.access.find_assigned_bus_id(self.access.today)
        if bus_id is None:
            return [
                BusDate(assigned_bus_id, service_date)
                for service_date in dates
                if (assigned_bus_id := self.access.find_assigned_bus_id(service_date))
            ]
        bus_dates = [
            BusDate(bus_id, service_date)
            for service_date in dates
            if self.access.can_read(bus_id, service_date)
        ]
        if not bus_dates:
            raise BusNotAssignedError(bus_id)
        return bus_dates


async def load_bus_scope(
    caller: CallerDep,
    session: SessionDep,
    clock: ClockDep,
    bus_id: Annotated[UUID | None, Query(alias="busId")] = None,
) -> BusScope:
    if caller.is_admin and bus_id is not None:
        await load_bus(session, bus_id)  # Raises 404 for an unknown id.
    return BusScope(await load_bus_access(session, caller=caller, today=clock.get_today()), bus_id)


async def list_requested_dates(
    first_date: Annotated[BoundedDate, Query(alias="from")],
    last_date: Annotated[BoundedDate, Query(alias="to")],
) -> list[date]:
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAX_RANGE_DAYS:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.DATE_RANGE_INVALID,
            f"from={first_date} and to={last_date} must span 1 to {MAX_RANGE_DAYS} days",
        )
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


BusScopeDep = Annotated[BusScope, Depends(load_bus_scope)]
DatesDep = Annotated[list[date], Depends(list_requested_dates)]

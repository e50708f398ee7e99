"""Bus look-ups that other domains share."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import Numeric, SQLColumnExpression, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.auth.bus_access import BusNotFoundError
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.schemas import Bus


def build_natural_order(number: SQLColumnExpression[str]) -> list[SQLColumnExpression[Any]]:
    """Return ORDER BY terms that sort bus numbers as 2, 12, 12A, 100, B2, B10."""
    prefix = func.lower(func.substring(number, "^[^0-9]*"))
    return [prefix, cast(func.substring(number, "[0-9]+"), Numeric), number]


async def list_buses(session: AsyncSession) -> list[Bus]:
    statement = select(models.Bus).order_by(*build_natural_order(models.Bus.number))
    return [Bus.model_validate(bus) for bus in await session.scalars(statement)]


async def load_bus(session: AsyncSession, bus_id: UUID) -> models.Bus:
    bus = await session.get(models.Bus, bus_id)
    if bus is None:
        raise BusNotFoundError(bus_id)
    return bus


def check_bus_active(bus: models.Bus) -> None:
    if not bus.active:
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.BUS_INACTIVE, f"Bus {bus.id} is inactive")

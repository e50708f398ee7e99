"""Bus look-ups that other domains share."""

import re
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.auth.bus_access import BusNotFoundError
from tapaboard.buses.schemas import MAX_BUS_NUMBER_LENGTH
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.schemas import Bus


async def list_buses(session: AsyncSession) -> list[Bus]:
    """Return every bus in natural order: 2, 12, 12A, 100."""
    buses = await session.scalars(select(models.Bus))
    return sorted((Bus.model_validate(bus) for bus in buses), key=_build_sort_key)


async def load_bus(session: AsyncSession, bus_id: UUID) -> models.Bus:
    bus = await session.get(models.Bus, bus_id)
    if bus is None:
        raise BusNotFoundError(bus_id)
    return bus


def check_bus_active(bus: models.Bus) -> None:
    if not bus.active:
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.BUS_INACTIVE, f"Bus {bus.id} is inactive")


def _build_sort_key(bus: Bus) -> tuple[str, str]:
    padded_number = re.sub(r"\d+", lambda match: match[0].zfill(MAX_BUS_NUMBER_LENGTH), bus.number)
    return padded_number.casefold(), bus.number

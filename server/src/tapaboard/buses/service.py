from datetime import date
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.buses.queries import load_bus
from tapaboard.buses.schemas import BusCreate, BusUpdate
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import Bus, BusMembership
from tapaboard.roster_lock import lock_roster


async def create_bus(session: AsyncSession, *, body: BusCreate) -> Bus:
    await lock_roster(session)
    await _check_number_available(session, body.number)
    bus = Bus(number=body.number, route_name=body.route_name, active=body.active)
    session.add(bus)
    return bus


async def update_bus(session: AsyncSession, *, bus_id: UUID, body: BusUpdate, today: date) -> Bus:
    await lock_roster(session)
    bus = await load_bus(session, bus_id)
    if body.number is not None and body.number != bus.number:
        await _check_number_available(session, body.number)
    if body.active is False:
        await _check_roster_empty(session, bus_id=bus_id, today=today)
    for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(bus, name, value)
    return bus


async def _check_number_available(session: AsyncSession, number: str) -> None:
    if await session.scalar(select(exists().where(Bus.number == number))):
        message = f"A bus with number {number} exists"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.BUS_NUMBER_TAKEN, message)


async def _check_roster_empty(session: AsyncSession, *, bus_id: UUID, today: date) -> None:
    has_students = exists().where(
        BusMembership.bus_id == bus_id,
        BusMembership.ends_on_or_after(today),
    )
    if await session.scalar(select(has_students)):
        message = f"Bus {bus_id} has students on its current or a future roster"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.BUS_HAS_STUDENTS, message)

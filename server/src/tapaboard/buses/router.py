from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path, Query

from tapaboard import models
from tapaboard.assignments.service import end_assignments
from tapaboard.auth.dependencies import require_admin
from tapaboard.buses import queries, service
from tapaboard.buses.schemas import BusCreate, BusList, BusTripStatusList, BusUpdate
from tapaboard.buses.status import list_trip_statuses
from tapaboard.dependencies import ClockDep, PublisherDep, ResourcesDep, SessionDep
from tapaboard.fields import BoundedDate
from tapaboard.schemas import Bus

router = APIRouter(prefix="/buses", tags=["buses"], dependencies=[Depends(require_admin)])


@router.get("")
async def list_buses(session: SessionDep) -> BusList:
    """Includes inactive buses."""
    return BusList(items=await queries.list_buses(session))


@router.get("/status")
async def list_bus_statuses(
    resources: ResourcesDep,
    clock: ClockDep,
    service_date: Annotated[BoundedDate | None, Query(alias="date")] = None,
) -> BusTripStatusList:
    """Both trips of each active bus, and the previous day's trips with students on the bus.

    A trip needs attention when students are on the bus and its last scan is 30 minutes old.
    """
    statuses = await list_trip_statuses(
        resources.database, clock=clock, service_date=service_date or clock.get_today()
    )
    return BusTripStatusList(items=statuses)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_bus(
    body: BusCreate, session: SessionDep, publisher: PublisherDep, background_tasks: BackgroundTasks
) -> Bus:
    bus = await service.create_bus(session, body=body)
    await session.commit()
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return Bus.model_validate(bus)


@router.patch("/{id}")
async def update_bus(
    bus_id: Annotated[UUID, Path(alias="id")],
    body: BusUpdate,
    session: SessionDep,
    clock: ClockDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> Bus:
    """Only a bus without students can be deactivated, and that ends its assignments."""
    today = clock.get_today()
    bus = await service.update_bus(session, bus_id=bus_id, body=body, today=today)
    if not bus.active:
        staff_ids = await end_assignments(session, models.Assignment.bus_id == bus_id, today=today)
        for staff_id in staff_ids:
            background_tasks.add_task(publisher.reauthorize_sockets, staff_id)
    await session.commit()
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return Bus.model_validate(bus)

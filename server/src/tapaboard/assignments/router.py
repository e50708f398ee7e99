from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path, Query

from tapaboard.assignments import service
from tapaboard.assignments.schemas import AssignmentCreate, StaffAssignment, StaffAssignmentList
from tapaboard.auth.dependencies import require_admin
from tapaboard.dependencies import ClockDep, PublisherDep, SessionDep

router = APIRouter(
    prefix="/assignments", tags=["assignments"], dependencies=[Depends(require_admin)]
)


@router.get("")
async def list_assignments(
    session: SessionDep,
    clock: ClockDep,
    bus_id: Annotated[UUID | None, Query(alias="busId")] = None,
    staff_id: Annotated[UUID | None, Query(alias="staffId")] = None,
) -> StaffAssignmentList:
    """The current and future assignments of active staff."""
    assignments = await service.list_assignments(
        session, today=clock.get_today(), bus_id=bus_id, staff_id=staff_id
    )
    return StaffAssignmentList(items=list(map(service.describe_assignment, assignments)))


@router.post("", status_code=HTTPStatus.CREATED)
async def create_assignment(
    body: AssignmentCreate,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> StaffAssignment:
    """On the dates that it covers, the new assignment overrides the staff member's older ones."""
    assignment = await service.create_assignment(session, body=body)
    await session.commit()
    background_tasks.add_task(publisher.reauthorize_sockets, body.staff_id)
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return service.describe_assignment(assignment)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def end_assignment(
    assignment_id: Annotated[UUID, Path(alias="id")],
    session: SessionDep,
    clock: ClockDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> None:
    """The bus stops being the staff member's at once. Their queued scans still upload."""
    today = clock.get_today()
    staff_id = await service.end_assignment(session, assignment_id=assignment_id, today=today)
    await session.commit()
    background_tasks.add_task(publisher.reauthorize_sockets, staff_id)
    background_tasks.add_task(publisher.emit_cache_invalidated)

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path

from tapaboard.auth.dependencies import AdminDep, require_admin
from tapaboard.dependencies import PublisherDep, SessionDep
from tapaboard.staff import service
from tapaboard.staff.schemas import StaffCreate, StaffList, StaffMember, StaffUpdate

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(require_admin)])


@router.get("")
async def list_staff(session: SessionDep) -> StaffList:
    """Includes disabled accounts."""
    staff_members = await service.list_staff(session)
    return StaffList(items=[StaffMember.model_validate(staff) for staff in staff_members])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_staff(
    body: StaffCreate,
    caller: AdminDep,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> StaffMember:
    """An admin may add only attendants."""
    staff = await service.create_staff(session, body=body, caller=caller)
    await session.commit()
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return StaffMember.model_validate(staff)


@router.patch("/{id}")
async def update_staff(
    staff_id: Annotated[UUID, Path(alias="id")],
    body: StaffUpdate,
    caller: AdminDep,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> StaffMember:
    """An admin may edit only attendants. A new password or `active: false` signs them out."""
    staff = await service.update_staff(session, staff_id=staff_id, body=body, caller=caller)
    await session.commit()
    background_tasks.add_task(publisher.reauthorize_sockets, staff_id)
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return StaffMember.model_validate(staff)

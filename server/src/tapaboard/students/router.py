from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path, Query

from tapaboard.auth.dependencies import require_admin
from tapaboard.dependencies import ClockDep, PublisherDep, SessionDep
from tapaboard.students import service
from tapaboard.students.detail import build_student_detail
from tapaboard.students.schemas import (
    StudentCreate,
    StudentDetail,
    StudentList,
    StudentSearch,
    StudentUpdate,
)
from tapaboard.students.search import search_students

router = APIRouter(prefix="/students", tags=["students"], dependencies=[Depends(require_admin)])


@router.get("")
async def list_students(
    search: Annotated[StudentSearch, Query()], session: SessionDep
) -> StudentList:
    """Searches names and roster numbers, ignoring case and accents. Includes inactive students."""
    return await search_students(session, search)


@router.get("/{id}")
async def get_student(
    student_id: Annotated[UUID, Path(alias="id")], session: SessionDep
) -> StudentDetail:
    return await build_student_detail(session, await service.load_student(session, student_id))


@router.post("", status_code=HTTPStatus.CREATED)
async def create_student(
    body: StudentCreate,
    session: SessionDep,
    clock: ClockDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> StudentDetail:
    student = await service.create_student(session, body=body, today=clock.get_today())
    detail = await build_student_detail(session, student)
    await session.commit()
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return detail


@router.patch("/{id}")
async def update_student(
    student_id: Annotated[UUID, Path(alias="id")],
    body: StudentUpdate,
    session: SessionDep,
    clock: ClockDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> StudentDetail:
    """A deactivated student leaves today's roster and keeps their card."""
    today = clock.get_today()
    student = await service.update_student(session, student_id=student_id, body=body, today=today)
    detail = await build_student_detail(session, student)
    await session.commit()
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return detail

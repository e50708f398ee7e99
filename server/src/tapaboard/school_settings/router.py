from fastapi import APIRouter, BackgroundTasks, Depends

from tapaboard.auth.dependencies import require_admin
from tapaboard.dependencies import ClockDep, PublisherDep, SessionDep
from tapaboard.school_settings import service
from tapaboard.school_settings.schemas import SchoolSettings, SetupStatus

router = APIRouter(tags=["settings"], dependencies=[Depends(require_admin)])


@router.patch("/settings")
async def update_settings(
    body: SchoolSettings,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> SchoolSettings:
    await service.update_settings(session, cooldown_seconds=body.cooldown_seconds)
    await session.commit()
    background_tasks.add_task(publisher.emit_cache_invalidated)
    return body


@router.get("/setup-status")
async def get_setup_status(session: SessionDep, clock: ClockDep) -> SetupStatus:
    """The counts behind a new school's first-run checklist."""
    return await service.get_setup_status(session, today=clock.get_today())

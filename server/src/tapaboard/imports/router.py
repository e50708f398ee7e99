from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, UploadFile

from tapaboard.auth.dependencies import SuperadminDep
from tapaboard.dependencies import ClockDep, PublisherDep, SessionDep
from tapaboard.enums import ImportKind
from tapaboard.errors import ErrorResponse
from tapaboard.imports import card_import, student_import
from tapaboard.imports.card_plan import CARD_COLUMNS
from tapaboard.imports.errors import ImportFileErrorResponse
from tapaboard.imports.schemas import (
    CardImportOptions,
    CardImportResult,
    StudentImportOptions,
    StudentImportResult,
)
from tapaboard.imports.service import build_import_job, read_upload
from tapaboard.imports.student_plan import STUDENT_COLUMNS

router = APIRouter(
    tags=["imports"], responses={422: {"model": ImportFileErrorResponse | ErrorResponse}}
)


@router.post("/cards/import")
async def import_cards(
    file: UploadFile,
    options: Annotated[CardImportOptions, Query()],
    caller: SuperadminDep,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> CardImportResult:
    """Registers and links the valid rows in one transaction. `dryRun` gives the preview."""
    rows = await read_upload(file, CARD_COLUMNS)
    result = await card_import.import_cards(session, rows, options=options, staff_id=caller.id)
    if not options.dry_run:
        session.add(build_import_job(result, kind=ImportKind.CARDS, file=file, staff_id=caller.id))
        await session.commit()
        background_tasks.add_task(publisher.emit_card_changed)
    return result


@router.post("/students/import")
async def import_students(
    file: UploadFile,
    options: Annotated[StudentImportOptions, Query()],
    caller: SuperadminDep,
    session: SessionDep,
    clock: ClockDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> StudentImportResult:
    """Upserts the valid rows by roster_ref in one transaction. `dryRun` gives the preview."""
    rows = await read_upload(file, STUDENT_COLUMNS)
    today = clock.get_today()
    result = await student_import.import_students(session, rows, options=options, today=today)
    if not options.dry_run:
        session.add(
            build_import_job(result, kind=ImportKind.STUDENTS, file=file, staff_id=caller.id)
        )
        await session.commit()
        background_tasks.add_task(publisher.emit_cache_invalidated)
    return result

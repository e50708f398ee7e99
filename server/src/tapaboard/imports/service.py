"""The steps that both imports share: reading the upload and recording the job."""

from urllib.parse import unquote
from uuid import UUID

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool

from tapaboard.enums import ImportKind
from tapaboard.imports.csv_reader import MAX_FILE_BYTES, CsvColumns, CsvRow, read_csv
from tapaboard.imports.schemas import ImportResult, RowT
from tapaboard.models import ImportJob

MAX_FILE_NAME_LENGTH = 255


async def read_upload(file: UploadFile, columns: CsvColumns) -> list[CsvRow]:
    """Parse in a thread, so that the event loop keeps serving scans."""
    content = await file.read(MAX_FILE_BYTES + 1)
    return await run_in_threadpool(read_csv, content, columns)


def build_import_job(
    result: ImportResult[RowT], *, kind: ImportKind, file: UploadFile, staff_id: UUID
) -> ImportJob:
    # React Native percent-encodes the file name.
    printable_name = "".join(filter(str.isprintable, unquote(file.filename or "")))
    return ImportJob(
        kind=kind,
        file_name=printable_name[:MAX_FILE_NAME_LENGTH],
        rows_total=result.rows_total,
        created_count=result.created,
        skipped_count=result.skipped,
        errors=[
            {"rowNumber": row.row_number, "reasonCode": row.reason_code}
            for row in result.rows
            if row.reason_code
        ],
        imported_by=staff_id,
    )

"""The statements that write scans and read them back."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    FromClause,
    Insert,
    Uuid,
    any_,
    bindparam,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.database import Executor
from tapaboard.json_table import build_json_table
from tapaboard.scans.evaluation import SELECT_EVALUATED_SCANS, EvaluatedScan, RequestRow
from tapaboard.scans.queries import SELECT_SCANS
from tapaboard.scans.schemas import Scan

_COLUMN_NAMES = [name for name in EvaluatedScan.model_fields if name in models.Scan.__table__.c]


def _build_insert(source: FromClause, *conditions: ColumnElement[bool]) -> Insert:
    rows = select(*(source.c[name] for name in _COLUMN_NAMES)).where(*conditions)
    return (
        insert(models.Scan)
        .from_select(_COLUMN_NAMES, rows)
        # No conflict target, because a row can conflict on its id or on uq_scans_accepted_board.
        .on_conflict_do_nothing()
        .returning(models.Scan.id, models.Scan.received_at)
    )


_INSERT_SCANS = _build_insert(
    build_json_table("new_scans", *(getattr(models.Scan, name) for name in _COLUMN_NAMES))
).execution_options(dml_strategy="raw")  # A session would take the parameter for a row to insert.

_evaluated = SELECT_EVALUATED_SCANS.cte("evaluated")
_inserted = _build_insert(_evaluated, _evaluated.c.refusal_code.is_(None)).cte("inserted")
_EVALUATE_AND_INSERT = select(_evaluated, _inserted.c.received_at).join_from(
    _evaluated, _inserted, _inserted.c.id == _evaluated.c.id
)

_SELECT_SCANS_BY_ID = SELECT_SCANS.where(
    models.Scan.id == any_(bindparam("scan_ids", type_=ARRAY(Uuid)))
)
_ACQUIRE_LOCKS = select(
    func.pg_advisory_xact_lock(func.unnest(bindparam("keys", type_=ARRAY(BigInteger))))
)


async def evaluate_and_insert_scan(executor: Executor, request: RequestRow) -> Scan | None:
    """Do both in one statement. Return None, having stored nothing, on a refusal or a conflict."""
    row = (await executor.execute(_EVALUATE_AND_INSERT, {"requests": [request]})).first()
    return None if row is None else Scan.model_validate(row._asdict())


async def insert_scans(executor: Executor, scans: Sequence[EvaluatedScan]) -> dict[UUID, Scan]:
    """Insert in order and return the new rows. Skips resends and second accepted Boards."""
    values_by_id = {scan.id: scan.model_dump(by_alias=False) for scan in scans}
    rows = await executor.execute(_INSERT_SCANS, {"new_scans": list(values_by_id.values())})
    return {
        scan_id: Scan(**values_by_id[scan_id], received_at=received_at)
        for scan_id, received_at in rows
    }


async def load_scans(executor: Executor, scan_ids: Collection[UUID]) -> dict[UUID, Scan]:
    rows = await executor.execute(_SELECT_SCANS_BY_ID, {"scan_ids": scan_ids})
    return {row.id: Scan.model_validate(row._asdict()) for row in rows}


async def lock_students(
    session: AsyncSession, scans: Iterable[EvaluatedScan | models.Scan]
) -> None:
    """Serialize the transactions that decide which Board of a student is the accepted one.

    Otherwise a void could miss a duplicate that is about to be committed, and promote nothing.
    A scan without a student is locked by its own id. The fixed order prevents deadlocks.
    """
    keys = {(scan.student_id or scan.id).int % 2**63 for scan in scans}
    await session.execute(_ACQUIRE_LOCKS, {"keys": sorted(keys)})

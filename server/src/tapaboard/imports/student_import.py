"""Loads what a student file is compared with, and saves its changes."""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import date

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.bulk_insert import insert_rows
from tapaboard.buses.queries import list_buses
from tapaboard.imports.csv_reader import CsvRow
from tapaboard.imports.schemas import (
    DeactivatedStudent,
    StudentImportChange,
    StudentImportOptions,
    StudentImportResult,
)
from tapaboard.imports.stored_students import StoredStudent, load_students_by_ref
from tapaboard.imports.student_plan import StudentImportPlan
from tapaboard.json_table import build_json_table
from tapaboard.models import Bus, Student
from tapaboard.roster_lock import lock_roster
from tapaboard.students.memberships import (
    Enrollment,
    RosterChanges,
    check_history_preserved,
    save_roster_changes,
)

_updates = build_json_table(
    "updates", Student.id, Student.full_name, Student.bus_id, Student.active
)
_UPDATE_STUDENTS = (
    update(Student)
    .where(Student.id == _updates.c.id)
    .values(full_name=_updates.c.full_name, bus_id=_updates.c.bus_id, active=_updates.c.active)
)


async def import_students(
    session: AsyncSession, rows: Sequence[CsvRow], *, options: StudentImportOptions, today: date
) -> StudentImportResult:
    if not options.dry_run:
        await lock_roster(session)
    students_by_ref = await load_students_by_ref(session)
    plan = StudentImportPlan(rows, students_by_ref=students_by_ref, buses=await list_buses(session))
    missing_students = plan.list_missing_students() if options.deactivate_missing else []
    changed_students = [
        *plan.changed_students,
        *(student._replace(active=False) for student in missing_students),
    ]
    roster_changes = _collect_roster_changes(changed_students, students_by_ref)
    start_date = options.start_date or today
    await check_history_preserved(session, roster_changes, start_date=start_date, today=today)

    if not options.dry_run:
        await insert_rows(session, Bus, [bus.model_dump(by_alias=False) for bus in plan.new_buses])
        await _save_students(session, changed_students, students_by_ref)
        await save_roster_changes(session, roster_changes, start_date=start_date, today=today)
    return _build_result(plan, missing_students)


def _collect_roster_changes(
    students: Sequence[StoredStudent], students_by_ref: Mapping[str, StoredStudent]
) -> RosterChanges:
    changes = RosterChanges()
    for student in students:
        old = students_by_ref.get(student.roster_ref)
        changes.add_change(
            student.id,
            old=Enrollment(old.bus_id, old.active) if old else None,
            new=Enrollment(student.bus_id, student.active),
        )
    return changes


async def _save_students(
    session: AsyncSession,
    students: Sequence[StoredStudent],
    students_by_ref: Mapping[str, StoredStudent],
) -> None:
    values = [student._asdict() for student in students]
    await insert_rows(
        session, Student, [row for row in values if row["roster_ref"] not in students_by_ref]
    )
    connection = await session.connection()
    updates = [row for row in values if row["roster_ref"] in students_by_ref]
    await connection.execute(_UPDATE_STUDENTS, {"updates": updates})


def _build_result(
    plan: StudentImportPlan, missing_students: Sequence[StoredStudent]
) -> StudentImportResult:
    change_counts = Counter(row.change for row in plan.rows)
    return StudentImportResult(
        rows_total=len(plan.rows),
        created=change_counts[StudentImportChange.CREATED],
        updated_count=change_counts[StudentImportChange.UPDATED],
        unchanged_count=change_counts[StudentImportChange.UNCHANGED],
        skipped=change_counts[None],
        deactivated_count=len(missing_students),
        deactivated_students=[
            DeactivatedStudent.model_validate(student) for student in missing_students
        ],
        new_buses=[bus.number for bus in plan.new_buses],
        rows=plan.rows,
    )

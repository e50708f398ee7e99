"""Decides what each row of a student file does, without touching the database."""

from collections.abc import Mapping, Sequence
from uuid import uuid4

from tapaboard.buses.schemas import MAX_BUS_NUMBER_LENGTH, MAX_ROUTE_NAME_LENGTH
from tapaboard.error_codes import ErrorCode
from tapaboard.imports.csv_reader import CsvColumns, CsvRow
from tapaboard.imports.errors import ImportFileError
from tapaboard.imports.identifiers import fold_identifier, is_formatted_number, remove_zero_fraction
from tapaboard.imports.schemas import ImportReasonCode, StudentImportChange, StudentImportRow
from tapaboard.imports.stored_students import StoredStudent
from tapaboard.schemas import Bus
from tapaboard.students.schemas import MAX_FULL_NAME_LENGTH, MAX_ROSTER_REF_LENGTH

STUDENT_COLUMNS = CsvColumns(required=("roster_ref", "full_name", "bus"), optional=("route_name",))

# After one of these reasons, the row could stand for any student.
_UNIDENTIFIED_REASON_CODES = frozenset(
    {
        ImportReasonCode.TOO_MANY_VALUES,
        ImportReasonCode.ROSTER_REF_MISSING,
        ImportReasonCode.ROSTER_REF_TOO_LONG,
        ImportReasonCode.ROSTER_REF_ALTERED,
    }
)


class StudentImportPlan:
    """Upserts by roster_ref. Of the valid rows with one roster_ref, the first wins."""

    def __init__(
        self,
        csv_rows: Sequence[CsvRow],
        *,
        students_by_ref: Mapping[str, StoredStudent],
        buses: Sequence[Bus],
    ) -> None:
        self._students_by_ref = students_by_ref
        self._stored_bus_numbers = {bus.id: bus.number for bus in buses}
        self._buses_by_number = {bus.number: bus for bus in buses}
        self._buses_by_key = {fold_identifier(bus.number): bus for bus in buses}
        listed_refs = {row.values["roster_ref"] for row in csv_rows}
        self._unlisted_refs = [ref for ref in students_by_ref if ref not in listed_refs]
        self._unlisted_ref_keys = {fold_identifier(ref) for ref in self._unlisted_refs}
        self._accepted_refs: set[str] = set()

        self.new_buses: list[Bus] = []
        # Each created or updated student, with the values that the import gives them.
        self.changed_students: list[StoredStudent] = []
        self.rows = [self._plan_row(csv_row) for csv_row in csv_rows]

    def list_missing_students(self) -> list[StoredStudent]:
        """Return the active students whom no row names, whether that row is valid or not."""
        for row in self.rows:
            if row.reason_code in _UNIDENTIFIED_REASON_CODES:
                raise ImportFileError(
                    ErrorCode.ROW_STUDENT_UNIDENTIFIED,
                    f"deactivateMissing needs a usable roster_ref in row {row.row_number}",
                    row_number=row.row_number,
                )
        unlisted_students = (self._students_by_ref[ref] for ref in self._unlisted_refs)
        return [student for student in unlisted_students if student.active]

    def _plan_row(self, csv_row: CsvRow) -> StudentImportRow:
        row = StudentImportRow(
            row_number=csv_row.row_number,
            reason_code=ImportReasonCode.TOO_MANY_VALUES if csv_row.has_extra_values else None,
            roster_ref=csv_row.values["roster_ref"],
            full_name=csv_row.values["full_name"],
            bus=csv_row.values["bus"],
            route_name=csv_row.values["route_name"] or None,
        )
        row.reason_code = (
            row.reason_code
            or self._validate_roster_ref(row.roster_ref)
            or _validate_full_name(row.full_name)
            or self._validate_bus(row)
        )
        if row.reason_code is None:
            self._accept_row(row)
        return row

    def _validate_roster_ref(self, roster_ref: str) -> ImportReasonCode | None:
        if not roster_ref:
            return ImportReasonCode.ROSTER_REF_MISSING
        if len(roster_ref) > MAX_ROSTER_REF_LENGTH:
            return ImportReasonCode.ROSTER_REF_TOO_LONG
        if roster_ref in self._accepted_refs:
            return ImportReasonCode.REPEATED_IN_FILE
        # A spreadsheet turns 00417 into 417, and importing that would add the student twice.
        if roster_ref not in self._students_by_ref and (
            fold_identifier(roster_ref) in self._unlisted_ref_keys
            or is_formatted_number(roster_ref)
        ):
            return ImportReasonCode.ROSTER_REF_ALTERED
        return None

    def _validate_bus(self, row: StudentImportRow) -> ImportReasonCode | None:
        if not row.bus:
            return ImportReasonCode.BUS_MISSING
        if bus := self._find_bus(row.bus):
            return None if bus.active else ImportReasonCode.BUS_INACTIVE
        if len(row.bus) > MAX_BUS_NUMBER_LENGTH:
            return ImportReasonCode.BUS_TOO_LONG
        if row.route_name and len(row.route_name) > MAX_ROUTE_NAME_LENGTH:
            return ImportReasonCode.ROUTE_NAME_TOO_LONG
        return None

    def _find_bus(self, number: str) -> Bus | None:
        return self._buses_by_number.get(number) or self._buses_by_key.get(fold_identifier(number))

    def _find_or_add_bus(self, row: StudentImportRow) -> Bus:
        """A new bus takes the first route name listed for it. A stored bus keeps its own."""
        bus = self._find_bus(row.bus)
        if bus is None:
            bus = Bus(id=uuid4(), number=remove_zero_fraction(row.bus), route_name="", active=True)
            self._buses_by_key[fold_identifier(bus.number)] = bus
            self.new_buses.append(bus)
        if bus.id not in self._stored_bus_numbers:
            bus.route_name = bus.route_name or row.route_name or ""
        return bus

    def _accept_row(self, row: StudentImportRow) -> None:
        self._accepted_refs.add(row.roster_ref)
        bus = self._find_or_add_bus(row)
        row.bus = bus.number
        old = self._students_by_ref.get(row.roster_ref)
        new = StoredStudent(
            old.id if old else uuid4(), row.roster_ref, row.full_name, bus.id, active=True
        )
        if new == old:
            row.change = StudentImportChange.UNCHANGED
            return
        self.changed_students.append(new)
        if old is None:
            row.change = StudentImportChange.CREATED
            return
        row.change = StudentImportChange.UPDATED
        row.is_reactivated = not old.active
        if old.full_name != new.full_name:
            row.previous_full_name = old.full_name
        if old.bus_id != new.bus_id:
            row.previous_bus = self._stored_bus_numbers[old.bus_id]


def _validate_full_name(full_name: str) -> ImportReasonCode | None:
    if not full_name:
        return ImportReasonCode.FULL_NAME_MISSING
    if len(full_name) > MAX_FULL_NAME_LENGTH:
        return ImportReasonCode.FULL_NAME_TOO_LONG
    return None

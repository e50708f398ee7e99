"""Decides what each row of a card file does, without touching the database."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID, uuid4

from tapaboard.cards.schemas import MAX_LABEL_LENGTH
from tapaboard.cards.uid import InvalidUidError
from tapaboard.imports.csv_reader import CsvColumns, CsvRow
from tapaboard.imports.schemas import CardImportRow, ImportReasonCode
from tapaboard.imports.stored_students import StoredStudent

CARD_COLUMNS = CsvColumns(required=("uid",), optional=("label", "student_ref"))


class NewCard(NamedTuple):
    id: UUID
    uid: str
    label: str | None
    student_id: UUID | None


@dataclass
class CardImportPlan:
    """Each valid row claims its UID and its student, so the first row that names either wins."""

    parse_uid: Callable[[str], str]
    students_by_ref: Mapping[str, StoredStudent]
    registered_uids: set[str]
    card_holder_ids: set[UUID]

    rows: list[CardImportRow] = field(default_factory=list)
    new_cards_by_uid: dict[str, NewCard] = field(default_factory=dict)

    def add_row(self, csv_row: CsvRow) -> None:
        student = self.students_by_ref.get(csv_row.values["student_ref"])
        row = CardImportRow(
            row_number=csv_row.row_number,
            reason_code=None,
            uid=csv_row.values["uid"],
            label=csv_row.values["label"] or None,
            student_ref=csv_row.values["student_ref"] or None,
            student_name=student.full_name if student else None,
        )
        try:
            row.uid = self.parse_uid(row.uid)
            row.reason_code = self._validate_card(row) or self._validate_link(row, student)
        except InvalidUidError as error:
            row.reason_code = ImportReasonCode(error.defect)
        if csv_row.has_extra_values:
            row.reason_code = ImportReasonCode.TOO_MANY_VALUES

        self.rows.append(row)
        if row.reason_code is None:
            self._add_card(row, student_id=student.id if student else None)

    def _validate_card(self, row: CardImportRow) -> ImportReasonCode | None:
        if row.uid in self.registered_uids:
            return ImportReasonCode.CARD_ALREADY_REGISTERED
        if row.uid in self.new_cards_by_uid:
            return ImportReasonCode.REPEATED_IN_FILE
        if row.label and len(row.label) > MAX_LABEL_LENGTH:
            return ImportReasonCode.LABEL_TOO_LONG
        return None

    def _validate_link(
        self, row: CardImportRow, student: StoredStudent | None
    ) -> ImportReasonCode | None:
        if student is None:
            return ImportReasonCode.STUDENT_NOT_FOUND if row.student_ref else None
        if not student.active:
            return ImportReasonCode.STUDENT_INACTIVE
        if student.id in self.card_holder_ids:
            return ImportReasonCode.STUDENT_HAS_CARD
        return None

    def _add_card(self, row: CardImportRow, *, student_id: UUID | None) -> None:
        self.new_cards_by_uid[row.uid] = NewCard(uuid4(), row.uid, row.label, student_id)
        if student_id:
            self.card_holder_ids.add(student_id)

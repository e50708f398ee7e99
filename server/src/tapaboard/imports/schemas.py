from enum import StrEnum, auto
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field, computed_field

from tapaboard.cards.schemas import UidText
from tapaboard.cards.uid import UidDefect
from tapaboard.fields import BoundedDate
from tapaboard.imports.uid_formats import UidFormat
from tapaboard.schemas import ApiModel


class ImportRowStatus(StrEnum):
    VALID = auto()
    INVALID = auto()
    DUPLICATE = auto()


class ImportReasonCode(StrEnum):
    REPEATED_IN_FILE = auto()
    TOO_MANY_VALUES = auto()

    UID_MISSING = UidDefect.MISSING.value
    UID_SCIENTIFIC_NOTATION = UidDefect.SCIENTIFIC_NOTATION.value
    UID_NOT_HEX = UidDefect.NOT_HEX.value
    UID_ODD_LENGTH = UidDefect.ODD_LENGTH.value
    UID_DECIMAL = UidDefect.DECIMAL.value
    UID_NOT_DECIMAL = UidDefect.NOT_DECIMAL.value
    UID_WRONG_LENGTH = UidDefect.WRONG_LENGTH.value
    UID_RANDOM = UidDefect.RANDOM.value
    CARD_ALREADY_REGISTERED = auto()
    LABEL_TOO_LONG = auto()
    STUDENT_NOT_FOUND = auto()
    STUDENT_INACTIVE = auto()
    STUDENT_HAS_CARD = auto()

    ROSTER_REF_MISSING = auto()
    ROSTER_REF_TOO_LONG = auto()
    ROSTER_REF_ALTERED = auto()
    FULL_NAME_MISSING = auto()
    FULL_NAME_TOO_LONG = auto()
    BUS_MISSING = auto()
    BUS_TOO_LONG = auto()
    BUS_INACTIVE = auto()
    ROUTE_NAME_TOO_LONG = auto()


class ImportOptions(ApiModel):
    dry_run: bool = False


class ImportRow(ApiModel):
    row_number: int
    reason_code: ImportReasonCode | None

    @computed_field
    def status(self) -> ImportRowStatus:
        if self.reason_code is None:
            return ImportRowStatus.VALID
        if self.reason_code is ImportReasonCode.REPEATED_IN_FILE:
            return ImportRowStatus.DUPLICATE
        return ImportRowStatus.INVALID


RowT = TypeVar("RowT", bound=ImportRow)


class ImportResult(ApiModel, Generic[RowT]):
    """A dry run reports the counts that the import would give."""

    rows_total: int
    created: int
    skipped: int = Field(description="The number of invalid and duplicate rows.")
    rows: list[RowT]


class CardImportOptions(ImportOptions):
    sample_uid: UidText | None = Field(
        default=None, description="One card of the batch as a phone reads it."
    )


class CardImportRow(ImportRow):
    uid: str = Field(description="The normalized UID, or the file's text if that is not a UID.")
    label: str | None
    student_ref: str | None
    student_name: str | None


class CardImportResult(ImportResult[CardImportRow]):
    uid_format: UidFormat | None = Field(
        description="The format in which the file lists sampleUid. Null without sampleUid."
    )


class StudentImportOptions(ImportOptions):
    start_date: BoundedDate | None = Field(
        default=None, description="The first day on the new rosters. Defaults to today."
    )
    deactivate_missing: bool = False


class StudentImportChange(StrEnum):
    CREATED = auto()
    UPDATED = auto()
    UNCHANGED = auto()


class StudentImportRow(ImportRow):
    """`change` is null in a skipped row. A previous value is null unless the row changes it."""

    roster_ref: str
    full_name: str
    bus: str
    route_name: str | None
    change: StudentImportChange | None = None
    previous_full_name: str | None = None
    previous_bus: str | None = None
    is_reactivated: bool = False


class DeactivatedStudent(ApiModel):
    id: UUID
    roster_ref: str
    full_name: str


class StudentImportResult(ImportResult[StudentImportRow]):
    updated_count: int
    unchanged_count: int
    deactivated_count: int
    deactivated_students: list[DeactivatedStudent]
    new_buses: list[str] = Field(description="The numbers of the buses that the import creates.")

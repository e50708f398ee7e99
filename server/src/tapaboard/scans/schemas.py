from datetime import date, datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from tapaboard.attendance.counts import Counts
from tapaboard.enums import RejectionReason, ScanAction, ScanSource, ScanStatus, Trip
from tapaboard.fields import BoundedDate, ClientId, Timestamp
from tapaboard.schemas import ApiModel

MAX_BATCH_SIZE = 200
# About 300 years: it corrects any scannedAt, and the sum is still a valid timestamp.
MAX_CLOCK_OFFSET_MS = 10**13

CardUid = Annotated[str, StringConstraints(pattern=r"^[0-9A-Fa-f]{8,20}$", to_upper=True)]
ClockOffset = Annotated[int, Field(ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)]


class QueueItemRequest(ApiModel):
    staff_id: UUID | None = Field(
        default=None,
        description="Who made the item, if not the caller: the previous user of the same phone.",
    )


class TripItemRequest(QueueItemRequest):
    id: UUID = Field(description="Generated on the phone; the idempotency key.")
    bus_id: UUID
    service_date: BoundedDate
    trip: Trip


class ScanRequest(TripItemRequest):
    """A card scan has `cardUid`, and a manual scan has `studentId`."""

    client_id: ClientId
    card_uid: CardUid | None = None
    student_id: UUID | None = None
    action: ScanAction
    scanned_at: Timestamp
    clock_offset_ms: ClockOffset | None = Field(
        default=None, description="The server's time minus the phone's."
    )

    @model_validator(mode="after")
    def validate_subject(self) -> Self:
        if (self.card_uid is None) == (self.student_id is None):
            raise ValueError("exactly one of cardUid and studentId is required")
        return self

    @property
    def occurred_at(self) -> datetime:
        return self.scanned_at + timedelta(milliseconds=self.clock_offset_ms or 0)


class ScanBatchRequest(ApiModel):
    scans: list[ScanRequest] = Field(max_length=MAX_BATCH_SIZE)


class VoidRequest(QueueItemRequest):
    voided_at: Timestamp | None = Field(default=None, description="With the clock offset applied.")


class TripCompletionRequest(TripItemRequest):
    completed_at: Timestamp = Field(description="With the clock offset applied.")


class ScanFields(ApiModel):
    """The fields of a scan that are known before it is stored."""

    id: UUID
    card_uid: str | None
    student_id: UUID | None
    student_name: str | None
    student_bus_id: UUID | None = Field(description="The student's own bus on serviceDate.")
    bus_id: UUID
    service_date: date
    trip: Trip
    action: ScanAction
    source: ScanSource
    scanned_at: datetime
    occurred_at: datetime
    staff_id: UUID
    status: ScanStatus
    reason_code: RejectionReason | None


class Scan(ScanFields):
    """A stored scan."""

    received_at: datetime
    voided_at: datetime | None = None
    first_boarded_at: datetime | None = Field(
        default=None, description="For a duplicate, the time of the accepted Board."
    )


class ScanResponse(ApiModel):
    scan: Scan
    counts: Counts


class ScanBatchResponse(ApiModel):
    scans: list[Scan]
    counts: list[Counts] = Field(description="One entry for each trip that `scans` belong to.")


class TripCompletionResponse(ApiModel):
    id: UUID
    counts: Counts

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from tapaboard.enums import RejectionReason, ScanAction, ScanSource, ScanStatus, Trip
from tapaboard.models.base import Base, InsertionTime, UuidPrimaryKey, inline_enum


class QueueItemMixin:
    """The columns of a record that a phone uploads from its queue, under an id of its own."""

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    bus_id: Mapped[UUID] = mapped_column(ForeignKey("buses.id"))
    service_date: Mapped[date]
    trip: Mapped[Trip]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    # Differs from staff_id when the next user of the phone uploaded the queue.
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    received_at: Mapped[InsertionTime]


class Scan(QueueItemMixin, Base):
    __tablename__ = "scans"
    __table_args__ = (
        Index(None, "bus_id", "service_date", "trip"),
        Index(None, "student_id", "service_date"),
    )

    client_id: Mapped[str]
    card_uid: Mapped[str | None]
    student_id: Mapped[UUID | None] = mapped_column(ForeignKey("students.id"))
    action: Mapped[ScanAction]
    source: Mapped[ScanSource]
    # scanned_at is the phone's time; occurred_at adds the phone's offset from the server's clock.
    scanned_at: Mapped[datetime]
    occurred_at: Mapped[datetime]
    status: Mapped[ScanStatus]
    reason_code: Mapped[RejectionReason | None]
    voided_at: Mapped[datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))

    @classmethod
    def is_accepted_board(cls) -> ColumnElement[bool]:
        """Match the one scan that makes a student present on a trip."""
        return and_(
            cls.action == inline_enum(ScanAction.BOARD),
            cls.status == inline_enum(ScanStatus.ACCEPTED),
            cls.voided_at.is_(None),
        )

    @classmethod
    def is_effective(cls) -> ColumnElement[bool]:
        """Match the scans that put a student on a bus or take them off it."""
        return and_(
            cls.status.in_([inline_enum(ScanStatus.ACCEPTED), inline_enum(ScanStatus.DUPLICATE)]),
            cls.voided_at.is_(None),
        )


# student_id comes first because the counts look up each student of a roster.
Index(
    "uq_scans_accepted_board",
    Scan.student_id,
    Scan.service_date,
    Scan.trip,
    unique=True,
    postgresql_where=Scan.is_accepted_board(),
)


class TripCompletion(QueueItemMixin, Base):
    """An attendant's confirmation that the bus is empty."""

    __tablename__ = "trip_completions"
    __table_args__ = (Index(None, "bus_id", "service_date", "trip"),)

    completed_at: Mapped[datetime]

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tapaboard.models.base import Base, InsertionTime, UuidPrimaryKey
from tapaboard.models.date_range import DateRangeMixin


class Student(Base):
    """A student as last edited. BusMembership and InactivePeriod hold the history."""

    __tablename__ = "students"

    id: Mapped[UuidPrimaryKey]
    roster_ref: Mapped[str] = mapped_column(unique=True)
    full_name: Mapped[str]
    bus_id: Mapped[UUID] = mapped_column(ForeignKey("buses.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
    # fold_text removes case and accents. The tab makes a name sort before its longer forms.
    search_text: Mapped[str] = mapped_column(
        Computed("fold_text(full_name || chr(9) || roster_ref)", persisted=True)
    )


class BusMembership(DateRangeMixin, Base):
    """Puts a student on the roster of a bus, on the dates that it covers."""

    __tablename__ = "bus_memberships"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="date_order"),
        ExcludeConstraint(
            # The cast keeps lookups by student_id on their B-tree index, which is much faster.
            (text("(student_id::text)"), "="),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            name="ex_bus_memberships_overlap",
        ),
        # Lets the counts read a roster with an index-only scan.
        Index(None, "bus_id", postgresql_include=["student_id", "start_date", "end_date"]),
    )

    id: Mapped[UuidPrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), index=True)
    bus_id: Mapped[UUID] = mapped_column(ForeignKey("buses.id"))


class InactivePeriod(Base):
    """The time from a student's deactivation to their reactivation, if any."""

    __tablename__ = "inactive_periods"
    __table_args__ = (
        Index(
            "uq_inactive_periods_open_student",
            "student_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), index=True)
    started_at: Mapped[InsertionTime]
    ended_at: Mapped[datetime | None]

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, SQLColumnExpression, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tapaboard.models.base import Base, InsertionTime, UuidPrimaryKey
from tapaboard.models.date_range import DateRangeMixin
from tapaboard.models.staff import Staff


class Bus(Base):
    __tablename__ = "buses"

    id: Mapped[UuidPrimaryKey]
    number: Mapped[str] = mapped_column(unique=True)
    route_name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class Assignment(DateRangeMixin, Base):
    """Authorizes a staff member to upload for a bus on the dates that it covers.

    Once `ended_at` is set, the bus is no longer theirs, but queued scans of the covered dates
    still upload. An assignment that was ended before it started covers no date.
    """

    __tablename__ = "assignments"
    __table_args__ = (
        CheckConstraint("end_date >= start_date OR ended_at IS NOT NULL", name="date_order"),
    )

    id: Mapped[UuidPrimaryKey]
    bus_id: Mapped[UUID] = mapped_column(ForeignKey("buses.id"), index=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"), index=True)
    created_at: Mapped[InsertionTime]
    ended_at: Mapped[datetime | None]

    bus: Mapped[Bus] = relationship(lazy="raise")
    staff: Mapped[Staff] = relationship(lazy="raise")

    def applies_on_date(self, service_date: date, *, today: date) -> bool:
        """Ending an assignment takes effect today and leaves earlier dates as they were."""
        return self.includes_date(service_date) and (self.ended_at is None or service_date < today)

    @classmethod
    def is_current_or_future(cls, today: date | SQLColumnExpression[date]) -> ColumnElement[bool]:
        return and_(cls.ended_at.is_(None), cls.ends_on_or_after(today))

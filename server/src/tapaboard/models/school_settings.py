from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tapaboard.models.base import Base


class SchoolSettings(Base):
    """The school-wide settings: exactly one row, which the first migration inserts."""

    __tablename__ = "school_settings"
    __table_args__ = (
        CheckConstraint("id = 1", name="single_row"),
        CheckConstraint("cooldown_seconds BETWEEN 1 AND 10", name="cooldown_range"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    cooldown_seconds: Mapped[int] = mapped_column(server_default="3")

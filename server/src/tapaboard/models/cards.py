from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tapaboard.models.base import Base, InsertionTime, UuidPrimaryKey

_IS_OPEN = text("unlinked_at IS NULL")


class Card(Base):
    """Retired once `retired_at` is set; otherwise linked while it has an open CardLink."""

    __tablename__ = "cards"

    id: Mapped[UuidPrimaryKey]
    uid: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str | None]
    registered_by: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    created_at: Mapped[InsertionTime]
    retired_at: Mapped[datetime | None]


class CardLink(Base):
    """The time during which a student held a card. It is open while `unlinked_at` is null."""

    __tablename__ = "card_links"
    __table_args__ = (
        Index("uq_card_links_open_card", "card_id", unique=True, postgresql_where=_IS_OPEN),
        Index("uq_card_links_open_student", "student_id", unique=True, postgresql_where=_IS_OPEN),
    )

    id: Mapped[UuidPrimaryKey]
    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id"), index=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    linked_at: Mapped[InsertionTime]
    unlinked_at: Mapped[datetime | None]

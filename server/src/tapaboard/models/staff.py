from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tapaboard.enums import Role
from tapaboard.models.base import Base, InsertionTime, UuidPrimaryKey


class Staff(Base):
    __tablename__ = "staff"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    password_hash: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[InsertionTime]


class StaffSession(Base):
    """One sign-in. An expired or revoked row stays, to authorize the queue that it left."""

    __tablename__ = "staff_sessions"

    id: Mapped[UuidPrimaryKey]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"), index=True)
    client_id: Mapped[str | None]
    created_at: Mapped[InsertionTime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

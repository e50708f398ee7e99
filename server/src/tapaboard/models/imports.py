from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tapaboard.enums import ImportKind
from tapaboard.models.base import Base, InsertionTime, UuidPrimaryKey


class ImportJob(Base):
    """The audit record of one committed CSV import."""

    __tablename__ = "import_jobs"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    rows_total: Mapped[int]
    created_count: Mapped[int]
    skipped_count: Mapped[int]
    errors: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    imported_by: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    imported_at: Mapped[InsertionTime]

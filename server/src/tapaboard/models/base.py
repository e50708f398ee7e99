"""The declarative base, and the column types and SQL helpers that the models share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, DateTime, Enum, Integer, MetaData, Text, func, literal_column
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
InsertionTime = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]
# For `limit`. With a bound parameter there, PostgreSQL replans the statement on every execution.
ONE_ROW = literal_column("1", Integer)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        }
    )


def inline_enum(member: StrEnum) -> ColumnElement[str]:
    """Render `member` as a SQL literal. A bound parameter cannot match a partial index."""
    return literal_column(f"'{member.value}'")

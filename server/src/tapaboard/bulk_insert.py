"""Inserts thousands of rows with one statement."""

from collections.abc import Mapping, Sequence

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.json_table import build_json_table
from tapaboard.models import Base


async def insert_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    """Every row needs the same keys, including `id`: a Python default would be shared by all."""
    if not rows:
        return
    column_names = list(rows[0])
    table = build_json_table("new_rows", *(getattr(model, name) for name in column_names))
    connection = await session.connection()
    await connection.execute(
        insert(model).from_select(column_names, select(table)), {"new_rows": rows}
    )

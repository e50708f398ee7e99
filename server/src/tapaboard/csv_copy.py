"""Runs COPY TO through asyncpg, since SQLAlchemy has no construct for it."""

from typing import Any, cast

import asyncpg
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession


async def copy_to_csv(session: AsyncSession, statement: Select[*tuple[Any, ...]]) -> bytes:
    """Return the result as UTF-8 CSV, with the column labels as its header row."""
    connection = await session.connection()
    query = statement.compile(dialect=connection.dialect).construct_expanded_state()
    raw_connection = await connection.get_raw_connection()
    chunks: list[bytes] = []

    async def append_chunk(chunk: bytes) -> None:
        chunks.append(chunk)

    await cast(asyncpg.Connection, raw_connection.driver_connection).copy_from_query(
        query.statement,
        *query.positional_parameters,
        output=append_chunk,
        format="csv",
        header=True,
    )
    return b"".join(chunks)

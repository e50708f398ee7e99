"""Student search by name or roster number."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.cards.queries import HELD_CARDS
from tapaboard.students.schemas import Student, StudentList, StudentSearch

_SELECT_STUDENTS = (
    select(
        models.Student.id,
        models.Student.roster_ref,
        models.Student.full_name,
        models.Student.bus_id,
        models.Student.active,
        models.Bus.number.label("bus_number"),
        HELD_CARDS.c.card_uid,
        func.count().over().label("total_count"),
    )
    .join_from(models.Student, models.Bus)
    .outerjoin(HELD_CARDS)
)


async def search_students(session: AsyncSession, search: StudentSearch) -> StudentList:
    """Match every word of `search.q`. An exact roster number comes first, then names from A."""
    searched_text = _fold_text(models.Student.full_name + " " + models.Student.roster_ref)
    # Unlike LIKE, strpos gives no character of the query a special meaning.
    conditions = [func.strpos(searched_text, _fold_text(word)) > 0 for word in search.q.split()]
    if search.active is not None:
        conditions.append(models.Student.active == search.active)
    statement = (
        _SELECT_STUDENTS.where(*conditions)
        .order_by(
            func.lower(models.Student.roster_ref) != func.lower(search.q),
            _fold_text(models.Student.full_name),
            models.Student.roster_ref,
        )
        .limit(search.limit)
    )
    rows = (await session.execute(statement)).all()
    return StudentList(
        items=[Student.model_validate(row) for row in rows],
        total_count=rows[0].total_count if rows else 0,
    )


def _fold_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    return func.lower(func.unaccent(text))

"""Student search by name or roster number."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.cards.queries import HELD_CARDS
from tapaboard.models import Bus, Student
from tapaboard.students import schemas

# Unlike joins, these subqueries run only for the rows within the limit.
_BUS_NUMBER = select(Bus.number).where(Bus.id == Student.bus_id).label("bus_number")
_CARD_UID = (
    select(HELD_CARDS.c.card_uid).where(HELD_CARDS.c.student_id == Student.id).label("card_uid")
)


async def search_students(
    session: AsyncSession, search: schemas.StudentSearch
) -> schemas.StudentList:
    """Match every word of `search.q`. An exact roster number comes first, then names from A."""
    conditions = [_match_word(word) for word in search.q.split()]
    if search.active is not None:
        conditions.append(Student.active == search.active)
    statement = (
        select(Student.__table__, _BUS_NUMBER, _CARD_UID, func.count().over().label("total_count"))
        .where(*conditions)
        .order_by(
            func.lower(Student.roster_ref) != search.q.lower(),
            # Folded names need no locale rules, and byte order is faster.
            Student.search_text.collate("C"),
            Student.roster_ref,
        )
        .limit(search.limit)
    )
    rows = (await session.execute(statement)).all()
    return schemas.StudentList(
        items=[schemas.Student.model_validate(row._asdict()) for row in rows],
        total_count=rows[0].total_count if rows else 0,
    )


def _match_word(word: str) -> ColumnElement[bool]:
    # The subquery folds the word once, not once for each student.
    # Unlike LIKE, strpos gives no character a special meaning.
    return func.strpos(Student.search_text, select(func.fold_text(word)).scalar_subquery()) > 0

"""SQL for a card's current holder, which is stored only as an open CardLink."""

from sqlalchemy import ColumnElement, and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.cards import schemas
from tapaboard.cards.schemas import CardStatus
from tapaboard.models import Card, CardLink, Student

IS_LINK_OPEN = CardLink.unlinked_at.is_(None)

# One row for each student who holds a card.
HELD_CARDS = (
    select(CardLink.student_id, Card.uid.label("card_uid"))
    .join(Card)
    .where(IS_LINK_OPEN)
    .subquery("held_cards")
)

_SELECT_CARDS = (
    select(
        Card.id,
        Card.uid,
        Card.label,
        case(
            (Card.retired_at.is_not(None), CardStatus.RETIRED.value),
            (CardLink.id.is_not(None), CardStatus.LINKED.value),
            else_=CardStatus.UNLINKED.value,
        ).label("status"),
        CardLink.student_id,
        Student.full_name.label("student_name"),
        CardLink.linked_at,
    )
    .select_from(Card)
    .outerjoin(CardLink, and_(CardLink.card_id == Card.id, IS_LINK_OPEN))
    .outerjoin(Student, Student.id == CardLink.student_id)
)


async def find_card(session: AsyncSession, condition: ColumnElement[bool]) -> schemas.Card | None:
    """`condition` may use the columns of Card and of its open CardLink."""
    row = (await session.execute(_SELECT_CARDS.where(condition))).one_or_none()
    return schemas.Card.model_validate(row) if row else None

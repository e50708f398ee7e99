"""The life cycle of a card. A link is closed, never deleted, so late scans find their holder."""

from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard import models
from tapaboard.cards.queries import IS_LINK_OPEN, find_card
from tapaboard.cards.schemas import Card, CardCreate, CardLinkCreate, CardStatus
from tapaboard.cards.uid import InvalidUidError, UidDefect, normalize_uid
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.roster_lock import lock_roster
from tapaboard.students.service import load_student


def validate_uid(text: str) -> str:
    """Return the canonical form of a UID from a request, or raise a 422."""
    try:
        return normalize_uid(text)
    except InvalidUidError as error:
        code = ErrorCode.UID_RANDOM if error.defect is UidDefect.RANDOM else ErrorCode.UID_INVALID
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, code, str(error)) from error


async def find_card_by_uid(session: AsyncSession, *, uid: str) -> Card | None:
    try:
        return await find_card(session, models.Card.uid == normalize_uid(uid))
    except InvalidUidError:
        return None


async def register_card(session: AsyncSession, *, body: CardCreate, staff_id: UUID) -> Card:
    uid = validate_uid(body.uid)
    await lock_roster(session)
    if await find_card(session, models.Card.uid == uid):
        raise ApiError(
            HTTPStatus.CONFLICT, ErrorCode.CARD_ALREADY_REGISTERED, f"A card with uid {uid} exists"
        )
    card = models.Card(uid=uid, label=body.label or None, registered_by=staff_id)
    session.add(card)
    await session.flush()
    return await _load_card(session, card.id)


async def link_card(session: AsyncSession, *, card_id: UUID, body: CardLinkCreate) -> Card:
    """Linking a card to its current holder changes nothing, so a retry is safe."""
    await lock_roster(session)
    card = await _load_card(session, card_id)
    student = await load_student(session, body.student_id)
    if card.student_id == student.id:
        return card
    _check_linkable(card, student)

    linked_at = datetime.now(UTC)
    if current_card := await find_card(session, models.CardLink.student_id == student.id):
        if not body.retire_current_card:
            message = f"Student {student.id} holds card {current_card.id}"
            raise ApiError(HTTPStatus.CONFLICT, ErrorCode.STUDENT_HAS_CARD, message)
        await _mark_retired(session, card_id=current_card.id, retired_at=linked_at)
    session.add(models.CardLink(card_id=card_id, student_id=student.id, linked_at=linked_at))
    return await _load_card(session, card_id)


async def unlink_card(session: AsyncSession, *, card_id: UUID) -> Card:
    await lock_roster(session)
    card = await _load_card(session, card_id)
    if card.status is not CardStatus.LINKED:
        message = f"Card {card_id} is {card.status}"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.CARD_NOT_LINKED, message)
    await _close_link(session, card_id=card_id, unlinked_at=datetime.now(UTC))
    return await _load_card(session, card_id)


async def retire_card(session: AsyncSession, *, card_id: UUID) -> Card:
    """Retiring a retired card keeps its first retirement time."""
    await lock_roster(session)
    await _mark_retired(session, card_id=card_id, retired_at=datetime.now(UTC))
    return await _load_card(session, card_id)


async def _load_card(session: AsyncSession, card_id: UUID) -> Card:
    card = await find_card(session, models.Card.id == card_id)
    if card is None:
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.CARD_NOT_FOUND, f"No card has id {card_id}")
    return card


def _check_linkable(card: Card, student: models.Student) -> None:
    if card.status is CardStatus.RETIRED:
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.CARD_RETIRED, f"Card {card.id} is retired")
    if card.status is CardStatus.LINKED:
        message = f"Card {card.id} is linked to student {card.student_id}"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.CARD_ALREADY_LINKED, message)
    if not student.active:
        message = f"Student {student.id} is inactive"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.STUDENT_INACTIVE, message)


async def _mark_retired(session: AsyncSession, *, card_id: UUID, retired_at: datetime) -> None:
    await session.execute(
        update(models.Card)
        .where(models.Card.id == card_id, models.Card.retired_at.is_(None))
        .values(retired_at=retired_at)
    )
    # Equal times let a rejected scan name the student who lost the card.
    await _close_link(session, card_id=card_id, unlinked_at=retired_at)


async def _close_link(session: AsyncSession, *, card_id: UUID, unlinked_at: datetime) -> None:
    await session.execute(
        update(models.CardLink)
        .where(models.CardLink.card_id == card_id, IS_LINK_OPEN)
        .values(unlinked_at=unlinked_at)
    )

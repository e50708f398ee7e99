"""Loads what a card file is compared with, and saves its valid rows."""

from collections.abc import Callable, Collection, Sequence
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.bulk_insert import insert_rows
from tapaboard.cards.queries import IS_LINK_OPEN
from tapaboard.cards.service import validate_uid
from tapaboard.cards.uid import normalize_uid
from tapaboard.error_codes import ErrorCode
from tapaboard.imports.card_plan import CardImportPlan, NewCard
from tapaboard.imports.csv_reader import CsvRow
from tapaboard.imports.errors import ImportFileError
from tapaboard.imports.schemas import CardImportOptions, CardImportResult
from tapaboard.imports.stored_students import load_students_by_ref
from tapaboard.imports.uid_formats import UidFormat, convert_uid, detect_uid_format
from tapaboard.models import Card, CardLink
from tapaboard.roster_lock import lock_roster


async def import_cards(
    session: AsyncSession, rows: Sequence[CsvRow], *, options: CardImportOptions, staff_id: UUID
) -> CardImportResult:
    uid_format, parse_uid = _select_uid_parser(rows, sample_text=options.sample_uid)
    if not options.dry_run:
        await lock_roster(session)
    plan = CardImportPlan(
        parse_uid=parse_uid,
        students_by_ref=await load_students_by_ref(session),
        registered_uids=set(await session.scalars(select(Card.uid))),
        card_holder_ids=set(await session.scalars(select(CardLink.student_id).where(IS_LINK_OPEN))),
    )
    for row in rows:
        plan.add_row(row)

    new_cards = plan.new_cards_by_uid.values()
    if not options.dry_run:
        await _save_cards(session, new_cards, staff_id=staff_id)
    return CardImportResult(
        rows_total=len(rows),
        created=len(new_cards),
        skipped=len(rows) - len(new_cards),
        rows=plan.rows,
        uid_format=uid_format,
    )


def _select_uid_parser(
    rows: Sequence[CsvRow], *, sample_text: str | None
) -> tuple[UidFormat | None, Callable[[str], str]]:
    if sample_text is None:
        return None, normalize_uid
    sample_uid = validate_uid(sample_text)
    uid_format = detect_uid_format([row.values["uid"] for row in rows], sample_uid=sample_uid)
    if uid_format is None:
        message = f"file does not list sampleUid {sample_uid} in any known format"
        raise ImportFileError(ErrorCode.SAMPLE_NOT_IN_FILE, message)
    return uid_format, partial(convert_uid, uid_format=uid_format, sample_uid=sample_uid)


async def _save_cards(session: AsyncSession, cards: Collection[NewCard], *, staff_id: UUID) -> None:
    card_rows = [
        {"id": card.id, "uid": card.uid, "label": card.label, "registered_by": staff_id}
        for card in cards
    ]
    link_rows = [
        {"id": uuid4(), "card_id": card.id, "student_id": card.student_id}
        for card in cards
        if card.student_id
    ]
    await insert_rows(session, Card, card_rows)
    await insert_rows(session, CardLink, link_rows)

"""Keeps the dated roster history consistent with changes to students, for one or for thousands."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.bulk_insert import insert_rows
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import BusMembership, InactivePeriod, Scan


class Enrollment(NamedTuple):
    """The columns of a student that decide which roster they are on."""

    bus_id: UUID
    active: bool


@dataclass
class RosterChanges:
    """The mappings are from a student's id to the id of the bus whose roster they join."""

    added: dict[UUID, UUID] = field(default_factory=dict)
    moved: dict[UUID, UUID] = field(default_factory=dict)
    reactivated: dict[UUID, UUID] = field(default_factory=dict)
    deactivated: set[UUID] = field(default_factory=set)

    def add_change(self, student_id: UUID, *, old: Enrollment | None, new: Enrollment) -> None:
        """`old` is None for a new student."""
        if not new.active:
            if old is None or old.active:
                self.deactivated.add(student_id)
        elif old is None:
            self.added[student_id] = new.bus_id
        elif not old.active:
            self.reactivated[student_id] = new.bus_id
        elif old.bus_id != new.bus_id:
            self.moved[student_id] = new.bus_id


async def check_history_preserved(
    session: AsyncSession, changes: RosterChanges, *, start_date: date, today: date
) -> None:
    """Refuse to backdate a membership over a day on which an affected bus has scans."""
    joining = changes.added | changes.moved | changes.reactivated
    if not joining or start_date >= today:
        return
    previous_bus_ids = await session.scalars(
        select(BusMembership.bus_id).where(_match_memberships(joining, from_date=start_date))
    )
    has_history = exists().where(
        Scan.bus_id.in_({*previous_bus_ids, *joining.values()}),
        Scan.service_date >= start_date,
        Scan.service_date < today,
    )
    if await session.scalar(select(has_history)):
        message = f"startDate {start_date} would change the roster of an earlier day with scans"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.START_DATE_CHANGES_HISTORY, message)


async def save_roster_changes(
    session: AsyncSession, changes: RosterChanges, *, start_date: date, today: date
) -> None:
    """Students join their roster on `start_date`. A deactivation always takes effect at once."""
    now = datetime.now(UTC)
    if changes.deactivated:
        await _end_memberships(session, changes.deactivated, from_date=today)
        periods = [
            {"id": uuid4(), "student_id": student_id, "started_at": now}
            for student_id in changes.deactivated
        ]
        await insert_rows(session, InactivePeriod, periods)
    if changes.reactivated:
        await session.execute(
            update(InactivePeriod)
            .where(InactivePeriod.student_id.in_(list(changes.reactivated)))
            .where(InactivePeriod.ended_at.is_(None))
            .values(ended_at=now)
        )
    if transfers := changes.moved | changes.reactivated:
        await _end_memberships(session, transfers, from_date=start_date)
    memberships = [
        {"id": uuid4(), "student_id": student_id, "bus_id": bus_id, "start_date": start_date}
        for student_id, bus_id in (changes.added | transfers).items()
    ]
    await insert_rows(session, BusMembership, memberships)


async def _end_memberships(
    session: AsyncSession, student_ids: Collection[UUID], *, from_date: date
) -> None:
    """Take the students off every roster of `from_date` and later."""
    is_affected = _match_memberships(student_ids, from_date=from_date)
    await session.execute(
        delete(BusMembership).where(is_affected, BusMembership.start_date >= from_date)
    )
    await session.execute(
        update(BusMembership).where(is_affected).values(end_date=from_date - timedelta(days=1))
    )


def _match_memberships(student_ids: Collection[UUID], *, from_date: date) -> ColumnElement[bool]:
    return and_(
        BusMembership.student_id.in_(list(student_ids)), BusMembership.ends_on_or_after(from_date)
    )

"""Inserts the school's buses, staff, students and cards."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from seed.school_file import School, derive_id
from tapaboard import models
from tapaboard.auth.passwords import hash_password

# Longer than the 92 days that History can show.
SCHOOL_YEAR_AGE = timedelta(days=120)
# Cards are retired before the first day of the generated history.
RETIRED_CARD_LIFETIME = timedelta(days=30)


async def insert_records(session: AsyncSession, school: School, *, now: datetime) -> None:
    started_at = now - SCHOOL_YEAR_AGE
    password_hash = await hash_password(school.password)
    # Each group is flushed before the groups whose foreign keys refer to it.
    for rows in (
        build_buses(school),
        build_staff(school, password_hash, started_at),
        build_students(school),
        build_cards(school, started_at),
        build_assignments(school, started_at),
        build_memberships(school, started_at.date()),
        build_card_links(school, started_at),
    ):
        session.add_all(rows)
        await session.flush()


def build_buses(school: School) -> Iterator[models.Bus]:
    for bus in school.buses:
        yield models.Bus(id=derive_id(bus.number), number=bus.number, route_name=bus.route_name)


def build_staff(school: School, password_hash: str, created_at: datetime) -> Iterator[models.Staff]:
    for staff in school.staff.values():
        yield models.Staff(
            id=derive_id(staff.email),
            email=staff.email,
            display_name=staff.display_name,
            role=staff.role,
            password_hash=password_hash,
            active=staff.active,
            created_at=created_at,
        )


def build_students(school: School) -> Iterator[models.Student]:
    for student in school.students:
        yield models.Student(
            id=derive_id(student.roster_ref),
            roster_ref=student.roster_ref,
            full_name=student.full_name,
            bus_id=derive_id(student.bus_number),
        )


def build_cards(school: School, created_at: datetime) -> Iterator[models.Card]:
    retired_uids = [card.uid for card in school.retired_cards]
    linked_uids = [student.card_uid for student in school.students if student.card_uid]
    for number, uid in enumerate([*retired_uids, *linked_uids, *school.spare_card_uids], start=1):
        yield models.Card(
            id=derive_id(uid),
            uid=uid,
            label=f"Blue {number:04}",
            registered_by=school.superadmin_id,
            created_at=created_at,
            retired_at=created_at + RETIRED_CARD_LIFETIME if uid in retired_uids else None,
        )


def build_assignments(school: School, created_at: datetime) -> Iterator[models.Assignment]:
    for staff in school.staff.values():
        if staff.bus_number:
            yield models.Assignment(
                bus_id=derive_id(staff.bus_number),
                staff_id=derive_id(staff.email),
                start_date=created_at.date(),
                created_at=created_at,
            )


def build_memberships(school: School, start_date: date) -> Iterator[models.BusMembership]:
    for student in school.students:
        yield models.BusMembership(
            student_id=derive_id(student.roster_ref),
            bus_id=derive_id(student.bus_number),
            start_date=start_date,
        )


def build_card_links(school: School, issued_at: datetime) -> Iterator[models.CardLink]:
    replaced_at = issued_at + RETIRED_CARD_LIFETIME
    replaced_refs = {card.roster_ref for card in school.retired_cards}
    for card in school.retired_cards:
        yield models.CardLink(
            card_id=derive_id(card.uid),
            student_id=derive_id(card.roster_ref),
            linked_at=issued_at,
            unlinked_at=replaced_at,
        )
    for student in school.students:
        if student.card_uid:
            yield models.CardLink(
                card_id=derive_id(student.card_uid),
                student_id=derive_id(student.roster_ref),
                linked_at=replaced_at if student.roster_ref in replaced_refs else issued_at,
            )

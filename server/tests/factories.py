"""Creates database rows and request bodies with valid defaults."""

import itertools
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from passlib.hash import bcrypt
from pydantic_core import to_jsonable_python
from sqlalchemy import func, select, update

from tapaboard import models
from tapaboard.enums import Role

TODAY = datetime.now(UTC).date()
YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)
TERM_START = TODAY - timedelta(days=200)

PASSWORD = "correct horse battery"
# The lowest cost keeps sign-ins fast.
_PASSWORD_HASH = bcrypt.using(rounds=4).hash(PASSWORD)

_sequence = itertools.count(1000)


def offset_now(**delta):
    return datetime.now(UTC) + timedelta(**delta)


def build_scan(bus, card=None, *, student=None, **fields):
    """Return a POST /scans body: by default a Board, now, on this morning's trip."""
    defaults = {
        "id": uuid4(),
        "clientId": "phone-1",
        "cardUid": card and card.uid,
        "studentId": student and student.id,
        "busId": bus.id,
        "serviceDate": TODAY,
        "trip": "morning",
        "action": "board",
        "scannedAt": datetime.now(UTC),
    }
    return to_jsonable_python(defaults | fields)


def build_trip_completion(bus, **fields):
    """Return a POST /trip-completions body that ends this morning's trip now."""
    defaults = {"id": uuid4(), "busId": bus.id, "serviceDate": TODAY, "trip": "morning"}
    return to_jsonable_python(defaults | {"completedAt": datetime.now(UTC)} | fields)


class Factory:
    """Each method commits its rows. Keyword arguments override column values."""

    def __init__(self, database):
        self._database = database

    async def save(self, *rows):
        """Insert or update `rows` in order, and return the first."""
        async with self._database.open_session() as session, session.begin():
            for row in rows:
                session.add(row)
                await session.flush()
        return rows[0]

    async def count_rows(self, model, **columns):
        async with self._database.open_session() as session:
            return await session.scalar(
                select(func.count()).select_from(model).filter_by(**columns)
            )

    async def update_rows(self, model, values, **columns):
        async with self._database.open_session() as session, session.begin():
            await session.execute(update(model).filter_by(**columns).values(values))

    async def create_staff(self, role=Role.ATTENDANT, **columns):
        number = next(_sequence)
        defaults = {
            "email": f"staff{number}@example.org",
            "display_name": f"Staff {number}",
            "role": Role(role),
            "password_hash": _PASSWORD_HASH,
        }
        return await self.save(models.Staff(**defaults | columns))

    async def create_bus(self, **columns):
        number = next(_sequence)
        defaults = {"number": str(number), "route_name": f"Route {number}"}
        return await self.save(models.Bus(**defaults | columns))

    async def create_assignment(self, staff, bus, **columns):
        defaults = {"staff_id": staff.id, "bus_id": bus.id, "start_date": TERM_START}
        return await self.save(models.Assignment(**defaults | columns))

    async def create_student(self, bus, *, start_date=TERM_START, end_date=None, **columns):
        """An inactive student gets an inactive period and is on no roster."""
        number = next(_sequence)
        defaults = {"roster_ref": f"R{number}", "full_name": f"Student {number}", "active": True}
        student = models.Student(id=uuid4(), bus_id=bus.id, **defaults | columns)
        if not student.active:
            return await self.save(student, models.InactivePeriod(student_id=student.id))
        membership = models.BusMembership(
            student_id=student.id, bus_id=bus.id, start_date=start_date, end_date=end_date
        )
        return await self.save(student, membership)

    async def create_card(self, student=None, **columns):
        defaults = {
            "uid": f"04A1{next(_sequence):010X}",
            "registered_by": await self._get_staff_id(),
        }
        card = await self.save(models.Card(**defaults | columns))
        if student is not None:
            await self.create_link(card, student)
        return card

    async def create_link(self, card, student, **columns):
        return await self.save(models.CardLink(card_id=card.id, student_id=student.id, **columns))

    async def _get_staff_id(self):
        async with self._database.open_session() as session:
            staff_id = await session.scalar(select(models.Staff.id))
        return staff_id or (await self.create_staff(Role.SUPERADMIN)).id

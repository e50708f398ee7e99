"""The query of the card cache that phones download.

PostgreSQL builds the JSON, because serializing a large school in Python would block the event
loop, and with it the scans.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, bindparam, cast, func, select

from tapaboard.buses.queries import build_natural_order
from tapaboard.cards.queries import HELD_CARDS
from tapaboard.models import Bus, BusMembership, Card, Student


def _build_json_array(
    item: SQLColumnExpression[Any], *, order_by: Sequence[SQLColumnExpression[Any]]
) -> ColumnElement[Any]:
    """The fixed order makes equal data give an equal ETag."""
    return func.to_json(func.array(select(item).order_by(*order_by).scalar_subquery()))


_students = (
    select(
        Student.id,
        Student.roster_ref.label("rosterRef"),
        Student.full_name.label("fullName"),
        # Until the start date of a scheduled move, the student still rides the previous bus.
        func.coalesce(BusMembership.bus_id, Student.bus_id).label("busId"),
        HELD_CARDS.c.card_uid.label("cardUid"),
    )
    .select_from(Student)
    .outerjoin(HELD_CARDS)
    .outerjoin(
        BusMembership,
        and_(BusMembership.student_id == Student.id, BusMembership.covers_date(bindparam("today"))),
    )
    .where(Student.active)
    .subquery()
)
_retired_cards = select(Card.uid).where(Card.retired_at.is_not(None)).subquery()
_buses = select(Bus.id, Bus.number, Bus.route_name.label("routeName"), Bus.active).subquery()
_cache = select(
    _build_json_array(_students.table_valued(), order_by=[_students.c.id]).label("students"),
    _build_json_array(_retired_cards.c.uid, order_by=[_retired_cards.c.uid]).label("retiredUids"),
    _build_json_array(_buses.table_valued(), order_by=build_natural_order(_buses.c.number)).label(
        "buses"
    ),
).subquery()
SELECT_CACHE_JSON = select(func.convert_to(cast(func.to_json(_cache.table_valued()), Text), "UTF8"))

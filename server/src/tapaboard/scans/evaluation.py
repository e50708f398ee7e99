"""Decides whose scan each request is, and its status, as of the time it occurred."""

from datetime import timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import and_, case, func, or_, select, true

from tapaboard.auth.sessions import Caller
from tapaboard.database import Executor
from tapaboard.enums import RejectionReason, ScanSource, ScanStatus
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.json_table import build_json_table
from tapaboard.models import Card, CardLink, InactivePeriod, Scan, Staff
from tapaboard.models.base import ONE_ROW, inline_enum
from tapaboard.scans.authorization import Author, raise_for_refusal, select_refusal_code
from tapaboard.scans.queries import select_student_bus_id, select_student_name
from tapaboard.scans.schemas import ScanFields, ScanRequest

# A phone's estimate of the server's time lags by the latency of a response, so a scan made right
# after a link can carry a slightly earlier time than the link.
LINK_TIME_TOLERANCE = timedelta(seconds=5)

RequestRow = dict[str, Any]


class EvaluatedScan(ScanFields):
    """A scan that is ready to insert. Only the insert can tell whether it is a duplicate."""

    client_id: str
    uploaded_by: UUID


_requests = build_json_table(
    "requests",
    Scan.id,
    Scan.client_id,
    Scan.card_uid,
    Scan.student_id,
    Scan.source,
    Scan.action,
    Scan.bus_id,
    Scan.service_date,
    Scan.trip,
    Scan.scanned_at,
    Scan.occurred_at,
    Scan.staff_id,
    Staff.role,
    Scan.uploaded_by,
)
_card = (
    select(Card.id, Card.retired_at)
    .where(Card.uid == _requests.c.card_uid)
    .limit(ONE_ROW)
    .lateral("card")
)
# A retired card is attributed to the student who held it last.
_link_time = func.least(_requests.c.occurred_at, _card.c.retired_at)
_first_linked_at = (
    select(func.min(CardLink.linked_at))
    .where(CardLink.card_id == _card.c.id)
    .correlate(_card)
    .scalar_subquery()
)
_link = (
    select(CardLink.student_id)
    .where(
        CardLink.card_id == _card.c.id,
        or_(CardLink.unlinked_at.is_(None), CardLink.unlinked_at >= _link_time),
        or_(
            CardLink.linked_at - LINK_TIME_TOLERANCE <= _link_time,
            CardLink.linked_at == _first_linked_at,
        ),
    )
    .order_by(CardLink.linked_at)
    .limit(ONE_ROW)
    .lateral("link")
)
_student_id = func.coalesce(_requests.c.student_id, _link.c.student_id)
_inactive_period = (
    select(InactivePeriod.id)
    .where(
        InactivePeriod.student_id == _student_id,
        InactivePeriod.started_at <= _requests.c.occurred_at,
        or_(InactivePeriod.ended_at.is_(None), InactivePeriod.ended_at > _requests.c.occurred_at),
    )
    .limit(ONE_ROW)
    .scalar_subquery()
)
_reason_code = case(
    (_card.c.retired_at <= _requests.c.occurred_at, inline_enum(RejectionReason.CARD_RETIRED)),
    (_inactive_period.is_not(None), inline_enum(RejectionReason.STUDENT_INACTIVE)),
)
_status = case(
    (_reason_code.is_not(None), inline_enum(ScanStatus.REJECTED)),
    (_student_id.is_(None), inline_enum(ScanStatus.UNKNOWN_CARD)),
    else_=inline_enum(ScanStatus.ACCEPTED),
)
_student_name = select_student_name(_student_id)
_is_student_missing = and_(_requests.c.student_id.is_not(None), _student_name.is_(None))
_refusal_code = func.coalesce(
    select_refusal_code(
        staff_id=_requests.c.staff_id,
        role=_requests.c.role,
        bus_id=_requests.c.bus_id,
        service_date=_requests.c.service_date,
    ),
    case((_is_student_missing, inline_enum(ErrorCode.STUDENT_NOT_FOUND))),
)

# Every field of EvaluatedScan, and refusal_code, for each row of the parameter `requests`.
SELECT_EVALUATED_SCANS = (
    select(
        *(column for column in _requests.c if column.key != "student_id"),
        _student_id.label("student_id"),
        _student_name.label("student_name"),
        select_student_bus_id(_student_id, _requests.c.service_date).label("student_bus_id"),
        _status.label("status"),
        _reason_code.label("reason_code"),
        _refusal_code.label("refusal_code"),
    )
    .outerjoin_from(_requests, _card, true())
    .outerjoin(_link, true())
)


def build_request_row(request: ScanRequest, *, author: Author, caller: Caller) -> RequestRow:
    return request.model_dump(by_alias=False) | {
        "source": ScanSource.CARD if request.card_uid else ScanSource.MANUAL,
        "occurred_at": request.occurred_at,
        "staff_id": author.id,
        "role": author.role,
        "uploaded_by": caller.id,
    }


async def evaluate_scans(executor: Executor, requests: list[RequestRow]) -> list[EvaluatedScan]:
    """Return the scans in the order of `requests`, or raise if any of them is refused."""
    rows = (await executor.execute(SELECT_EVALUATED_SCANS, {"requests": requests})).all()
    for row in rows:
        raise_for_refusal(row.refusal_code, bus_id=row.bus_id)
        if row.refusal_code == ErrorCode.STUDENT_NOT_FOUND:
            message = f"No student has id={row.student_id}"
            raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.STUDENT_NOT_FOUND, message)
    scans_by_id = {row.id: EvaluatedScan.model_validate(row._asdict()) for row in rows}
    return [scans_by_id[request["id"]] for request in requests]

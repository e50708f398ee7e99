"""Decides whose scan each request is, and its status, as of the time it occurred."""

from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import RowMapping, func, or_, select, true

from tapaboard.auth.sessions import Caller
from tapaboard.database import Executor
from tapaboard.enums import RejectionReason, ScanSource, ScanStatus
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.json_table import build_json_table
from tapaboard.models import Card, CardLink, InactivePeriod, Scan
from tapaboard.models.base import ONE_ROW
from tapaboard.scans.authorization import Author, build_access_columns, resolve_author
from tapaboard.scans.queries import select_student_bus_id, select_student_name
from tapaboard.scans.schemas import ScanFields, ScanRequest

# A phone's estimate of the server's time lags by the latency of a response, so a scan made right
# after a link can carry a slightly earlier time than the link.
LINK_TIME_TOLERANCE = timedelta(seconds=5)


class EvaluatedScan(ScanFields):
    """A scan that is ready to insert. Only the insert can tell whether it is a duplicate."""

    client_id: str
    uploaded_by: UUID


_requests = build_json_table(
    "requests",
    Scan.id,
    Scan.card_uid,
    Scan.student_id,
    Scan.staff_id,
    Scan.bus_id,
    Scan.service_date,
    Scan.occurred_at,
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
_SELECT_FACTS = (
    select(
        _requests.c.id,
        _student_id.label("student_id"),
        select_student_name(_student_id).label("student_name"),
        select_student_bus_id(_student_id, _requests.c.service_date).label("student_bus_id"),
        (_card.c.retired_at <= _requests.c.occurred_at).label("is_card_retired"),
        _inactive_period.is_not(None).label("is_student_inactive"),
        *build_access_columns(_requests.c.staff_id, _requests.c.bus_id, _requests.c.service_date),
    )
    .outerjoin_from(_requests, _card, true())
    .outerjoin(_link, true())
)


async def evaluate_scans(
    executor: Executor, *, caller: Caller, requests: Sequence[ScanRequest]
) -> list[EvaluatedScan]:
    """Evaluate `requests`, whose ids are distinct. Raises if any of them is not permitted."""
    authors = await _resolve_authors(executor, caller=caller, requests=requests)
    parameters = [
        {
            **request.model_dump(by_alias=False),
            "staff_id": authors[request.staff_id].id,
            "occurred_at": request.occurred_at,
        }
        for request in requests
    ]
    result = await executor.execute(_SELECT_FACTS, {"requests": parameters})
    facts_by_id = {facts["id"]: facts for facts in result.mappings()}
    return [
        _evaluate_scan(request, facts_by_id[request.id], authors[request.staff_id], caller)
        for request in requests
    ]


async def _resolve_authors(
    executor: Executor, *, caller: Caller, requests: Sequence[ScanRequest]
) -> dict[UUID | None, Author]:
    authors = {}
    for staff_id in {request.staff_id for request in requests}:
        item_times = [request.occurred_at for request in requests if request.staff_id == staff_id]
        authors[staff_id] = await resolve_author(
            executor, caller=caller, staff_id=staff_id, item_times=item_times
        )
    return authors


def _evaluate_scan(
    request: ScanRequest, facts: RowMapping, author: Author, caller: Caller
) -> EvaluatedScan:
    author.check_bus_access(
        request.bus_id, is_assigned=facts["is_assigned"], bus_exists=facts["bus_exists"]
    )
    if request.student_id is not None and facts["student_name"] is None:
        message = f"No student has id={request.student_id}"
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.STUDENT_NOT_FOUND, message)
    status, reason_code = _decide_status(facts)
    return EvaluatedScan(
        id=request.id,
        client_id=request.client_id,
        card_uid=request.card_uid,
        student_id=facts["student_id"],
        student_name=facts["student_name"],
        student_bus_id=facts["student_bus_id"],
        bus_id=request.bus_id,
        service_date=request.service_date,
        trip=request.trip,
        action=request.action,
        source=ScanSource.CARD if request.card_uid else ScanSource.MANUAL,
        scanned_at=request.scanned_at,
        occurred_at=request.occurred_at,
        staff_id=author.id,
        uploaded_by=caller.id,
        status=status,
        reason_code=reason_code,
    )


def _decide_status(facts: RowMapping) -> tuple[ScanStatus, RejectionReason | None]:
    if facts["is_card_retired"]:
        return ScanStatus.REJECTED, RejectionReason.CARD_RETIRED
    if facts["student_id"] is None:
        return ScanStatus.UNKNOWN_CARD, None
    if facts["is_student_inactive"]:
        return ScanStatus.REJECTED, RejectionReason.STUDENT_INACTIVE
    return ScanStatus.ACCEPTED, None

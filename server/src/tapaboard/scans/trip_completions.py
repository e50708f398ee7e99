"""Records that an attendant ended a trip."""

from datetime import date
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tapaboard.attendance.counts import TripKey
from tapaboard.auth.sessions import Caller
from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.models import TripCompletion
from tapaboard.scans.authorization import authorize_upload, check_service_date, resolve_author
from tapaboard.scans.schemas import TripCompletionRequest


async def record_trip_completion(
    session: AsyncSession, *, caller: Caller, request: TripCompletionRequest, today: date
) -> TripKey:
    """Store it even with students on the bus, since another phone may still upload their Drops."""
    check_service_date(request.service_date, today=today)
    author = await resolve_author(
        session, caller=caller, staff_id=request.staff_id, item_times=[request.completed_at]
    )
    await authorize_upload(
        session, author=author, bus_id=request.bus_id, service_date=request.service_date
    )
    values = request.model_dump(by_alias=False) | {"staff_id": author.id, "uploaded_by": caller.id}
    await session.execute(insert(TripCompletion).values(values).on_conflict_do_nothing())

    stored = await session.get_one(TripCompletion, request.id)
    if stored.bus_id != request.bus_id:
        message = f"Trip completion id={request.id} is already stored for another bus"
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.TRIP_COMPLETION_ID_CONFLICT, message)
    return TripKey(stored.bus_id, stored.service_date, stored.trip)

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tapaboard.cards.schemas import Card
from tapaboard.enums import Trip
from tapaboard.fields import BoundedDate, limit_text
from tapaboard.scans.schemas import Scan
from tapaboard.schemas import ApiModel, Bus, ItemList

MAX_ROSTER_REF_LENGTH = 40
MAX_FULL_NAME_LENGTH = 120

RosterRef = Annotated[str, limit_text(MAX_ROSTER_REF_LENGTH)]
FullName = Annotated[str, limit_text(MAX_FULL_NAME_LENGTH)]


class Student(ApiModel):
    id: UUID
    roster_ref: str
    full_name: str
    bus_id: UUID
    bus_number: str
    active: bool
    card_uid: str | None


class StudentList(ItemList[Student]):
    total_count: int = Field(description="The number of matches, including those past `limit`.")


class StudentSearch(ApiModel):
    q: Annotated[str, limit_text(MAX_FULL_NAME_LENGTH, min_length=0)] = ""
    active: bool | None = None
    limit: Annotated[int, Field(ge=1, le=500)] = 100


class StudentScan(Scan):
    staff_name: str
    bus_number: str


class StudentLocation(ApiModel):
    """The outcome of the student's latest scan that was neither rejected nor undone."""

    is_on_bus: bool
    bus_id: UUID
    bus_number: str
    service_date: date
    trip: Trip
    since: datetime


class StudentDetail(Student):
    bus: Bus
    card: Card | None
    location: StudentLocation | None
    recent_scans: list[StudentScan] = Field(
        description="Newest first, including duplicate, rejected and undone scans."
    )


class StudentCreate(ApiModel):
    roster_ref: RosterRef
    full_name: FullName
    bus_id: UUID
    active: bool = True
    start_date: BoundedDate | None = Field(
        default=None, description="The first day on the roster. Defaults to today."
    )


class StudentUpdate(ApiModel):
    roster_ref: RosterRef | None = None
    full_name: FullName | None = None
    bus_id: UUID | None = None
    active: bool | None = None
    start_date: BoundedDate | None = Field(
        default=None,
        description="The first day on the roster after a move or reactivation. Defaults to today.",
    )

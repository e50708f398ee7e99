from typing import Annotated
from uuid import UUID

from tapaboard.attendance.counts import Counts
from tapaboard.fields import limit_text
from tapaboard.schemas import ApiModel, Bus, ItemList

MAX_BUS_NUMBER_LENGTH = 20
MAX_ROUTE_NAME_LENGTH = 100

BusNumber = Annotated[str, limit_text(MAX_BUS_NUMBER_LENGTH)]
# A bus that a student import creates may have no route name yet.
RouteName = Annotated[str, limit_text(MAX_ROUTE_NAME_LENGTH, min_length=0)]


class BusList(ItemList[Bus]):
    pass


class BusCreate(ApiModel):
    number: BusNumber
    route_name: RouteName
    active: bool = True


class BusUpdate(ApiModel):
    number: BusNumber | None = None
    route_name: RouteName | None = None
    active: bool | None = None


class BusAttendant(ApiModel):
    id: UUID
    display_name: str


class BusTripStatus(ApiModel):
    """One trip of one bus. `counts` holds its date, its trip and the time of its last scan."""

    bus: Bus
    counts: Counts
    attendants: list[BusAttendant]
    needs_attention: bool


class BusTripStatusList(ItemList[BusTripStatus]):
    pass

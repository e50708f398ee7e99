from datetime import date

from pydantic import Field

from tapaboard.attendance.counts import Counts
from tapaboard.enums import Trip
from tapaboard.scans.schemas import Scan
from tapaboard.schemas import ApiModel, Bus, ItemList


class UnfinishedTrip(ApiModel):
    service_date: date
    trip: Trip


class Dashboard(ApiModel):
    """`bus` and `counts` are null for a caller who has no bus on the date."""

    bus: Bus | None
    counts: Counts | None
    scans: list[Scan] = Field(
        description="This bus's scans and its roster's scans on other buses, newest first."
    )
    unfinished_trips: list[UnfinishedTrip] = Field(
        description="The other trips of this date and the day before with students on the bus."
    )


class DaySummary(ApiModel):
    date: date
    trip: Trip
    roster_size: int
    present: int
    absent: int = Field(description="rosterSize minus present; still remaining unless isClosed.")
    is_closed: bool


class DaySummaryList(ItemList[DaySummary]):
    """Newest date first, Morning before Evening."""


class RawScan(Scan):
    no_board_recorded: bool = Field(description="A Drop of a student with no Board on this trip.")


class RawScanList(ItemList[RawScan]):
    """Newest first."""

"""The school's calendar: which date is today, and whether a trip is closed."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from tapaboard.enums import Trip

_CLOSING_TIMES = {Trip.MORNING: time(12), Trip.EVENING: time.max}


class SchoolClock:
    def __init__(self, timezone: ZoneInfo) -> None:
        self.timezone = timezone

    def get_local_time(self) -> datetime:
        return datetime.now(self.timezone)

    def get_today(self) -> date:
        return self.get_local_time().date()

    def is_trip_closed(self, service_date: date, trip: Trip) -> bool:
        closes_at = datetime.combine(service_date, _CLOSING_TIMES[trip], self.timezone)
        return self.get_local_time() >= closes_at

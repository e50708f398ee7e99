from tapaboard.attendance.counts import Counts
from tapaboard.scans.schemas import Scan


class CountsUpdateEvent(Counts):
    """The payload of the Socket.IO event `counts:update`."""

    scans: list[Scan]

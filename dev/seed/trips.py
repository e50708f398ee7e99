"""Generates the scans and the completion of one finished trip."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property
from random import Random
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from tapaboard import models
from tapaboard.enums import ScanAction, ScanSource, ScanStatus, Trip

ABSENCE_PROBABILITIES = {Trip.MORNING: 0.05, Trip.EVENING: 0.09}
FORGOTTEN_CARD_PROBABILITY = 0.02
MISSED_BOARD_PROBABILITY = 0.01
UNDONE_DROP_PROBABILITY = 0.012
UNKNOWN_CARD_PROBABILITY = 0.25

UPLOAD_DELAY = timedelta(milliseconds=180)
UNDO_DELAY = timedelta(seconds=4)


class TimeWindow(NamedTuple):
    start_time: time
    duration_minutes: int


class Timetable(NamedTuple):
    board: TimeWindow
    drop: TimeWindow
    completion: TimeWindow


TIMETABLES = {
    Trip.MORNING: Timetable(
        board=TimeWindow(time(7, 10), 40),
        drop=TimeWindow(time(8, 2), 5),
        completion=TimeWindow(time(8, 8), 4),
    ),
    Trip.EVENING: Timetable(
        board=TimeWindow(time(15, 15), 8),
        drop=TimeWindow(time(15, 35), 40),
        completion=TimeWindow(time(16, 16), 4),
    ),
}


class Rider(NamedTuple):
    student_id: UUID | None
    card_uid: str | None


@dataclass(kw_only=True)
class TripGenerator:
    """Yields the same rows for the same bus, date, trip and roster."""

    bus_id: UUID
    staff_id: UUID
    service_date: date
    trip: Trip
    timezone: ZoneInfo
    unknown_card_uid: str

    def generate_rows(self, roster: list[Rider]) -> Iterator[models.Base]:
        timetable = TIMETABLES[self.trip]
        for rider in roster:
            if not self._sample_event(ABSENCE_PROBABILITIES[self.trip]):
                yield from self._generate_rider_scans(rider, timetable)
        if self._sample_event(UNKNOWN_CARD_PROBABILITY):
            unknown_rider = Rider(student_id=None, card_uid=self.unknown_card_uid)
            yield self._build_scan(unknown_rider, ScanAction.BOARD, timetable.board)
        completed_at = self._sample_time(timetable.completion)
        yield models.TripCompletion(
            **self._build_upload_columns(completed_at), completed_at=completed_at
        )

    @cached_property
    def _random(self) -> Random:
        return Random(f"{self.bus_id}:{self.service_date}:{self.trip}")

    def _sample_event(self, probability: float) -> bool:
        return self._random.random() < probability

    def _sample_time(self, window: TimeWindow) -> datetime:
        start = datetime.combine(self.service_date, window.start_time, self.timezone)
        return start + timedelta(seconds=self._random.randrange(window.duration_minutes * 60))

    def _generate_rider_scans(self, rider: Rider, timetable: Timetable) -> Iterator[models.Scan]:
        if self._sample_event(FORGOTTEN_CARD_PROBABILITY):
            rider = rider._replace(card_uid=None)
        if self._sample_event(UNDONE_DROP_PROBABILITY):
            scan = self._build_scan(rider, ScanAction.DROP, timetable.board)
            scan.voided_at = scan.occurred_at + UNDO_DELAY
            scan.voided_by = self.staff_id
            yield scan
        if not self._sample_event(MISSED_BOARD_PROBABILITY):
            yield self._build_scan(rider, ScanAction.BOARD, timetable.board)
        yield self._build_scan(rider, ScanAction.DROP, timetable.drop)

    def _build_scan(self, rider: Rider, action: ScanAction, window: TimeWindow) -> models.Scan:
        scanned_at = self._sample_time(window)
        return models.Scan(
            **self._build_upload_columns(scanned_at),
            client_id=f"seed-{self.staff_id}",
            card_uid=rider.card_uid,
            student_id=rider.student_id,
            action=action,
            source=ScanSource.CARD if rider.card_uid else ScanSource.MANUAL,
            scanned_at=scanned_at,
            occurred_at=scanned_at,
            status=ScanStatus.ACCEPTED if rider.student_id else ScanStatus.UNKNOWN_CARD,
        )

    def _build_upload_columns(self, occurred_at: datetime) -> dict[str, object]:
        return {
            "id": UUID(int=self._random.getrandbits(128), version=4),
            "bus_id": self.bus_id,
            "service_date": self.service_date,
            "trip": self.trip,
            "staff_id": self.staff_id,
            "uploaded_by": self.staff_id,
            "received_at": occurred_at + UPLOAD_DELAY,
        }

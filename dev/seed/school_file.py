"""Reads dev/school.json, which the preview and the end-to-end tests also read."""

from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from tapaboard.enums import Role
from tapaboard.schemas import ApiModel

SCHOOL_FILE_PATH = Path(__file__).parent.parent / "school.json"


def derive_id(unique_key: str) -> UUID:
    """Return the same id for `unique_key` in every seeded database."""
    return uuid5(NAMESPACE_URL, f"tapaboard-seed:{unique_key}")


class StaffEntry(ApiModel):
    display_name: str
    email: str
    role: Role
    bus_number: str | None
    active: bool


class BusEntry(ApiModel):
    number: str
    route_name: str


class StudentEntry(ApiModel):
    roster_ref: str
    full_name: str
    bus_number: str
    card_uid: str | None


class RetiredCardEntry(ApiModel):
    uid: str
    roster_ref: str


class School(ApiModel):
    password: str
    staff: dict[str, StaffEntry]
    buses: list[BusEntry]
    unknown_card_uid: str
    retired_cards: list[RetiredCardEntry]
    spare_card_uids: list[str]
    students: list[StudentEntry]

    @property
    def superadmin_id(self) -> UUID:
        return derive_id(self.staff["superadmin"].email)

    def get_attendant(self, bus: BusEntry) -> StaffEntry:
        return next(staff for staff in self.staff.values() if staff.bus_number == bus.number)


def read_school() -> School:
    return School.model_validate_json(SCHOOL_FILE_PATH.read_bytes())

"""Enumerations shared by the database models and the API schemas."""

from enum import StrEnum, auto


class Role(StrEnum):
    ATTENDANT = auto()
    ADMIN = auto()
    SUPERADMIN = auto()


class Trip(StrEnum):
    MORNING = auto()
    EVENING = auto()


class ScanAction(StrEnum):
    BOARD = auto()
    DROP = auto()


class ScanSource(StrEnum):
    CARD = auto()
    MANUAL = auto()


class ScanStatus(StrEnum):
    ACCEPTED = auto()
    DUPLICATE = auto()
    UNKNOWN_CARD = auto()
    REJECTED = auto()


class RejectionReason(StrEnum):
    CARD_RETIRED = auto()
    STUDENT_INACTIVE = auto()


class ImportKind(StrEnum):
    CARDS = auto()
    STUDENTS = auto()

"""The `code` of every error response. The app maps each one to the user's words."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    VALIDATION_ERROR = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    FORBIDDEN = auto()
    INVALID_TOKEN = auto()
    INVALID_CREDENTIALS = auto()
    ACCOUNT_DISABLED = auto()
    TOO_MANY_ATTEMPTS = auto()
    WRONG_PASSWORD = auto()

    BUS_NOT_ASSIGNED = auto()
    STAFF_ID_NOT_ALLOWED = auto()
    SCAN_ID_CONFLICT = auto()
    TRIP_COMPLETION_ID_CONFLICT = auto()
    SERVICE_DATE_IN_FUTURE = auto()
    DATE_RANGE_INVALID = auto()

    SCAN_NOT_FOUND = auto()
    BUS_NOT_FOUND = auto()
    STUDENT_NOT_FOUND = auto()
    STAFF_NOT_FOUND = auto()
    ASSIGNMENT_NOT_FOUND = auto()
    CARD_NOT_FOUND = auto()

    CARD_ALREADY_LINKED = auto()
    STUDENT_HAS_CARD = auto()
    CARD_RETIRED = auto()
    CARD_ALREADY_REGISTERED = auto()
    CARD_NOT_LINKED = auto()
    UID_INVALID = auto()
    UID_RANDOM = auto()

    STUDENT_INACTIVE = auto()
    BUS_INACTIVE = auto()
    STAFF_INACTIVE = auto()
    BUS_HAS_STUDENTS = auto()
    START_DATE_CHANGES_HISTORY = auto()
    ROSTER_REF_TAKEN = auto()
    BUS_NUMBER_TAKEN = auto()
    EMAIL_TAKEN = auto()
    LAST_SUPERADMIN = auto()

    FILE_EMPTY = auto()
    FILE_IS_WORKBOOK = auto()
    FILE_UNREADABLE = auto()
    QUOTE_UNBALANCED = auto()
    COLUMN_MISSING = auto()
    COLUMN_REPEATED = auto()
    TOO_MANY_ROWS = auto()
    SAMPLE_NOT_IN_FILE = auto()
    ROW_STUDENT_UNIDENTIFIED = auto()

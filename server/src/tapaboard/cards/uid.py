"""Card UIDs as people and vendors write them, converted to the uppercase hex that phones read."""

import re
from enum import StrEnum

MIN_DIGIT_COUNT = 8
MAX_DIGIT_COUNT = 20
CARD_DIGIT_COUNTS = frozenset({8, 14, 16, 20})
SINGLE_SIZE_BYTE_COUNT = 4
# ISO 14443-3 reserves this first byte of a single-size UID for UIDs generated on every read.
RANDOM_UID_FIRST_BYTE = 0x08

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d+([.,]\d+)?E\+\d+|\d[.,]\d+E-?\d+")
_PREFIX = re.compile(r"^(UID\s*[:=]?|['#$])|\b0X")
# A point or comma separates bytes only after exactly two digits, so "123456.00" is not a UID.
_SEPARATOR = re.compile(r"[\s:_\-\u2010-\u2015]+|(?<=\b[0-9A-F]{2})[.,]")
_HEX_DIGITS = re.compile(r"[0-9A-F]+")


class UidDefect(StrEnum):
    MISSING = "uid_missing"
    SCIENTIFIC_NOTATION = "uid_scientific_notation"
    NOT_HEX = "uid_not_hex"
    ODD_LENGTH = "uid_odd_length"
    DECIMAL = "uid_decimal"
    NOT_DECIMAL = "uid_not_decimal"
    WRONG_LENGTH = "uid_wrong_length"
    RANDOM = "uid_random"


class InvalidUidError(ValueError):
    def __init__(self, defect: UidDefect) -> None:
        super().__init__(f"uid is not a card UID: {defect}")
        self.defect = defect


def normalize_uid(text: str) -> str:
    """Return the canonical form of a hexadecimal UID, or raise `InvalidUidError`."""
    return format_uid(parse_hex_uid(text))


def format_uid(uid_bytes: bytes) -> str:
    """Return `uid_bytes` as uppercase hex. Raise `InvalidUidError` for a random UID."""
    if len(uid_bytes) == SINGLE_SIZE_BYTE_COUNT and uid_bytes[0] == RANDOM_UID_FIRST_BYTE:
        raise InvalidUidError(UidDefect.RANDOM)
    return uid_bytes.hex().upper()


def parse_hex_uid(text: str) -> bytes:
    """Parse hex in any case, with byte separators and prefixes. A lost zero is never padded."""
    groups = _split_digit_groups(text)
    digits = "".join(groups)
    if not _HEX_DIGITS.fullmatch(digits):
        raise InvalidUidError(UidDefect.NOT_HEX)
    # One digit short of a card's length is reported below, as a lost leading zero.
    if digits.isdecimal() and CARD_DIGIT_COUNTS.isdisjoint({len(digits), len(digits) + 1}):
        raise InvalidUidError(UidDefect.DECIMAL)
    if any(len(group) % 2 for group in groups):
        raise InvalidUidError(UidDefect.ODD_LENGTH)
    if not MIN_DIGIT_COUNT <= len(digits) <= MAX_DIGIT_COUNT:
        raise InvalidUidError(UidDefect.WRONG_LENGTH)
    return bytes.fromhex(digits)


def parse_decimal_uid(text: str, *, byte_count: int) -> bytes:
    """Parse a decimal number into `byte_count` bytes, most significant first."""
    digits = "".join(_split_digit_groups(text))
    if not digits.isdecimal():
        raise InvalidUidError(UidDefect.NOT_DECIMAL)
    try:
        uid_bytes = int(digits).to_bytes(byte_count)
    except (OverflowError, ValueError) as error:
        raise InvalidUidError(UidDefect.WRONG_LENGTH) from error
    # Padding a four-byte card's number to a longer UID would register a card that does not exist.
    if len(uid_bytes.lstrip(b"\0")) <= SINGLE_SIZE_BYTE_COUNT < byte_count:
        raise InvalidUidError(UidDefect.WRONG_LENGTH)
    return uid_bytes


def _split_digit_groups(text: str) -> list[str]:
    value = text.strip().upper()
    if not value:
        raise InvalidUidError(UidDefect.MISSING)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(value):
        raise InvalidUidError(UidDefect.SCIENTIFIC_NOTATION)
    return _SEPARATOR.split(_PREFIX.sub("", value))

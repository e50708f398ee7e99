"""The forms in which vendors list UIDs, and their detection from one card of the batch."""

from collections.abc import Sequence
from contextlib import suppress
from enum import StrEnum

from tapaboard.cards.uid import InvalidUidError, format_uid, parse_decimal_uid, parse_hex_uid


class UidFormat(StrEnum):
    HEX = "hex"
    REVERSED_HEX = "reversed_hex"
    DECIMAL = "decimal"
    REVERSED_DECIMAL = "reversed_decimal"


def convert_uid(text: str, *, uid_format: UidFormat, sample_uid: str) -> str:
    """Return the canonical UID that `text` stands for, or raise `InvalidUidError`.

    A decimal number does not show its UID's length, so it takes the length of `sample_uid`.
    """
    if uid_format in (UidFormat.DECIMAL, UidFormat.REVERSED_DECIMAL):
        uid_bytes = parse_decimal_uid(text, byte_count=len(sample_uid) // 2)
    else:
        uid_bytes = parse_hex_uid(text)
    if uid_format in (UidFormat.REVERSED_HEX, UidFormat.REVERSED_DECIMAL):
        uid_bytes = uid_bytes[::-1]
    return format_uid(uid_bytes)


def detect_uid_format(values: Sequence[str], *, sample_uid: str) -> UidFormat | None:
    """Return the first format in which `values` contains the canonical `sample_uid`."""
    for uid_format in UidFormat:
        for value in values:
            with suppress(InvalidUidError):
                if convert_uid(value, uid_format=uid_format, sample_uid=sample_uid) == sample_uid:
                    return uid_format
    return None

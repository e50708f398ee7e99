"""What spreadsheets and retyping do to roster numbers and bus numbers."""

import re
import unicodedata

from tapaboard.cards.uid import SCIENTIFIC_NOTATION_PATTERN

_ZERO_FRACTION = re.compile(r"(?<=\d)[.,]00?$")
_THOUSANDS_SEPARATOR = re.compile(r"(?<=\d)[.,' ](?=\d{3}\b)")
# Some real identifiers group their digits with points or spaces, but not with commas.
_FORMATTED_NUMBER = re.compile(r"\d{1,3}(,\d{3})+(\.00?)?|\d+[.,]00?")


def fold_identifier(identifier: str) -> str:
    """Return a key that 01417, 1417.0 and 1,417 share, as do 12a and 12A."""
    text = remove_zero_fraction(unicodedata.normalize("NFKC", identifier))
    return _THOUSANDS_SEPARATOR.sub("", text).lstrip("'0").casefold()


def remove_zero_fraction(identifier: str) -> str:
    return _ZERO_FRACTION.sub("", identifier)


def is_formatted_number(identifier: str) -> bool:
    return bool(
        _FORMATTED_NUMBER.fullmatch(identifier)
        or SCIENTIFIC_NOTATION_PATTERN.fullmatch(identifier.upper())
    )

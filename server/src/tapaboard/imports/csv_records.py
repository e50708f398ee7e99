"""Turns the bytes of an upload into numbered lists of cells."""

import csv
import io
import math
import re
import unicodedata
from collections.abc import Iterator
from typing import NamedTuple

from charset_normalizer import from_bytes

from tapaboard.error_codes import ErrorCode
from tapaboard.imports.errors import ImportFileError

_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# ZIP (xlsx, ods, numbers) and OLE2 (xls).
_WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
# The strict parser refuses spaces between a closing quote and the delimiter.
_QUOTED_CELL_WITH_PADDING = re.compile(r'("[^"]*")(?: +(?=[,;\t\r\n]|$))?')
_INVISIBLE_CHARACTERS = re.compile(
    "[\x01-\x08\x0e-\x1b\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)
# Excel hides this first line, so it must not count as a row.
_DELIMITER_HINT = re.compile(r"\Asep=.(\r\n?|\n)")
# Exporters write ="00417" so that a spreadsheet keeps the leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')


class CsvRecord(NamedTuple):
    row_number: int
    cells: list[str]


def decode_file(content: bytes) -> str:
    """Return text that is ready for `parse_records`."""
    if content.startswith(_WORKBOOK_SIGNATURES):
        raise ImportFileError(ErrorCode.FILE_IS_WORKBOOK, "file is a workbook; save it as CSV")
    # The library's own threshold and ranking are made for prose, and read some short UTF-8 tables
    # as Windows-1252. So keep every encoding that decodes the file, and take the strictest.
    matches = from_bytes(
        content, cp_isolation=_ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    match = min(matches, key=lambda match: _ENCODINGS.index(match.encoding), default=None)
    if match is None or "\0" in str(match):
        raise ImportFileError(ErrorCode.FILE_UNREADABLE, "file is not text; save it as CSV UTF-8")
    text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", str(match)))
    return _QUOTED_CELL_WITH_PADDING.sub(r"\1", _DELIMITER_HINT.sub("", text))


def parse_records(text: str, *, delimiter: str, strict: bool) -> Iterator[CsvRecord]:
    """Yield the rows that hold a value, numbered as a spreadsheet numbers them.

    Without `strict`, an unbalanced quote silently merges the rows that follow it into one cell.
    """
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield CsvRecord(row_number, [_normalize_cell(cell) for cell in cells])
    except csv.Error as error:
        message = f"Row {row_number + 1} is not valid CSV: {error}"
        raise ImportFileError(
            ErrorCode.QUOTE_UNBALANCED, message, row_number=row_number + 1
        ) from error


def _normalize_cell(cell: str) -> str:
    value = " ".join(cell.split())
    formula = _TEXT_FORMULA.fullmatch(value)
    return formula[1].strip() if formula else value

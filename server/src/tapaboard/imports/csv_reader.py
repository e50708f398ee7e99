"""The CSV reader of both imports: finds the header and returns each row by column name."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from http import HTTPStatus
from itertools import islice
from typing import NamedTuple

from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError
from tapaboard.imports.csv_records import CsvRecord, decode_file, parse_records
from tapaboard.imports.errors import ImportFileError

MAX_FILE_BYTES = 1024 * 1024
MAX_ROW_COUNT = 5000

_DELIMITERS = (",", ";", "\t")
_HEADER_SEARCH_ROW_COUNT = 50
_WORD_SEPARATOR = re.compile(r"[\s_.-]")


class CsvColumns(NamedTuple):
    required: tuple[str, ...]
    optional: tuple[str, ...]


@dataclass(frozen=True)
class CsvRow:
    """`values` has every column, with an empty string for an absent one."""

    row_number: int
    values: dict[str, str]
    # An unquoted delimiter in a value shifts the later values, so `values` is then unreliable.
    has_extra_values: bool


@dataclass(frozen=True)
class _Header:
    delimiter: str
    record: CsvRecord
    # The name of each known column, by its index.
    names: dict[int, str]


def read_csv(content: bytes, columns: CsvColumns) -> list[CsvRow]:
    """Return at least one row, or raise an ApiError that says why the file is refused."""
    if len(content) > MAX_FILE_BYTES:
        message = f"file is larger than {MAX_FILE_BYTES} bytes"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorCode.PAYLOAD_TOO_LARGE, message)
    text = decode_file(content)
    header = max(_list_header_candidates(text, columns), key=_rank_header, default=None)
    if header is None:
        raise ImportFileError(ErrorCode.FILE_EMPTY, "file has no rows")
    _check_header(header, columns)

    rows = list(islice(_read_rows(text, header, columns), MAX_ROW_COUNT + 1))
    if not rows:
        raise ImportFileError(ErrorCode.FILE_EMPTY, "file has no rows below its header")
    if len(rows) > MAX_ROW_COUNT:
        raise ImportFileError(ErrorCode.TOO_MANY_ROWS, f"file has more than {MAX_ROW_COUNT} rows")
    return rows


def _list_header_candidates(text: str, columns: CsvColumns) -> Iterator[_Header]:
    names_by_key = {_fold_heading(name): name for name in columns.required + columns.optional}
    for delimiter in _DELIMITERS:
        records = parse_records(text, delimiter=delimiter, strict=False)
        for record in islice(records, _HEADER_SEARCH_ROW_COUNT):
            keys = enumerate(map(_fold_heading, record.cells))
            names = {index: names_by_key[key] for index, key in keys if key in names_by_key}
            yield _Header(delimiter, record, names)


def _fold_heading(heading: str) -> str:
    return _WORD_SEPARATOR.sub("", heading).casefold()


def _rank_header(header: _Header) -> tuple[int, int, int]:
    """Prefer the most known columns, then the earliest row, then the delimiter that splits it."""
    return len(set(header.names.values())), -header.record.row_number, len(header.record.cells)


def _check_header(header: _Header, columns: CsvColumns) -> None:
    name_counts = Counter(header.names.values())
    if missing_names := [name for name in columns.required if name not in name_counts]:
        message = f"file has no column named {', '.join(missing_names)}"
        raise ImportFileError(ErrorCode.COLUMN_MISSING, message, columns=missing_names)
    if repeated_names := [name for name, count in name_counts.items() if count > 1]:
        message = f"file has more than one column named {', '.join(repeated_names)}"
        raise ImportFileError(ErrorCode.COLUMN_REPEATED, message, columns=repeated_names)


def _read_rows(text: str, header: _Header, columns: CsvColumns) -> Iterator[CsvRow]:
    empty_values = dict.fromkeys(columns.required + columns.optional, "")
    for row_number, cells in parse_records(text, delimiter=header.delimiter, strict=True):
        # Paginated reports and joined files repeat the header.
        if row_number <= header.record.row_number or cells == header.record.cells:
            continue
        values = {name: cells[index] for index, name in header.names.items() if index < len(cells)}
        yield CsvRow(
            row_number=row_number,
            values=empty_values | values,
            has_extra_values=any(cells[len(header.record.cells) :]),
        )

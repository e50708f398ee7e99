import csv
import io
import string
from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from tapaboard.imports.csv_reader import CsvColumns, read_csv
from tapaboard.imports.errors import ImportFileError

COLUMNS = CsvColumns(required=("roster_ref", "full_name"), optional=("bus",))
COLUMN_NAMES = [*COLUMNS.required, *COLUMNS.optional]

words = st.text(string.ascii_letters + string.digits, min_size=1, max_size=8) | st.sampled_from(
    ["José", "Peña", "Søren", "Müller", "Zoë", "O\u2019Brien", "Dubois,", "a;b", '"Bo"', '5"', "É"]
)
values = st.lists(words, min_size=1, max_size=3).map(" ".join)
tables = st.lists(st.fixed_dictionaries(dict.fromkeys(COLUMN_NAMES, values)), min_size=1)
writer_options = st.fixed_dictionaries(
    {
        "fieldnames": st.permutations([*COLUMN_NAMES, "notes"]),
        "delimiter": st.sampled_from(",;\t"),
        "lineterminator": st.sampled_from(["\n", "\r\n", "\r"]),
        "quoting": st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    }
)
encodings = st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"])


@settings(deadline=None, derandomize=True)
@given(tables, writer_options, encodings)
def test_reader_returns_what_any_dialect_and_encoding_wrote(table, options, encoding):
    buffer = io.StringIO()
    writer = csv.DictWriter(buffer, **options)
    writer.writeheader()
    writer.writerows(table)

    rows = read_csv(buffer.getvalue().encode(encoding), COLUMNS)

    assert [row.values for row in rows] == table


@settings(deadline=None, derandomize=True)
@given(st.binary() | st.text('a",;\t\r\n \0=').map(str.encode))
def test_any_bytes_are_refused_or_give_storable_text(content):
    with suppress(ImportFileError):
        for row in read_csv(b"roster_ref,full_name\n" + content, COLUMNS):
            assert list(row.values) == COLUMN_NAMES
            assert b"\0" not in "".join(row.values.values()).encode()

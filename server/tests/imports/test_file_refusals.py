import io
import zipfile

import pytest

from tests.support.clients import get_error

ONE_MEGABYTE = 1024 * 1024


def build_workbook():
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr("xl/workbook.xml", "<workbook/>")
    return buffer.getvalue()


def build_card_file(row_count):
    return b"uid\n" + b"".join(b"A0%06X\n" % number for number in range(row_count))


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(build_workbook(), "file_is_workbook", id="xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "file_is_workbook", id="xls"),
        pytest.param(b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "file_unreadable", id="image"),
        pytest.param(b"uid,label\n5A3C9E21,a\0b", "file_unreadable", id="NUL"),
        pytest.param(b"", "file_empty", id="no bytes"),
        pytest.param(b"\xef\xbb\xbf \r\n", "file_empty", id="blank"),
        pytest.param(b"uid,label\n,\n", "file_empty", id="header only"),
        pytest.param(build_card_file(5001), "too_many_rows", id="5001 rows"),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(import_cards, content, expected_code):
    response = await import_cards(content)

    assert get_error(response) == (422, expected_code)


async def test_missing_uid_column_is_named(import_cards):
    error = (await import_cards(b"serial,label\n5A3C9E21,Blue 1\n")).json()

    assert (error["code"], error["columns"]) == ("column_missing", ["uid"])


async def test_every_missing_student_column_is_named(import_students):
    error = (await import_students(b"Roster\nid;Full Name\n1;Ana\n")).json()

    assert (error["code"], error["columns"]) == ("column_missing", ["roster_ref", "bus"])


async def test_repeated_column_is_named(import_cards):
    error = (await import_cards(b"uid,UID\n5A3C9E21,219E3C5A\n")).json()

    assert (error["code"], error["columns"]) == ("column_repeated", ["uid"])


@pytest.mark.parametrize("last_label", [b"Blue 2", b'"Blue, 2"'])
async def test_unclosed_quote_names_its_row(import_cards, last_label):
    error = (await import_cards(b'uid,label\n\n5A3C9E21,"Blue 1\nD70B41C2,' + last_label)).json()

    assert (error["code"], error["rowNumber"]) == ("quote_unbalanced", 3)


@pytest.mark.parametrize("byte_count", [ONE_MEGABYTE + 1, 3 * ONE_MEGABYTE])
async def test_file_over_one_megabyte_is_refused(import_cards, byte_count):
    response = await import_cards(build_card_file(1).ljust(byte_count, b"\n"))

    assert get_error(response) == (413, "payload_too_large")


async def test_file_at_both_limits_is_imported(import_cards):
    response = await import_cards(build_card_file(5000).ljust(ONE_MEGABYTE, b"\n"))

    assert response.json()["created"] == 5000

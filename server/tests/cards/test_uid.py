import re
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tapaboard.cards.uid import InvalidUidError, UidDefect, normalize_uid

card_uids = (
    st.sampled_from([4, 7, 8, 10])
    .flatmap(lambda byte_count: st.binary(min_size=byte_count, max_size=byte_count))
    .filter(lambda uid_bytes: uid_bytes[0] != 0x08)
)


@pytest.mark.parametrize(
    "text",
    [
        " 04a1b2c3d4e580 ",
        "04A1 B2C3 D4E5 80",
        "0x04A1B2C3D4E580",
        "0x04, 0xA1, 0xB2, 0xC3, 0xD4, 0xE5, 0x80",
        "UID: 04 A1 B2 C3 D4 E5 80",
        "'04A1B2C3D4E580",
        "#04A1B2C3D4E580",
        "04\u2013A1\u2013B2\u2013C3\u2013D4\u2013E5\u201380",
    ],
)
def test_prefixes_and_separators_are_removed(text):
    assert normalize_uid(text) == "04A1B2C3D4E580"


@pytest.mark.parametrize("text", ["1234E567", "12345678", "04123456789080", "08A1B2C3D4E580"])
def test_uid_that_resembles_a_refused_form_is_valid(text):
    assert normalize_uid(text) == text


@pytest.mark.parametrize(
    ("text", "expected_defect"),
    [
        (" ", UidDefect.MISSING),
        ("4.12E+13", UidDefect.SCIENTIFIC_NOTATION),
        ("4,12e+13", UidDefect.SCIENTIFIC_NOTATION),
        ("4E+13", UidDefect.SCIENTIFIC_NOTATION),
        ("4.1234E13", UidDefect.SCIENTIFIC_NOTATION),
        ("04G7112B", UidDefect.NOT_HEX),
        ("123456.00", UidDefect.NOT_HEX),
        ("4123456789080", UidDefect.ODD_LENGTH),
        ("4A1B2C3D4E580", UidDefect.ODD_LENGTH),
        ("4:A1:B2:C3:D4:5:80", UidDefect.ODD_LENGTH),
        ("0564018266", UidDefect.DECIMAL),
        ("564018266", UidDefect.DECIMAL),
        ("A1B2C3", UidDefect.WRONG_LENGTH),
        ("A1" * 11, UidDefect.WRONG_LENGTH),
        ("08C41F7A", UidDefect.RANDOM),
    ],
)
def test_invalid_uid_reports_its_defect(text, expected_defect):
    with pytest.raises(InvalidUidError) as raised:
        normalize_uid(text)

    assert raised.value.defect is expected_defect


@given(card_uids, st.sampled_from(["", ":", "-", " ", ".", ", "]), st.booleans())
def test_every_spelling_of_a_uid_gives_its_uppercase_hex(uid_bytes, separator, is_uppercase):
    text = separator.join(f"{byte:02x}" for byte in uid_bytes)

    assert normalize_uid(text.upper() if is_uppercase else text) == uid_bytes.hex().upper()


@given(st.text() | st.text(alphabet="0189aAeEfFxX:-., +", min_size=8, max_size=24))
def test_any_text_is_refused_or_gives_a_canonical_uid(text):
    with suppress(InvalidUidError):
        assert re.fullmatch(r"([0-9A-F]{2}){4,10}", normalize_uid(text))

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tapaboard.cards.uid import InvalidUidError, UidDefect
from tapaboard.imports.uid_formats import UidFormat, convert_uid, detect_uid_format

SAMPLE_UID = "04A1B2C3D4E580"
VENDOR_WRITERS = {
    UidFormat.HEX: lambda uid_bytes: uid_bytes.hex(),
    UidFormat.REVERSED_HEX: lambda uid_bytes: uid_bytes[::-1].hex(),
    UidFormat.DECIMAL: lambda uid_bytes: str(int.from_bytes(uid_bytes, "big")),
    UidFormat.REVERSED_DECIMAL: lambda uid_bytes: str(int.from_bytes(uid_bytes, "little")),
}


@pytest.mark.parametrize("uid_format", UidFormat)
def test_format_is_detected_from_any_row(uid_format):
    values = ["not a UID", "", VENDOR_WRITERS[uid_format](bytes.fromhex(SAMPLE_UID))]

    assert detect_uid_format(values, sample_uid=SAMPLE_UID) is uid_format


def test_no_format_is_detected_without_the_sample():
    assert detect_uid_format(["5A3C9E21", "0564018266"], sample_uid=SAMPLE_UID) is None


@given(st.sampled_from(UidFormat), st.binary(min_size=5, max_size=5))
def test_conversion_restores_the_uid_that_the_vendor_listed(uid_format, serial_number):
    uid_bytes = b"\x04" + serial_number + b"\x80"
    text = VENDOR_WRITERS[uid_format](uid_bytes)

    uid = convert_uid(text, uid_format=uid_format, sample_uid=SAMPLE_UID)

    assert uid == uid_bytes.hex().upper()


def test_reversed_value_that_starts_with_08_is_not_random():
    uid = convert_uid("08C41F7A", uid_format=UidFormat.REVERSED_HEX, sample_uid="5A3C9E21")

    assert uid == "7A1FC408"


@pytest.mark.parametrize(
    ("text", "sample_uid", "expected_defect"),
    [
        ("D70B41C2", "5A3C9E21", UidDefect.NOT_DECIMAL),
        ("4294967296", "5A3C9E21", UidDefect.WRONG_LENGTH),
        pytest.param("9" * 5000, "5A3C9E21", UidDefect.WRONG_LENGTH, id="5000 digits"),
        ("3259042775", SAMPLE_UID, UidDefect.WRONG_LENGTH),
        ("3.61E+16", SAMPLE_UID, UidDefect.SCIENTIFIC_NOTATION),
        (str(0x08C41F7A), "5A3C9E21", UidDefect.RANDOM),
    ],
)
def test_invalid_decimal_value_reports_its_defect(text, sample_uid, expected_defect):
    with pytest.raises(InvalidUidError) as raised:
        convert_uid(text, uid_format=UidFormat.DECIMAL, sample_uid=sample_uid)

    assert raised.value.defect is expected_defect

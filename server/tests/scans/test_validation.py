from datetime import timedelta

import pytest

from tests.factories import TODAY, TOMORROW, build_scan
from tests.support.clients import get_error


@pytest.mark.parametrize(
    "fields",
    [
        {"cardUid": None},
        {"studentId": "5b0c1d1e-0000-4000-8000-000000000001"},
        {"cardUid": "04A1"},
        {"cardUid": "NOTHEXADECIMAL"},
        {"clientId": "phone\x00"},
        {"scannedAt": "2026-03-02T07:30:00"},
        {"scannedAt": "0001-01-01T00:00:00+23:00"},
        {"serviceDate": "0001-01-01"},
        {"clockOffsetMs": 10**30},
        {"trip": "noon"},
    ],
    ids=repr,
)
async def test_malformed_scan_is_refused(attendant, bus, card, fields):
    response = await attendant.post("/scans", json=build_scan(bus, card, **fields))

    assert get_error(response) == (422, "validation_error")


async def test_service_date_one_day_ahead_is_accepted(attendant, bus, card):
    result = await attendant.post_scan(bus, card, serviceDate=TOMORROW)

    assert result["scan"]["status"] == "accepted"


async def test_service_date_two_days_ahead_is_refused(attendant, bus, card):
    request = build_scan(bus, card, serviceDate=TODAY + timedelta(days=2))

    response = await attendant.post("/scans", json=request)

    assert get_error(response) == (422, "service_date_in_future")

"""No request makes the server answer with a 5xx status."""

import asyncio
import json
import os
import sys
from pathlib import Path
from urllib.parse import urlencode
from uuid import uuid4

import pytest

from tests.factories import PASSWORD, TODAY, build_scan

MAX_EXAMPLES = os.environ.get("SCHEMATHESIS_MAX_EXAMPLES", "5")

EXTREME_VALUES = {
    "NUL": "a\0b",
    "lone surrogate": "\ud800",
    "long text": "9" * 10_000,
    "huge integer": 10**30,
    "huge negative integer": -(10**30),
    "infinity": float("inf"),
    "first date": "0001-01-01",
    "last date": "9999-12-31",
    "first timestamp": "0001-01-01T00:00:00+23:59",
    "last timestamp": "9999-12-31T23:59:59-23:59",
}


async def test_generated_requests_cause_no_server_error(
    server_url, superadmin, attendant, bus, card, tmp_path
):
    await attendant.post_scan(bus, card)
    # Editing the caller's own account, like signing out, would turn every later response into 401.
    (tmp_path / "schemathesis.toml").write_text(f"""
        [[operations]]
        include-path = "/staff/{{id}}"
        parameters = {{ "path.id" = "{attendant.staff.id}" }}
    """)

    process = await asyncio.create_subprocess_exec(
        sys.executable,  # Poetry can give the script a relative shebang.
        Path(sys.executable).with_name("schemathesis"),
        "run",
        f"{server_url}/openapi.json",
        f"--header=Authorization: Bearer {superadmin.token}",
        "--checks=not_a_server_error",
        "--phases=fuzzing",
        "--exclude-path=/auth/sign-out",
        f"--max-examples={MAX_EXAMPLES}",
        "--seed=1",
        "--suppress-health-check=all",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
    assert (await superadmin.get("/me")).json()["role"] == "superadmin"


@pytest.fixture
def valid_requests(attendant, bus, student, card):
    """The query parameters of each GET, and the JSON body of each other request."""
    scan = build_scan(bus, card, clockOffsetMs=0, staffId=None)
    trip = {"busId": bus.id, "serviceDate": TODAY, "trip": "morning"}
    date_range = {"from": TODAY, "to": TODAY, "busId": bus.id}
    student_fields = {"rosterRef": "1", "fullName": "Ana", "busId": bus.id, "startDate": TODAY}
    staff_fields = {"email": "a@b.org", "displayName": "Al", "role": "admin", "password": PASSWORD}
    assignment = {
        "busId": bus.id,
        "staffId": attendant.staff.id,
        "startDate": TODAY,
        "endDate": TODAY,
    }
    return {
        "POST /auth/sign-in": {"email": "a@b.org", "password": PASSWORD, "clientId": "phone-1"},
        "POST /me/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /scans": scan,
        "POST /trip-completions": trip | {"id": uuid4(), "completedAt": scan["scannedAt"]},
        "GET /dashboard": {"date": TODAY, "trip": "morning", "busId": bus.id},
        "GET /history": date_range,
        "GET /history/export": date_range,
        "GET /students": {"q": "a", "limit": 1},
        "POST /students": student_fields,
        f"PATCH /students/{student.id}": student_fields | {"rosterRef": "2"},
        "GET /cards": {"uid": card.uid},
        "POST /cards": {"uid": "5A3C9E21", "label": "Blue 1"},
        "GET /buses/status": {"date": TODAY},
        "POST /buses": {"number": "3", "routeName": "Harbor"},
        f"PATCH /buses/{bus.id}": {"number": "4", "routeName": "Harbor"},
        "POST /staff": staff_fields,
        f"PATCH /staff/{attendant.staff.id}": {"email": "c@b.org", "displayName": "Cy"},
        "POST /assignments": assignment,
        "PATCH /settings": {"cooldownSeconds": 3},
    }


async def send_request(user, route, fields):
    """Encode by hand, because httpx refuses surrogates and infinity."""
    method, path = route.split()
    if method == "GET":
        return await user.get(f"{path}?{urlencode(fields, errors='surrogatepass')}")
    headers = {"Content-Type": "application/json"}
    return await user.request(
        method, path, content=json.dumps(fields, default=str), headers=headers
    )


@pytest.mark.parametrize("value", EXTREME_VALUES.values(), ids=EXTREME_VALUES)
async def test_extreme_value_in_any_field_causes_no_server_error(superadmin, valid_requests, value):
    failures = []
    for route, fields in valid_requests.items():
        for name in fields:
            response = await send_request(superadmin, route, fields | {name: value})
            if response.is_server_error:
                failures.append((route, name))

    assert failures == []


async def test_nul_in_an_uploaded_file_name_is_dropped(superadmin):
    content = (
        b'--x\r\nContent-Disposition: form-data; name="file"; filename="a\0.csv"\r\n\r\n'
        b"uid\n5A3C9E21\r\n--x--\r\n"
    )
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await superadmin.post("/cards/import", content=content, headers=headers)

    assert response.status_code == 200

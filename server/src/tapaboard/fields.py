"""Request field types whose every valid value can be stored in PostgreSQL."""

from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, StringConstraints

MIN_YEAR = 1969  # A phone whose clock was reset reports the Unix epoch in its local time.
MAX_YEAR = 2199
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_BYTES = 72  # bcrypt's limit.

# A pattern also makes Pydantic refuse lone surrogates, which UTF-8 cannot encode.
_WITHOUT_NUL_PATTERN = r"^[^\x00]*$"
_EMAIL_PATTERN = r"^[^@\s\x00]+@[^@\s\x00]+$"

DateT = TypeVar("DateT", bound=date)


def limit_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Constrain a string to trimmed text without NUL: `Annotated[str, limit_text(80)]`."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=_WITHOUT_NUL_PATTERN,
    )


def _validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def _validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


BoundedDate = Annotated[date, AfterValidator(_validate_year)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(_validate_year), AfterValidator(_convert_to_utc)
]
# An email is only a sign-in name, so a domain that cannot receive mail (school.local) is valid.
Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=_EMAIL_PATTERN),
]
NewPassword = Annotated[
    str,
    StringConstraints(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_BYTES, pattern=_WITHOUT_NUL_PATTERN
    ),
    AfterValidator(_validate_password_size),
]
# Looser than NewPassword, so that a mistyped password is reported as wrong, not as malformed.
SubmittedPassword = Annotated[str, StringConstraints(max_length=1000, pattern=_WITHOUT_NUL_PATTERN)]
# Identifies one installation of the app.
ClientId = Annotated[str, limit_text(100)]

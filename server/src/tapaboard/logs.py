"""The logging configuration. No log line may hold a token, a password or a student's name."""

import logging
import re
import traceback
from typing import Any

_QUERY_STRING = re.compile(r'\?[^\s"]+')


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, since both can quote request data.

    PostgreSQL, for one, copies the values of a failing row into its error message.
    """

    def format(self, record: logging.LogRecord) -> str:
        message = _QUERY_STRING.sub("", record.getMessage())
        line = f"{self.formatTime(record)} {record.levelname} {message}"
        error = record.exc_info[1] if record.exc_info else None
        return line if error is None else f"{line}\n{_format_exception(error)}"


def _format_exception(error: BaseException) -> str:
    cause = f"{_format_exception(error.__cause__)}\nwhich caused\n" if error.__cause__ else ""
    frames = "".join(traceback.format_tb(error.__traceback__))
    summary = f"{type(error).__module__}.{type(error).__qualname__}"
    if sqlstate := getattr(error, "sqlstate", None):
        summary += f" (SQLSTATE {sqlstate})"
    return f"{cause}Traceback (most recent call last):\n{frames}{summary}"


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"uvicorn": {"level": "INFO"}},
}

"""Errors that refuse a whole file."""

from collections.abc import Sequence
from http import HTTPStatus

from pydantic import Field

from tapaboard.error_codes import ErrorCode
from tapaboard.errors import ApiError, ErrorResponse


class ImportFileErrorResponse(ErrorResponse):
    columns: list[str] = Field(description="Set for column_missing and column_repeated.")
    row_number: int | None = Field(
        description="Set for quote_unbalanced and row_student_unidentified."
    )


class ImportFileError(ApiError):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        columns: Sequence[str] = (),
        row_number: int | None = None,
    ) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)
        self.body = ImportFileErrorResponse(
            code=code, message=message, columns=list(columns), row_number=row_number
        )

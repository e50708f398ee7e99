from typing import Annotated

from pydantic import Field

from tapaboard.schemas import ApiModel


class SchoolSettings(ApiModel):
    cooldown_seconds: Annotated[int, Field(ge=1, le=10, strict=True)]


class SetupStatus(ApiModel):
    """Counts of what is in use: inactive records, retired cards and past assignments are not."""

    bus_count: int
    student_count: int
    card_count: int
    linked_card_count: int
    attendant_count: int
    assignment_count: int

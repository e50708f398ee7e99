from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tapaboard.enums import Role
from tapaboard.fields import ClientId, NewPassword, SubmittedPassword, limit_text
from tapaboard.schemas import ApiModel, Bus


class SignInRequest(ApiModel):
    # Not an Email, so that a mistyped address is reported as wrong credentials.
    email: Annotated[str, limit_text(254)]
    password: SubmittedPassword
    client_id: ClientId | None = None


class PasswordChangeRequest(ApiModel):
    current_password: SubmittedPassword
    new_password: NewPassword


class ProfileAssignment(ApiModel):
    id: UUID
    bus_id: UUID
    bus: Bus
    start_date: date
    end_date: date | None


class Profile(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    bus: Bus | None = Field(description="Today's bus.")
    assignments: list[ProfileAssignment] = Field(
        description="Current and future ones, newest first. The first that covers a date applies."
    )
    cooldown_seconds: int
    server_time: datetime


class TokenResponse(ApiModel):
    token: str


class SignInResponse(TokenResponse):
    profile: Profile

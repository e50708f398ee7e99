from datetime import datetime
from typing import Annotated
from uuid import UUID

from tapaboard.enums import Role
from tapaboard.fields import Email, NewPassword, limit_text
from tapaboard.schemas import ApiModel, ItemList

DisplayName = Annotated[str, limit_text(100)]


class StaffMember(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    active: bool
    created_at: datetime


class StaffList(ItemList[StaffMember]):
    pass


class StaffCreate(ApiModel):
    email: Email
    display_name: DisplayName
    role: Role
    password: NewPassword
    active: bool = True


class StaffUpdate(ApiModel):
    email: Email | None = None
    display_name: DisplayName | None = None
    role: Role | None = None
    password: NewPassword | None = None
    active: bool | None = None

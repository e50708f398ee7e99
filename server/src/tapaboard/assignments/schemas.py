from datetime import date
from uuid import UUID

from tapaboard.fields import BoundedDate
from tapaboard.schemas import ApiModel, ItemList


class StaffAssignment(ApiModel):
    id: UUID
    bus_id: UUID
    bus_number: str
    staff_id: UUID
    staff_name: str
    start_date: date
    end_date: date | None


class StaffAssignmentList(ItemList[StaffAssignment]):
    pass


class AssignmentCreate(ApiModel):
    bus_id: UUID
    staff_id: UUID
    start_date: BoundedDate
    end_date: BoundedDate | None = None

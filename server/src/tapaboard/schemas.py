"""Base classes of the API schemas, and the schemas that every domain uses."""

from typing import Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """camelCase in JSON and snake_case in Python. Validates from ORM objects and rows too."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ItemList(ApiModel, Generic[ItemT]):
    """Subclass it, as in `class BusList(ItemList[Bus])`, to name the schema in OpenAPI."""

    items: list[ItemT]


class Bus(ApiModel):
    id: UUID
    number: str
    route_name: str
    active: bool

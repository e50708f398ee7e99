from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from tapaboard.fields import limit_text
from tapaboard.schemas import ApiModel, Bus, ItemList

MAX_LABEL_LENGTH = 100

# Long enough for ten bytes with prefixes and separators.
UidText = Annotated[str, limit_text(80)]


class CardStatus(StrEnum):
    UNLINKED = auto()
    LINKED = auto()
    RETIRED = auto()


class Card(ApiModel):
    """The student fields and `linkedAt` are null unless the card is linked."""

    id: UUID
    uid: str
    label: str | None
    status: CardStatus
    student_id: UUID | None
    student_name: str | None
    linked_at: datetime | None


class CardList(ItemList[Card]):
    pass


class CardCreate(ApiModel):
    uid: UidText
    label: Annotated[str, limit_text(MAX_LABEL_LENGTH, min_length=0)] | None = None


class CardLinkCreate(ApiModel):
    student_id: UUID
    retire_current_card: bool = False


class CachedStudent(ApiModel):
    id: UUID
    roster_ref: str
    full_name: str
    bus_id: UUID
    card_uid: str | None


class CardsCache(ApiModel):
    """Everything that a phone needs to resolve a card offline."""

    students: list[CachedStudent]
    retired_uids: list[str]
    buses: list[Bus]

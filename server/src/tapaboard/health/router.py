from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tapaboard.dependencies import SessionDep
from tapaboard.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Answer 503 while the database is unavailable."""
    await session.execute(select(1))
    return Health(status="ok")

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Header, Path, Request, Response

from tapaboard.auth.dependencies import CallerDep, SuperadminDep, require_admin
from tapaboard.cards import service
from tapaboard.cards.schemas import Card, CardCreate, CardLinkCreate, CardList, CardsCache, UidText
from tapaboard.dependencies import PublisherDep, ResourcesDep, SessionDep

router = APIRouter(tags=["cards"])


@router.get(
    "/cards-cache",
    response_model=CardsCache,
    responses={304: {"description": "The ETag in If-None-Match is current"}},
)
async def get_cards_cache(
    request: Request,
    caller: CallerDep,
    resources: ResourcesDep,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """The cache is empty for an attendant who has no current or future assignment."""
    snapshot = await resources.card_cache_loader.load_snapshot(caller)
    # The tag is weak because it stands for both the compressed and the plain body.
    headers = {"ETag": f'W/"{snapshot.digest}"'}
    if snapshot.digest in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    content = snapshot.content
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        content = snapshot.gzip_content
        headers["Content-Encoding"] = "gzip"
    return Response(content, media_type="application/json", headers=headers)


@router.get("/cards", dependencies=[Depends(require_admin)])
async def find_cards(uid: UidText, session: SessionDep) -> CardList:
    """`items` holds the card with this UID, or is empty if it is not registered."""
    card = await service.find_card_by_uid(session, uid=uid)
    return CardList(items=[card] if card else [])


@router.post("/cards", status_code=HTTPStatus.CREATED)
async def register_card(
    body: CardCreate,
    caller: SuperadminDep,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> Card:
    card = await service.register_card(session, body=body, staff_id=caller.id)
    await session.commit()
    background_tasks.add_task(publisher.emit_card_changed)
    return card


@router.post("/cards/{id}/link", dependencies=[Depends(require_admin)])
async def link_card(
    card_id: Annotated[UUID, Path(alias="id")],
    body: CardLinkCreate,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> Card:
    """With `retireCurrentCard`, this replaces the student's lost card in one transaction."""
    card = await service.link_card(session, card_id=card_id, body=body)
    await session.commit()
    background_tasks.add_task(publisher.emit_card_changed)
    return card


@router.post("/cards/{id}/unlink", dependencies=[Depends(require_admin)])
async def unlink_card(
    card_id: Annotated[UUID, Path(alias="id")],
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> Card:
    card = await service.unlink_card(session, card_id=card_id)
    await session.commit()
    background_tasks.add_task(publisher.emit_card_changed)
    return card


@router.post("/cards/{id}/retire", dependencies=[Depends(require_admin)])
async def retire_card(
    card_id: Annotated[UUID, Path(alias="id")],
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> Card:
    card = await service.retire_card(session, card_id=card_id)
    await session.commit()
    background_tasks.add_task(publisher.emit_card_changed)
    return card

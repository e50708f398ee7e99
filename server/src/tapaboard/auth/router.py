from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request

from tapaboard.auth import service
from tapaboard.auth.dependencies import CallerDep
from tapaboard.auth.profile import load_profile
from tapaboard.auth.schemas import (
    PasswordChangeRequest,
    Profile,
    SignInRequest,
    SignInResponse,
    TokenResponse,
)
from tapaboard.auth.sessions import delete_session, extend_session
from tapaboard.dependencies import ClockDep, PublisherDep, ResourcesDep, SessionDep

router = APIRouter(tags=["auth"])


async def get_client_address(request: Request) -> str:
    """uvicorn takes it from X-Forwarded-For when the peer is a trusted proxy."""
    return request.client.host if request.client else "unknown"


ClientAddressDep = Annotated[str, Depends(get_client_address)]


@router.post("/auth/sign-in")
async def sign_in(
    body: SignInRequest, resources: ResourcesDep, client_address: ClientAddressDep
) -> SignInResponse:
    return await service.sign_in(resources, request=body, client_address=client_address)


@router.post("/auth/refresh")
async def refresh_token(
    caller: CallerDep, session: SessionDep, resources: ResourcesDep
) -> TokenResponse:
    """Extend the session to 30 days from now. The previous token lasts until its own expiry."""
    staff_session = await extend_session(session, session_id=caller.session_id)
    await session.commit()
    return TokenResponse(token=resources.token_codec.encode_token(staff_session))


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(
    caller: CallerDep,
    session: SessionDep,
    publisher: PublisherDep,
    background_tasks: BackgroundTasks,
) -> None:
    await delete_session(session, session_id=caller.session_id)
    await session.commit()
    background_tasks.add_task(publisher.reauthorize_sockets, caller.id)


@router.get("/me")
async def get_profile(caller: CallerDep, session: SessionDep, clock: ClockDep) -> Profile:
    return await load_profile(session, staff_id=caller.id, today=clock.get_today())


@router.post("/me/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: PasswordChangeRequest,
    caller: CallerDep,
    resources: ResourcesDep,
    client_address: ClientAddressDep,
    background_tasks: BackgroundTasks,
) -> None:
    await service.change_password(
        resources, caller=caller, request=body, client_address=client_address
    )
    background_tasks.add_task(resources.publisher.reauthorize_sockets, caller.id)

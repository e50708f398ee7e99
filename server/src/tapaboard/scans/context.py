"""The one dependency of the queue endpoints."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection

from tapaboard.auth.dependencies import CredentialsDep, read_session_id
from tapaboard.auth.sessions import Caller, authenticate_session
from tapaboard.clock import SchoolClock
from tapaboard.dependencies import get_resources
from tapaboard.realtime.publisher import Publisher


@dataclass(frozen=True)
class UploadContext:
    caller: Caller
    connection: AsyncConnection
    clock: SchoolClock
    publisher: Publisher
    background_tasks: BackgroundTasks


async def open_upload_context(
    request: Request, credentials: CredentialsDep, background_tasks: BackgroundTasks
) -> AsyncIterator[UploadContext]:
    """Authenticate on an autocommit connection, and keep it for the rest of the request.

    Separate dependencies, each with its own pool checkout, slow POST /scans measurably.
    """
    resources = await get_resources(request)
    session_id = read_session_id(credentials, resources.token_codec)
    async with resources.database.open_autocommit_connection() as connection:
        caller = await authenticate_session(connection, session_id=session_id)
        yield UploadContext(
            caller, connection, resources.clock, resources.publisher, background_tasks
        )


UploadContextDep = Annotated[UploadContext, Depends(open_upload_context, scope="function")]

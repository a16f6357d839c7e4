"""The gym socket. The client sends `{"token": ...}` first, and only receives afterwards."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from functools import partial

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from roundbook.auth.authentication import authenticate_token
from roundbook.database import Database, DatabaseDependency
from roundbook.errors import ApiError
from roundbook.gyms.hub import EventHub, Subscription, run_event_hub
from roundbook.gyms.models import Membership
from roundbook.gyms.queries import require_membership
from roundbook.schema import ApiModel
from roundbook.settings import Settings, SettingsDependency

TOKEN_TIMEOUT_SECONDS = 10
# A refused socket closes with this plus the HTTP status: 4401 or 4403.
CLOSE_CODE_BASE = 4000

router = APIRouter(lifespan=run_event_hub)


class TokenMessage(ApiModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise ApiError(401, "unauthorized", "The first message must hold a token.") from error


def authorize_member(database: Database, settings: Settings, token: str) -> Membership:
    claims = authenticate_token(database, settings, token)
    with database() as session:
        return require_membership(session, claims.user_id)


async def send_events(
    websocket: WebSocket, subscription: Subscription, authorize: Callable[[], Membership]
) -> None:
    while True:
        event = await subscription.events.get()
        if event.reauthorize_user_id == subscription.user_id:
            membership = await run_in_threadpool(authorize)
            if membership.gym_id != subscription.gym_id:
                raise ApiError(403, "not_a_member", "The user has moved to another gym.")
        if event.topics:
            message = event.build_message(subscription.user_id)
            await websocket.send_text(message.model_dump_json(by_alias=True))


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_member(websocket: WebSocket, authorize: Callable[[], Membership]) -> None:
    membership = await run_in_threadpool(authorize)
    hub: EventHub = websocket.app.state.gym_event_hub
    with hub.subscribe(membership.gym_id, membership.user_id) as subscription:
        tasks = [
            asyncio.create_task(send_events(websocket, subscription, authorize)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


@router.websocket("/socket")
async def stream_gym_events(
    websocket: WebSocket, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            await serve_member(websocket, partial(authorize_member, database, settings, token))
        except ApiError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status_code, error.body.code)
        except (OperationalError, PoolTimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable")

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from evenday.auth.dependencies import authenticate_token
from evenday.auth.models import UserSession
from evenday.core.database import open_session
from evenday.core.errors import ApiError
from evenday.core.schemas import ApiModel, Text
from evenday.live.hub import Subscription, hub

AUTHENTICATION_TIMEOUT_SECONDS = 10
SESSION_ENDED_CLOSE_CODE = 4401


class AuthenticationMessage(ApiModel):
    token: Text


@asynccontextmanager
async def run_listener(_app: FastAPI) -> AsyncIterator[None]:
    listener = asyncio.create_task(hub.listen_forever())
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener


# Public, because the token is in the first message: a query string would reach proxy logs.
public_router = APIRouter(lifespan=run_listener)


async def load_session(token: str) -> UserSession:
    async with open_session() as database:
        return await authenticate_token(database, token)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message. A binary message counts as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def answer_pings(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)
        await websocket.send_json({"type": "pong"})


async def send_updates(websocket: WebSocket, subscription: Subscription, token: str) -> None:
    while True:
        await subscription.has_updates.wait()
        subscription.has_updates.clear()
        if subscription.needs_authentication:
            subscription.needs_authentication = False
            await load_session(token)
        while subscription.changed_topics:
            topic = subscription.changed_topics.pop()
            await websocket.send_json({"type": "changed", "topic": topic})


async def serve_client(websocket: WebSocket) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = AuthenticationMessage.model_validate_json(await receive_text(websocket)).token
    session = await load_session(token)
    with hub.subscribe(session.user_id, session.id) as subscription:
        # The session may have been revoked between the lookup and the subscription.
        subscription.require_authentication()
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(answer_pings(websocket)),
            asyncio.create_task(send_updates(websocket, subscription, token)),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()


@public_router.websocket("/live")
async def stream_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_client(websocket)
        except ApiError as error:
            await websocket.close(SESSION_ENDED_CLOSE_CODE, error.body.code)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "Expected a {token} message")
        except (OperationalError, PoolTimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable")

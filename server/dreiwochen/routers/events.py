"""The /events socket: it forwards the user's events and takes chat messages."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError
from starlette.concurrency import run_in_threadpool

from dreiwochen.accounts.sessions import authenticate_token
from dreiwochen.chat.messages import find_message, send_message
from dreiwochen.chat.schemas import ChatMessage, NewMessage
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ApplicationError, UnauthorizedError
from dreiwochen.core.events import Event, EventBus
from dreiwochen.core.identity import Identity
from dreiwochen.routers.dependencies import AppContext
from dreiwochen.routers.errors import DATABASE_OUTAGES, describe_error, describe_validation_errors
from dreiwochen.routers.frames import (
    AuthenticationFrame,
    MessageFrame,
    MessageRejectedFrame,
    MessageSendFrame,
    ServerFrame,
    SignalFrame,
)

AUTHENTICATION_TIMEOUT_SECONDS = 5
CLOSE_UNAUTHORIZED = 4401
CLOSE_TRY_AGAIN_LATER = 1013

router = APIRouter()


class FrameId(BaseModel):
    id: UUID


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    close_code = None
    try:
        await _serve_connection(websocket, context)
    except* WebSocketDisconnect:
        pass
    except* UnauthorizedError:
        close_code = CLOSE_UNAUTHORIZED
    except* (TimeoutError, *DATABASE_OUTAGES):
        # Not 4401, which signs the app out: a slow network must not end a session.
        close_code = CLOSE_TRY_AGAIN_LATER
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def _serve_connection(websocket: WebSocket, context: Context) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = _parse_token(await _receive_frame(websocket))
    user = await run_in_threadpool(authenticate_token, context, token)
    if user.role == "admin":
        raise UnauthorizedError("role must be employee or lawyer, got admin")

    connection = EventConnection(websocket, context, user, token)
    event_bus: EventBus = websocket.app.state.event_bus
    with event_bus.subscribe(user.user_id) as events:
        await connection.send_frame(SignalFrame(event="ready"))
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(connection.forward_events(events))
            tasks.create_task(connection.receive_messages())


class EventConnection:
    def __init__(self, websocket: WebSocket, context: Context, user: Identity, token: str) -> None:
        self._websocket = websocket
        self._context = context
        self._user = user
        self._token = token

    async def send_frame(self, frame: BaseModel) -> None:
        await self._websocket.send_text(frame.model_dump_json(by_alias=True))

    async def forward_events(self, events: asyncio.Queue[Event]) -> None:
        while True:
            event = await events.get()
            if event["event"] in ("session:ended", "resync"):
                # Raises if the ended session is this one, also when that event was missed.
                await run_in_threadpool(authenticate_token, self._context, self._token)
            if event["event"] == "message:new":
                if message := await run_in_threadpool(self._load_message, event):
                    await self.send_frame(MessageFrame(event="message:new", message=message))
            elif event["event"] != "session:ended":
                await self.send_frame(ServerFrame.model_validate(event))

    async def receive_messages(self) -> None:
        while True:
            text = await _receive_frame(self._websocket)
            await self.send_frame(await run_in_threadpool(self._store_message, text))

    def _load_message(self, event: Event) -> ChatMessage | None:
        """Read the message as the recipient, so that row-level security decides whether it is sent."""
        with self._context.database.open_session(self._user) as session:
            message = find_message(session, UUID(event["caseId"]), UUID(event["messageId"]))
            return ChatMessage.from_object(message) if message else None

    def _store_message(self, text: str | bytes) -> MessageFrame | MessageRejectedFrame:
        try:
            new_message = NewMessage(
                **MessageSendFrame.model_validate_json(text).model_dump(exclude={"event"})
            )
            with self._context.database.open_session(self._user) as session:
                message = send_message(session, self._context, self._user, new_message)
                return MessageFrame(event="message:ack", message=ChatMessage.from_object(message))
        except ValidationError as error:
            description = describe_validation_errors(error.errors())
        except ApplicationError as error:
            description = describe_error(error)
        return MessageRejectedFrame(event="message:rejected", id=_parse_frame_id(text), error=description)


async def _receive_frame(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


def _parse_token(text: str | bytes) -> str:
    try:
        return AuthenticationFrame.model_validate_json(text).token
    except ValidationError as error:
        raise UnauthorizedError("the first frame must hold a token") from error


def _parse_frame_id(text: str | bytes) -> UUID | None:
    try:
        return FrameId.model_validate_json(text).id
    except ValidationError:
        return None

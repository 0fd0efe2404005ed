"""The JSON frames of the /events socket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from dreiwochen.chat.schemas import ChatMessage, NewMessage
from dreiwochen.core.identity import PartyRole
from dreiwochen.core.schemas import ApiModel
from dreiwochen.routers.errors import ErrorResponse


class AuthenticationFrame(ApiModel):
    """The client's first frame. URLs get logged, so the token is not in the URL."""

    token: str


class MessageSendFrame(NewMessage):
    event: Literal["message:send"]


class SignalFrame(ApiModel):
    """After `ready` and `resync` the client refetches what it shows, since events may have been missed."""

    event: Literal["ready", "resync", "pool:changed", "account:updated"]


class CaseFrame(ApiModel):
    event: Literal["case:updated", "case:accepted", "case:deleted"]
    case_id: UUID


class MessageFrame(ApiModel):
    """`message:ack` answers the sender's `message:send`; `message:new` goes to both parties."""

    event: Literal["message:ack", "message:new"]
    message: ChatMessage


class MessageRejectedFrame(ApiModel):
    event: Literal["message:rejected"]
    # None if the frame had no valid id.
    id: UUID | None
    error: ErrorResponse


class MessageReadFrame(ApiModel):
    event: Literal["message:read"]
    case_id: UUID
    reader_id: UUID
    reader_role: PartyRole
    sequence: int


class ClientFrame(RootModel[AuthenticationFrame | MessageSendFrame]):
    pass


class ServerFrame(
    RootModel[
        Annotated[
            SignalFrame | CaseFrame | MessageFrame | MessageRejectedFrame | MessageReadFrame,
            Field(discriminator="event"),
        ]
    ]
):
    pass

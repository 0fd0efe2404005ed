from datetime import datetime
from uuid import UUID

from pydantic import Field

from dreiwochen.chat.models import MessageKind
from dreiwochen.core.identity import PartyRole
from dreiwochen.core.schemas import ApiModel, MultilineText
from dreiwochen.documents.schemas import AttachmentInfo

MAX_BODY_LENGTH = 4000
MAX_SEQUENCE = 2**31 - 1


class NewMessage(ApiModel):
    id: UUID
    case_id: UUID
    kind: MessageKind = "text"
    # For a document request, the name of the document.
    body: MultilineText = Field(default="", max_length=MAX_BODY_LENGTH)
    attachment_id: UUID | None = None
    # The document request that the attachment answers.
    answered_request_id: UUID | None = None


class ChatMessage(ApiModel):
    id: UUID
    case_id: UUID
    # Counts from 1 in each case, without gaps.
    sequence: int
    sender_id: UUID | None
    sender_role: PartyRole
    sender_name: str | None
    kind: MessageKind
    body: str
    attachment: AttachmentInfo | None
    answered_request_id: UUID | None
    sent_at: datetime


class MessagePage(ApiModel):
    # In ascending sequence.
    items: list[ChatMessage]
    # Whether more messages lie in the direction that was asked for.
    has_more: bool
    # The last message that the other party has read.
    counterpart_read_sequence: int

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field

from dreiwochen.chat import messages, read_markers
from dreiwochen.chat.schemas import MAX_SEQUENCE, ChatMessage, MessagePage
from dreiwochen.core.schemas import ApiModel
from dreiwochen.routers.dependencies import AppContext, CurrentParty, PageLimit

router = APIRouter(prefix="/cases/{case_id}", tags=["chat"])

SequenceBound = Annotated[int | None, Query(ge=0, le=MAX_SEQUENCE)]


class ReadPosition(ApiModel):
    sequence: int = Field(ge=0)


@router.get("/messages")
def list_messages(
    case_id: UUID,
    reader: CurrentParty,
    context: AppContext,
    after: SequenceBound = None,
    before: SequenceBound = None,
    limit: PageLimit = 50,
) -> MessagePage:
    """Without `after`, returns the newest messages. Sending goes through the socket."""
    with context.database.open_session(reader) as session:
        return messages.list_messages(session, case_id, after, before, limit)


@router.put("/read-marker", status_code=204)
def mark_messages_read(case_id: UUID, body: ReadPosition, reader: CurrentParty, context: AppContext) -> None:
    with context.database.open_session(reader) as session:
        read_markers.mark_messages_read(session, case_id, body.sequence)


@router.get("/document-requests")
def list_open_document_requests(
    case_id: UUID, reader: CurrentParty, context: AppContext
) -> list[ChatMessage]:
    with context.database.open_session(reader) as session:
        requests = messages.list_open_document_requests(session, case_id)
        return [ChatMessage.from_object(request) for request in requests]

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, func, insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, aliased

from dreiwochen.cases.access import require_case, translate_lost_case_errors
from dreiwochen.chat.models import Message
from dreiwochen.chat.read_markers import get_counterpart_read_sequence
from dreiwochen.chat.schemas import MAX_SEQUENCE, ChatMessage, MessagePage, NewMessage
from dreiwochen.core.context import Context
from dreiwochen.core.database import acquire_transaction_lock
from dreiwochen.core.errors import ConflictError, InvalidFieldError, LimitReachedError
from dreiwochen.core.identity import Identity
from dreiwochen.documents.attachments import get_attachment

RATE_LIMIT_WINDOW = timedelta(minutes=1)

SELECT_CASE_MESSAGES = select(Message).where(Message.case_id == bindparam("case_id"))
SELECT_MESSAGE_RANGE = SELECT_CASE_MESSAGES.where(
    Message.sequence > bindparam("after_sequence"), Message.sequence < bindparam("before_sequence")
).limit(bindparam("row_limit"))
SELECT_FIRST_MESSAGES = SELECT_MESSAGE_RANGE.order_by(Message.sequence)
SELECT_LAST_MESSAGES = SELECT_MESSAGE_RANGE.order_by(Message.sequence.desc())

Answer = aliased(Message)
SELECT_OPEN_DOCUMENT_REQUESTS = SELECT_CASE_MESSAGES.where(
    Message.kind == "document_request",
    ~exists().where(Answer.case_id == Message.case_id, Answer.answered_request_id == Message.id),
).order_by(Message.sequence)


class MessageLimitError(LimitReachedError):
    code = "too_many_messages"


class ChatClosedError(ConflictError):
    code = "chat_closed"


def find_message(session: Session, case_id: UUID, message_id: UUID) -> Message | None:
    return session.get(Message, (case_id, message_id))


def send_message(session: Session, context: Context, sender: Identity, new_message: NewMessage) -> Message:
    """Store the message. Sending the same id again returns the stored message."""
    acquire_transaction_lock(session, f"messages of {sender.user_id}")
    if stored_message := find_message(session, new_message.case_id, new_message.id):
        return stored_message
    require_case(session, new_message.case_id)
    _validate_message(session, sender, new_message)
    _enforce_rate_limit(session, context, sender)
    try:
        with translate_lost_case_errors(new_message.case_id):
            session.execute(insert(Message).values(new_message.model_dump()))
    except IntegrityError as error:
        raise ChatClosedError("messages can be sent only while a firm holds the case") from error
    return session.get_one(Message, (new_message.case_id, new_message.id))


def list_messages(
    session: Session, case_id: UUID, after_sequence: int | None, before_sequence: int | None, limit: int
) -> MessagePage:
    """Return the first messages after after_sequence or, without it, the last before before_sequence."""
    require_case(session, case_id)
    messages = session.scalars(
        SELECT_LAST_MESSAGES if after_sequence is None else SELECT_FIRST_MESSAGES,
        {
            "case_id": case_id,
            "after_sequence": after_sequence or 0,
            "before_sequence": MAX_SEQUENCE if before_sequence is None else before_sequence,
            "row_limit": limit + 1,
        },
    ).all()
    page_messages = sorted(messages[:limit], key=lambda message: message.sequence)
    return MessagePage(
        items=[ChatMessage.from_object(message) for message in page_messages],
        has_more=len(messages) > limit,
        counterpart_read_sequence=get_counterpart_read_sequence(session, case_id),
    )


def list_open_document_requests(session: Session, case_id: UUID) -> Sequence[Message]:
    require_case(session, case_id)
    return session.scalars(SELECT_OPEN_DOCUMENT_REQUESTS, {"case_id": case_id}).all()


def _validate_message(session: Session, sender: Identity, message: NewMessage) -> None:
    if message.attachment_id:
        get_attachment(session, message.case_id, message.attachment_id)
    elif not message.body:
        raise InvalidFieldError("body", "required", "a message needs a body or an attachment")
    if message.kind == "document_request" and (sender.role != "lawyer" or not message.body):
        raise InvalidFieldError("kind", "invalid", "a document request needs a lawyer and a body")
    if message.answered_request_id:
        request = find_message(session, message.case_id, message.answered_request_id)
        if request is None or request.kind != "document_request" or not message.attachment_id:
            raise InvalidFieldError(
                "answeredRequestId", "invalid", "an answer needs a document request and an attachment"
            )


def _enforce_rate_limit(session: Session, context: Context, sender: Identity) -> None:
    recent_count = session.execute(
        select(func.count()).where(
            Message.sender_id == sender.user_id, Message.sent_at > context.clock() - RATE_LIMIT_WINDOW
        )
    ).scalar_one()
    limit = context.settings.messages_per_minute
    if recent_count >= limit:
        raise MessageLimitError(f"message count must be at most {limit} a minute")

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import FetchedValue, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dreiwochen.core.database import Base
from dreiwochen.core.identity import PartyRole
from dreiwochen.documents.models import Attachment

MessageKind = Literal["text", "document_request"]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("case_id", "sequence"),
        ForeignKeyConstraint(
            ["case_id", "attachment_id"], ["attachments.case_id", "attachments.id"], ondelete="CASCADE"
        ),
        Index("ix_messages_sender", "sender_id", "sent_at"),
    )

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    sender_role: Mapped[PartyRole]
    sender_name: Mapped[str | None]
    kind: Mapped[MessageKind]
    body: Mapped[str]
    attachment_id: Mapped[UUID | None]
    answered_request_id: Mapped[UUID | None]
    sent_at: Mapped[datetime]

    attachment: Mapped[Attachment | None] = relationship(lazy="joined", viewonly=True)


class ReadMarker(Base):
    """The last sequence number that a user has read in a case."""

    __tablename__ = "read_markers"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"),
        primary_key=True,
        index=True,
        server_default=FetchedValue(),
    )
    user_role: Mapped[PartyRole]
    sequence: Mapped[int]

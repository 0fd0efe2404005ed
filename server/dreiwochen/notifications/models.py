from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Date, DateTime, ForeignKey, Index, Text, UniqueConstraint, Uuid, column, table, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base

ReminderKind = Literal["self_filing_urged", "deadline_near", "deadline_imminent"]
NotificationKind = Literal[
    "analysis_finished",
    "case_pooled",
    "case_accepted",
    "case_corrected",
    "case_closed",
    "client_left",
    "case_deleted",
    "messages_unread",
    "lawyer_joined",
    "lawyer_verified",
    "region_uncovered",
    "report_received",
    ReminderKind,
]


class Notification(Base):
    """A mail in the queue. Triggers create these rows."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("subject_id", "kind", "recipient_id"),
        Index("ix_notifications_pending", "available_at", postgresql_where=text("sent_at IS NULL")),
        Index("ix_notifications_purge", "sent_at", postgresql_where=text("kind <> 'messages_unread'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[NotificationKind]
    # The case, deletion notice, report or lawyer that the kind is about.
    subject_id: Mapped[UUID]
    # For messages_unread, the last message that the recipient has to read.
    message_sequence: Mapped[int | None]
    # Shared by all attempts at one mail. A row that a later event reuses gets a new one.
    delivery_id: Mapped[UUID]
    attempt_count: Mapped[int]
    refusal_count: Mapped[int]
    available_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]


class CaseReminder(Base):
    """Records that a reminder was queued, and for which deadline."""

    __tablename__ = "case_reminders"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[ReminderKind] = mapped_column(primary_key=True)
    deadline_date: Mapped[date]


case_states = table(
    "case_states",
    column("id", Uuid),
    column("status", Text),
    column("region", Text),
    column("excluded_firm_ids", ARRAY(Uuid)),
    column("handed_over_at", DateTime(timezone=True)),
    column("deadline_date", Date),
    column("claim_filed_date", Date),
)

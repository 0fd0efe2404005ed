from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import FetchedValue, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base
from dreiwochen.core.identity import UserRole
from dreiwochen.core.locale import Locale

ConsentKind = Literal["terms", "disclaimer", "handover", "special_protection"]
CodePurpose = Literal["sign_in", "email_change"]
UsageKind = Literal["case", "analysis", "report"]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_operators", "id", postgresql_where=text("role = 'admin'")),
        Index("ix_users_purge", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    # None once the account is deleted, which frees the address.
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[UserRole]
    display_name: Mapped[str | None]
    postcode: Mapped[str | None]
    locale: Mapped[Locale]
    has_email_notifications: Mapped[bool] = mapped_column(server_default=FetchedValue())
    created_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())
    deleted_at: Mapped[datetime | None]


class Consent(Base):
    __tablename__ = "consents"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ConsentKind]
    case_id: Mapped[UUID | None]
    accepted_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())


class DailyUsage(Base):
    __tablename__ = "daily_usage"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[UsageKind] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True, server_default=FetchedValue())
    use_count: Mapped[int]


class LoginSession(Base):
    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(server_default=FetchedValue(), index=True)


class EmailCode(Base):
    __tablename__ = "email_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
    invite_id: Mapped[UUID | None]
    # The only user who may redeem an email_change code.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class CodeRequest(Base):
    __tablename__ = "code_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    email_digest: Mapped[str] = mapped_column(index=True)
    client_digest: Mapped[str] = mapped_column(index=True)
    requested_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())

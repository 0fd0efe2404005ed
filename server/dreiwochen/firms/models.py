from datetime import datetime
from uuid import UUID

from sqlalchemy import FetchedValue, ForeignKey, Index, Text, Uuid, column, table
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base


class Firm(Base):
    __tablename__ = "firms"
    __table_args__ = (Index("ix_firms_region_prefixes", "region_prefixes", postgresql_using="gin"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    name: Mapped[str]
    region_prefixes: Mapped[list[str]]
    is_verified: Mapped[bool] = mapped_column(server_default=FetchedValue())
    revoked_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())


class LawyerProfile(Base):
    __tablename__ = "lawyer_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id"), index=True)
    is_bar_admission_verified: Mapped[bool] = mapped_column(server_default=FetchedValue())
    is_specialist_title_verified: Mapped[bool] = mapped_column(server_default=FetchedValue())
    revoked_at: Mapped[datetime | None]


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    code_digest: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())


verified_lawyers = table(
    "verified_lawyers",
    column("user_id", Uuid),
    column("firm_id", Uuid),
    column("region_prefixes", ARRAY(Text)),
)

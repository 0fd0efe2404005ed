from dataclasses import dataclass
from typing import Literal
from uuid import UUID

UserRole = Literal["employee", "lawyer", "admin"]
PartyRole = Literal["employee", "lawyer"]


@dataclass(frozen=True)
class Identity:
    """A signed-in user."""

    user_id: UUID
    role: UserRole
    session_id: UUID

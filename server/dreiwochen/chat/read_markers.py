from uuid import UUID

from sqlalchemy import BindParameter, ScalarSelect, SQLColumnExpression, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dreiwochen.cases.access import get_case, translate_lost_case_errors
from dreiwochen.chat.models import Message, ReadMarker
from dreiwochen.core.identity import UserRole

SELECT_COUNTERPART_READ_SEQUENCE = select(func.max(ReadMarker.sequence)).where(
    ReadMarker.case_id == bindparam("case_id"), ReadMarker.user_role != func.get_user_role()
)


def mark_messages_read(session: Session, case_id: UUID, sequence: int) -> None:
    """Move the caller's marker forward; it never moves back or past the last message."""
    read_sequence = min(sequence, get_case(session, case_id).last_sequence)
    with translate_lost_case_errors(case_id):
        session.execute(
            insert(ReadMarker)
            .values(case_id=case_id, sequence=read_sequence)
            .on_conflict_do_update(
                index_elements=[ReadMarker.case_id, ReadMarker.user_id],
                set_={"sequence": read_sequence},
                where=ReadMarker.sequence < read_sequence,
            )
        )


def get_counterpart_read_sequence(session: Session, case_id: UUID) -> int:
    return session.scalar(SELECT_COUNTERPART_READ_SEQUENCE, {"case_id": case_id}) or 0


def select_unread_count(
    reader_role: UserRole | BindParameter[UserRole], case_id: SQLColumnExpression[UUID]
) -> ScalarSelect[int]:
    """Build a subquery that counts the other party's messages after the reader's own marker."""
    read_sequence = (
        select(ReadMarker.sequence)
        .where(ReadMarker.case_id == case_id, ReadMarker.user_id == func.get_user_id())
        .correlate_except(ReadMarker)
        .scalar_subquery()
    )
    return (
        select(func.count())
        .select_from(Message)
        .where(
            Message.case_id == case_id,
            Message.sequence > func.coalesce(read_sequence, 0),
            Message.sender_role != reader_role,
        )
        .correlate_except(Message)
        .scalar_subquery()
    )

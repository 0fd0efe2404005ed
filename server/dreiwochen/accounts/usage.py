from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dreiwochen.accounts.models import DailyUsage, UsageKind
from dreiwochen.core.errors import LimitReachedError


class DailyLimitError(LimitReachedError):
    code = "daily_limit_reached"


def record_usage(session: Session, kind: UsageKind, daily_limit: int) -> None:
    """Count one use on the current Berlin day. Deleting a case does not return its uses."""
    use_count = session.execute(
        insert(DailyUsage)
        .values(user_id=func.get_user_id(), kind=kind, use_count=1)
        .on_conflict_do_update(
            index_elements=[DailyUsage.user_id, DailyUsage.kind, DailyUsage.day],
            set_={"use_count": DailyUsage.use_count + 1},
        )
        .returning(DailyUsage.use_count)
    ).scalar_one()
    if use_count > daily_limit:
        raise DailyLimitError(f"{kind} count must be at most {daily_limit} a day")

from sqlalchemy import delete, func, insert, select

from dreiwochen.admin.models import PoolCountDelta
from dreiwochen.core.context import Context
from dreiwochen.core.database import acquire_transaction_lock


def compact_pool_count_deltas(context: Context) -> None:
    """Replace each key's rows with their sum, which leaves pool_counts unchanged."""
    removed = delete(PoolCountDelta).returning(PoolCountDelta).cte()
    keys = (removed.c.region, removed.c.deadline_date, removed.c.is_claim_filed)
    case_count = func.sum(removed.c.case_count).label("case_count")
    sums = select(*keys, case_count).group_by(*keys).having(case_count != 0)
    with context.database.open_service_session("app_maintenance") as session:
        # Two workers that delete the same rows could deadlock.
        acquire_transaction_lock(session, PoolCountDelta.__tablename__)
        session.execute(insert(PoolCountDelta).from_select(sums.selected_columns.keys(), sums))

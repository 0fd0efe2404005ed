"""Lets the console's overview and lawyer list read indexes in place of all cases and users."""

from alembic import op

revision = "0012"
down_revision = "0011"

INDEXES = """
CREATE INDEX ix_cases_pool_counts ON cases (region, deadline_date, claim_filed_date)
    WHERE status = 'handed_over';
CREATE INDEX ix_users_lawyers ON users (created_at, id) WHERE role = 'lawyer';
"""

# Groups in the order of the index, and calls get_today() once.
POOL_COUNTS = """
CREATE OR REPLACE VIEW pool_counts WITH (security_barrier) AS
    SELECT region, deadline_date - (SELECT get_today()) AS days_left,
        claim_filed_date IS NOT NULL AS is_claim_filed, count(*) AS case_count
    FROM cases WHERE status = 'handed_over' GROUP BY region, deadline_date, claim_filed_date;
"""


def upgrade() -> None:
    op.execute(INDEXES)
    op.execute(POOL_COUNTS)

"""Keeps the time of the pool and of a region's firm count nearly independent of the table sizes."""

from alembic import op

revision = "0011"
down_revision = "0010"

# pool_cases is a security barrier, so a page's LIMIT applies only after all of a firm's regions were read.
POOL_INDEX = """
DROP INDEX ix_cases_pool;
CREATE INDEX ix_cases_pool ON cases (region, deadline_date, id) INCLUDE (excluded_firm_ids, pool_summary)
    WHERE status = 'handed_over';
"""

# PL/pgSQL keeps its plan between calls, and the subquery looks up only the lawyers of the region's firms.
FIRM_COUNT = """
CREATE OR REPLACE FUNCTION count_region_firms(region text, excluded_firm_ids uuid[]) RETURNS integer
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT count(*) FROM firms
        WHERE region_prefixes @> ARRAY[region] AND id <> ALL (excluded_firm_ids)
            AND EXISTS (SELECT FROM verified_lawyers WHERE firm_id = firms.id));
END $$;
"""


def upgrade() -> None:
    op.execute(POOL_INDEX)
    op.execute(FIRM_COUNT)

"""Keeps a running count of the pool, so that the console's overview reads no case."""

from alembic import op

revision = "0014"
down_revision = "0013"

# A change appends +1 or -1. Updating one row for each key would make handovers wait for each other.
DELTAS = """
CREATE TABLE pool_count_deltas (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    region text NOT NULL,
    deadline_date date NOT NULL,
    is_claim_filed boolean NOT NULL,
    case_count integer NOT NULL
);
ALTER TABLE pool_count_deltas ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON pool_count_deltas TO app_maintenance;
CREATE POLICY pool_count_deltas_maintenance ON pool_count_deltas TO app_maintenance USING (true);

CREATE FUNCTION record_pool_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF OLD.status = 'handed_over' THEN
        INSERT INTO pool_count_deltas (region, deadline_date, is_claim_filed, case_count)
        VALUES (OLD.region, OLD.deadline_date, OLD.claim_filed_date IS NOT NULL, -1);
    END IF;
    IF NEW.status = 'handed_over' THEN
        INSERT INTO pool_count_deltas (region, deadline_date, is_claim_filed, case_count)
        VALUES (NEW.region, NEW.deadline_date, NEW.claim_filed_date IS NOT NULL, 1);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER record_pool_change
    AFTER INSERT OR DELETE OR UPDATE OF status, client_postcode, deadline_date, claim_filed_date ON cases
    FOR EACH ROW EXECUTE FUNCTION record_pool_change();

INSERT INTO pool_count_deltas (region, deadline_date, is_claim_filed, case_count)
SELECT region, deadline_date, claim_filed_date IS NOT NULL, count(*)
FROM cases WHERE status = 'handed_over' GROUP BY 1, 2, 3;
"""

POOL_COUNTS = """
CREATE OR REPLACE VIEW pool_counts WITH (security_barrier) AS
    SELECT region, deadline_date - (SELECT get_today()) AS days_left, is_claim_filed,
        sum(case_count) AS case_count
    FROM pool_count_deltas GROUP BY region, deadline_date, is_claim_filed HAVING sum(case_count) > 0;
DROP INDEX ix_cases_pool_counts;
"""


def upgrade() -> None:
    op.execute(DELTAS)
    op.execute(POOL_COUNTS)

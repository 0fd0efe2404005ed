"""Stores what the console filters, searches and counts by, so that its pages join only the rows they show."""

from alembic import op

revision = "0015"
down_revision = "0014"

# console_entries is a copy of the view. PostgreSQL lowers search_text, as it does the search words.
ENTRIES = """
CREATE FUNCTION format_sort_key(instant timestamptz) RETURNS text LANGUAGE sql STABLE
    RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYYMMDDHH24MISSUS');

CREATE VIEW computed_console_entries (list_name, id, firm_id, status, sort_key, search_text) AS
    SELECT 'firms', id, id,
        CASE WHEN revoked_at IS NOT NULL THEN 'revoked' WHEN is_verified THEN 'verified' ELSE 'pending' END,
        lower(name), lower(concat_ws(' ', name, array_to_string(region_prefixes, ' ')))
    FROM firms
    UNION ALL
    SELECT 'lawyers', user_id, firm_id,
        CASE WHEN is_revoked THEN 'revoked' WHEN has_all_verifications THEN 'verified' ELSE 'pending' END,
        format_sort_key(created_at), lower(concat_ws(' ', email, display_name, firm_name))
    FROM lawyer_details JOIN users ON users.id = user_id
    UNION ALL
    SELECT 'reports', id, firm_id, CASE WHEN resolved_at IS NULL THEN 'open' ELSE 'resolved' END,
        format_sort_key(created_at), lower(concat_ws(' ', text, reference, firm_name, reporter_email))
    FROM operator_reports;

CREATE TABLE console_entries (
    list_name text,
    id uuid,
    firm_id uuid NOT NULL,
    status text NOT NULL,
    sort_key text NOT NULL,
    search_text text NOT NULL,
    PRIMARY KEY (list_name, id)
);
CREATE INDEX ix_console_entries_firm_id ON console_entries (firm_id);
CREATE INDEX ix_console_entries_order ON console_entries (list_name, sort_key, id);
CREATE INDEX ix_console_entries_status ON console_entries (list_name, status, sort_key, id);
ALTER TABLE console_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON console_entries TO app_operator;
CREATE POLICY console_entries_operator ON console_entries FOR SELECT TO app_operator USING (true);
REVOKE SELECT ON lawyer_details FROM app_operator;

CREATE FUNCTION rebuild_console_entries(firm_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM console_entries WHERE firm_id = ANY (firm_ids);
    INSERT INTO console_entries SELECT * FROM computed_console_entries WHERE firm_id = ANY (firm_ids);
END $$;
"""

FIRM_COUNTS = """
CREATE TABLE region_firm_counts (region text PRIMARY KEY, firm_count integer NOT NULL);
ALTER TABLE region_firm_counts ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON region_firm_counts TO app_operator;
CREATE POLICY region_firm_counts_operator ON region_firm_counts FOR SELECT TO app_operator USING (true);

CREATE FUNCTION rebuild_region_firm_counts() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM region_firm_counts;
    INSERT INTO region_firm_counts
    SELECT unnest(region_prefixes), count(*) FROM firms
    WHERE id IN (SELECT firm_id FROM verified_lawyers) GROUP BY 1;
END $$;
"""

# The lock lets each rebuild see what the one before it committed. The triggers are deferred and the two
# tables have no foreign key, so the lock's holder waits for no row and cannot deadlock.
TRIGGERS = """
CREATE FUNCTION update_console_tables() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtextextended('console_tables', 0));
    IF TG_TABLE_NAME = 'users' THEN
        PERFORM rebuild_console_entries(ARRAY(
            SELECT firm_id FROM lawyer_profiles WHERE user_id = NEW.id
            UNION SELECT firm_id FROM reports WHERE reporter_id = NEW.id));
    ELSIF TG_TABLE_NAME = 'firms' THEN
        PERFORM rebuild_console_entries(ARRAY[OLD.id, NEW.id]);
    ELSE
        PERFORM rebuild_console_entries(ARRAY[OLD.firm_id, NEW.firm_id]);
    END IF;
    IF TG_TABLE_NAME IN ('firms', 'lawyer_profiles') THEN
        PERFORM rebuild_region_firm_counts();
    END IF;
    RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER update_console_tables AFTER UPDATE OF email, display_name ON users
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_console_tables();
CREATE CONSTRAINT TRIGGER update_console_tables AFTER INSERT OR UPDATE OR DELETE ON firms
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_console_tables();
CREATE CONSTRAINT TRIGGER update_console_tables AFTER INSERT OR UPDATE OR DELETE ON lawyer_profiles
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_console_tables();
CREATE CONSTRAINT TRIGGER update_console_tables AFTER INSERT OR UPDATE OR DELETE ON reports
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_console_tables();
"""

INDEXES = """
DROP INDEX ix_firms_name, ix_users_lawyers, ix_reports_created_at;
CREATE INDEX ix_reports_firm_id ON reports (firm_id);
"""

EXISTING_ROWS = """
SELECT rebuild_console_entries(ARRAY(SELECT id FROM firms));
SELECT rebuild_region_firm_counts();
"""


def upgrade() -> None:
    for statements in (ENTRIES, FIRM_COUNTS, TRIGGERS, INDEXES, EXISTING_ROWS):
        op.execute(statements)

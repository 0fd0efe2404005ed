"""Reports about a chat, and what the operator's console may count."""

from alembic import op

revision = "0007"
down_revision = "0006"

# A report outlives its case, so that neither party loses or escapes it by a deletion of the case.
REPORTS = """
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    firm_id uuid NOT NULL REFERENCES firms ON DELETE CASCADE,
    reference text NOT NULL,
    text text NOT NULL CHECK (length(text) <= 2000),
    created_at timestamptz NOT NULL DEFAULT get_now(),
    resolved_at timestamptz
);
CREATE INDEX ix_reports_reporter_id ON reports (reporter_id);
CREATE INDEX ix_reports_client_id ON reports (client_id);
ALTER TABLE reports ENABLE ROW LEVEL SECURITY;
GRANT SELECT (id, reporter_id, reference, text, created_at) ON reports TO app_employee, app_lawyer;
CREATE POLICY reports_reporter ON reports FOR SELECT TO app_employee, app_lawyer
    USING (reporter_id = (SELECT get_user_id()));
GRANT SELECT (id, resolved_at), UPDATE (resolved_at) ON reports TO app_operator;
CREATE POLICY reports_operator ON reports TO app_operator USING (true);

-- Returns false if the caller is no party to an accepted or closed case.
CREATE FUNCTION create_report(report_id uuid, target_case_id uuid, report_text text) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO reports (id, reporter_id, client_id, firm_id, reference, text)
    SELECT report_id, get_user_id(), owner_id, accepted_firm_id, format_case_reference(id), report_text
    FROM cases
    WHERE id = target_case_id AND accepted_firm_id IS NOT NULL
        AND (owner_id = get_user_id() OR accepted_firm_id = get_firm_id())
    ON CONFLICT (id) DO NOTHING;
    IF NOT FOUND THEN
        RETURN false;
    END IF;
    PERFORM queue_notifications(list_operator_ids(), 'report_received', report_id);
    RETURN true;
END $$;
GRANT EXECUTE ON FUNCTION create_report TO app_employee, app_lawyer;

CREATE TRIGGER delete_notifications AFTER DELETE ON reports
    FOR EACH ROW EXECUTE FUNCTION delete_notifications();

-- A lawyer's report is about the client, so it goes with the client's account too.
CREATE FUNCTION delete_reports() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM reports WHERE OLD.id IN (reporter_id, client_id);
    RETURN NULL;
END $$;
CREATE TRIGGER delete_reports AFTER UPDATE OF deleted_at ON users
    FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION delete_reports();
"""

# These views run with the owner's rights, so their columns are all that the operator can learn.
OPERATOR_VIEWS = """
CREATE VIEW operator_reports WITH (security_barrier) AS
    SELECT report.id, report.reference, report.text, report.created_at, report.resolved_at, report.firm_id,
        firm.name AS firm_name, reporter.role AS reporter_role, reporter.email AS reporter_email
    FROM reports report
    JOIN users reporter ON reporter.id = report.reporter_id
    JOIN firms firm ON firm.id = report.firm_id;

CREATE VIEW pool_counts WITH (security_barrier) AS
    SELECT region, deadline_date - get_today() AS days_left, claim_filed_date IS NOT NULL AS is_claim_filed,
        count(*) AS case_count
    FROM cases WHERE status = 'handed_over' GROUP BY 1, 2, 3;

CREATE VIEW firm_case_counts WITH (security_barrier) AS
    SELECT accepted_firm_id AS firm_id, count(*) AS open_case_count
    FROM cases WHERE status = 'accepted' GROUP BY 1;

GRANT SELECT ON operator_reports, pool_counts, firm_case_counts TO app_operator;
"""


def upgrade() -> None:
    for statements in (REPORTS, OPERATOR_VIEWS):
        op.execute(statements)

"""Lets the console's lists read one page from an index, and count without joins that they do not need."""

from alembic import op

revision = "0013"
down_revision = "0012"

INDEXES = """
CREATE INDEX ix_firms_name ON firms (lower(name), id);
CREATE INDEX ix_reports_created_at ON reports (created_at, id);
"""

# The outer joins below always find their row. Unlike an inner join, a count can skip them.

# verified_lawyers keeps its rows. The console reads a lawyer's status without joining it.
LAWYER_DETAILS = """
CREATE VIEW lawyer_details AS
    SELECT profile.user_id, profile.firm_id, firm.name AS firm_name, firm.region_prefixes,
        profile.is_bar_admission_verified, profile.is_specialist_title_verified, profile.revoked_at,
        firm.is_verified AND profile.is_bar_admission_verified AND profile.is_specialist_title_verified
            AS has_all_verifications,
        firm.revoked_at IS NOT NULL OR profile.revoked_at IS NOT NULL AS is_revoked
    FROM lawyer_profiles profile LEFT JOIN firms firm ON firm.id = profile.firm_id;
GRANT SELECT ON lawyer_details TO app_operator;

CREATE OR REPLACE VIEW verified_lawyers AS
    SELECT user_id, firm_id, region_prefixes FROM lawyer_details
    WHERE has_all_verifications AND NOT is_revoked;
"""

# The view hides no row, so it needs no security barrier, which would keep a page's LIMIT outside.
OPERATOR_REPORTS = """
CREATE OR REPLACE VIEW operator_reports WITH (security_barrier = false) AS
    SELECT report.id, report.reference, report.text, report.created_at, report.resolved_at, report.firm_id,
        firm.name AS firm_name, reporter.role AS reporter_role, reporter.email AS reporter_email
    FROM reports report
    LEFT JOIN users reporter ON reporter.id = report.reporter_id
    LEFT JOIN firms firm ON firm.id = report.firm_id;
"""


def upgrade() -> None:
    for statements in (INDEXES, LAWYER_DETAILS, OPERATOR_REPORTS):
        op.execute(statements)

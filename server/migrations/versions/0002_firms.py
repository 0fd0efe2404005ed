"""Law firms, their lawyers and invites."""

from alembic import op

revision = "0002"
down_revision = "0001"

TABLES = """
CREATE TABLE firms (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    region_prefixes text[] NOT NULL,
    is_verified boolean NOT NULL DEFAULT false,
    revoked_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT get_now()
);
CREATE INDEX ix_firms_region_prefixes ON firms USING gin (region_prefixes);

CREATE TABLE lawyer_profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    firm_id uuid NOT NULL REFERENCES firms,
    is_bar_admission_verified boolean NOT NULL DEFAULT false,
    is_specialist_title_verified boolean NOT NULL DEFAULT false,
    revoked_at timestamptz
);
CREATE INDEX ix_lawyer_profiles_firm_id ON lawyer_profiles (firm_id);

CREATE TABLE invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    firm_id uuid NOT NULL REFERENCES firms ON DELETE CASCADE,
    code_digest text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    used_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT get_now()
);
"""

VERIFICATION = """
-- The one definition of who may act as a lawyer.
CREATE VIEW verified_lawyers AS
    SELECT profile.user_id, firm.id AS firm_id, firm.region_prefixes
    FROM lawyer_profiles profile JOIN firms firm ON firm.id = profile.firm_id
    WHERE firm.is_verified AND firm.revoked_at IS NULL AND profile.revoked_at IS NULL
        AND profile.is_bar_admission_verified AND profile.is_specialist_title_verified;
GRANT SELECT ON verified_lawyers TO app_operator, app_maintenance;

-- The caller's firm, or NULL while the caller is no verified lawyer.
CREATE FUNCTION get_firm_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT firm_id FROM verified_lawyers WHERE user_id = get_user_id());
END $$;
GRANT EXECUTE ON FUNCTION get_firm_id TO app_lawyer;

CREATE FUNCTION count_region_firms(region text, excluded_firm_ids uuid[]) RETURNS integer
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT count(DISTINCT firm_id) FROM verified_lawyers
    WHERE region_prefixes @> ARRAY[region] AND firm_id <> ALL (excluded_firm_ids);
$$;
GRANT EXECUTE ON FUNCTION count_region_firms TO app_employee, app_lawyer, app_operator, app_maintenance;
"""

POLICIES = """
ALTER TABLE firms ENABLE ROW LEVEL SECURITY;
ALTER TABLE lawyer_profiles ENABLE ROW LEVEL SECURITY;
ALTER TABLE invites ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE ON firms TO app_operator;
GRANT SELECT, UPDATE (is_bar_admission_verified, is_specialist_title_verified, revoked_at) ON lawyer_profiles
    TO app_operator;
GRANT SELECT, INSERT, DELETE ON invites TO app_operator;
GRANT SELECT, UPDATE (used_at) ON invites TO app_auth;
GRANT SELECT, DELETE ON invites TO app_maintenance;
GRANT INSERT (user_id, firm_id) ON lawyer_profiles TO app_auth;
GRANT SELECT ON firms, lawyer_profiles TO app_lawyer;

CREATE POLICY firms_operator ON firms TO app_operator USING (true);
CREATE POLICY firms_member ON firms FOR SELECT TO app_lawyer
    USING (id = (SELECT firm_id FROM lawyer_profiles WHERE user_id = get_user_id()));
CREATE POLICY lawyer_profiles_service ON lawyer_profiles TO app_operator, app_auth USING (true);
CREATE POLICY lawyer_profiles_self ON lawyer_profiles FOR SELECT TO app_lawyer
    USING (user_id = (SELECT get_user_id()));
CREATE POLICY invites_service ON invites TO app_operator, app_auth, app_maintenance USING (true);
"""


def upgrade() -> None:
    for statements in (TABLES, VERIFICATION, POLICIES):
        op.execute(statements)

"""Database roles, accounts, sessions and sign-in codes."""

from alembic import op

revision = "0001"
down_revision = None

# Roles are shared by all databases of a cluster, so another migration may create them at the same time.
ROLES = """
DO $$
DECLARE role_name text;
BEGIN
    FOREACH role_name IN ARRAY ARRAY[
        'app_none', 'app_auth', 'app_employee', 'app_lawyer', 'app_operator', 'app_worker', 'app_maintenance'
    ] LOOP
        BEGIN
            IF to_regrole(role_name) IS NULL THEN
                EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END;
        BEGIN
            EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
        EXCEPTION WHEN unique_violation OR insufficient_privilege THEN
            IF NOT pg_has_role(role_name, 'MEMBER') THEN
                RAISE EXCEPTION 'an administrator must run: GRANT % TO %', role_name, current_user;
            END IF;
        END;
    END LOOP;
    EXECUTE format('REVOKE ALL ON DATABASE %I FROM PUBLIC', current_database());
END $$;

ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
"""

# The application sets app.user_id and app.now at the start of each transaction.
CONTEXT = """
CREATE FUNCTION get_user_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('app.user_id', true), '')::uuid;

CREATE FUNCTION get_now() RETURNS timestamptz LANGUAGE sql STABLE
    RETURN coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

CREATE FUNCTION get_today() RETURNS date LANGUAGE sql STABLE
    RETURN (get_now() AT TIME ZONE 'Europe/Berlin')::date;

GRANT EXECUTE ON FUNCTION get_user_id, get_now, get_today TO PUBLIC;

-- Delivered on commit to the recipient's sockets in every API process. An event holds ids only.
CREATE FUNCTION publish_event(recipient_id uuid, event jsonb) RETURNS void LANGUAGE sql AS $$
    SELECT pg_notify('events', (event || jsonb_build_object('recipientId', recipient_id))::text);
$$;
"""

USERS = """
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE,
    role text NOT NULL CHECK (role IN ('employee', 'lawyer', 'admin')),
    display_name text,
    postcode text,
    locale text NOT NULL CHECK (locale IN ('de', 'en')),
    has_email_notifications boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT get_now(),
    deleted_at timestamptz,
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (email) ON users TO app_auth;
CREATE POLICY users_auth ON users TO app_auth USING (true);
GRANT SELECT, UPDATE (display_name, postcode, locale, has_email_notifications) ON users
    TO app_employee, app_lawyer, app_operator;
CREATE POLICY users_self ON users TO app_employee, app_lawyer, app_operator
    USING (id = (SELECT get_user_id()));
CREATE POLICY users_operator ON users FOR SELECT TO app_operator USING (role = 'lawyer');
GRANT SELECT, DELETE ON users TO app_maintenance;
CREATE POLICY users_maintenance_select ON users FOR SELECT TO app_maintenance USING (true);
CREATE POLICY users_maintenance_delete ON users FOR DELETE TO app_maintenance USING (deleted_at IS NOT NULL);

-- case_id has no foreign key: the proof of a consent outlives its case, until the account is purged.
CREATE TABLE consents (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('terms', 'disclaimer', 'handover', 'special_protection')),
    case_id uuid,
    accepted_at timestamptz NOT NULL DEFAULT get_now()
);
CREATE INDEX ix_consents_user_id ON consents (user_id);
ALTER TABLE consents ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON consents TO app_employee, app_lawyer, app_operator;
CREATE POLICY consents_self ON consents TO app_employee, app_lawyer, app_operator
    USING (user_id = (SELECT get_user_id()));

CREATE TABLE daily_usage (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('case', 'analysis', 'report')),
    day date NOT NULL DEFAULT get_today(),
    use_count integer NOT NULL,
    PRIMARY KEY (user_id, kind, day)
);
ALTER TABLE daily_usage ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON daily_usage TO app_employee, app_lawyer;
CREATE POLICY daily_usage_self ON daily_usage TO app_employee, app_lawyer
    USING (user_id = (SELECT get_user_id()));
GRANT SELECT, DELETE ON daily_usage TO app_maintenance;
CREATE POLICY daily_usage_maintenance ON daily_usage TO app_maintenance USING (true);
"""

SIGN_IN = """
CREATE TABLE login_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT get_now()
);
CREATE INDEX ix_login_sessions_user_id ON login_sessions (user_id);

CREATE FUNCTION publish_session_end() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM publish_event(OLD.user_id, jsonb_build_object('event', 'session:ended', 'sessionId', OLD.id));
    RETURN NULL;
END $$;
CREATE TRIGGER publish_session_end AFTER DELETE ON login_sessions
    FOR EACH ROW EXECUTE FUNCTION publish_session_end();

-- Addresses, codes and client addresses are stored as keyed digests.
CREATE TABLE email_codes (
    email_digest text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('sign_in', 'email_change')),
    code_digest text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    invite_id uuid,
    PRIMARY KEY (email_digest, purpose)
);

CREATE TABLE code_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email_digest text NOT NULL,
    client_digest text NOT NULL,
    requested_at timestamptz NOT NULL DEFAULT get_now()
);
CREATE INDEX ix_code_requests_email_digest ON code_requests (email_digest);
CREATE INDEX ix_code_requests_client_digest ON code_requests (client_digest);

ALTER TABLE login_sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE email_codes ENABLE ROW LEVEL SECURITY;
ALTER TABLE code_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON login_sessions, email_codes, code_requests TO app_auth;
GRANT SELECT, DELETE ON login_sessions, email_codes, code_requests TO app_maintenance;
CREATE POLICY login_sessions_service ON login_sessions TO app_auth, app_maintenance USING (true);
CREATE POLICY email_codes_service ON email_codes TO app_auth, app_maintenance USING (true);
CREATE POLICY code_requests_service ON code_requests TO app_auth, app_maintenance USING (true);
"""


def upgrade() -> None:
    for statements in (ROLES, CONTEXT, USERS, SIGN_IN):
        op.execute(statements)

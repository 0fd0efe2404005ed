"""Changing the e-mail address, deleting an account, and the purge."""

from alembic import op

revision = "0008"
down_revision = "0007"

EMAIL_CHANGE = """
ALTER TABLE email_codes ADD COLUMN user_id uuid REFERENCES users ON DELETE CASCADE;
CREATE INDEX ix_email_codes_user_id ON email_codes (user_id);
"""

# Each transaction of a user holds the account's lock shared, and the deletion takes it exclusively.
# So a deletion waits for the user's requests in progress, and later ones see that it happened.
ACCOUNT_LOCK = """
CREATE FUNCTION get_account_lock_key(target_user_id uuid) RETURNS bigint LANGUAGE sql IMMUTABLE
    RETURN hashtextextended('account ' || target_user_id::text, 0);

-- Returns false if the account is deleted. Runs after the transaction has taken the user's role.
CREATE FUNCTION share_account_lock(target_user_id uuid) RETURNS boolean LANGUAGE plpgsql STRICT AS $$
BEGIN
    PERFORM pg_advisory_xact_lock_shared(get_account_lock_key(target_user_id));
    RETURN NOT EXISTS (SELECT FROM users WHERE id = target_user_id AND deleted_at IS NOT NULL);
END $$;
GRANT EXECUTE ON FUNCTION get_account_lock_key, share_account_lock TO PUBLIC;
"""

ACCOUNT_DELETION = """
-- Returns false, and changes nothing, for the last verified lawyer of a firm with open cases.
CREATE FUNCTION remove_lawyer(lawyer_id uuid) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE lawyer_firm_id uuid;
BEGIN
    SELECT firm_id INTO lawyer_firm_id FROM lawyer_profiles WHERE user_id = lawyer_id FOR UPDATE;
    -- Serialises colleagues who leave at the same time, and waits for an acceptance in progress.
    PERFORM FROM firms WHERE id = lawyer_firm_id FOR NO KEY UPDATE;
    IF list_firm_lawyer_ids(lawyer_firm_id) = ARRAY[lawyer_id]
        AND EXISTS (SELECT FROM cases WHERE accepted_firm_id = lawyer_firm_id AND status = 'accepted') THEN
        RETURN false;
    END IF;
    DELETE FROM lawyer_profiles WHERE user_id = lawyer_id;
    UPDATE cases SET accepted_by_user_id = NULL, accepted_by_name = NULL
    WHERE accepted_by_user_id = lawyer_id;
    UPDATE attachments SET uploader_id = NULL, uploader_name = NULL WHERE uploader_id = lawyer_id;
    UPDATE messages SET sender_id = NULL, sender_name = NULL WHERE sender_id = lawyer_id;
    DELETE FROM read_markers WHERE user_id = lawyer_id;
    RETURN true;
END $$;

-- Returns the ids of the deleted cases, or NULL if remove_lawyer refuses.
CREATE FUNCTION delete_account(target_user_id uuid) RETURNS uuid[]
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE case_ids uuid[];
BEGIN
    PERFORM pg_advisory_xact_lock(get_account_lock_key(target_user_id));
    IF (SELECT role FROM users WHERE id = target_user_id) = 'lawyer' THEN
        IF NOT remove_lawyer(target_user_id) THEN
            RETURN NULL;
        END IF;
    END IF;
    WITH deleted_cases AS (DELETE FROM cases WHERE owner_id = target_user_id RETURNING id)
    SELECT ARRAY(SELECT id FROM deleted_cases) INTO case_ids;
    DELETE FROM email_codes WHERE user_id = target_user_id;
    DELETE FROM login_sessions WHERE user_id = target_user_id;
    UPDATE users SET email = NULL, display_name = NULL, postcode = NULL, deleted_at = get_now()
    WHERE id = target_user_id AND deleted_at IS NULL;
    RETURN case_ids;
END $$;
GRANT EXECUTE ON FUNCTION delete_account TO app_auth;
"""

PURGE = """
GRANT SELECT (deleted_at), DELETE ON deleted_case_notices TO app_maintenance;
CREATE POLICY deleted_case_notices_purge ON deleted_case_notices FOR DELETE TO app_maintenance USING (true);

-- The columns from which file names are derived.
GRANT SELECT (case_id, id, upload_id, pdf_page_index) ON pages TO app_maintenance;
GRANT SELECT (case_id, id) ON attachments TO app_maintenance;
CREATE POLICY pages_maintenance ON pages FOR SELECT TO app_maintenance USING (true);
CREATE POLICY attachments_maintenance ON attachments FOR SELECT TO app_maintenance USING (true);

-- Waits for uploads to the case and holds off new ones. Returns whether the case exists.
CREATE FUNCTION lock_case_files(target_case_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM cases WHERE id = target_case_id FOR UPDATE;
    RETURN FOUND;
END $$;
GRANT EXECUTE ON FUNCTION lock_case_files TO app_maintenance;

-- Each row has a marker file in the storage directory that belongs to this database.
CREATE TABLE storage_bindings (id uuid PRIMARY KEY);
ALTER TABLE storage_bindings ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON storage_bindings TO app_maintenance;
CREATE POLICY storage_bindings_maintenance ON storage_bindings TO app_maintenance USING (true);
"""


def upgrade() -> None:
    for statements in (EMAIL_CHANGE, ACCOUNT_LOCK, ACCOUNT_DELETION, PURGE):
        op.execute(statements)

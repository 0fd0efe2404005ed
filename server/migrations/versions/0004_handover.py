"""The pool, the firm's case list, and the transitions from handover to closing."""

from alembic import op

revision = "0004"
down_revision = "0003"

# These views run with the owner's rights, so their columns are all that a lawyer can learn from them.
VIEWS = """
CREATE VIEW pool_cases WITH (security_barrier) AS
    SELECT id, region, deadline_date, pool_summary FROM cases
    WHERE status = 'handed_over'
        AND region = ANY ((SELECT region_prefixes FROM firms WHERE id = (SELECT get_firm_id()))::text[])
        AND (SELECT get_firm_id()) <> ALL (excluded_firm_ids);

CREATE VIEW firm_cases WITH (security_barrier) AS
    SELECT id, status, client_name, coalesce(employer_name, letter_employer_name) AS employer_name,
        deadline_date, claim_filed_date, accepted_at, accepted_by_user_id, accepted_by_name,
        conflict_cleared_at, closed_at, outcome
    FROM cases WHERE accepted_firm_id = (SELECT get_firm_id());

GRANT SELECT ON pool_cases, firm_cases TO app_lawyer;
"""

OWNER_TRANSITIONS = """
CREATE FUNCTION hand_over_case(target_case_id uuid, name text, postcode text, phone text, note text)
RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE cases SET status = 'handed_over', status_before_handover = status, handed_over_at = get_now(),
        client_name = name, client_postcode = postcode, client_phone = phone, handover_note = note
    WHERE id = target_case_id AND owner_id = get_user_id() AND status IN ('analysed', 'analysis_failed');
    RETURN FOUND;
END $$;

CREATE FUNCTION withdraw_handover(target_case_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE cases SET status = status_before_handover, handed_over_at = NULL,
        client_name = NULL, client_postcode = NULL, client_phone = NULL, handover_note = NULL
    WHERE id = target_case_id AND owner_id = get_user_id() AND status = 'handed_over';
    RETURN FOUND;
END $$;

CREATE FUNCTION leave_firm(target_case_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE cases SET status = 'closed', outcome = 'no_mandate', closed_at = get_now()
    WHERE id = target_case_id AND owner_id = get_user_id() AND status = 'accepted';
    RETURN FOUND;
END $$;

-- Copies answers, pages and analysis, but no chat, into a case that earlier firms cannot see.
-- Returns the new case's id, or NULL if the case did not end without a mandate.
CREATE FUNCTION create_successor_case(source_case_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE new_case_id uuid := gen_random_uuid();
BEGIN
    INSERT INTO cases (id, status, excluded_firm_ids, employer_name, received_date, employment_start,
        employer_size, works_council, signer_is_principal, monthly_gross, age, special_protections,
        has_legal_insurance, fact_corrections, completed_steps, deadline_date, claim_filed_date,
        letter_employer_name, pool_summary)
    SELECT new_case_id, status_before_handover, excluded_firm_ids || accepted_firm_id, employer_name,
        received_date, employment_start, employer_size, works_council, signer_is_principal, monthly_gross,
        age, special_protections, has_legal_insurance, fact_corrections, completed_steps, deadline_date,
        claim_filed_date, letter_employer_name, pool_summary
    FROM cases
    WHERE id = source_case_id AND owner_id = get_user_id() AND outcome = 'no_mandate'
        AND successor_case_id IS NULL
    FOR UPDATE;
    IF NOT FOUND THEN
        RETURN NULL;
    END IF;
    INSERT INTO pages (case_id, id, upload_id, position, pdf_page_index, upload_page_count, width, height,
        size_bytes, created_at)
    SELECT new_case_id, id, upload_id, position, pdf_page_index, upload_page_count, width, height,
        size_bytes, created_at
    FROM pages WHERE case_id = source_case_id;
    INSERT INTO analyses (case_id, page_ids, reading, assessment, engine_version, completed_at)
    SELECT new_case_id, page_ids, reading, assessment, engine_version, completed_at
    FROM analyses WHERE case_id = source_case_id;
    UPDATE cases SET successor_case_id = new_case_id WHERE id = source_case_id;
    RETURN new_case_id;
END $$;

GRANT EXECUTE ON FUNCTION hand_over_case, withdraw_handover, leave_firm, create_successor_case
    TO app_employee;
"""

FIRM_TRANSITIONS = """
CREATE FUNCTION accept_case(target_case_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- Waits for a revocation in progress, which would otherwise miss this case.
    PERFORM FROM firms WHERE id = get_firm_id() FOR SHARE;
    UPDATE cases SET status = 'accepted', accepted_at = get_now(), accepted_firm_id = get_firm_id(),
        accepted_by_user_id = get_user_id(),
        accepted_by_name = (SELECT display_name FROM users WHERE id = get_user_id())
    WHERE id = target_case_id AND status = 'handed_over'
        AND EXISTS (SELECT FROM pool_cases WHERE pool_cases.id = target_case_id);
    RETURN FOUND;
END $$;

CREATE FUNCTION clear_conflict(target_case_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE cases SET conflict_cleared_at = coalesce(conflict_cleared_at, get_now())
    WHERE id = target_case_id AND accepted_firm_id = get_firm_id() AND status = 'accepted';
    RETURN FOUND;
END $$;

CREATE FUNCTION close_case(target_case_id uuid, new_outcome text) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE cases SET status = 'closed', outcome = new_outcome, closed_at = get_now()
    WHERE id = target_case_id AND accepted_firm_id = get_firm_id() AND status = 'accepted'
        AND (conflict_cleared_at IS NOT NULL OR new_outcome = 'no_mandate');
    RETURN FOUND;
END $$;

GRANT EXECUTE ON FUNCTION accept_case, clear_conflict, close_case TO app_lawyer;

-- The firm records the filing while it holds the case; at other times the owner does.
CREATE FUNCTION record_claim_filing(target_case_id uuid, filed_date date) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE cases SET claim_filed_date = filed_date
    WHERE id = target_case_id AND CASE WHEN status = 'accepted'
        THEN accepted_firm_id = get_firm_id() AND conflict_cleared_at IS NOT NULL
        ELSE owner_id = get_user_id() END;
    RETURN FOUND;
END $$;
GRANT EXECUTE ON FUNCTION record_claim_filing TO app_employee, app_lawyer;
"""

REVOCATION = """
-- A firm without a verified lawyer cannot act, so its clients are set free to hand over again.
CREATE FUNCTION apply_verification_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE changed_firm_id uuid;
BEGIN
    IF TG_TABLE_NAME = 'firms' THEN
        changed_firm_id := OLD.id;
    ELSE
        changed_firm_id := OLD.firm_id;
    END IF;
    PERFORM FROM firms WHERE id = changed_firm_id FOR NO KEY UPDATE;
    UPDATE cases SET status = 'closed', outcome = 'no_mandate', closed_at = get_now()
    WHERE accepted_firm_id = changed_firm_id AND status = 'accepted'
        AND NOT EXISTS (SELECT FROM verified_lawyers WHERE firm_id = changed_firm_id);
    PERFORM publish_event(user_id, jsonb_build_object('event', 'account:updated'))
    FROM lawyer_profiles WHERE firm_id = changed_firm_id;
    RETURN NULL;
END $$;
CREATE TRIGGER apply_verification_change AFTER UPDATE ON firms
    FOR EACH ROW EXECUTE FUNCTION apply_verification_change();
CREATE TRIGGER apply_verification_change AFTER UPDATE OR DELETE ON lawyer_profiles
    FOR EACH ROW EXECUTE FUNCTION apply_verification_change();
"""

DELETION_NOTICES = """
-- All that a firm keeps of a case that its client deleted.
CREATE TABLE deleted_case_notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    firm_id uuid NOT NULL REFERENCES firms ON DELETE CASCADE,
    reference text NOT NULL,
    accepted_at timestamptz NOT NULL,
    deadline_date date NOT NULL,
    deleted_at timestamptz NOT NULL DEFAULT get_now()
);
CREATE INDEX ix_deleted_case_notices_firm ON deleted_case_notices (firm_id, deleted_at, id);
ALTER TABLE deleted_case_notices ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON deleted_case_notices TO app_lawyer;
CREATE POLICY deleted_case_notices_firm ON deleted_case_notices FOR SELECT TO app_lawyer
    USING (firm_id = (SELECT get_firm_id()));

CREATE FUNCTION format_case_reference(case_id uuid) RETURNS text LANGUAGE sql IMMUTABLE
    RETURN upper(left(case_id::text, 8));
GRANT EXECUTE ON FUNCTION format_case_reference TO PUBLIC;

CREATE FUNCTION create_deletion_notice() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO deleted_case_notices (firm_id, reference, accepted_at, deadline_date)
    VALUES (OLD.accepted_firm_id, format_case_reference(OLD.id), OLD.accepted_at, OLD.deadline_date);
    RETURN NULL;
END $$;
CREATE TRIGGER create_deletion_notice AFTER DELETE ON cases
    FOR EACH ROW WHEN (OLD.accepted_firm_id IS NOT NULL) EXECUTE FUNCTION create_deletion_notice();
"""


def upgrade() -> None:
    for statements in (VIEWS, OWNER_TRANSITIONS, FIRM_TRANSITIONS, REVOCATION, DELETION_NOTICES):
        op.execute(statements)

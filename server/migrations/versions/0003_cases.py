"""Cases, their pages, analyses and the analysis queue."""

from alembic import op

revision = "0003"
down_revision = "0002"

# No role may write `status`: every transition is a function that states its precondition.
CASES = """
CREATE TABLE cases (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL DEFAULT get_user_id() REFERENCES users ON DELETE CASCADE,
    status text NOT NULL DEFAULT 'draft' CHECK (status IN (
        'draft', 'analysing', 'analysed', 'analysis_failed', 'handed_over', 'accepted', 'closed')),
    created_at timestamptz NOT NULL DEFAULT get_now(),

    employer_name text,
    received_date date NOT NULL,
    employment_start date,
    employer_size text NOT NULL,
    works_council text NOT NULL,
    signer_is_principal text NOT NULL,
    monthly_gross numeric(8, 2),
    age integer,
    special_protections text[] NOT NULL,
    has_legal_insurance text NOT NULL,
    fact_corrections jsonb NOT NULL DEFAULT '{}',
    corrected_at timestamptz,
    completed_steps text[] NOT NULL DEFAULT '{}',
    deadline_date date NOT NULL,
    claim_filed_date date,

    -- Copied from the analysis, so that lists need no join.
    letter_employer_name text,
    pool_summary jsonb,

    analysis_request_id uuid,
    analysis_requested_at timestamptz,
    analysis_stage text CHECK (analysis_stage IN ('queued', 'reading')),
    retry_count integer NOT NULL DEFAULT 0,

    status_before_handover text,
    handed_over_at timestamptz,
    client_name text,
    client_postcode text,
    client_phone text,
    handover_note text,
    region text GENERATED ALWAYS AS (left(client_postcode, 2)) STORED,
    excluded_firm_ids uuid[] NOT NULL DEFAULT '{}',
    accepted_at timestamptz,
    accepted_firm_id uuid REFERENCES firms,
    accepted_by_user_id uuid REFERENCES users ON DELETE SET NULL,
    accepted_by_name text,
    conflict_cleared_at timestamptz,
    closed_at timestamptz,
    outcome text CHECK (outcome IN ('settled', 'court', 'withdrawn', 'no_mandate')),
    successor_case_id uuid REFERENCES cases ON DELETE SET NULL,
    last_sequence integer NOT NULL DEFAULT 0
);
CREATE INDEX ix_cases_owner ON cases (owner_id, created_at, id);
CREATE INDEX ix_cases_firm ON cases (accepted_firm_id, deadline_date, id);
CREATE INDEX ix_cases_pool ON cases (region, deadline_date, id) WHERE status = 'handed_over';
CREATE INDEX ix_cases_accepted_by_user_id ON cases (accepted_by_user_id);
CREATE INDEX ix_cases_successor_case_id ON cases (successor_case_id);
ALTER TABLE cases ENABLE ROW LEVEL SECURITY;

GRANT SELECT, DELETE,
    INSERT (id, employer_name, received_date, employment_start, employer_size, works_council,
        signer_is_principal, monthly_gross, age, special_protections, has_legal_insurance, deadline_date),
    UPDATE (employer_name, received_date, employment_start, employer_size, works_council,
        signer_is_principal, monthly_gross, age, special_protections, has_legal_insurance, deadline_date,
        fact_corrections, corrected_at, completed_steps, letter_employer_name, pool_summary)
    ON cases TO app_employee;
CREATE POLICY cases_owner ON cases TO app_employee USING (owner_id = (SELECT get_user_id()));

-- The accepting firm reads the file once it has ruled out a conflict of interest.
GRANT SELECT ON cases TO app_lawyer;
CREATE POLICY cases_firm ON cases FOR SELECT TO app_lawyer
    USING (accepted_firm_id = (SELECT get_firm_id()) AND conflict_cleared_at IS NOT NULL);

GRANT SELECT, UPDATE (deadline_date, letter_employer_name, pool_summary, analysis_stage) ON cases
    TO app_worker;
CREATE POLICY cases_worker ON cases TO app_worker USING (status = 'analysing');

GRANT SELECT (id, name) ON firms TO app_employee;
CREATE POLICY firms_client ON firms FOR SELECT TO app_employee
    USING (EXISTS (SELECT FROM cases WHERE cases.accepted_firm_id = firms.id));

-- Keeps a repeated create request from reviving a deleted case.
CREATE TABLE deleted_case_ids (
    owner_id uuid NOT NULL DEFAULT get_user_id() REFERENCES users ON DELETE CASCADE,
    case_id uuid NOT NULL,
    PRIMARY KEY (owner_id, case_id)
);
ALTER TABLE deleted_case_ids ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON deleted_case_ids TO app_employee;
CREATE POLICY deleted_case_ids_owner ON deleted_case_ids TO app_employee
    USING (owner_id = (SELECT get_user_id()));
"""

# A row that belongs to a case is visible exactly when its case is.
PAGES = """
CREATE TABLE pages (
    case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
    id uuid NOT NULL,
    upload_id uuid NOT NULL,
    position integer NOT NULL,
    pdf_page_index integer,
    upload_page_count integer NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    size_bytes integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT get_now(),
    PRIMARY KEY (case_id, id)
);
ALTER TABLE pages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (position), DELETE ON pages TO app_employee;
GRANT SELECT ON pages TO app_lawyer, app_worker;
CREATE POLICY pages_case ON pages TO app_employee, app_lawyer, app_worker
    USING (EXISTS (SELECT FROM cases WHERE cases.id = pages.case_id));
"""

ANALYSES = """
CREATE TABLE analyses (
    case_id uuid PRIMARY KEY REFERENCES cases ON DELETE CASCADE,
    page_ids uuid[] NOT NULL,
    reading jsonb NOT NULL,
    assessment jsonb,
    engine_version text NOT NULL,
    completed_at timestamptz NOT NULL DEFAULT get_now()
);
ALTER TABLE analyses ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (assessment, engine_version) ON analyses TO app_employee;
GRANT SELECT ON analyses TO app_lawyer;
GRANT SELECT, INSERT, UPDATE, DELETE ON analyses TO app_worker;
CREATE POLICY analyses_case ON analyses TO app_employee, app_lawyer, app_worker
    USING (EXISTS (SELECT FROM cases WHERE cases.id = analyses.case_id));

-- The text of a page that the owner has removed must not reach a firm.
CREATE FUNCTION discard_extracted_text() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE analyses SET reading = reading || jsonb_build_object('text', '')
    WHERE case_id = OLD.case_id AND OLD.id = ANY (page_ids);
    RETURN NULL;
END $$;
CREATE TRIGGER discard_extracted_text AFTER DELETE ON pages
    FOR EACH ROW EXECUTE FUNCTION discard_extracted_text();

-- available_at is when a worker may claim the job: at once, and again when its lease ends.
CREATE TABLE analysis_jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    case_id uuid NOT NULL UNIQUE REFERENCES cases ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    available_at timestamptz NOT NULL DEFAULT get_now()
);
ALTER TABLE analysis_jobs ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE, DELETE ON analysis_jobs TO app_worker;
CREATE POLICY analysis_jobs_worker ON analysis_jobs TO app_worker USING (true);

-- Returns the number of retries today, this one included, or NULL if the case cannot be analysed.
CREATE FUNCTION start_analysis(target_case_id uuid, request_id uuid) RETURNS integer
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE new_retry_count integer;
BEGIN
    UPDATE cases SET
        status = 'analysing', analysis_stage = 'queued',
        analysis_request_id = request_id, analysis_requested_at = get_now(),
        retry_count = CASE
            WHEN status = 'draft' THEN 0
            WHEN (analysis_requested_at AT TIME ZONE 'Europe/Berlin')::date = get_today() THEN retry_count + 1
            ELSE 1 END
    WHERE id = target_case_id AND owner_id = get_user_id()
        AND status IN ('draft', 'analysed', 'analysis_failed')
    RETURNING retry_count INTO new_retry_count;
    IF FOUND THEN
        INSERT INTO analysis_jobs (case_id) VALUES (target_case_id);
    END IF;
    RETURN new_retry_count;
END $$;
GRANT EXECUTE ON FUNCTION start_analysis TO app_employee;

CREATE FUNCTION finish_analysis(target_case_id uuid, is_successful boolean) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    UPDATE cases SET
        status = CASE WHEN is_successful THEN 'analysed' ELSE 'analysis_failed' END, analysis_stage = NULL
    WHERE id = target_case_id AND status = 'analysing';
$$;
GRANT EXECUTE ON FUNCTION finish_analysis TO app_worker;
"""

EVENTS = """
CREATE FUNCTION publish_case_event(target cases, event jsonb) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    event := event || jsonb_build_object('caseId', target.id);
    PERFORM publish_event(target.owner_id, event);
    PERFORM publish_event(user_id, event) FROM verified_lawyers WHERE firm_id = target.accepted_firm_id;
END $$;

CREATE FUNCTION publish_case_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF TG_OP = 'DELETE' THEN
        PERFORM publish_case_event(OLD, jsonb_build_object('event', 'case:deleted'));
    ELSIF OLD.status = 'handed_over' AND NEW.status = 'accepted' THEN
        PERFORM publish_case_event(NEW, jsonb_build_object('event', 'case:accepted'));
    ELSE
        PERFORM publish_case_event(NEW, jsonb_build_object('event', 'case:updated'));
    END IF;
    IF 'handed_over' IN (OLD.status, NEW.status) THEN
        PERFORM publish_event(user_id, jsonb_build_object('event', 'pool:changed')) FROM verified_lawyers
        WHERE region_prefixes @> ARRAY[coalesce(NEW.region, OLD.region)];
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER publish_case_deletion AFTER DELETE ON cases
    FOR EACH ROW EXECUTE FUNCTION publish_case_change();
-- A new message advances last_sequence and publishes its own event.
CREATE TRIGGER publish_case_update AFTER UPDATE ON cases
    FOR EACH ROW WHEN (OLD.last_sequence = NEW.last_sequence) EXECUTE FUNCTION publish_case_change();
"""


def upgrade() -> None:
    for statements in (CASES, PAGES, ANALYSES, EVENTS):
        op.execute(statements)

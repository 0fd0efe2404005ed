"""The mail queue, and the triggers that fill it in the transaction of each event."""

from alembic import op

revision = "0006"
down_revision = "0005"

# subject_id names the case, deletion notice, report or lawyer that the kind is about. A sent row is
# kept for a while, so that the next event of its kind can be held back.
QUEUE = """
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    message_sequence integer,
    attempt_count integer NOT NULL DEFAULT 0,
    refusal_count integer NOT NULL DEFAULT 0,
    available_at timestamptz NOT NULL,
    sent_at timestamptz,
    UNIQUE (subject_id, kind, recipient_id)
);
CREATE INDEX ix_notifications_recipient_id ON notifications (recipient_id);
CREATE INDEX ix_notifications_pending ON notifications (available_at) WHERE sent_at IS NULL;
ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (attempt_count, refusal_count, available_at, sent_at), DELETE ON notifications
    TO app_maintenance;
CREATE POLICY notifications_maintenance ON notifications TO app_maintenance USING (true);

-- An event whose mail is still pending adds nothing, so `delay` batches events.
-- `cooldown` is the least time between two mails of one kind about one subject.
CREATE FUNCTION queue_notifications(
    recipient_ids uuid[], new_kind text, new_subject_id uuid, delay interval = '0', cooldown interval = '0'
) RETURNS void LANGUAGE sql AS $$
    INSERT INTO notifications (recipient_id, kind, subject_id, available_at)
    SELECT id, new_kind, new_subject_id, get_now() + delay FROM users
    WHERE id = ANY (recipient_ids) AND deleted_at IS NULL ORDER BY id
    ON CONFLICT (subject_id, kind, recipient_id) DO UPDATE
    SET available_at = greatest(excluded.available_at, notifications.sent_at + cooldown),
        sent_at = NULL, attempt_count = 0, refusal_count = 0
    WHERE notifications.sent_at IS NOT NULL;
$$;

CREATE FUNCTION list_firm_lawyer_ids(target_firm_id uuid) RETURNS uuid[] LANGUAGE sql STABLE
    RETURN ARRAY(SELECT user_id FROM verified_lawyers WHERE firm_id = target_firm_id);

CREATE INDEX ix_users_operators ON users (id) WHERE role = 'admin';
CREATE FUNCTION list_operator_ids() RETURNS uuid[] LANGUAGE sql STABLE
    RETURN ARRAY(SELECT id FROM users WHERE role = 'admin');

CREATE FUNCTION delete_notifications() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM notifications WHERE subject_id = OLD.id;
    IF TG_TABLE_NAME = 'users' THEN
        DELETE FROM notifications WHERE recipient_id = OLD.id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER delete_notifications AFTER DELETE ON cases
    FOR EACH ROW EXECUTE FUNCTION delete_notifications();
CREATE TRIGGER delete_notifications AFTER DELETE ON deleted_case_notices
    FOR EACH ROW EXECUTE FUNCTION delete_notifications();
CREATE TRIGGER delete_notifications AFTER UPDATE OF deleted_at ON users
    FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION delete_notifications();
"""

# This is all that the sender of mail can learn of a case.
SUBJECTS = """
CREATE VIEW case_states AS
    SELECT id, status, region, excluded_firm_ids, handed_over_at, deadline_date, claim_filed_date FROM cases;
GRANT SELECT ON case_states TO app_maintenance;

GRANT SELECT (id, reference) ON deleted_case_notices TO app_maintenance;
CREATE POLICY deleted_case_notices_mail ON deleted_case_notices FOR SELECT TO app_maintenance USING (true);
"""

CASE_EVENTS = """
CREATE FUNCTION notify_status_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE lawyer_ids uuid[];
BEGIN
    IF NEW.status = 'handed_over' THEN
        lawyer_ids := ARRAY(SELECT user_id FROM verified_lawyers
            WHERE region_prefixes @> ARRAY[NEW.region] AND firm_id <> ALL (NEW.excluded_firm_ids));
        -- The cooldown keeps repeated withdrawing and handing over from flooding anyone.
        IF cardinality(lawyer_ids) > 0 THEN
            PERFORM queue_notifications(lawyer_ids, 'case_pooled', NEW.id, cooldown => '1 hour');
        ELSE
            PERFORM queue_notifications(
                list_operator_ids(), 'region_uncovered', NEW.id, cooldown => '1 hour');
        END IF;
    ELSIF NEW.status = 'accepted' THEN
        PERFORM queue_notifications(ARRAY[NEW.owner_id], 'case_accepted', NEW.id);
    ELSIF NEW.status = 'closed' AND NEW.owner_id = get_user_id() THEN
        PERFORM queue_notifications(list_firm_lawyer_ids(NEW.accepted_firm_id), 'client_left', NEW.id);
    ELSIF NEW.status = 'closed' THEN
        PERFORM queue_notifications(ARRAY[NEW.owner_id], 'case_closed', NEW.id);
    ELSIF OLD.status = 'analysing' AND get_now() - NEW.analysis_requested_at > '120 seconds' THEN
        PERFORM queue_notifications(ARRAY[NEW.owner_id], 'analysis_finished', NEW.id);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER notify_status_change AFTER UPDATE OF status ON cases
    FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION notify_status_change();

CREATE FUNCTION notify_correction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM queue_notifications(
        list_firm_lawyer_ids(NEW.accepted_firm_id), 'case_corrected', NEW.id, delay => '10 minutes');
    RETURN NULL;
END $$;
CREATE TRIGGER notify_correction AFTER UPDATE OF corrected_at ON cases
    FOR EACH ROW WHEN (OLD.corrected_at IS DISTINCT FROM NEW.corrected_at)
    EXECUTE FUNCTION notify_correction();

CREATE FUNCTION notify_case_deletion() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM queue_notifications(list_firm_lawyer_ids(NEW.firm_id), 'case_deleted', NEW.id);
    RETURN NULL;
END $$;
CREATE TRIGGER notify_case_deletion AFTER INSERT ON deleted_case_notices
    FOR EACH ROW EXECUTE FUNCTION notify_case_deletion();
"""

# The row stays until its recipient has read up to message_sequence, which holds back a second mail.
UNREAD_MESSAGES = """
CREATE FUNCTION get_unread_mail_time() RETURNS timestamptz LANGUAGE sql STABLE
    RETURN get_now() + interval '10 minutes';

CREATE FUNCTION notify_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO notifications (recipient_id, kind, subject_id, message_sequence, available_at)
    SELECT unnest(CASE NEW.sender_role
            WHEN 'lawyer' THEN ARRAY[owner_id] ELSE list_firm_lawyer_ids(accepted_firm_id) END),
        'messages_unread', id, NEW.sequence, get_unread_mail_time()
    FROM cases WHERE id = NEW.case_id
    ON CONFLICT (subject_id, kind, recipient_id) DO UPDATE SET message_sequence = excluded.message_sequence;
    RETURN NULL;
END $$;
CREATE TRIGGER notify_message AFTER INSERT ON messages FOR EACH ROW EXECUTE FUNCTION notify_message();

CREATE FUNCTION reset_unread_notification() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM notifications
    WHERE subject_id = NEW.case_id AND kind = 'messages_unread' AND recipient_id = NEW.user_id
        AND message_sequence <= NEW.sequence;
    -- A message that arrived after the one just read starts a new wait.
    UPDATE notifications
    SET available_at = get_unread_mail_time(), sent_at = NULL, attempt_count = 0, refusal_count = 0
    WHERE subject_id = NEW.case_id AND kind = 'messages_unread' AND recipient_id = NEW.user_id;
    RETURN NULL;
END $$;
CREATE TRIGGER reset_unread_notification AFTER INSERT OR UPDATE ON read_markers
    FOR EACH ROW EXECUTE FUNCTION reset_unread_notification();
"""

VERIFICATION = """
CREATE FUNCTION notify_new_lawyer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM queue_notifications(list_operator_ids(), 'lawyer_joined', NEW.user_id);
    RETURN NULL;
END $$;
CREATE TRIGGER notify_new_lawyer AFTER INSERT ON lawyer_profiles
    FOR EACH ROW EXECUTE FUNCTION notify_new_lawyer();

-- Runs for a firm or profile that admitted nobody before the update, so whoever it admits now is new.
CREATE FUNCTION notify_verification() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF TG_TABLE_NAME = 'firms' THEN
        PERFORM queue_notifications(ARRAY[user_id], 'lawyer_verified', user_id)
        FROM verified_lawyers WHERE firm_id = NEW.id;
    ELSE
        PERFORM queue_notifications(ARRAY[user_id], 'lawyer_verified', user_id)
        FROM verified_lawyers WHERE user_id = NEW.user_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER notify_verification AFTER UPDATE ON firms
    FOR EACH ROW WHEN (NOT OLD.is_verified OR OLD.revoked_at IS NOT NULL)
    EXECUTE FUNCTION notify_verification();
CREATE TRIGGER notify_verification AFTER UPDATE ON lawyer_profiles
    FOR EACH ROW WHEN (NOT OLD.is_bar_admission_verified OR NOT OLD.is_specialist_title_verified
        OR OLD.revoked_at IS NOT NULL)
    EXECUTE FUNCTION notify_verification();
"""

REMINDERS = """
CREATE TABLE case_reminders (
    case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('self_filing_urged', 'deadline_near', 'deadline_imminent')),
    deadline_date date NOT NULL,
    PRIMARY KEY (case_id, kind)
);
ALTER TABLE case_reminders ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON case_reminders TO app_maintenance;
CREATE POLICY case_reminders_maintenance ON case_reminders FOR SELECT TO app_maintenance USING (true);

CREATE INDEX ix_cases_unfiled ON cases (status, deadline_date)
    WHERE status IN ('handed_over', 'accepted') AND claim_filed_date IS NULL;

-- Queues a reminder once for each case and deadline, however many workers ask.
CREATE FUNCTION queue_reminder(target_case_id uuid, new_kind text, checked_deadline_date date) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO case_reminders (case_id, kind, deadline_date)
    SELECT id, new_kind, deadline_date FROM cases
    WHERE id = target_case_id AND deadline_date = checked_deadline_date FOR SHARE
    ON CONFLICT (case_id, kind) DO UPDATE SET deadline_date = excluded.deadline_date
    WHERE case_reminders.deadline_date <> excluded.deadline_date;
    IF FOUND THEN
        PERFORM queue_notifications(owner_id || list_firm_lawyer_ids(accepted_firm_id), new_kind, id)
        FROM cases WHERE id = target_case_id;
    END IF;
END $$;
GRANT EXECUTE ON FUNCTION queue_reminder TO app_maintenance;
"""


def upgrade() -> None:
    for statements in (QUEUE, SUBJECTS, CASE_EVENTS, UNREAD_MESSAGES, VERIFICATION, REMINDERS):
        op.execute(statements)

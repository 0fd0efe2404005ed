"""Attachments, messages and read markers."""

from alembic import op

revision = "0005"
down_revision = "0004"

# Names and roles are copied onto rows, because neither party may read the other's account.
AUTHORSHIP = """
CREATE FUNCTION get_user_role() RETURNS text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
    RETURN (SELECT role FROM users WHERE id = get_user_id());

CREATE FUNCTION get_user_name() RETURNS text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
    RETURN (SELECT display_name FROM users WHERE id = get_user_id());

GRANT EXECUTE ON FUNCTION get_user_role, get_user_name TO app_employee, app_lawyer;
"""

ATTACHMENTS = """
CREATE TABLE attachments (
    case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
    id uuid NOT NULL,
    uploader_id uuid DEFAULT get_user_id() REFERENCES users ON DELETE SET NULL,
    uploader_role text NOT NULL DEFAULT get_user_role(),
    uploader_name text DEFAULT get_user_name(),
    file_name text NOT NULL,
    mime text NOT NULL,
    size_bytes integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT get_now(),
    PRIMARY KEY (case_id, id)
);
CREATE INDEX ix_attachments_uploader_id ON attachments (uploader_id);
ALTER TABLE attachments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (case_id, id, file_name, mime, size_bytes) ON attachments TO app_employee, app_lawyer;
CREATE POLICY attachments_case ON attachments TO app_employee, app_lawyer
    USING (EXISTS (SELECT FROM cases WHERE cases.id = attachments.case_id));

-- Once a firm has seen an attachment it is part of the file.
GRANT DELETE ON attachments TO app_employee;
CREATE POLICY attachments_delete_unshared ON attachments AS RESTRICTIVE FOR DELETE TO app_employee
    USING (EXISTS (SELECT FROM cases WHERE cases.id = attachments.case_id AND accepted_firm_id IS NULL));

CREATE FUNCTION publish_attachment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM publish_case_event(cases, jsonb_build_object('event', 'case:updated'))
    FROM cases WHERE id = NEW.case_id;
    RETURN NULL;
END $$;
CREATE TRIGGER publish_attachment AFTER INSERT ON attachments
    FOR EACH ROW EXECUTE FUNCTION publish_attachment();
"""

MESSAGES = """
CREATE TABLE messages (
    case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence integer NOT NULL,
    sender_id uuid DEFAULT get_user_id() REFERENCES users ON DELETE SET NULL,
    sender_role text NOT NULL DEFAULT get_user_role(),
    sender_name text DEFAULT get_user_name(),
    kind text NOT NULL CHECK (kind IN ('text', 'document_request')),
    body text NOT NULL CHECK (length(body) <= 4000),
    attachment_id uuid,
    answered_request_id uuid,
    sent_at timestamptz NOT NULL DEFAULT get_now(),
    PRIMARY KEY (case_id, id),
    UNIQUE (case_id, sequence),
    FOREIGN KEY (case_id, attachment_id) REFERENCES attachments ON DELETE CASCADE
);
CREATE INDEX ix_messages_sender ON messages (sender_id, sent_at);
ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (case_id, id, kind, body, attachment_id, answered_request_id) ON messages
    TO app_employee, app_lawyer;
CREATE POLICY messages_case ON messages TO app_employee, app_lawyer
    USING (EXISTS (SELECT FROM cases WHERE cases.id = messages.case_id));

-- The lock on the case row makes commit order equal sequence order, so a cursor misses no message.
CREATE FUNCTION assign_message_sequence() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE target cases;
BEGIN
    UPDATE cases SET last_sequence = last_sequence + 1
    WHERE id = NEW.case_id AND status = 'accepted' RETURNING * INTO target;
    IF NOT FOUND THEN
        RAISE check_violation USING MESSAGE = 'case status must be accepted';
    END IF;
    NEW.sequence := target.last_sequence;
    PERFORM publish_case_event(target, jsonb_build_object('event', 'message:new', 'messageId', NEW.id));
    RETURN NEW;
END $$;
CREATE TRIGGER assign_message_sequence BEFORE INSERT ON messages
    FOR EACH ROW EXECUTE FUNCTION assign_message_sequence();
"""

READ_MARKERS = """
CREATE TABLE read_markers (
    case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
    user_id uuid NOT NULL DEFAULT get_user_id() REFERENCES users ON DELETE CASCADE,
    user_role text NOT NULL DEFAULT get_user_role(),
    sequence integer NOT NULL,
    PRIMARY KEY (case_id, user_id)
);
CREATE INDEX ix_read_markers_user_id ON read_markers (user_id);
ALTER TABLE read_markers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (case_id, sequence), UPDATE (sequence) ON read_markers TO app_employee, app_lawyer;
CREATE POLICY read_markers_case ON read_markers TO app_employee, app_lawyer
    USING (EXISTS (SELECT FROM cases WHERE cases.id = read_markers.case_id));
CREATE POLICY read_markers_update_own ON read_markers AS RESTRICTIVE FOR UPDATE TO app_employee, app_lawyer
    USING (user_id = (SELECT get_user_id()));

CREATE FUNCTION publish_read_marker() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM publish_case_event(cases, jsonb_build_object(
        'event', 'message:read', 'readerId', NEW.user_id, 'readerRole', NEW.user_role,
        'sequence', NEW.sequence))
    FROM cases WHERE id = NEW.case_id;
    RETURN NULL;
END $$;
CREATE TRIGGER publish_read_marker AFTER INSERT OR UPDATE ON read_markers
    FOR EACH ROW EXECUTE FUNCTION publish_read_marker();
"""


def upgrade() -> None:
    for statements in (AUTHORSHIP, ATTACHMENTS, MESSAGES, READ_MARKERS):
        op.execute(statements)

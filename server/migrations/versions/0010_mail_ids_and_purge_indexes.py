"""An id that all attempts at one mail share, and indexes for the purges."""

from alembic import op

revision = "0010"
down_revision = "0009"

MAIL_IDS = """
ALTER TABLE notifications ADD COLUMN delivery_id uuid NOT NULL DEFAULT gen_random_uuid();
GRANT UPDATE (delivery_id) ON notifications TO app_maintenance;
"""

# The other purged tables hold only short-lived rows, of which each purge deletes a large share.
PURGE_INDEXES = """
CREATE INDEX ix_users_purge ON users (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ix_login_sessions_last_used_at ON login_sessions (last_used_at);
CREATE INDEX ix_notifications_purge ON notifications (sent_at) WHERE kind <> 'messages_unread';
"""


def upgrade() -> None:
    for statements in (MAIL_IDS, PURGE_INDEXES):
        op.execute(statements)

"""Which of the form's answers the owner has changed since a firm accepted the case."""

from alembic import op

revision = "0009"
down_revision = "0008"

CORRECTED_ANSWERS = """
ALTER TABLE cases ADD COLUMN corrected_answer_names text[] NOT NULL DEFAULT '{}';
GRANT UPDATE (corrected_answer_names) ON cases TO app_employee;
"""


def upgrade() -> None:
    op.execute(CORRECTED_ANSWERS)

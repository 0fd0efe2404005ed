"""Lets the health check compare the schema's revision with its own."""

from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.execute("GRANT SELECT ON alembic_version TO app_auth")

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from dreiwochen.core.errors import UnavailableError
from dreiwochen.core.schemas import ApiModel
from dreiwochen.routers.dependencies import AppContext

# The newest migration.
SCHEMA_REVISION = "0016"

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(context: AppContext) -> Health:
    """Answers 503 while the database is unavailable or has the schema of another release."""
    with context.database.open_service_session("app_auth") as session:
        revision = session.scalar(text("SELECT version_num FROM alembic_version"))
    if revision != SCHEMA_REVISION:
        raise UnavailableError(f"the schema revision must be {SCHEMA_REVISION}, got {revision}")
    return Health()

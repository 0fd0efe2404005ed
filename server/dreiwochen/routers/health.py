from typing import Literal

from fastapi import APIRouter

from dreiwochen.core.schemas import ApiModel
from dreiwochen.routers.dependencies import AppContext

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(context: AppContext) -> Health:
    """Answers 503 while the database is unavailable."""
    with context.database.open_service_session("app_auth"):
        return Health()

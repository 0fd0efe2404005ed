from fastapi import APIRouter

from dreiwochen.legal.documents import LegalDocuments, render_legal_documents
from dreiwochen.routers.dependencies import AppContext

router = APIRouter(tags=["legal"])


@router.get("/legal")
def get_legal_documents(context: AppContext) -> LegalDocuments:
    """Needs no token. Holds both languages, so that the app can switch between them offline."""
    return render_legal_documents(context.settings)

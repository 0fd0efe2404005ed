from base64 import b64encode
from uuid import UUID

from fastapi import APIRouter

from dreiwochen.cases.access import require_case
from dreiwochen.core.schemas import ApiModel
from dreiwochen.export.filing.documents import FILE_NAMES, render_filing_document
from dreiwochen.export.filing.forms import FilingForm
from dreiwochen.export.filing.overview import FilingOverview, build_filing_overview
from dreiwochen.routers.dependencies import AppContext, CurrentEmployee, RequestLocale

router = APIRouter(prefix="/cases/{case_id}/filing", tags=["filing"])


class FilingDocument(ApiModel):
    file_name: str
    # Inside JSON, because the phone's file download can send neither a body nor read field errors.
    pdf_base64: str


@router.get("")
def get_filing_overview(
    case_id: UUID, owner: CurrentEmployee, context: AppContext, locale: RequestLocale
) -> FilingOverview:
    with context.database.open_session(owner) as session:
        return build_filing_overview(session, case_id, context.get_today(), locale)


@router.post("/document")
def create_filing_document(
    case_id: UUID, form: FilingForm, owner: CurrentEmployee, context: AppContext
) -> FilingDocument:
    """Neither the form nor the PDF is stored or logged."""
    with context.database.open_session(owner) as session:
        require_case(session, case_id)
    content = render_filing_document(form, context.get_today())
    return FilingDocument(file_name=FILE_NAMES[form.kind], pdf_base64=b64encode(content).decode())

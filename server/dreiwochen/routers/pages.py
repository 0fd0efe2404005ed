from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import Field

from dreiwochen.core.schemas import ApiModel
from dreiwochen.documents import pages
from dreiwochen.documents.schemas import PageInfo
from dreiwochen.documents.storage_names import FileVariant
from dreiwochen.letter.reading import MAX_PAGE_COUNT
from dreiwochen.routers.dependencies import AppContext, CurrentEmployee, CurrentParty
from dreiwochen.routers.downloads import describe_file_response
from dreiwochen.routers.uploads import UPLOAD_OPENAPI, UploadedFile

router = APIRouter(prefix="/cases/{case_id}", tags=["pages"])


class PageOrder(ApiModel):
    page_ids: list[UUID] = Field(max_length=MAX_PAGE_COUNT)


@router.post("/pages", status_code=201, openapi_extra=UPLOAD_OPENAPI)
def upload_page(
    case_id: UUID, owner: CurrentEmployee, upload: UploadedFile, context: AppContext
) -> list[PageInfo]:
    """Append a photo as one page, or as many pages of a PDF as fit."""
    new_pages = pages.add_pages(context, owner, case_id, upload.id, upload.content)
    return [PageInfo.from_object(page) for page in new_pages]


@router.put("/page-order", status_code=204)
def reorder_pages(case_id: UUID, body: PageOrder, owner: CurrentEmployee, context: AppContext) -> None:
    with context.database.open_session(owner) as session:
        pages.reorder_pages(session, case_id, body.page_ids)


@router.get("/pages/{page_id}", response_class=Response, responses=describe_file_response("image/jpeg"))
def get_page_image(
    case_id: UUID, page_id: UUID, reader: CurrentParty, context: AppContext, variant: FileVariant = "full"
) -> Response:
    return Response(
        pages.read_page_image(context, reader, case_id, page_id, variant), media_type="image/jpeg"
    )


@router.delete("/pages/{page_id}", status_code=204)
def delete_page(case_id: UUID, page_id: UUID, owner: CurrentEmployee, context: AppContext) -> None:
    pages.delete_page(context, owner, case_id, page_id)

from typing import get_args
from uuid import UUID

from fastapi import APIRouter, Response

from dreiwochen.core.media_types import MediaType
from dreiwochen.core.pagination import CursorPage
from dreiwochen.documents import attachments
from dreiwochen.documents.schemas import AttachmentInfo
from dreiwochen.documents.storage_names import FileVariant
from dreiwochen.routers.dependencies import AppContext, CurrentEmployee, CurrentParty, Cursor, PageLimit
from dreiwochen.routers.downloads import create_download_response, describe_file_response
from dreiwochen.routers.uploads import UPLOAD_OPENAPI, UploadedFile

router = APIRouter(prefix="/cases/{case_id}/attachments", tags=["attachments"])


@router.get("")
def list_attachments(
    case_id: UUID, reader: CurrentParty, context: AppContext, cursor: Cursor = None, limit: PageLimit = 50
) -> CursorPage[AttachmentInfo]:
    with context.database.open_session(reader) as session:
        return attachments.list_attachments(session, case_id, cursor, limit)


@router.post("", status_code=201, openapi_extra=UPLOAD_OPENAPI)
def upload_attachment(
    case_id: UUID, uploader: CurrentParty, upload: UploadedFile, context: AppContext
) -> AttachmentInfo:
    return AttachmentInfo.from_object(
        attachments.add_attachment(context, uploader, case_id, upload.id, upload.file_name, upload.content)
    )


@router.get(
    "/{attachment_id}", response_class=Response, responses=describe_file_response(*get_args(MediaType))
)
def get_attachment_file(
    case_id: UUID,
    attachment_id: UUID,
    reader: CurrentParty,
    context: AppContext,
    variant: FileVariant = "full",
) -> Response:
    attachment, content = attachments.read_attachment(context, reader, case_id, attachment_id, variant)
    if variant == "thumbnail":
        return Response(content, media_type="image/jpeg")
    return create_download_response(content, attachment.mime, attachment.file_name)


@router.delete("/{attachment_id}", status_code=204)
def delete_attachment(
    case_id: UUID, attachment_id: UUID, owner: CurrentEmployee, context: AppContext
) -> None:
    """Possible until a firm accepts the case."""
    attachments.delete_attachment(context, owner, case_id, attachment_id)

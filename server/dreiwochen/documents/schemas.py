from datetime import datetime
from uuid import UUID

from dreiwochen.core.identity import PartyRole
from dreiwochen.core.media_types import MediaType
from dreiwochen.core.schemas import ApiModel


class PageInfo(ApiModel):
    id: UUID
    # The id that the client chose for the upload; a photo's page has the same id.
    upload_id: UUID
    width: int
    height: int
    created_at: datetime


class AttachmentInfo(ApiModel):
    id: UUID
    case_id: UUID
    uploader_id: UUID | None
    uploader_role: PartyRole
    uploader_name: str | None
    file_name: str
    mime: MediaType
    size_bytes: int
    created_at: datetime

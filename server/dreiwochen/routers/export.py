from collections.abc import Iterator
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from dreiwochen.export import account_archive
from dreiwochen.export.archive import stream_archive
from dreiwochen.export.case_archive import iterate_case_entries
from dreiwochen.export.case_file import load_case_file
from dreiwochen.export.case_summary import get_case_title, render_case_summary
from dreiwochen.routers.dependencies import AppContext, CurrentParty, RequestLocale
from dreiwochen.routers.downloads import (
    create_download_headers,
    create_download_response,
    describe_file_response,
)

PDF_TYPE = "application/pdf"
ZIP_TYPE = "application/zip"

router = APIRouter(tags=["export"])


@router.get("/account/export/size")
def get_export_size(user: CurrentParty, context: AppContext) -> account_archive.ExportSize:
    """The streamed archive has no Content-Length, so progress is measured against this."""
    return account_archive.measure_export(context, user)


@router.get("/account/export", response_class=Response, responses=describe_file_response(ZIP_TYPE))
def export_account(user: CurrentParty, context: AppContext, locale: RequestLocale) -> Response:
    account_file = account_archive.load_account_file(context, user)
    entries = account_archive.iterate_account_entries(context, user, account_file, locale)
    chunks = stream_archive(entries, account_file.exported_at)
    return _create_archive_response(chunks, f"Dreiwochen {context.get_today()}.zip")


@router.get("/cases/{case_id}/summary", response_class=Response, responses=describe_file_response(PDF_TYPE))
def export_case_summary(
    case_id: UUID, reader: CurrentParty, context: AppContext, locale: RequestLocale
) -> Response:
    case_file = load_case_file(context, reader, case_id, locale)
    file_name = f"{get_case_title(case_file.view, locale)}.pdf"
    return create_download_response(render_case_summary(case_file, locale), PDF_TYPE, file_name)


@router.get("/cases/{case_id}/export", response_class=Response, responses=describe_file_response(ZIP_TYPE))
def export_case(case_id: UUID, reader: CurrentParty, context: AppContext, locale: RequestLocale) -> Response:
    case_file = load_case_file(context, reader, case_id, locale)
    title = get_case_title(case_file.view, locale)
    entries = iterate_case_entries(context.storage, case_file, title, locale)
    return _create_archive_response(stream_archive(entries, case_file.created_at), f"{title}.zip")


def _create_archive_response(chunks: Iterator[bytes], file_name: str) -> Response:
    return StreamingResponse(chunks, media_type=ZIP_TYPE, headers=create_download_headers(file_name))

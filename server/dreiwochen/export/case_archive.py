"""The files of one case, for the account's export and the firm's copy."""

from collections.abc import Iterator
from textwrap import indent

import structlog

from dreiwochen.core.errors import NotFoundError
from dreiwochen.core.locale import Locale
from dreiwochen.core.storage import FileStorage
from dreiwochen.export import texts
from dreiwochen.export.archive import ArchiveEntry, create_json_entry, create_text_entry
from dreiwochen.export.case_file import CaseFile
from dreiwochen.export.case_summary import describe_author, render_case_summary
from dreiwochen.rules.texts.formatting import format_timestamp

logger = structlog.get_logger()


def iterate_case_entries(
    storage: FileStorage, case_file: CaseFile, directory: str, locale: Locale
) -> Iterator[ArchiveEntry]:
    yield ArchiveEntry(
        f"{directory}/{texts.SUMMARY.render(locale)}.pdf", render_case_summary(case_file, locale)
    )
    if case_file.messages:
        yield create_text_entry(f"{directory}/Chat.txt", _render_transcript(case_file, locale))
    yield create_json_entry(f"{directory}/case.json", case_file.view)
    yield create_json_entry(f"{directory}/messages.json", case_file.messages)
    yield create_json_entry(f"{directory}/attachments.json", case_file.attachments)

    case_id = case_file.view.id
    missing_paths = []
    for path, name in case_file.storage_names_by_path.items():
        try:
            yield ArchiveEntry(f"{directory}/{path}", storage.read_file(case_id, name))
        except NotFoundError:
            # One file that was deleted meanwhile, or lost, must not withhold all others.
            logger.warning("exported_file_missing", case_id=str(case_id), name=name)
            missing_paths.append(path)
    if missing_paths:
        yield create_text_entry(
            f"{directory}/{texts.MISSING_FILES.render(locale)}.txt", "\n".join(missing_paths)
        )


def _render_transcript(case_file: CaseFile, locale: Locale) -> str:
    paths_by_id = {attachment.id: attachment.path for attachment in case_file.attachments}
    blocks = []
    for message in case_file.messages:
        author = describe_author(case_file.view, message.sender_role, message.sender_name, locale)
        heading = [format_timestamp(message.sent_at, locale), author]
        if message.kind == "document_request":
            heading.append(texts.DOCUMENT_REQUEST.render(locale))
        # Indented, so that no body can pass for the heading of another message.
        lines = [" · ".join(heading), indent(message.body, "    ")]
        if message.attachment:
            lines.append(f"→ {paths_by_id[message.attachment.id]}")
        blocks.append("\n".join(filter(None, lines)))
    return "\n\n".join(blocks) + "\n"

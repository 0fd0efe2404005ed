"""A copy of all data of an account (Art. 15 and 20 GDPR). A firm's cases are no part of a lawyer's."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, union_all

from dreiwochen.accounts.models import Consent, ConsentKind, User
from dreiwochen.accounts.profile import get_account
from dreiwochen.accounts.schemas import Account
from dreiwochen.cases.access import format_case_reference
from dreiwochen.cases.models import Case
from dreiwochen.core.context import Context
from dreiwochen.core.errors import NotFoundError
from dreiwochen.core.identity import Identity
from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import ApiModel
from dreiwochen.documents.models import Attachment, Page
from dreiwochen.export import texts
from dreiwochen.export.archive import ArchiveEntry, create_json_entry
from dreiwochen.export.case_archive import iterate_case_entries
from dreiwochen.export.case_file import load_case_file
from dreiwochen.export.case_summary import get_case_title
from dreiwochen.export.layout import Row, create_table_section, render_export_pdf
from dreiwochen.reports.models import ChatReport
from dreiwochen.rules.texts.formatting import format_timestamp

SELECT_OWN_CASE_IDS = select(Case.id).where(Case.owner_id == bindparam("owner_id"))
OWN_FILES = union_all(
    select(Page.size_bytes).where(Page.case_id.in_(SELECT_OWN_CASE_IDS)),
    select(Attachment.size_bytes).where(Attachment.case_id.in_(SELECT_OWN_CASE_IDS)),
).subquery()
SELECT_EXPORT_SIZE = select(
    SELECT_OWN_CASE_IDS.with_only_columns(func.count()).scalar_subquery().label("case_count"),
    func.count().label("file_count"),
    func.coalesce(func.sum(OWN_FILES.c.size_bytes), 0).label("size_bytes"),
)


class ExportSize(ApiModel):
    case_count: int
    file_count: int
    # The pages and attachments; the archive is slightly larger.
    size_bytes: int


class ExportedConsent(ApiModel):
    kind: ConsentKind
    case_id: UUID | None
    accepted_at: datetime


class ExportedReport(ApiModel):
    reference: str
    text: str
    created_at: datetime


class AccountFile(ApiModel):
    format_version: int = 1
    exported_at: datetime
    registered_at: datetime
    profile: Account
    consents: list[ExportedConsent]
    reports: list[ExportedReport]
    case_ids: list[UUID]


def measure_export(context: Context, user: Identity) -> ExportSize:
    with context.database.open_session(user) as session:
        return ExportSize.from_object(session.execute(SELECT_EXPORT_SIZE, {"owner_id": user.user_id}).one())


def load_account_file(context: Context, user: Identity) -> AccountFile:
    reports = select(ChatReport.reference, ChatReport.text, ChatReport.created_at)
    case_ids = SELECT_OWN_CASE_IDS.order_by(Case.created_at)
    with context.database.open_session(user) as session:
        return AccountFile(
            exported_at=context.clock(),
            registered_at=session.get_one(User, user.user_id).created_at,
            profile=get_account(session, user),
            consents=session.scalars(select(Consent).order_by(Consent.accepted_at)).all(),
            reports=session.execute(reports.order_by(ChatReport.created_at)).all(),
            case_ids=session.scalars(case_ids, {"owner_id": user.user_id}).all(),
        )


def iterate_account_entries(
    context: Context, user: Identity, account_file: AccountFile, locale: Locale
) -> Iterator[ArchiveEntry]:
    """Load one case at a time. No transaction is open while an entry is yielded."""
    yield ArchiveEntry(f"{texts.ACCOUNT.render(locale)}.pdf", _render_account_summary(account_file, locale))
    yield create_json_entry("account.json", account_file)
    for number, case_id in enumerate(account_file.case_ids, start=1):
        try:
            case_file = load_case_file(context, user, case_id, locale)
        except NotFoundError:
            # The owner has deleted the case since the export began.
            continue
        directory = f"{number:02d} {get_case_title(case_file.view, locale)}"
        yield from iterate_case_entries(context.storage, case_file, directory, locale)


def _render_account_summary(account_file: AccountFile, locale: Locale) -> bytes:
    profile = account_file.profile
    profile_rows: list[Row] = [
        (texts.ACCOUNT_LABELS["email"], profile.email),
        (texts.NAME, profile.display_name),
        (texts.POSTCODE, profile.postcode),
        (texts.FIRM, profile.firm.name if profile.firm else None),
        (texts.ACCOUNT_LABELS["language"], texts.LANGUAGES[profile.locale]),
        (texts.ACCOUNT_LABELS["mail"], texts.YES_NO["yes" if profile.has_email_notifications else "no"]),
        (texts.ACCOUNT_LABELS["registered"], account_file.registered_at),
        (texts.ACCOUNT_LABELS["case_count"], len(account_file.case_ids) or None),
    ]
    consent_rows = [
        (format_timestamp(consent.accepted_at, locale), _describe_consent(consent, locale))
        for consent in account_file.consents
    ]
    report_rows = [
        (f"{format_timestamp(report.created_at, locale)}\n{report.reference}", report.text)
        for report in account_file.reports
    ]
    story = [
        *create_table_section(texts.PROFILE, profile_rows, locale),
        *create_table_section(texts.CONSENTS, consent_rows, locale),
        *create_table_section(texts.REPORTS, report_rows, locale),
    ]
    return render_export_pdf(texts.ACCOUNT.render(locale), story, account_file.exported_at, locale)


def _describe_consent(consent: ExportedConsent, locale: Locale) -> str:
    reference = format_case_reference(consent.case_id) if consent.case_id else ""
    return texts.CONSENT_KINDS[consent.kind].render(locale, reference=reference)

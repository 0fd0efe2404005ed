"""A case as a PDF: deadline, parties, answers, assessment and the list of documents."""

from reportlab.platypus import Flowable

from dreiwochen.case_view.schemas import CaseAnalysis, CaseView, Handover
from dreiwochen.core.identity import PartyRole
from dreiwochen.core.locale import Locale
from dreiwochen.export import texts
from dreiwochen.export.case_file import CaseFile
from dreiwochen.export.layout import Row, create_heading, create_table_section, render_export_pdf
from dreiwochen.export.pdf import styles
from dreiwochen.export.pdf.flowables import create_paragraph
from dreiwochen.export.texts import CASE_LABELS as LABELS
from dreiwochen.rules.report_schemas import ReportFinding
from dreiwochen.rules.texts.formatting import format_euros, format_long_date, format_timestamp


def get_case_title(view: CaseView, locale: Locale) -> str:
    """The title holds no user text, so it is safe as a file name."""
    return f"{texts.CASE.render(locale)} {view.reference}"


def describe_author(view: CaseView, role: PartyRole, name: str | None, locale: Locale) -> str:
    party = texts.PARTIES[role].render(locale)
    if role == "employee" and view.handover:
        name = name or view.handover.client_name
    return f"{name} ({party})" if name else party


def render_case_summary(case_file: CaseFile, locale: Locale) -> bytes:
    view = case_file.view
    story = create_table_section(texts.OVERVIEW, _list_overview_rows(view), locale)
    story += create_table_section(texts.FURTHER_DEADLINES, _list_deadline_rows(view, locale), locale)
    if view.handover:
        story += create_table_section(texts.HANDOVER, _list_handover_rows(view.handover), locale)
    story += create_table_section(texts.ANSWERS, _list_answer_rows(view, locale), locale)
    if view.analysis:
        story += _create_assessment(view.analysis, locale)
    story += create_table_section(texts.DOCUMENTS, _list_document_rows(case_file, locale), locale)
    return render_export_pdf(get_case_title(view, locale), story, case_file.created_at, locale)


def _list_overview_rows(view: CaseView) -> list[Row]:
    return [
        (LABELS["employer"], view.employer_name),
        (LABELS["received"], view.received_date),
        (LABELS["deadline"], view.deadline_date),
        (LABELS["claim_filed"], view.claim_filed_date),
        (LABELS["status"], texts.STATUSES[view.status]),
        (LABELS["corrected"], view.corrected_at),
    ]


def _list_deadline_rows(view: CaseView, locale: Locale) -> list[Row]:
    rows: list[Row] = []
    for step in view.next_steps:
        if step.date:
            # The text of a passed step does not name its date.
            date_text = format_long_date(step.date, locale) if step.is_passed else step.date_text
            done_mark = texts.MARKED_DONE.render(locale) if step.is_done else ""
            rows.append((step.title, f"{date_text} ({step.legal_reference})\n{done_mark}".strip()))
    return rows


def _list_handover_rows(handover: Handover) -> list[Row]:
    return [
        (texts.NAME, handover.client_name),
        (texts.POSTCODE, handover.client_postcode),
        (LABELS["phone"], handover.client_phone),
        (LABELS["note"], handover.handover_note),
        (LABELS["handed_over"], handover.handed_over_at),
        (texts.FIRM, handover.firm_name),
        (LABELS["accepted"], handover.accepted_at),
        (LABELS["accepted_by"], handover.accepted_by_name),
        (LABELS["closed"], handover.closed_at),
        (LABELS["outcome"], texts.OUTCOMES[handover.outcome] if handover.outcome else None),
    ]


def _list_answer_rows(view: CaseView, locale: Locale) -> list[Row]:
    protections = ", ".join(texts.PROTECTIONS[item].render(locale) for item in view.special_protections)
    return [
        (LABELS["employment_start"], view.employment_start),
        (LABELS["employer_size"], texts.EMPLOYER_SIZES[view.employer_size]),
        (LABELS["works_council"], texts.YES_NO[view.works_council]),
        (LABELS["signer"], texts.YES_NO[view.signer_is_principal]),
        (LABELS["salary"], None if view.monthly_gross is None else format_euros(view.monthly_gross, locale)),
        (LABELS["age"], view.age),
        (LABELS["protections"], protections),
        (LABELS["insurance"], texts.YES_NO[view.has_legal_insurance]),
    ]


def _create_assessment(analysis: CaseAnalysis, locale: Locale) -> list[Flowable]:
    amounts = (analysis.severance_min, analysis.severance_max)
    severance = " – ".join(format_euros(amount, locale) for amount in amounts if amount is not None)
    rows: list[Row] = [
        (LABELS["kind"], analysis.kind.title),
        (LABELS["notice_date"], analysis.notice_date),
        (LABELS["effective_date"], analysis.effective_date),
        (LABELS["earliest_end"], analysis.earliest_end_date),
        (LABELS["corrected_facts"], len(analysis.corrected_fact_names) or None),
        (LABELS["estimate"], analysis.estimate_label),
        (LABELS["severance"], f"{severance}\n{analysis.severance_basis}".strip()),
    ]
    heading, table = create_table_section(texts.ASSESSMENT, rows, locale)
    story = [heading, create_paragraph(analysis.disclaimer, styles.INTRODUCTION), table]

    if analysis.checks:
        story.append(create_heading(texts.CHECKS, locale))
    for check in analysis.checks:
        story += _create_finding(f"{check.title}: {texts.VERDICTS[check.verdict].render(locale)}", check)
    further_points = [point for point in analysis.attack_points if point.check_code is None]
    if further_points:
        story.append(create_heading(texts.FURTHER_POINTS, locale))
    for point in further_points:
        story += _create_finding(point.title, point)
    if analysis.notes:
        story.append(create_heading(texts.NOTES, locale))
    return story + [create_paragraph(note.text) for note in analysis.notes]


def _create_finding(title: str, finding: ReportFinding) -> list[Flowable]:
    explanation = finding.explanation.replace("\n\n", "\n")
    return [
        create_paragraph(title, styles.FINDING),
        create_paragraph(f"{explanation} ({finding.legal_reference})"),
    ]


def _list_document_rows(case_file: CaseFile, locale: Locale) -> list[Row]:
    view = case_file.view
    rows: list[Row] = [(LABELS["page_count"], len(view.pages))]
    for attachment in case_file.attachments:
        author = describe_author(view, attachment.uploader_role, attachment.uploader_name, locale)
        rows.append((format_timestamp(attachment.created_at, locale), f"{attachment.file_name}\n{author}"))
    return rows

from collections.abc import Sequence
from datetime import date

from dreiwochen.analysis.corrections import CorrectableFacts
from dreiwochen.analysis.models import Analysis
from dreiwochen.case_view.schemas import CaseAnalysis, CasePage, Evidence
from dreiwochen.cases.answers import get_rule_answers
from dreiwochen.cases.models import Case
from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import get_alias
from dreiwochen.documents.models import Page
from dreiwochen.documents.schemas import PageInfo
from dreiwochen.letter.reading import LetterReading, PageReading
from dreiwochen.rules.assessment import Assessment
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.report import render_report


def build_case_analysis(
    case: Case, analysis: Analysis, facts: LetterFacts, today: date, locale: Locale
) -> CaseAnalysis:
    reading = LetterReading.model_validate(analysis.reading)
    assessment = Assessment.model_validate(analysis.assessment)
    report = render_report(get_rule_answers(case), facts, assessment, today, locale)
    is_filed_in_time = case.claim_filed_date is not None and case.claim_filed_date <= case.deadline_date
    if is_filed_in_time:
        report.notes = [note for note in report.notes if note.code != "late_admission"]
    return CaseAnalysis(
        **dict(report),
        extracted_text=reading.text,
        notice_date=facts.notice_date,
        effective_date=facts.effective_date,
        facts=CorrectableFacts.from_object(facts),
        read_facts=CorrectableFacts.from_object(reading.facts),
        corrected_fact_names=sorted(get_alias(name) for name in case.fact_corrections),
        evidence=[
            Evidence(
                fact_name=get_alias(name),
                page_id=analysis.page_ids[highlight.page_index],
                corners=highlight.corners,
            )
            for name, highlights in reading.evidence.items()
            for highlight in highlights
        ],
        engine_version=analysis.engine_version,
        completed_at=analysis.completed_at,
    )


def build_case_pages(pages: Sequence[Page], analysis: Analysis | None) -> list[CasePage]:
    page_readings = dict(zip(analysis.page_ids, analysis.reading["pages"], strict=True)) if analysis else {}
    return [
        CasePage(
            **dict(PageInfo.from_object(page)),
            **dict(PageReading.model_validate(page_readings.get(page.id, {}))),
        )
        for page in pages
    ]

from collections.abc import Sequence
from datetime import date

from pydantic.alias_generators import to_camel

from dreiwochen.analysis.assessment import get_corrected_facts
from dreiwochen.analysis.corrections import CorrectableFacts
from dreiwochen.analysis.models import Analysis
from dreiwochen.case_view.schemas import CaseAnalysis, CasePage, Evidence
from dreiwochen.cases.answers import get_rule_answers
from dreiwochen.cases.models import Case
from dreiwochen.core.locale import Locale
from dreiwochen.documents.models import Page
from dreiwochen.documents.schemas import PageInfo
from dreiwochen.letter.reading import LetterReading, PageReading
from dreiwochen.rules.assessment import Assessment
from dreiwochen.rules.report import render_report


def build_case_analysis(case: Case, analysis: Analysis, today: date, locale: Locale) -> CaseAnalysis:
    reading = LetterReading.model_validate(analysis.reading)
    facts = get_corrected_facts(case, analysis)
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
        facts=CorrectableFacts.model_validate(facts),
        read_facts=CorrectableFacts.model_validate(reading.facts),
        corrected_fact_names=sorted(to_camel(name) for name in case.fact_corrections),
        evidence=[
            Evidence(
                fact_name=to_camel(name),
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
            **dict(PageInfo.model_validate(page)),
            **dict(PageReading.model_validate(page_readings.get(page.id, {}))),
        )
        for page in pages
    ]

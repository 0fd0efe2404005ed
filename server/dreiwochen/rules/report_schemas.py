"""An assessment in words. Screens, PDFs and the export all show these texts."""

from datetime import date
from decimal import Decimal

from dreiwochen.core.schemas import ApiModel
from dreiwochen.rules.attack_points import AttackPointCode
from dreiwochen.rules.checks.result import CheckCode, ReasonCode, Verdict
from dreiwochen.rules.estimate import SuccessEstimate
from dreiwochen.rules.facts import DismissalKind, DocumentKind
from dreiwochen.rules.notes import NoteCode


class ReportKind(ApiModel):
    document_kind: DocumentKind
    dismissal_kind: DismissalKind | None
    title: str
    explanation: str


class ComparisonRow(ApiModel):
    label: str
    value: str


class ReportFinding(ApiModel):
    title: str
    summary: str
    # A blank line separates paragraphs.
    explanation: str
    legal_reference: str
    # The camelCase names of the LetterFacts fields whose passages are this finding's evidence.
    fact_names: list[str]


class ReportCheck(ReportFinding):
    code: CheckCode
    verdict: Verdict
    reason_code: ReasonCode
    comparison: list[ComparisonRow]


class ReportAttackPoint(ReportFinding):
    code: AttackPointCode
    check_code: CheckCode | None


class ReportNote(ApiModel):
    code: NoteCode
    text: str


class Report(ApiModel):
    kind: ReportKind
    checks: list[ReportCheck]
    success_estimate: SuccessEstimate | None
    estimate_label: str | None
    severance_min: Decimal | None
    severance_max: Decimal | None
    # The formula in words, or why there is no range.
    severance_basis: str
    earliest_end_date: date | None
    attack_points: list[ReportAttackPoint]
    notes: list[ReportNote]
    received_date_question: str | None
    disclaimer: str

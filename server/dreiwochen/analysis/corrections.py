"""The owner corrects answers or facts; deadline and assessment follow at once."""

from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from dreiwochen.analysis.assessment import is_readable, update_assessment
from dreiwochen.analysis.models import Analysis
from dreiwochen.cases.access import get_case
from dreiwochen.cases.answers import change_answers
from dreiwochen.cases.schemas import AnswerChanges
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ConflictError
from dreiwochen.core.schemas import ApiModel
from dreiwochen.rules.dates import CalendarDate
from dreiwochen.rules.facts import DismissalKind, DismissalReason, PowerOfAttorney

ReadableDocumentKind = Literal[
    "dismissal", "termination_agreement", "warning", "resignation_confirmation", "fixed_term_end", "other"
]


class CorrectableFacts(ApiModel):
    """The facts that decide a result. In a request, an omitted fact is not corrected."""

    document_kind: ReadableDocumentKind = "dismissal"
    dismissal_kind: DismissalKind | None = None
    reason: DismissalReason = "none"
    notice_date: CalendarDate | None = None
    effective_date: CalendarDate | None = None
    mentions_next_possible_date: bool = False
    fixed_term_end_date: CalendarDate | None = None
    power_of_attorney: PowerOfAttorney = "none"
    signer_has_known_role: bool = False
    mentions_works_council: bool = False
    mentions_works_council_hearing: bool = False
    mentions_works_council_objection: bool = False
    works_council_hearing_not_held: bool = False
    has_handwritten_signature: bool = False
    is_electronic_delivery: bool = False
    is_advance_electronic_copy: bool = False
    has_signature_substitute: bool = False
    is_signature_area_missing: bool = False
    official_consent_mentioned: bool = False
    offers_severance_for_not_suing: bool = False
    mentions_business_transfer: bool = False
    mentions_mass_dismissal: bool = False
    mentions_fixed_term: bool = False


class CaseChanges(AnswerChanges):
    """An omitted field keeps its value."""

    # Replaces all earlier corrections; an empty object restores what was read.
    fact_corrections: CorrectableFacts | None = None


def correct_case(session: Session, context: Context, case_id: UUID, changes: CaseChanges) -> None:
    case = get_case(session, case_id, lock=True)
    if case.status == "closed":
        raise ConflictError("a closed case cannot be changed")
    analysis = session.get(Analysis, case_id)

    change_answers(session, case, changes, context.get_today())
    if changes.fact_corrections is not None:
        if analysis is None or not is_readable(analysis):
            raise ConflictError("facts can be corrected only after the letter was read")
        case.fact_corrections = changes.fact_corrections.model_dump(mode="json", exclude_unset=True)

    if case.status == "accepted" and session.is_modified(case):
        case.corrected_at = context.clock()
    update_assessment(case, analysis)

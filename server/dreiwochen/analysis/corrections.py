"""The owner corrects answers or facts; deadline and assessment follow at once."""

from typing import Any, Literal
from uuid import UUID

from sqlalchemy.orm import Session

from dreiwochen.analysis.assessment import is_readable, update_assessment
from dreiwochen.analysis.models import Analysis
from dreiwochen.cases.access import get_case
from dreiwochen.cases.answers import change_answers, get_displayed_answers
from dreiwochen.cases.models import Case
from dreiwochen.cases.schemas import AnswerChanges
from dreiwochen.core.context import Context
from dreiwochen.core.errors import ConflictError
from dreiwochen.core.schemas import ApiModel
from dreiwochen.rules.facts import DecisiveFacts

ReadableDocumentKind = Literal[
    "dismissal", "termination_agreement", "warning", "resignation_confirmation", "fixed_term_end", "other"
]


class CorrectableFacts(DecisiveFacts, ApiModel):
    """The facts that decide a result. In a request, an omitted fact is not corrected."""

    document_kind: ReadableDocumentKind = "dismissal"


class CaseChanges(AnswerChanges):
    """An omitted field keeps its value."""

    # Replaces all earlier corrections; an empty object restores what was read.
    fact_corrections: CorrectableFacts | None = None


def correct_case(session: Session, context: Context, case_id: UUID, changes: CaseChanges) -> None:
    case = get_case(session, case_id, lock=True)
    if case.status == "closed":
        raise ConflictError("a closed case cannot be changed")
    analysis = session.get(Analysis, case_id)

    previous_answers = get_displayed_answers(case)
    change_answers(session, case, changes, context.get_today())
    if changes.fact_corrections is not None:
        if analysis is None or not is_readable(analysis):
            raise ConflictError("facts can be corrected only after the letter was read")
        case.fact_corrections = changes.fact_corrections.model_dump(mode="json", exclude_unset=True)

    if case.status == "accepted" and session.is_modified(case):
        case.corrected_at = context.clock()
        _record_corrected_answers(case, previous_answers)
    update_assessment(case, analysis)


def _record_corrected_answers(case: Case, previous_answers: dict[str, Any]) -> None:
    names = {name for name, value in get_displayed_answers(case).items() if value != previous_answers[name]}
    names.update(case.corrected_answer_names)
    # Removing every protection withdraws the consent, and the name would still reveal that there was one.
    if not case.special_protections:
        names.discard("special_protections")
    case.corrected_answer_names = sorted(names)

"""What the app needs to offer a case's documents."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from dreiwochen.accounts.models import User
from dreiwochen.analysis.assessment import get_corrected_facts
from dreiwochen.analysis.models import Analysis
from dreiwochen.cases.access import CaseNotFoundError
from dreiwochen.cases.answers import get_rule_answers
from dreiwochen.cases.models import Case
from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import ApiModel
from dreiwochen.export.filing.defaults import FilingDefaults, build_form_defaults
from dreiwochen.export.filing.documents import list_filing_kinds
from dreiwochen.export.filing.instructions.builder import build_instructions
from dreiwochen.export.filing.instructions.schemas import FilingInstructions

SELECT_SOURCES = (
    select(Case, Analysis, User)
    .outerjoin(Analysis, Analysis.case_id == Case.id)
    .join(User, User.id == Case.owner_id)
    .where(Case.id == bindparam("case_id"))
)


class FilingOverview(ApiModel):
    # The documents that apply, most urgent first.
    documents: list[FilingInstructions]
    defaults: FilingDefaults


def build_filing_overview(session: Session, case_id: UUID, today: date, locale: Locale) -> FilingOverview:
    row = session.execute(SELECT_SOURCES, {"case_id": case_id}).one_or_none()
    if row is None:
        raise CaseNotFoundError(case_id)
    case, analysis, account = row
    facts = get_corrected_facts(case, analysis) if analysis and analysis.assessment else None
    answers = get_rule_answers(case)
    defaults = build_form_defaults(
        answers,
        facts,
        account_name=case.client_name or account.display_name,
        account_postcode=case.client_postcode or account.postcode,
    )
    return FilingOverview(
        documents=[
            build_instructions(
                kind, answers, facts, locale=locale, filing_date=case.claim_filed_date or today
            )
            for kind in list_filing_kinds(answers, facts)
        ],
        defaults=defaults.model_copy(update={"employer_name": case.employer_name or defaults.employer_name}),
    )

"""The grounds on which a dismissal can be challenged."""

from collections.abc import Sequence
from typing import Literal, get_args

from pydantic import BaseModel, ConfigDict

from dreiwochen.rules.answers import Answers, SpecialProtection
from dreiwochen.rules.checks.result import Check, CheckCode, ReasonCode
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.special_protection import ProtectionStatus, get_protection_status

# These do not count in the estimate.
FurtherPointCode = Literal["business_transfer", "mass_dismissal", "fixed_term"]
AttackPointCode = Literal[SpecialProtection, ReasonCode, FurtherPointCode]


class AttackPoint(BaseModel):
    model_config = ConfigDict(frozen=True)

    code: AttackPointCode
    # Set if `code` is the reason code of a check.
    check_code: CheckCode | None = None
    # Set if `code` is a special protection.
    protection_status: ProtectionStatus | None = None


def list_further_points(facts: LetterFacts) -> list[FurtherPointCode]:
    is_mentioned: dict[FurtherPointCode, bool] = {
        "business_transfer": facts.mentions_business_transfer,
        "mass_dismissal": facts.mentions_mass_dismissal,
        "fixed_term": facts.mentions_fixed_term,
    }
    return [code for code in is_mentioned if is_mentioned[code]]


def list_attack_points(
    answers: Answers, facts: LetterFacts, checks: Sequence[Check], service_months: int | None
) -> list[AttackPoint]:
    """Return special protections, which are often decisive, then the checks' findings, then the rest."""
    protection_points = [
        AttackPoint(
            code=protection,
            protection_status=get_protection_status(
                protection, service_months, facts.official_consent_mentioned
            ),
        )
        for protection in get_args(SpecialProtection)
        if protection in answers.special_protections
    ]
    check_points = [
        AttackPoint(code=check.reason_code, check_code=check.code)
        for check in checks
        if check.verdict == "issue" or check.reason_code == "works_council_objected"
    ]
    further_points = [AttackPoint(code=code) for code in list_further_points(facts)]
    return protection_points + check_points + further_points

"""Whether the signer proved the authority to dismiss (§ 174 BGB)."""

from dreiwochen.rules.answers import Answers
from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.facts import LetterFacts


def check_authority(answers: Answers, facts: LetterFacts) -> ReasonCode:
    if answers.signer_is_principal == "yes":
        return "signed_by_principal"
    if answers.signer_is_principal == "unknown":
        return "signer_unknown"
    if facts.power_of_attorney == "enclosed":
        return "power_of_attorney_enclosed"
    if facts.power_of_attorney == "mentioned":
        return "power_of_attorney_mentioned"
    if facts.power_of_attorney == "copy":
        return "power_of_attorney_copy_only"
    if facts.signer_has_known_role:
        return "power_of_attorney_missing_known_role"
    return "power_of_attorney_missing"

"""Whether the dismissal is on paper and signed by hand (§§ 623, 126 BGB)."""

from dreiwochen.rules.checks.result import ReasonCode
from dreiwochen.rules.facts import LetterFacts


def check_written_form(facts: LetterFacts) -> ReasonCode:
    if facts.is_advance_electronic_copy and facts.has_handwritten_signature:
        return "advance_electronic_copy"
    if facts.is_electronic_delivery:
        return "electronic_delivery"
    if facts.has_signature_substitute:
        return "signature_substitute"
    if facts.is_signature_area_missing:
        return "signature_area_missing"
    if not facts.has_handwritten_signature:
        return "signature_not_detected"
    return "signature_detected"

"""What a letter says. A fact that is not in the letter keeps its default."""

from typing import Literal

from pydantic import BaseModel, ConfigDict

from dreiwochen.rules.dates import CalendarDate

DocumentKind = Literal[
    "dismissal",
    "termination_agreement",
    "warning",
    "resignation_confirmation",
    "fixed_term_end",
    "other",
    "unreadable",
]
DismissalKind = Literal["ordinary", "extraordinary", "extraordinary_with_ordinary_fallback", "altered_terms"]
PowerOfAttorney = Literal["none", "enclosed", "copy", "mentioned"]
DismissalReason = Literal["none", "operational", "conduct", "personal"]


class DecisiveFacts(BaseModel):
    """The facts that the rules test."""

    document_kind: DocumentKind = "dismissal"
    # None for other documents; the rules treat a dismissal without a kind as ordinary.
    dismissal_kind: DismissalKind | None = None
    # "operational" also when the letter cites other reasons beside it.
    reason: DismissalReason = "none"

    notice_date: CalendarDate | None = None
    effective_date: CalendarDate | None = None
    mentions_next_possible_date: bool = False
    # The agreed last day; only for document_kind "fixed_term_end".
    fixed_term_end_date: CalendarDate | None = None

    power_of_attorney: PowerOfAttorney = "none"
    # The signer is shown as Prokurist ("ppa.") or head of HR.
    signer_has_known_role: bool = False

    mentions_works_council: bool = False
    mentions_works_council_hearing: bool = False
    mentions_works_council_objection: bool = False
    # The letter says that the hearing did not happen or is still to come.
    works_council_hearing_not_held: bool = False

    has_handwritten_signature: bool = False
    is_electronic_delivery: bool = False
    # Marked "vorab per E-Mail" or alike.
    is_advance_electronic_copy: bool = False
    # An electronic signature, or a note that no signature is needed.
    has_signature_substitute: bool = False
    # The closing of the letter is on no page, or is unreadable.
    is_signature_area_missing: bool = False

    official_consent_mentioned: bool = False
    offers_severance_for_not_suing: bool = False
    mentions_business_transfer: bool = False
    mentions_mass_dismissal: bool = False
    mentions_fixed_term: bool = False


class LetterFacts(DecisiveFacts):
    model_config = ConfigDict(frozen=True, extra="forbid")

    employer_name: str | None = None
    # Street and town on one line: "Hafenstraße 1, 20457 Hamburg".
    employer_address: str | None = None


def get_dismissal_kind(facts: LetterFacts) -> DismissalKind | None:
    """Return the kind of dismissal, or None if `facts` describes another kind of document."""
    if facts.document_kind != "dismissal":
        return None
    return facts.dismissal_kind or "ordinary"

from dataclasses import dataclass
from typing import Literal

from dreiwochen.core.schemas import ApiModel
from dreiwochen.export.filing.forms import FilingKind

WarningCode = Literal[
    "deadline_passed", "other_document", "fixed_term", "severance_offer", "altered_terms", "apprentice"
]
StepCode = Literal[
    "find_court",
    "check_claim",
    "sign_claim",
    "deliver_claim",
    "use_court_office",
    "attend_hearing",
    "check_authority",
    "reject_immediately",
    "notify_of_pregnancy",
    "notify_of_disability",
    "enclose_proof",
    "deliver_letter",
    "file_claim_too",
]


class InstructionItem(ApiModel):
    title: str
    text: str


class InstructionLink(ApiModel):
    label: str
    url: str


class FilingInstructions(ApiModel):
    kind: FilingKind
    title: str
    summary: str
    # To be read before the steps; they depend on the case.
    warnings: list[InstructionItem]
    steps: list[InstructionItem]
    links: list[InstructionLink]
    # Says that the document is a template and not advice.
    notice: str


@dataclass(frozen=True)
class InstructionCatalog:
    """The texts of one language, as (title, text). A warning can contain {late_admission_limit}."""

    documents: dict[FilingKind, tuple[str, str]]
    warnings: dict[WarningCode, tuple[str, str]]
    steps: dict[StepCode, tuple[str, str]]
    court_finder_label: str
    notice: str

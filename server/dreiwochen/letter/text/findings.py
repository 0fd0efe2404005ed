"""The result of reading a letter's text."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from dreiwochen.letter.layout import Line
from dreiwochen.rules.facts import LetterFacts


@dataclass(frozen=True)
class Passage:
    """The words of a passage that stand on one line. A wrapped passage has one Passage for each line."""

    page_index: int
    line: Line


Value_co = TypeVar("Value_co", covariant=True)


@dataclass(frozen=True)
class Finding(Generic[Value_co]):
    value: Value_co
    passages: list[Passage]


# The boolean LetterFacts fields that are true, each with its passages.
Flags = dict[str, list[Passage]]


@dataclass(frozen=True)
class Closing:
    """Where the sender signs. At least one of `greeting` and `signer` is set.

    The lines hold only the sender's column. A contract has no greeting: its `signer` is the caption under
    the employer's signature line.
    """

    page_index: int
    greeting: Line | None
    # The first printed name or role below the greeting.
    signer: Line | None
    # Signatures from this y downwards belong to the employee's receipt or to an enclosure.
    bottom_limit: int | None = None
    # Signatures outside these x values belong to the employee, who signs beside the sender.
    left_limit: int | None = None
    right_limit: int | None = None


@dataclass(frozen=True)
class TextFindings:
    # has_handwritten_signature keeps its default, and document_kind is never "unreadable".
    facts: LetterFacts
    # Keyed by LetterFacts field name.
    evidence: dict[str, list[Passage]]
    closing: Closing | None
    salutation_page_index: int | None

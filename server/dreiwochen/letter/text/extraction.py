"""Reads the facts of a letter from its recognised text."""

from collections.abc import Sequence

from dreiwochen.letter.layout import TextPage
from dreiwochen.letter.text.findings import TextFindings
from dreiwochen.rules.facts import LetterFacts


def extract_facts(pages: Sequence[TextPage]) -> TextFindings:
    """Return the facts of `pages`, which may be in any order. Page indexes refer to `pages`."""
    return TextFindings(facts=LetterFacts(), evidence={}, closing=None)

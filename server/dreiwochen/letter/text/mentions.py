"""Matches of a pattern in sentences, with their clause and their words on the page."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby

from dreiwochen.letter.layout import Line
from dreiwochen.letter.text.findings import Passage
from dreiwochen.letter.text.patterns import NEGATION, Pattern
from dreiwochen.letter.text.sentences import Sentence, Token

CLAUSE_BOUNDARY = re.compile(r"[,;] |(?<!zwischen ihnen) (?:und|aber|sondern|and|but) ")


@dataclass(frozen=True)
class Mention:
    """The characters from `start` to `end` of a sentence."""

    sentence: Sentence
    start: int
    end: int

    @property
    def text(self) -> str:
        return self.sentence.text[self.start : self.end]

    @property
    def text_before(self) -> str:
        return self.sentence.text[: self.start]

    @property
    def text_after(self) -> str:
        return self.sentence.text[self.end :]

    @property
    def clause(self) -> str:
        head = CLAUSE_BOUNDARY.split(self.text_before)[-1]
        tail = CLAUSE_BOUNDARY.split(self.text_after, maxsplit=1)[0]
        return head + self.text + tail

    @property
    def is_negated(self) -> bool:
        return NEGATION.search(self.clause) is not None

    @property
    def tokens(self) -> tuple[Token, ...]:
        first_index = self.text_before.count(" ")
        last_index = self.sentence.text[: self.end].rstrip().count(" ")
        return self.sentence.tokens[first_index : last_index + 1]

    @property
    def confidence(self) -> float:
        return min(word.confidence for token in self.tokens for _, word in token.sources)

    @property
    def passages(self) -> list[Passage]:
        sources = (source for token in self.tokens for source in token.sources)
        return [
            Passage(segment.page_index, Line(tuple(word for _, word in group)))
            for segment, group in groupby(sources, key=lambda source: source[0])
        ]


def find_mentions(pattern: Pattern, sentences: Iterable[Sentence]) -> Iterator[Mention]:
    for sentence in sentences:
        for match in pattern.finditer(sentence.text):
            yield Mention(sentence, *match.span())


def find_mention(pattern: Pattern, sentences: Iterable[Sentence]) -> Mention | None:
    return next(find_mentions(pattern, sentences), None)


def find_mention_outside(pattern: Pattern, sentences: Iterable[Sentence], topic: Pattern) -> Mention | None:
    """Return the first mention whose clause does not contain `topic`."""
    return next((each for each in find_mentions(pattern, sentences) if not topic.search(each.clause)), None)


def find_affirmed_mention(pattern: Pattern, sentences: Iterable[Sentence]) -> Mention | None:
    return find_mention_outside(pattern, sentences, NEGATION)


def reject_sentences(pattern: Pattern, sentences: Iterable[Sentence]) -> list[Sentence]:
    return [sentence for sentence in sentences if not sentence.contains(pattern)]


def mention_sentence(sentence: Sentence) -> Mention:
    return Mention(sentence, 0, len(sentence.text))

"""Joins segments into sentences, across line breaks, hyphenation and lost full stops."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from dreiwochen.letter.layout import Word
from dreiwochen.letter.text.patterns import Pattern
from dreiwochen.letter.text.segments import Segment, is_below, is_same_row
from dreiwochen.letter.text.spelling import normalize_word

# Bounds the backtracking of every pattern.
MAX_WORDS_PER_SENTENCE = 120
# A line with this many words is running text, not a heading or an address.
MIN_WORDS_IN_RUNNING_TEXT = 5

# A full stop after one of these ends no sentence: an ordinal, an initial or an abbreviation.
ABBREVIATION = re.compile(
    r"\(?(?:\d{1,2}|\d{1,2}\.\d{1,2}|(?:[a-z]\.)*[a-z]|abs|nr|ziff"
    r"|gem|bzw|ggf|inkl|zzgl|vgl|ca|co|dr|prof|hr|fr"
    r"|mr|mrs|ms|str|az|ppa|gez|geb|sec|no|jan|feb|febr|mrz|apr|aug|sep|sept|okt|nov|dez)\."
)
# Capitalised only at the start of a sentence, so they mark one where OCR lost the full stop.
SENTENCE_OPENER = re.compile(
    r"Wir|Ich|Bitte|D(?:er|ie|as|ies|iese[rs]?)|Eine?|Sollten?"
    r"|Falls|Wenn|Hiermit|Daher|Deshalb|Nach|Damit|Bis"
)
# The sentence goes on after such a line, even if a gap and a centred date follow.
OPEN_END = re.compile(
    r"(?:[,-]|\b(?:zum|per|am|de[mnrs]|und|auf|mit|fristgerecht|ordentlich):?|(?<![\d.])\d{1,2}\.)$"
)
HYPHENATED = re.compile(r"[^\W\d]{2}[-¬‐=]$")  # noqa: RUF001


@dataclass(frozen=True)
class Token:
    text: str
    # Two entries for a word that is hyphenated across lines.
    sources: tuple[tuple[Segment, Word], ...]

    @property
    def printed_text(self) -> str:
        *heads, (_, tail) = self.sources
        return "".join(word.text[:-1] for _, word in heads) + tail.text

    @property
    def printed_word(self) -> Word:
        """The whole word, at the position of its last part."""
        return replace(self.sources[-1][1], text=self.printed_text)


@dataclass(frozen=True, eq=False)
class Sentence:
    tokens: tuple[Token, ...]
    # The tokens' texts, joined by spaces.
    text: str

    def contains(self, pattern: Pattern) -> bool:
        return pattern.search(self.text) is not None


def split_sentences(segments: Sequence[Segment]) -> list[Sentence]:
    paragraphs: list[list[Segment]] = []
    for segment in segments:
        if paragraphs and _is_continued(paragraphs[-1][-1], segment):
            paragraphs[-1].append(segment)
        else:
            paragraphs.append([segment])
    return [sentence for paragraph in paragraphs for sentence in _split_paragraph(paragraph)]


def join_segments(segments: Sequence[Segment]) -> Sentence:
    """Return `segments` as one sentence, whatever their punctuation."""
    return _create_sentence(_create_tokens(segments))


def _is_continued(previous: Segment, segment: Segment) -> bool:
    if OPEN_END.search(previous.line.text) or segment.line.text[0].islower():
        return True
    is_adjacent = is_below(segment, previous, max_lines=1.3) or is_same_row(segment, previous)
    is_full_line = previous.word_count >= MIN_WORDS_IN_RUNNING_TEXT
    return is_adjacent and (is_full_line or previous.line.words[-1].text[0].islower())


def _create_tokens(segments: Sequence[Segment]) -> list[Token]:
    tokens: list[Token] = []
    for segment in segments:
        for index, word in enumerate(segment.line.words):
            token = Token(segment.normalized_words[index], ((segment, word),))
            if index == 0 and tokens and _is_hyphenated(tokens[-1], word):
                sources = tokens.pop().sources + token.sources
                token = Token(normalize_word(Token("", sources).printed_text), sources)
            if token.text:
                tokens.append(token)
    return tokens


def _is_hyphenated(token: Token, next_word: Word) -> bool:
    is_conjunction = next_word.text in ("und", "oder")
    has_hyphen = len(token.sources) == 1 and HYPHENATED.search(token.printed_text) is not None
    return has_hyphen and next_word.text[:1].islower() and not is_conjunction


def _create_sentence(tokens: Sequence[Token]) -> Sentence:
    return Sentence(tuple(tokens), " ".join(token.text for token in tokens))


def _split_paragraph(paragraph: Sequence[Segment]) -> Iterator[Sentence]:
    tokens: list[Token] = []
    for token in _create_tokens(paragraph):
        if tokens and (_is_sentence_end(tokens[-1], token) or len(tokens) == MAX_WORDS_PER_SENTENCE):
            yield _create_sentence(tokens)
            tokens = []
        tokens.append(token)
    if tokens:
        yield _create_sentence(tokens)


def _is_sentence_end(token: Token, next_token: Token) -> bool:
    if SENTENCE_OPENER.fullmatch(next_token.printed_text):
        return True
    if not token.text.endswith((".", "!", "?")) or next_token.printed_text[0].islower():
        return False
    return ABBREVIATION.fullmatch(token.text) is None and not re.match(r"20\d\d\b", next_token.text)

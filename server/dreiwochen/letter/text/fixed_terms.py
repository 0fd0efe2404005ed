"""Compares the end that a letter states with the end of the fixed term that it cites."""

from collections.abc import Sequence
from itertools import pairwise

from dreiwochen.letter.text.dates import DateMention, find_dates
from dreiwochen.letter.text.endings import find_endings
from dreiwochen.letter.text.mentions import Mention, find_mention, find_mentions
from dreiwochen.letter.text.patterns import CONTRACT, compile_phrases
from dreiwochen.letter.text.sentences import Sentence

AGREED_TERM = compile_phrases(
    rf"(?:{CONTRACT}|sie (?:sind|wurden))\b … (?:befristet bis|bis\b … befristet)\b",
    r"sie (?:sind|wurden)\b … bis\b … (?:ein|an)gestellt|vereinbarten? vertragsende",
    r"(?:ihr|dein) (?:\w+ )?\w*vertrag (?:geht|gilt|läuft) (?:\w+ ){0,2}bis\b",
)
BACK_REFERENCE = compile_phrases(
    r"diese[mn] (?:tag|zeitpunkt|termin|datum)|dann\b|damit|somit|automatisch|vereinbar|befrist|ablauf",
    r"kündigung bedarf",
)
TERM_THEN_END = compile_phrases(r"befristete … (?:zum|am|mit ablauf des) ")
EXPIRY = compile_phrases(r"endet|vertragsende|letzter (?:arbeits)?tag|verlänger|über (?:\w+ ){1,3}hinaus")


def find_expiry(sentences: Sequence[Sentence]) -> Mention | None:
    """Return the dated fixed term of a letter that also says that the job ends."""
    terms = (term for term in find_mentions(AGREED_TERM, sentences) if find_dates(term.sentence))
    return next(terms, None) if find_mention(EXPIRY, sentences) else None


def find_early_end(sentences: Sequence[Sentence]) -> Mention | None:
    """Return a stated end that neither has the date of the fixed term nor refers to it."""
    term_dates = [
        each for term in find_mentions(AGREED_TERM, sentences) for each in find_dates(term.sentence)
    ]
    for ending in find_endings(sentences) if term_dates else []:
        end_dates = find_dates(ending.sentence)
        is_same_day = any(_is_same_day(end, term) for end in end_dates for term in term_dates)
        if not (is_same_day if end_dates else ending.sentence.contains(BACK_REFERENCE)):
            return ending
    return next(filter(None, map(_find_end_after_term, sentences)), None)


def _find_end_after_term(sentence: Sentence) -> Mention | None:
    """Return the second date of "Ihr bis 31. August befristeter Vertrag endet am 28. Februar"."""
    for term, end in pairwise(find_dates(sentence)):
        between = sentence.text[term.mention.end : end.mention.start].lstrip()
        if TERM_THEN_END.fullmatch(between) and not _is_same_day(term, end):
            return end.mention
    return None


def _is_same_day(first: DateMention, second: DateMention) -> bool:
    """A part that only one of the dates states, such as the year, makes no difference."""
    pairs = ((first.day, second.day), (first.month, second.month), (first.year, second.year))
    return all(None in pair or pair[0] == pair[1] for pair in pairs)

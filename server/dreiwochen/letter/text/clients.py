"""The employer as the body names it, when a lawyer, administrator or parent company writes on its behalf."""

from collections.abc import Iterator
from itertools import takewhile

from dreiwochen.letter.text.company_names import TRADE, PrintedName, find_company_names, normalize_words
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.mentions import find_mention, find_mentions
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment
from dreiwochen.letter.text.sentences import Sentence

_ROLE = (
    r"(?:mandant\w*|vermögen|namens?|vollmacht|(?:im|und) auftrag|interessen|arbeitgeber\w*"
    r"|insolvenzverwalter\w*|(?:arbeits|dienst"
    r"|anstellungs)verhältnis\w* (?:mit|bei)|client|behalf of|employment with"
    r"|tochter\w+|mitglieds\w+)"
)
# The employer's name follows these words.
CLIENT_INTRODUCTION = compile_phrases(
    rf"{_ROLE} (?:(?:der|die|des|von|firma|fa|your employer) )*$",
    r"(?:wir sind|ich bin|sind wir) von (?:der )?(?:firma )?$|(?:wir|ich) für die $",
    r"(?:vertreten?|dass (?:wir|ich|uns|mich)) (?:\w+ ){0,2}die (?:firma )?$",
    r"(?:ihr|das|den|ihren) (?:mit|bei|zwischen ihnen und) der (?:firma )?$",
    r"zwischen ihnen und der (?:firma )?$",
)
INTRODUCTION_WITH_ARTICLE = compile_phrases(rf"(?:{_ROLE}|vertreten?) (?:de[mnrs]|die|das) (?:firma )?")
PERSON_INTRODUCTION = compile_phrases(
    r"(?:mandant\w*|arbeitgeber\w*|vertreten?|namens|vermögen) (?:de[rs] |von )?(?:herrn?|frau) "
)
PUBLIC_BODY = compile_phrases(r"land\b|freistaat|bundesrepublik")
ESTATE = compile_phrases(r"über das vermögen")
LAWYER = compile_phrases(r"rechtsanw[aä]lt|fachanw[aä]lt|insolvenzverwalt")
# Without these words, a law firm dismisses its own employee.
REPRESENTATION = compile_phrases(
    r"mandant(?:in|schaft)|namens?\b|vertret|\w*auftrag|\w*vollmacht|insolvenz|client"
)


def find_clients(document: Document) -> Iterator[tuple[PrintedName, Segment]]:
    """Yield each name with the segment in which it ends."""
    sentences = document.message_sentences
    is_from_lawyer = any(LAWYER.search(segment.text) for segment in document.head + document.trailer)
    is_represented = is_from_lawyer and find_mention(REPRESENTATION, sentences) is not None
    # An administrator may name the debtor only in the reference line or under the signature.
    other_sentences = document.letterhead_sentences + document.trailer_sentences
    for sentence in sentences + [each for each in other_sentences if each.contains(ESTATE)]:
        companies = list(find_company_names([token.printed_word for token in sentence.tokens]))
        clients = [
            name
            for name in companies
            if (is_represented and not LAWYER.search(normalize_words(name.words)))
            or CLIENT_INTRODUCTION.search(normalize_words(name.words_before))
        ]
        for name in clients if companies else _find_clients_without_legal_form(sentence):
            last_token = sentence.tokens[len(name.words_before) + len(name.words) - 1]
            yield name, last_token.sources[-1][0]


def _find_clients_without_legal_form(sentence: Sentence) -> Iterator[PrintedName]:
    words = tuple(token.printed_word for token in sentence.tokens)
    persons = list(find_mentions(PERSON_INTRODUCTION, [sentence]))
    for introduction in persons or find_mentions(INTRODUCTION_WITH_ARTICLE, [sentence]):
        start_index = sentence.text.count(" ", 0, introduction.end)
        name_words = tuple(takewhile(lambda word: word.text[0].isupper(), words[start_index:]))
        text = " ".join(word.text for word in name_words).split(",")[0].rstrip(".")
        word_count = len(text.split())
        if word_count > 1 and (persons or TRADE.search(text) or PUBLIC_BODY.match(introduction.text_after)):
            yield PrintedName(text, name_words[:word_count], words[:start_index])

"""Divides the pages of a letter into head, body, trailer and enclosures."""

from collections.abc import Sequence
from dataclasses import dataclass

from dreiwochen.letter.layout import TextPage
from dreiwochen.letter.text.patterns import POSTCODE, compile_phrases
from dreiwochen.letter.text.segments import Segment, is_same_row, split_segments
from dreiwochen.letter.text.sentences import Sentence, split_sentences

SALUTATION = compile_phrases(
    r"(?:\w{1,5} )?geehrte",
    r"(?:liebe|werte)r?\b",
    r"(?:hallo|moin|servus|hi|hey|dear|hello)\b",
    "guten (?:tag|morgen|abend)",
)
GREETING = compile_phrases(
    # Any line with "Grüße" among its first words, since a signature often covers the rest.
    r"(?:\S+\s){0,3}(?:\S*[^\w\s])?(?:grüßen?|gruß)\b",
    r"(?:\w{1,4} )?(?:freundliche|beste|herzliche|kollegiale|viele|liebe|schöne)\w? gr[uo]",
    r"mit freundl|mit \w+ hochachtung|hochacht|(?:mfg|vg|lg)\b",
    r"mit (?:den )?(?:besten|guten) wünschen\W*$",
    r"(?:yours )?(?:sincerely|faithfully|truly)|(?:with )?(?:\w+ )?regards\W*$|best(?: wishes)?\W*$",
)
ENCLOSURE_TITLE = compile_phrases(
    r"(?:anlage (?:\d )?)?(?:original|kündigungs|einzel|general"
    r"|handlungs)?vollmacht\w*\W*(?:$|zu[mr]\b|für\b)",
    r"power of attorney$",
    r"stellungnahme (?:des|der|zur)",
    r"anlage (?:\d\W*$|zu[mr]\b)",
    r"merkblatt",
    r"empfangs(?:bestätigung|bekenntnis)",
)
SUBJECT_WORD = compile_phrases(
    r"\w*(?:kündig|mahnung|vertrag|vereinbarung|verhältnis|zeugnis|befrist)",
    r"beendigung|rechnung|betr\b|betreff",
    r"subject|termination|agreement",
)
PAGE_NUMBER = compile_phrases(r"(?:seite|blatt|page) (\d)\b")
MAX_WORDS_IN_TITLE = 8


@dataclass(frozen=True)
class Document:
    # The letter without enclosures, with its pages in reading order.
    segments: list[Segment]
    # Letterhead, address, reference block and subject.
    head: list[Segment]
    salutation: Segment | None
    greeting: Segment | None
    # Everything from the greeting on: signer, list of enclosures, receipt and footer.
    trailer: list[Segment]
    enclosure_titles: list[Segment]
    letterhead_sentences: list[Sentence]
    subject_sentences: list[Sentence]
    body_sentences: list[Sentence]
    trailer_sentences: list[Sentence]
    enclosure_sentences: list[Sentence]

    @property
    def is_letter(self) -> bool:
        """A text message has neither a greeting nor a postal address."""
        return self.greeting is not None or any(POSTCODE.search(segment.text) for segment in self.segments)

    @property
    def message_sentences(self) -> list[Sentence]:
        """What the sender says. Names in the letterhead ("Wohnungsbau", "Insolvenzverwalter") say nothing."""
        return self.body_sentences + self.subject_sentences

    @property
    def sentences(self) -> list[Sentence]:
        return self.message_sentences + self.letterhead_sentences + self.trailer_sentences


def parse_document(pages: Sequence[TextPage]) -> Document:
    page_segments = [split_segments(page, page_index) for page_index, page in enumerate(pages)]
    page_segments = [segments for segments in page_segments if segments]
    enclosure_pages = [segments for segments in page_segments if _find_enclosure_title(segments)]
    if len(enclosure_pages) == len(page_segments):
        enclosure_pages = []
    letter_pages = sorted((page for page in page_segments if page not in enclosure_pages), key=_rank_page)

    segments = [segment for page in letter_pages for segment in page]
    head = _find_head(letter_pages[0]) if letter_pages else []
    subject = _find_subject(head)
    head_set = set(head)
    rest = [segment for segment in segments if segment not in head_set]
    greeting = _find_greeting(rest)
    trailer = _find_trailer(rest, greeting) if greeting else []
    trailer_set = set(trailer)
    return Document(
        segments=segments,
        head=head,
        salutation=_find_salutation(segments),
        greeting=greeting,
        trailer=trailer,
        enclosure_titles=[title for page in enclosure_pages if (title := _find_enclosure_title(page))],
        letterhead_sentences=split_sentences([segment for segment in head if segment not in subject]),
        subject_sentences=split_sentences(subject),
        body_sentences=split_sentences([segment for segment in rest if segment not in trailer_set]),
        trailer_sentences=split_sentences(trailer),
        enclosure_sentences=split_sentences([segment for page in enclosure_pages for segment in page]),
    )


def _find_salutation(segments: Sequence[Segment]) -> Segment | None:
    salutations = (segment for segment in segments if SALUTATION.match(segment.text))
    return next((segment for segment in salutations if not GREETING.match(segment.text)), None)


def _find_greeting(segments: Sequence[Segment]) -> Segment | None:
    greetings = (segment for segment in segments if GREETING.match(segment.text))
    return next((segment for segment in greetings if segment.word_count <= MAX_WORDS_IN_TITLE), None)


def _find_running_text(segments: Sequence[Segment]) -> Segment | None:
    return next((segment for segment in segments if segment.is_prose), None)


def _find_enclosure_title(page: Sequence[Segment]) -> Segment | None:
    first_text = _find_salutation(page) or _find_running_text(page) or _find_greeting(page)
    greeting = _find_greeting(page)
    for segment in page:
        is_title = segment.word_count <= MAX_WORDS_IN_TITLE and ENCLOSURE_TITLE.match(segment.text)
        if is_title and all(segment.box.top <= limit.box.top for limit in (first_text, greeting) if limit):
            return segment
    return None


def _rank_page(page: Sequence[Segment]) -> tuple[bool, int, bool]:
    """Sort the page with the salutation first, then by printed page number, and the closing last."""
    numbers = (PAGE_NUMBER.search(segment.text) for segment in page)
    page_number = next((int(match.group(1)) for match in numbers if match), 1)
    return _find_salutation(page) is None, page_number, _find_greeting(page) is not None


def _find_head(first_page: Sequence[Segment]) -> list[Segment]:
    body_start = _find_salutation(first_page) or _find_running_text(first_page)
    if body_start is None:
        return []
    return [
        segment
        for segment in first_page
        if segment.center_y < body_start.center_y and not is_same_row(segment, body_start)
    ]


def _find_subject(head: Sequence[Segment]) -> list[Segment]:
    """Return the lines below the last address, and the lines above it that read like a subject."""
    address_bottom = max((segment.box.bottom for segment in head if POSTCODE.search(segment.text)), default=0)
    return [
        segment for segment in head if segment.box.top >= address_bottom or SUBJECT_WORD.search(segment.text)
    ]


def _find_trailer(segments: Sequence[Segment], greeting: Segment) -> list[Segment]:
    # A later page stays in the body: without page numbers it may be a middle page that was scanned last.
    return [
        segment
        for segment in segments
        if segment.page_index == greeting.page_index
        and (segment.center_y > greeting.center_y or is_same_row(segment, greeting))
    ]

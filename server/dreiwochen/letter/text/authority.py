"""The signer's authority: a power of attorney, or a role that is known to carry one (§ 174 BGB)."""

from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.findings import Finding, Passage
from dreiwochen.letter.text.mentions import Mention, find_mention, find_mentions
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.segments import Segment, is_below, is_same_row
from dreiwochen.letter.text.sentences import join_segments
from dreiwochen.letter.text.signer import find_signer
from dreiwochen.rules.facts import PowerOfAttorney

POWER_OF_ATTORNEY = compile_phrases(
    r"(?!bank|konto|post|vorsorge|kassen|vollzugs)\w*vollmacht(?:surkunde|skopie|en)?\b|bevollmächtigung",
    r"power of attorney|letter of authori[sz]ation",
)
AUTHORISED = compile_phrases(r"bevollmächtigt\b")
ENCLOSED = compile_phrases(
    r"bei(?:ge)?(?:fügt|legt|liegend|liegt|heftet|geschlossen)|anbei",
    r"anlagen?\b|anliegend|angefügt|angeheftet|angeschlossen|anl\b",
    r"(?:liegt|liegen|fügen?|legen?) … (?:bei\b(?! (?:uns|der|ihnen))|an\W*$)",
    r"überreiche|übergebe|(?:mit|zu) diesem schreiben|(?:unter )?(?:vorlage|beifügung)",
    r"enclos|attach",
)
COPY = compile_phrases(r"\w*kopie|abschrift|ablichtung|scan\b|eingescannt|pdf\b|copy")
ORIGINAL = compile_phrases(r"original|urschrift")
ORIGINAL_POWER = compile_phrases(
    r"originalvollmacht|\w*vollmacht\w* (?:im )?original|original (?:der )?\w*vollmacht"
)
COPY_OF_POWER = compile_phrases(r"(?:\w*kopie|abschrift) (?:\w+ ){0,2}\w*vollmacht")
OTHER_COPY = compile_phrases(r"(?:\w*kopie|abschrift) de[rs] (?!\w*vollmacht)")
NOT_YET = compile_phrases(
    r"nach(?:ge|zu)?reich|reichen? … nach\b|folgt",
    r"auf (?:wunsch|verlangen|anfrage|anforderung)|einsehen|eingesehen",
    r"einsicht|separat|gesondert|will follow|on request|upon request",
)
# The employee's own power of attorney ends with the job.
OTHER_CONTEXT = compile_phrases(
    r"erlischt|erlöschen|widerruf|zurück|revoke|abholung",
    r"(?:ihnen|dir) (?:\w+ ){0,3}erteilte|(?:ihre|deine) \w*vollmacht",
)
ENCLOSURE_LIST = compile_phrases(r"anlagen?\b|anl\b|enclosures?\b|encl\b|attachments?\b")
KNOWN_ROLE = compile_phrases(
    r"ppa\b|prokurist|personal(?:leit|chef|direktor|vorstand)",
    r"(?:leit|direktor)\w* (?:de[rs] )?(?:personal|hr\b|human)",
    r"(?:head of|director(?: of)?|vp) (?:hr\b|human|people)|hr (?:director|leit)",
)
MAX_LINES_IN_ENCLOSURE_LIST = 8
MAX_LINES_FROM_SIGNER_TO_ROLE = 4

# The first state that any passage supports wins. A copy comes first: "Kopie der Originalvollmacht" is one.
STATES_BY_PRIORITY: tuple[PowerOfAttorney, ...] = ("copy", "enclosed", "mentioned")


def find_power_of_attorney(document: Document) -> Finding[PowerOfAttorney] | None:
    findings = [
        Finding(state, mention.passages)
        for mention in find_mentions(POWER_OF_ATTORNEY, document.message_sentences)
        if (state := _classify_statement(mention))
    ]
    for segment in document.trailer:
        mention = find_mention(POWER_OF_ATTORNEY, [join_segments([segment])])
        if mention and (state := _classify_list_entry(mention, segment, document)):
            findings.append(Finding(state, mention.passages))
    for title in document.enclosure_titles:
        if POWER_OF_ATTORNEY.search(title.text) and not findings:
            findings.append(Finding("enclosed", [Passage(title.page_index, title.line)]))
    if authorised := find_mention(AUTHORISED, document.body_sentences):
        findings.append(Finding("mentioned", authorised.passages))
    return min(findings, key=lambda finding: STATES_BY_PRIORITY.index(finding.value), default=None)


def find_known_role(document: Document) -> Finding[bool] | None:
    """Return "ppa." or a head of HR in the signature block. The footer's list of officers does not count."""
    signer = find_signer(document)
    if signer is None:
        return None
    top = (document.greeting or signer).box.top
    bottom = signer.box.bottom + MAX_LINES_FROM_SIGNER_TO_ROLE * signer.word_height
    block = [
        segment
        for segment in document.segments
        if segment.page_index == signer.page_index
        and top <= segment.center_y <= bottom
        and not segment.is_prose
    ]
    role = find_mention(KNOWN_ROLE, (join_segments([segment]) for segment in block))
    return Finding(True, role.passages) if role else None


def _classify_statement(mention: Mention) -> PowerOfAttorney | None:
    sentence = mention.sentence
    if OTHER_CONTEXT.search(mention.clause):
        return None
    if COPY.search(mention.clause) and not _is_copy_of_other_document(mention):
        return "copy"
    if mention.is_negated or NOT_YET.search(mention.clause):
        return "mentioned"
    if sentence.contains(COPY) and not (sentence.contains(ORIGINAL) or sentence.contains(OTHER_COPY)):
        return "copy"
    return "enclosed" if sentence.contains(ENCLOSED) else "mentioned"


def _is_copy_of_other_document(mention: Mention) -> bool:
    """Return true for "die Vollmacht im Original sowie eine Kopie der Stellungnahme"."""
    return ORIGINAL_POWER.search(mention.clause) is not None and COPY_OF_POWER.search(mention.clause) is None


def _classify_list_entry(mention: Mention, segment: Segment, document: Document) -> PowerOfAttorney | None:
    state = _classify_statement(mention)
    is_listed = any(
        ENCLOSURE_LIST.match(heading.text)
        and (is_below(segment, heading, MAX_LINES_IN_ENCLOSURE_LIST) or is_same_row(segment, heading))
        for heading in document.trailer
    )
    is_title = mention.text == segment.text
    is_enclosed = is_listed or is_title or ORIGINAL.search(segment.text) is not None
    return "enclosed" if state == "mentioned" and is_enclosed and not NOT_YET.search(segment.text) else state

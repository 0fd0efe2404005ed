"""Recognises the name of an organisation in printed text."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from dreiwochen.letter.layout import Word
from dreiwochen.letter.text.spelling import clean_printed_word, normalize_word

MAX_WORDS_IN_NAME = 8
MAX_WORDS_IN_BRAND = 3

_LIMITED = (
    r"g?G(?:m|rn)b[HhN]|GMBH|mbH|Ges\.? ?m\.b\.H\."
    r"|UG(?: \(?haftungsbeschr\w+\)?)?|AG|SE|Ltd\.?|B\.V\.|Stiftung(?= &)"
)
_AND_COMPANY = r" ?(?:[&+8]|und|u\.) ?C[oO0][.,]? ?(?:[A-Z]\w+[ -])?(?:KGaA|KG|[oO]HG)"
_OTHER_FORM = (
    r"KGaA|KG|[oO]HG|GbR|[ec]G|[ec][.,] ?(?:V|K|Kfm|Kfr"
    r"|G)\b\.?|AöR|KdöR|PartG(?: ?mbB)?|mbB|Inc\.|LLP|Limited"
    r"|LLC|S\.A\.|S\.à r\.l\.|N\.V\.|VVaG|a\. ?G\.|Aktiengesellschaft"
)
LEGAL_FORM = re.compile(
    rf"(?<![\w-])(?:(?:{_LIMITED})(?:{_AND_COMPANY})?|{_OTHER_FORM})(?: i\. ?L\.)?(?![\w-])"
)
MISREAD_FORMS = (
    (re.compile(r"G(?:m|rn)b[hHN]|GMBH"), "GmbH"),
    (re.compile(r" ?[&8] ?C[oO0][.,]? ?(?=KG|[oO]HG)"), " & Co. "),
    (re.compile(r"^[ec][.,]( ?(?:V|K|Kfm|Kfr))\.?$"), r"e.\1."),
    (re.compile(r"^cG$"), "eG"),
)
# Lower-case words that may stand inside a name.
PARTICLE = re.compile(
    r"[&+]|und|u\.|für|a[mn]|i[mn]|de[mnrs]?|d(?:as|ie)"
    r"|zu[mr]|v[oa][mn]|and|h\.c\.|med\.|dent\.|gemeinnützige"
)
# Words that stand before a name and are no part of it.
INTRODUCTION = re.compile(
    r"Firma|Fa\.|Abs(?:ender|\.)|Die|Der|Ihre?|Für|[Zz]wischen|Mandantin"
    r"|Arbeitgeber(?:in)?|Geschäfts(?:führ|leit)\w+|Vorstand"
    r"|Personalabteilung|[Nn]amens?|Vermögen|Interessen|Vollmacht"
    r"|Auftrag|Insolvenzverwalter(?:in)?|\w+verhältnis\w*"
    r"|Träger(?:in)?|Tochter(?:gesellschaft|unternehmen)"
    r"|Betriebsrat|Grüßen?|mit|bei|the|for|of|with"
)
SEPARATOR = re.compile(r"[^\w&+(]{1,2}")
# The owner's name follows the name of the business.
OWNER = re.compile(r"Inh\.:?|Inhaber(?:in)?:?|Fam\.")
TRADE = re.compile(
    r"praxis|kanzlei|apotheke|[^\W\d]{4}[eo]rei\b|betrieb"
    r"|meister|salon|studio|hotel|restaurant|pension"
    r"|gast(?:haus|hof|stätte)|caf[eé]|pizzeria|bistro|imbiss|werkstatt|autohaus|büro|dienst|friseur|taxi"
    r"|stadt|gemeinde|kreis\b|universität|hochschule|klinik|krankenhaus|stiftung|verband|verein|bistum"
    r"|sparkasse|service|technik|bau\b|handel|transport|spedition|therapie|reinigung|partner"
    r"|kirche|pfarr|kammer|schule|kita|kindergarten|pflege|laden|markt|kiosk|elektro|weingut|\bhof\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class PrintedName:
    text: str
    words: tuple[Word, ...]
    # The words that precede the name on its line or in its sentence.
    words_before: tuple[Word, ...]


def find_company_names(printed_words: Sequence[Word]) -> Iterator[PrintedName]:
    """Yield each run of capitalised words that ends in a legal form."""
    words = _clean_words(printed_words)
    text = " ".join(word.text for word in words)
    previous_end_index = 0
    for match in LEGAL_FORM.finditer(text):
        form_index = text.count(" ", 0, match.start())
        end_index = form_index + match.group().count(" ") + 1
        start_index = _find_name_start(words, form_index, previous_end_index)
        previous_end_index = end_index
        if start_index < form_index:
            parts = [word.text for word in words[start_index:form_index]] + [_repair_form(match.group())]
            yield PrintedName(" ".join(parts).lstrip("("), words[start_index:end_index], words[:start_index])


def split_at_separators(printed_words: Sequence[Word]) -> Iterator[PrintedName]:
    """Yield the parts of a line such as "Tischlerei Brandt · Mühlenweg 4, 27356 Rotenburg"."""
    words = _clean_words(printed_words)
    start_index = 0
    for index, word in enumerate(words):
        is_separator = SEPARATOR.fullmatch(word.text) is not None
        is_last = index == len(words) - 1 or OWNER.fullmatch(words[index + 1].text) is not None
        if is_separator or is_last or word.text.endswith((",", ":", ";")):
            part = words[start_index : index if is_separator else index + 1]
            if part:
                yield PrintedName(
                    " ".join(each.text for each in part).rstrip(",:;"), part, words[:start_index]
                )
            start_index = index + 1


def normalize_words(words: Sequence[Word]) -> str:
    return "".join(f"{normalize_word(word.text)} " for word in words)


def _clean_words(words: Sequence[Word]) -> tuple[Word, ...]:
    return tuple(replace(word, text=clean_printed_word(word.text)) for word in words)


def _find_name_start(words: Sequence[Word], form_index: int, min_index: int) -> int:
    start_index = form_index
    earliest_index = max(min_index, form_index - MAX_WORDS_IN_NAME)
    while start_index > earliest_index and _is_name_word(words[start_index - 1].text):
        start_index -= 1
    if min_index == 0 and form_index <= MAX_WORDS_IN_BRAND and all(map(_is_brand_word, words[:start_index])):
        start_index = 0
    if (start_index > 0 and words[start_index - 1].text.islower()) or words[start_index].text in (
        "Ein",
        "Eine",
    ):
        # Inside a sentence the name follows the last article: "die rechtlichen Interessen der Nord GmbH".
        articles = [index for index in range(start_index, form_index) if words[index].text in ("der", "die")]
        start_index = max(articles, default=start_index)
    while start_index < form_index and PARTICLE.fullmatch(words[start_index].text):
        start_index += 1
    return start_index


def _is_name_word(text: str) -> bool:
    if PARTICLE.fullmatch(text):
        return True
    is_capitalised = any(character.isupper() for character in text) or text.isdigit()
    return is_capitalised and not INTRODUCTION.fullmatch(text) and not text.endswith((",", ":", ";"))


def _is_brand_word(word: Word) -> bool:
    """Return true for the words that start a line such as "nordlicht digital GmbH"."""
    return re.fullmatch(r"[^\W\d_][\w.+&-]{2,}", word.text) is not None and not INTRODUCTION.fullmatch(
        word.text
    )


def _repair_form(legal_form: str) -> str:
    for pattern, replacement in MISREAD_FORMS:
        legal_form = pattern.sub(replacement, legal_form)
    return legal_form

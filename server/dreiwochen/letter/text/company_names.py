"""Recognises the name of an organisation in printed text."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from dreiwochen.letter.layout import Word

MAX_WORDS_IN_NAME = 8

_LIMITED = (
    r"(?:g?G(?:m|rn)b[HN]|GMBH|Gmbh|mbH|UG(?: \(haftungsbeschr\w+\))?|AG|SE|Ltd\.?|B\.V\.|Stiftung(?= &))"
)
LEGAL_FORM = re.compile(
    rf"(?<![\w-])(?:{_LIMITED}(?: ?(?:[&+8]|und|u\.) ?C[oO0][.,]? ?(?:KGaA|KG|[oO]HG))?"
    r"|KGaA|KG|[oO]HG|GbR|eG|e\. ?(?:V|K|Kfm|Kfr|G)\b\.?|AöR|KdöR|PartG(?: ?mbB)?|mbB|Inc\.|LLP|Limited)(?![\w-])"
)
MISREAD_FORMS = (
    (re.compile(r"G(?:m|rn)b[hHN]|GMBH"), "GmbH"),
    (re.compile(r" ?[&8] ?C[oO0][.,]? ?(?=KG|[oO]HG)"), " & Co. "),
)
# Lower-case words that may stand inside a name.
NAME_PARTICLES = frozenset(
    {
        "&",
        "+",
        "und",
        "u.",
        "für",
        "am",
        "an",
        "im",
        "in",
        "der",
        "das",
        "des",
        "zum",
        "zur",
        "von",
        "van",
        "de",
        "and",
    }
)
# Capitalised words that stand before a name and are no part of it.
INTRODUCTIONS = frozenset(
    {
        "Firma",
        "Fa.",
        "Die",
        "Der",
        "Ihre",
        "Ihr",
        "Für",
        "Zwischen",
        "Mandantin",
        "Arbeitgeberin",
        "Arbeitgeber",
    }
    | {
        "Geschäftsführung",
        "Geschäftsführer",
        "Geschäftsleitung",
        "Personalabteilung",
        "Namen",
        "Vermögen",
        "Vollmacht",
    }
    | {
        "Auftrag",
        "Vorstand",
        "Insolvenzverwalter",
        "Insolvenzverwalterin",
        "Arbeitsverhältnis",
        "Betriebsrat",
    }
)
SEPARATOR = re.compile(r"\s[^\w\s&+(]{1,2}\s|[,;:·•|]\s?")
ORGANISATION = re.compile(
    r"praxis|kanzlei|apotheke|bäckerei|konditorei|metzgerei|fleischerei|tischlerei|schreinerei|gärtnerei|betrieb"
    r"|meister|salon|studio|hotel|restaurant|gast(?:haus|hof|stätte)|café|pizzeria|werkstatt|autohaus|büro|dienst"
    r"|stadt|gemeinde|kreis|universität|hochschule|klinik|krankenhaus|stiftung|verband|verein|bistum|sparkasse"
    r"|service|technik|bau\b|handel|transport|inh\.|inhaber|partner",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class PrintedName:
    text: str
    words: tuple[Word, ...]
    # The index of the name's first word among the searched words.
    start_index: int


def find_company_names(words: Sequence[Word]) -> Iterator[PrintedName]:
    """Yield each run of capitalised words that ends in a legal form."""
    text = " ".join(word.text for word in words)
    previous_end_index = 0
    for match in LEGAL_FORM.finditer(text):
        form_index = text.count(" ", 0, match.start())
        end_index = form_index + match.group().count(" ") + 1
        start_index = _find_name_start(words, form_index, previous_end_index)
        previous_end_index = end_index
        if start_index < form_index:
            parts = [word.text for word in words[start_index:form_index]] + [_repair_form(match.group())]
            yield PrintedName(
                " ".join(parts).lstrip("„\"'(‚"), tuple(words[start_index:end_index]), start_index
            )


def get_leading_name(words: Sequence[Word]) -> PrintedName:
    """Return the words before the first separator: the sender in a return address."""
    text = SEPARATOR.split(" ".join(word.text for word in words), maxsplit=1)[0].strip()
    return PrintedName(text, tuple(words[: text.count(" ") + 1]), 0)


def _find_name_start(words: Sequence[Word], form_index: int, min_index: int) -> int:
    start_index = form_index
    while start_index > max(min_index, form_index - MAX_WORDS_IN_NAME) and _is_name_word(
        words[start_index - 1].text
    ):
        start_index -= 1
    # A lower-case brand: "nordlicht digital GmbH".
    if (
        start_index > min_index == 0
        and form_index <= 3
        and all(_is_brand_word(word) for word in words[:start_index])
    ):
        start_index = 0
    while start_index < form_index and words[start_index].text in NAME_PARTICLES:
        start_index += 1
    return start_index


def _is_name_word(text: str) -> bool:
    if text in NAME_PARTICLES:
        return True
    is_capitalised = any(character.isupper() for character in text) or text.isdigit()
    return is_capitalised and text not in INTRODUCTIONS and not text.endswith((",", ":", ";"))


def _is_brand_word(word: Word) -> bool:
    is_article = word.text.lower() in (
        "die",
        "der",
        "das",
        "mit",
        "bei",
        "zwischen",
        "namens",
        "the",
        "for",
        "of",
        "with",
    )
    return len(word.text) > 2 and word.text.isalpha() and word.text.islower() and not is_article


def _repair_form(legal_form: str) -> str:
    for pattern, replacement in MISREAD_FORMS:
        legal_form = pattern.sub(replacement, legal_form)
    return legal_form

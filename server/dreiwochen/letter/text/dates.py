"""Finds calendar dates in a sentence."""

import re
from calendar import monthrange
from dataclasses import dataclass
from datetime import date

from dreiwochen.letter.text.mentions import Mention
from dreiwochen.letter.text.sentences import Sentence

MONTH_NAMES = (
    "januar|january|janner|jan",
    "februar|february|febr|feb",
    "marz|march|mrz|mar",
    "april|apr",
    "mai|may",
    "juni|june|jun",
    "juli|july|jul",
    "august|aug",
    "september|sept|sep",
    "oktober|october|okt|oct",
    "november|nov",
    "dezember|december|dez|dec",
)
MONTH_BY_NAME = {name: index + 1 for index, names in enumerate(MONTH_NAMES) for name in names.split("|")}
QUARTER_NAMES = ("1|i|ersten", "2|ii|zweiten", "3|iii|dritten", "4|iv|vierten")
QUARTER_BY_NAME = {name: index + 1 for index, names in enumerate(QUARTER_NAMES) for name in names.split("|")}

_DAY = r"(?P<day>\d{1,2})"
_MONTH = r"(?P<month>\d{1,2})"
_MONTH_NAME = rf"(?P<month>{'|'.join(MONTH_BY_NAME)})(?![a-z])\.?"
_OPTIONAL_YEAR = r"(?:,? ?(?P<year>(?:19|20)\d\d))?"
_ORDINAL = r"(?:st|nd|rd|th)?"
_SEPARATOR = r" ?[.,:]{1,2} ?"
# A date that is attached to other digits or to a slash is part of a file number. After a lone
# "l" or "O", its first digit was misread.
_START = r"(?<!\b[ilo])(?<![\d/])(?<!\d[.,-])"
_END = r"(?![/.,-]?\d)"

DATE_FORMATS = tuple(
    re.compile(_START + source + _END)
    for source in (
        # Only a two-digit month may touch the year: "3, 72070" is a house number and a postcode.
        rf"{_DAY}{_SEPARATOR}{_MONTH}(?:{_SEPARATOR}| |(?<=\d\d))(?P<year>(?:19|20)\d\d)",  # 31.03.2027
        r"(?<!\d )(?P<day>\d\d) (?P<month>\d\d) (?P<year>20\d\d)(?! \d)",  # 31 | 03 | 2027
        rf"{_DAY}[.,]{_MONTH}[.,](?P<year>\d\d)",  # 28.2.27
        rf"{_DAY}\. {_MONTH}\. (?P<year>[2-5]\d)(?!:)",  # 28. 2. 27
        rf"(?P<year>20\d\d)-{_MONTH}-{_DAY}",  # 2027-03-31
        rf"{_DAY}(?P<slash>[/-]){_MONTH}[/-](?P<year>20\d\d)",  # 31/03/2027
        rf"{_DAY}{_ORDINAL}[.,]? ?(?:of )?{_MONTH_NAME}{_OPTIONAL_YEAR}",  # 31. März 2027
        rf"\b{_MONTH_NAME} {_DAY}{_ORDINAL}{_OPTIONAL_YEAR}",  # March 31, 2027
        rf"{_DAY}\. ?{_MONTH}\.(?! ?\d(?!\d?:))(?![a-z])",  # 31.3.
        # Ende März, mit Ablauf des Monats März 2027
        rf"\b(?:(?:monats)?ende|ablauf|end of)(?: des)?(?: monats?)? {_MONTH_NAME}{_OPTIONAL_YEAR}",
        r"\b(?P<year_end>jahresende|ende (?:des|dieses) jahres|end of (?:the|this) year)"
        r"(?: (?P<year>20\d\d))?",
        rf"\b(?:ende|ablauf|schluss) des (?P<quarter>{'|'.join(QUARTER_BY_NAME)})\.? "
        rf"(?:quartals?|kalendervierteljahres){_OPTIONAL_YEAR}",
        rf"(?:{_DAY}\.|\bende) (?:des )?(?P<next_month>folgemonats|(?:nachsten|kommenden) monats)",
        rf"(?:{_DAY}\.|\bende) (?P<this_month>(?:dieses|des laufenden) monats)",
        r"(?P<this_month>\bende des monats(?! \w))",
    )
)
NOTICE_PERIOD = re.compile(r"frist\b")
PERIOD_BEFORE_DATE = re.compile(r"(?:woche|monat|jahr)\w{0,2} zum $")


@dataclass(frozen=True)
class DateMention:
    mention: Mention
    # None stands for the month's last day.
    day: int | None
    # None stands for the month that lies `month_offset` after the reference date.
    month: int | None
    year: int | None
    month_offset: int = 0

    def resolve(self, reference_date: date | None = None) -> date | None:
        """Return the date, or None if it does not exist.

        A date without a year is the first such date from `reference_date` on.
        """
        if self.year is not None and self.month is not None:
            return self._create_date(self.year, self.month)
        if reference_date is None:
            return None
        if self.month is None:
            year_offset, month_index = divmod(reference_date.month - 1 + self.month_offset, 12)
            return self._create_date(reference_date.year + year_offset, month_index + 1)
        candidates = (self._create_date(reference_date.year + offset, self.month) for offset in (0, 1))
        return next((each for each in candidates if each and each >= reference_date), None)

    def _create_date(self, year: int, month: int) -> date | None:
        if not 1 <= month <= 12:
            return None
        last_day = monthrange(year, month)[1]
        day = last_day if self.day is None else self.day
        return date(year, month, day) if 1 <= day <= last_day else None


def find_dates(sentence: Sentence) -> list[DateMention]:
    """Return the dates of `sentence` from left to right. Where formats overlap, the first one listed wins."""
    matches: list[re.Match[str]] = []
    for date_format in DATE_FORMATS:
        for match in date_format.finditer(sentence.text):
            if all(match.end() <= other.start() or other.end() <= match.start() for other in matches):
                matches.append(match)
    dates = (_parse_match(sentence, match) for match in sorted(matches, key=lambda match: match.start()))
    return [date_mention for date_mention in dates if date_mention]


def _parse_match(sentence: Sentence, match: re.Match[str]) -> DateMention | None:
    parts = match.groupdict()
    mention = Mention(sentence, *match.span())
    day = int(parts["day"]) if parts.get("day") else None
    if "this_month" in parts or "next_month" in parts:
        # "Mit einer Frist von vier Wochen zum Ende des Monats" names no month.
        if NOTICE_PERIOD.search(sentence.text):
            return None
        return DateMention(mention, day, month=None, year=None, month_offset=int("next_month" in parts))
    # "Sechs Monate zum Jahresende" may reach into the next year.
    if "year_end" in parts and not parts["year"] and PERIOD_BEFORE_DATE.search(mention.text_before):
        return None
    if "quarter" in parts:
        month = 3 * QUARTER_BY_NAME[parts["quarter"]]
    else:
        month_text = parts.get("month", "dezember")
        month = MONTH_BY_NAME.get(month_text) or int(month_text)
    year = int(parts["year"]) if parts.get("year") else None
    if year is not None and year < 100:
        year += 2000 if year < 60 else 1900
    if parts.get("slash") == "/" and day is not None and day <= 12 and day != month:
        if month <= 12:
            return None  # 04/05/2027 is April in American and May in British letters.
        day, month = month, day
    return DateMention(mention, day, month, year)

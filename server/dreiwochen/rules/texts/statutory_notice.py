"""Texts that state the statutory notice period and compare it with the letter."""

from dreiwochen.rules.statutory_notice import NoticeTier
from dreiwochen.rules.texts.text import Text

PERIODS: dict[NoticeTier, Text] = {
    "two_weeks": Text(
        de="In einer vereinbarten Probezeit beträgt die Frist zwei Wochen.",
        en="During an agreed probation period the notice period is two weeks.",
    ),
    "four_weeks": Text(
        de="Die Frist beträgt vier Wochen zum 15. oder zum Monatsende.",
        en="The notice period is four weeks to the 15th or to the end of a month.",
    ),
    "months_1": Text(
        de="Ab 2 Jahren im Betrieb beträgt die Frist einen Monat zum Monatsende.",
        en="From 2 years of service the notice period is one month to the end of a month.",
    ),
    "months_2": Text(
        de="Ab 5 Jahren im Betrieb beträgt die Frist zwei Monate zum Monatsende.",
        en="From 5 years of service the notice period is two months to the end of a month.",
    ),
    "months_3": Text(
        de="Ab 8 Jahren im Betrieb beträgt die Frist drei Monate zum Monatsende.",
        en="From 8 years of service the notice period is three months to the end of a month.",
    ),
    "months_4": Text(
        de="Ab 10 Jahren im Betrieb beträgt die Frist vier Monate zum Monatsende.",
        en="From 10 years of service the notice period is four months to the end of a month.",
    ),
    "months_5": Text(
        de="Ab 12 Jahren im Betrieb beträgt die Frist fünf Monate zum Monatsende.",
        en="From 12 years of service the notice period is five months to the end of a month.",
    ),
    "months_6": Text(
        de="Ab 15 Jahren im Betrieb beträgt die Frist sechs Monate zum Monatsende.",
        en="From 15 years of service the notice period is six months to the end of a month.",
    ),
    "months_7": Text(
        de="Ab 20 Jahren im Betrieb beträgt die Frist sieben Monate zum Monatsende.",
        en="From 20 years of service the notice period is seven months to the end of a month.",
    ),
}

EARLIEST_END = Text(
    de="Frühestes Ende mit dieser Frist ist der {date}.",
    en="With that period the earliest end is {date}.",
)
EARLIEST_END_WITHOUT_PROBATION = Text(
    de="Ohne Probezeit ist es der {date}.", en="Without probation it is {date}."
)
CAVEAT = Text(
    de="Geprüft ist nur die gesetzliche Frist. Ihr Vertrag kann sie verlängern, ein Tarifvertrag auch "
    "verkürzen. Arbeitgeber mit bis zu 20 Beschäftigten können vier Wochen zu jedem Tag vereinbaren. In "
    "der Insolvenz gelten höchstens drei Monate.",
    en="We tested only the statutory period. Your contract can lengthen it, and a collective agreement can "
    "lengthen or shorten it. Employers with up to 20 staff can agree four weeks to any day. In "
    "insolvency it is three months at most.",
)

LETTER_LABEL = Text(de="Im Schreiben", en="In the letter")
FALLBACK_LABEL = Text(de="Ersatzweise zum", en="Fallback date")
EARLIEST_LABEL = Text(de="Gesetzlich frühestens", en="Earliest by law")
WITHOUT_PROBATION_LABEL = Text(de="Ohne Probezeit", en="Without probation")
NO_NOTICE_VALUE = Text(de="Fristlos", en="Without notice")
NEXT_POSSIBLE_DATE_VALUE = Text(de="Nächstmöglicher Termin", en="Next possible date")

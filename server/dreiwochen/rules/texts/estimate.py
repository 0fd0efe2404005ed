"""Texts of the estimate of success and the severance range."""

from dreiwochen.rules.estimate import SuccessEstimate
from dreiwochen.rules.texts.text import Text

LABELS: dict[SuccessEstimate, Text] = {
    "low": Text(de="Gering bei den Formalien", en="Low on formal points"),
    "medium": Text(de="Mittel", en="Medium"),
    "high": Text(de="Hoch", en="High"),
}

SEVERANCE_FORMULA = Text(
    de="0,5 bis 1,0 × {monthly_gross} × {years}. Kein Anspruch, sondern Verhandlungssache.",
    en="0.5 to 1.0 × {monthly_gross} × {years}. Not an entitlement, but a matter of negotiation.",
)
SEVERANCE_NEEDS_DISMISSAL = Text(
    de="Eine Abfindung schätzen wir nur bei einer Kündigung.",
    en="We estimate severance only for a dismissal.",
)
SEVERANCE_NEEDS_BOTH = Text(
    de="Für eine Spanne brauchen wir Ihr Eintrittsdatum und Ihr Bruttogehalt.",
    en="For a range we need your start date and your gross salary.",
)
SEVERANCE_NEEDS_START = Text(
    de="Für eine Spanne brauchen wir Ihr Eintrittsdatum.",
    en="For a range we need your start date.",
)
SEVERANCE_NEEDS_SALARY = Text(
    de="Für eine Spanne brauchen wir Ihr Bruttogehalt.",
    en="For a range we need your gross salary.",
)
SEVERANCE_SERVICE_TOO_SHORT = Text(
    de="Bei weniger als sechs Monaten im Betrieb ergibt die Faustformel keine Abfindung.",
    en="With less than six months of service the rule of thumb gives no severance.",
)

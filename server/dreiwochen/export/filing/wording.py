"""Phrases that several documents share."""

from dreiwochen.export.filing.forms import BaseFilingForm
from dreiwochen.export.pdf.letter import format_german_date


def describe_dismissal(form: BaseFilingForm, noun: str = "Kündigung") -> str:
    """Return "Kündigung vom …, zugegangen am …", which identifies one dismissal among several."""
    dated_noun = f"{noun} vom {format_german_date(form.notice_date)}" if form.notice_date else noun
    return f"{dated_noun}, zugegangen am {format_german_date(form.received_date)}"

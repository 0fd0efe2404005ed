"""What the user should do beside filing a claim, in the user's language."""

import datetime

from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import ApiModel
from dreiwochen.rules.answers import Answers
from dreiwochen.rules.extra_deadlines import compute_extra_deadlines
from dreiwochen.rules.facts import LetterFacts
from dreiwochen.rules.texts.formatting import format_long_date
from dreiwochen.rules.texts.next_steps import PASSED_DATE_TEXT, STEPS, NextStepCode

__all__ = ["NextStep", "NextStepCode", "list_next_steps"]


class NextStep(ApiModel):
    code: NextStepCode
    date: datetime.date | None
    is_passed: bool
    title: str
    date_text: str
    action: str
    reason: str
    legal_reference: str


def list_next_steps(
    answers: Answers, facts: LetterFacts | None, today: datetime.date, locale: Locale
) -> list[NextStep]:
    """Return the dated steps, soonest first, then `sign_nothing`.

    Without `facts` the letter is taken to be an ordinary dismissal, so that no short deadline is hidden.
    """
    deadlines = compute_extra_deadlines(answers, facts or LetterFacts())
    dated_steps = [_render_step(code, deadline, today, locale) for code, deadline in deadlines.items()]
    return [*dated_steps, _render_step("sign_nothing", None, today, locale)]


def _render_step(
    code: NextStepCode, deadline: datetime.date | None, today: datetime.date, locale: Locale
) -> NextStep:
    text = STEPS[code]
    is_passed = deadline is not None and deadline < today
    date_text = PASSED_DATE_TEXT if is_passed else text.date_text
    return NextStep(
        code=code,
        date=deadline,
        is_passed=is_passed,
        title=text.title.render(locale),
        date_text=date_text.render(locale, date=format_long_date(deadline, locale) if deadline else ""),
        action=text.action.render(locale),
        reason=text.reason.render(locale),
        legal_reference=text.legal_reference,
    )

"""Length of service on the day of receipt (§ 187 (2), § 188 (2), (3) BGB)."""

from dreiwochen.rules.answers import Answers

WAITING_PERIOD_MONTHS = 6


def compute_service_months(answers: Answers) -> int | None:
    """Return the completed months of service, or None without `employment_start`.

    A missing anniversary day becomes the 1st of the next month: a start on 31 August completes six months
    on 1 March. Month arithmetic that clamps would give 28 February.
    """
    start, received = answers.employment_start, answers.received_date
    if start is None:
        return None
    month_count = 12 * (received.year - start.year) + received.month - start.month
    if received.day < start.day:
        month_count -= 1
    return max(0, month_count)

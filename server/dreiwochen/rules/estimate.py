"""The estimate of success. It counts formal flaws and does not test the reason for the dismissal."""

from collections.abc import Sequence
from typing import Literal

from dreiwochen.rules.checks.result import Verdict

SuccessEstimate = Literal["low", "medium", "high"]


def estimate_success(verdicts: Sequence[Verdict], has_special_protection: bool) -> SuccessEstimate:
    """Any number of special protections counts as one issue."""
    issue_count = verdicts.count("issue") + (1 if has_special_protection else 0)
    if issue_count >= 2:
        return "high"
    if issue_count == 1 or verdicts.count("unclear") >= 2:
        return "medium"
    return "low"

"""How many cases wait in each region, how near their deadlines are, and how many firms cover it."""

from dataclasses import dataclass

from sqlalchemy import Boolean, Integer, Text, column, func, select, table
from sqlalchemy.orm import Session

from dreiwochen.firms.models import Firm, verified_lawyers
from dreiwochen.rules.filing_deadline import get_deadline_status

pool_counts = table(
    "pool_counts",
    column("region", Text),
    column("days_left", Integer),
    column("is_claim_filed", Boolean),
    column("case_count", Integer),
)


@dataclass
class RegionSummary:
    """The deadline figures leave out cases whose claim is already filed."""

    region: str
    firm_count: int = 0
    waiting_count: int = 0
    urgent_count: int = 0
    passed_count: int = 0
    # Of the nearest deadline that has not passed.
    days_left: int | None = None

    def add_deadlines(self, days_left: int, case_count: int) -> None:
        status = get_deadline_status(days_left)
        if status == "passed":
            self.passed_count += case_count
            return
        if status != "open":
            self.urgent_count += case_count
        if self.days_left is None or days_left < self.days_left:
            self.days_left = days_left


def list_region_summaries(session: Session) -> list[RegionSummary]:
    """List the regions with a case or a firm. Those without a firm come first, then the nearest deadline."""
    coverage = (
        select(func.unnest(Firm.region_prefixes).label("region"))
        .where(Firm.id.in_(select(verified_lawyers.c.firm_id)))
        .subquery()
    )
    firm_counts = session.execute(select(coverage.c.region, func.count()).group_by(coverage.c.region))
    summaries = {region: RegionSummary(region, firm_count) for region, firm_count in firm_counts}
    for region, days_left, is_claim_filed, case_count in session.execute(select(pool_counts)).all():
        summary = summaries.setdefault(region, RegionSummary(region))
        summary.waiting_count += case_count
        if not is_claim_filed:
            summary.add_deadlines(days_left, case_count)
    return sorted(summaries.values(), key=_get_sort_key)


def _get_sort_key(summary: RegionSummary) -> tuple[bool, bool, float, str]:
    days_left = float("inf") if summary.days_left is None else summary.days_left
    return (summary.firm_count > 0, summary.waiting_count == 0, days_left, summary.region)

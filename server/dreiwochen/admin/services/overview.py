"""How many cases wait in each region, how near their deadlines are, and how many firms cover it."""

from dataclasses import dataclass

from sqlalchemy import Boolean, ColumnElement, Integer, Text, column, func, select, table, true
from sqlalchemy.orm import Session

from dreiwochen.admin.models import RegionFirmCount
from dreiwochen.core.database import AnySelect
from dreiwochen.rules.filing_deadline import MAX_URGENT_DAYS_LEFT

pool_counts = table(
    "pool_counts",
    column("region", Text),
    column("days_left", Integer),
    column("is_claim_filed", Boolean),
    column("case_count", Integer),
)


@dataclass(frozen=True)
class RegionSummary:
    """The deadline figures leave out cases whose claim is already filed."""

    region: str
    firm_count: int = 0
    waiting_count: int = 0
    urgent_count: int = 0
    passed_count: int = 0
    # Of the nearest deadline that has not passed.
    days_left: int | None = None


def _select_region_summaries() -> AnySelect:
    def sum_cases(condition: ColumnElement[bool]) -> ColumnElement[int]:
        return func.sum(pool_counts.c.case_count).filter(condition).cast(Integer)

    days_left, is_unfiled = pool_counts.c.days_left, ~pool_counts.c.is_claim_filed
    cases = (
        select(
            pool_counts.c.region,
            sum_cases(true()).label("waiting_count"),
            sum_cases(is_unfiled & days_left.between(0, MAX_URGENT_DAYS_LEFT)).label("urgent_count"),
            sum_cases(is_unfiled & (days_left < 0)).label("passed_count"),
            func.min(days_left).filter(is_unfiled & (days_left >= 0)).label("days_left"),
        )
        .group_by(pool_counts.c.region)
        .subquery()
    )
    region = func.coalesce(cases.c.region, RegionFirmCount.region).label("region")
    has_firm, has_no_case = RegionFirmCount.region.is_not(None), cases.c.region.is_(None)
    counts = (RegionFirmCount.firm_count, cases.c.waiting_count, cases.c.urgent_count, cases.c.passed_count)
    return (
        select(region, *(func.coalesce(count, 0).label(count.name) for count in counts), cases.c.days_left)
        .join_from(cases, RegionFirmCount, cases.c.region == RegionFirmCount.region, full=True)
        .order_by(has_firm, has_no_case, cases.c.days_left.nulls_last(), region)
    )


SELECT_REGION_SUMMARIES = _select_region_summaries()


def list_region_summaries(session: Session) -> list[RegionSummary]:
    """List the regions with a case or a firm. Those without a firm come first, then the nearest deadline."""
    return [RegionSummary(**row._asdict()) for row in session.execute(SELECT_REGION_SUMMARIES).all()]

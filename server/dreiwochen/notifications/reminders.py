"""Queues the mail that keeps a claim from expiring unnoticed. Any number of workers may run this."""

from datetime import date, datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, exists, func, select
from sqlalchemy.orm import Session

from dreiwochen.cases.progress import MAX_POOL_WORKING_DAYS, is_waiting_risky
from dreiwochen.core.context import Context
from dreiwochen.firms.coverage import count_region_firms
from dreiwochen.firms.models import verified_lawyers
from dreiwochen.notifications.models import CaseReminder, ReminderKind, case_states
from dreiwochen.rules.dates import add_months
from dreiwochen.rules.filing_deadline import LATE_ADMISSION_MONTHS, MAX_URGENT_DAYS_LEFT

MAX_IMMINENT_DAYS_LEFT = 1

# The arguments of the SQL function queue_reminder: case id, kind and deadline.
DueReminder = tuple[UUID, ReminderKind, date]

cases = case_states.c


def queue_reminders(context: Context) -> None:
    today = context.get_today()
    last_imminent_date = today + timedelta(days=MAX_IMMINENT_DAYS_LEFT)
    with context.database.open_service_session("app_maintenance") as session:
        due_reminders = [
            # A deadline that has passed still counts while the claim can be admitted late.
            *_list_deadline_reminders(
                session, "deadline_imminent", add_months(today, -LATE_ADMISSION_MONTHS), last_imminent_date
            ),
            *_list_deadline_reminders(
                session,
                "deadline_near",
                last_imminent_date + timedelta(days=1),
                today + timedelta(days=MAX_URGENT_DAYS_LEFT),
            ),
            *_list_self_filing_reminders(session, context.clock(), today),
        ]
    # A transaction each, so that no case stays locked while the others are queued.
    for reminder in due_reminders:
        with context.database.open_service_session("app_maintenance") as session:
            session.execute(select(func.queue_reminder(*reminder)))


def _list_deadline_reminders(
    session: Session, kind: ReminderKind, first_date: date, last_date: date
) -> list[DueReminder]:
    rows = session.execute(
        select(cases.id, cases.deadline_date).where(
            cases.status == "accepted",
            cases.claim_filed_date.is_(None),
            cases.deadline_date.between(first_date, last_date),
            ~_select_has_reminder(kind).where(CaseReminder.deadline_date == cases.deadline_date),
        )
    )
    return [(row.id, kind, row.deadline_date) for row in rows]


def _list_self_filing_reminders(session: Session, now: datetime, today: date) -> list[DueReminder]:
    @cache
    def count_firms(region: str, *excluded_firm_ids: UUID) -> int:
        return count_region_firms(session, region, excluded_firm_ids)

    rows = session.execute(
        select(case_states).where(
            cases.status == "handed_over",
            cases.claim_filed_date.is_(None),
            _may_waiting_be_risky(now, today),
            ~_select_has_reminder("self_filing_urged"),
        )
    ).all()
    return [
        (row.id, "self_filing_urged", row.deadline_date)
        for row in rows
        if is_waiting_risky(
            row.handed_over_at, row.deadline_date, count_firms(row.region, *row.excluded_firm_ids), today
        )
    ]


def _may_waiting_be_risky(now: datetime, today: date) -> ColumnElement[bool]:
    """True for every case that is_waiting_risky accepts, so that the others need not be loaded."""
    return (
        (cases.handed_over_at < now - timedelta(days=MAX_POOL_WORKING_DAYS - 1))
        | (cases.deadline_date <= today + timedelta(days=MAX_URGENT_DAYS_LEFT))
        | (func.cardinality(cases.excluded_firm_ids) > 0)
        | cases.region.not_in(select(func.unnest(verified_lawyers.c.region_prefixes)))
    )


def _select_has_reminder(kind: ReminderKind) -> Exists:
    return exists().where(CaseReminder.case_id == cases.id, CaseReminder.kind == kind)

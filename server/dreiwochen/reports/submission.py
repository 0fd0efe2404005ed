"""Either party reports a chat to the operator, in their own words."""

from uuid import UUID

from pydantic import Field
from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from dreiwochen.accounts.usage import record_usage
from dreiwochen.cases.access import create_transition_error
from dreiwochen.core.database import acquire_transaction_lock
from dreiwochen.core.schemas import ApiModel, MultilineText
from dreiwochen.core.settings import Settings
from dreiwochen.reports.models import ChatReport

MAX_TEXT_LENGTH = 2000


class NewReport(ApiModel):
    id: UUID
    text: MultilineText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


def create_report(session: Session, settings: Settings, case_id: UUID, report: NewReport) -> None:
    """Store the report. Sending the same id again does nothing."""
    acquire_transaction_lock(session, f"report {report.id}")
    if session.scalar(select(ChatReport.id).where(ChatReport.id == report.id)):
        return
    if not session.scalar(select(func.create_report(report.id, case_id, cast(report.text, Text)))):
        raise create_transition_error(session, case_id)
    record_usage(session, "report", settings.reports_per_day)

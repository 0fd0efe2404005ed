"""The worker's side of the analysis queue.

A job is claimed with a lease, read outside any transaction, and stored only if the claim still holds.
A job whose worker died is claimed again when its lease ends. After MAX_ATTEMPT_COUNT the analysis fails.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from dreiwochen.analysis.assessment import is_readable, update_assessment
from dreiwochen.analysis.models import Analysis, AnalysisJob
from dreiwochen.cases.models import Case
from dreiwochen.core.context import Context
from dreiwochen.core.storage import FileStorage
from dreiwochen.documents.models import Page
from dreiwochen.documents.pages import list_pages
from dreiwochen.documents.storage_names import get_page_source_name
from dreiwochen.letter.reading import LetterReading, PageSource
from dreiwochen.rules.assessment import ENGINE_VERSION

LEASE_DURATION = timedelta(seconds=100)
RETRY_DELAY = timedelta(seconds=2)
MAX_ATTEMPT_COUNT = 3

LetterReader = Callable[[Sequence[PageSource]], LetterReading]

logger = structlog.get_logger()


@dataclass(frozen=True)
class ClaimedJob:
    id: UUID
    case_id: UUID
    attempt_count: int


def run_analysis_jobs(context: Context, read_letter: LetterReader) -> None:
    """Work until no job is available."""
    while job := claim_job(context):
        run_job(context, job, read_letter)


def claim_job(context: Context) -> ClaimedJob | None:
    next_job_id = (
        select(AnalysisJob.id)
        .where(AnalysisJob.available_at <= func.get_now())
        .order_by(AnalysisJob.available_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    with context.database.open_service_session("app_worker") as session:
        row = session.execute(
            update(AnalysisJob)
            .where(AnalysisJob.id == next_job_id)
            .values(
                attempt_count=AnalysisJob.attempt_count + 1, available_at=context.clock() + LEASE_DURATION
            )
            .returning(AnalysisJob.id, AnalysisJob.case_id, AnalysisJob.attempt_count)
        ).one_or_none()
    return ClaimedJob(*row) if row else None


def run_job(context: Context, job: ClaimedJob, read_letter: LetterReader) -> None:
    with context.database.open_service_session("app_worker") as session:
        session.execute(update(Case).where(Case.id == job.case_id).values(analysis_stage="reading"))
        pages = list_pages(session, job.case_id)

    reading = None
    if pages and job.attempt_count <= MAX_ATTEMPT_COUNT:
        try:
            reading = read_letter(_load_sources(context.storage, pages))
        except Exception:
            logger.exception("letter_reading_failed", case_id=str(job.case_id))
            _release_job(context, job)
            return

    with context.database.open_service_session("app_worker") as session:
        _finish_job(session, job, pages, reading)


def _release_job(context: Context, job: ClaimedJob) -> None:
    with context.database.open_service_session("app_worker") as session:
        session.execute(
            update(AnalysisJob)
            .where(_is_claim_current(job))
            .values(available_at=context.clock() + RETRY_DELAY)
        )


def _is_claim_current(job: ClaimedJob) -> ColumnElement[bool]:
    return (AnalysisJob.id == job.id) & (AnalysisJob.attempt_count == job.attempt_count)


def _load_sources(storage: FileStorage, pages: Sequence[Page]) -> list[PageSource]:
    return [
        PageSource(storage.read_file(page.case_id, get_page_source_name(page)), page.pdf_page_index)
        for page in pages
    ]


def _finish_job(
    session: Session, job: ClaimedJob, pages: Sequence[Page], reading: LetterReading | None
) -> None:
    # The case is locked before the job, in the same order as a deletion's cascade.
    case = session.get(Case, job.case_id, with_for_update=True)
    deleted_job_id = session.scalar(
        delete(AnalysisJob).where(_is_claim_current(job)).returning(AnalysisJob.id)
    )
    if case is None or deleted_job_id is None:
        return

    session.execute(delete(Analysis).where(Analysis.case_id == case.id))
    analysis = None
    if reading is not None:
        analysis = Analysis(
            case_id=case.id,
            page_ids=[page.id for page in pages],
            reading=reading.model_dump(mode="json"),
            engine_version=ENGINE_VERSION,
        )
        session.add(analysis)
    update_assessment(case, analysis)
    session.flush()

    is_successful = analysis is not None and is_readable(analysis)
    session.execute(select(func.finish_analysis(case.id, is_successful)))
    logger.info("analysis_finished", case_id=str(case.id), is_successful=is_successful)

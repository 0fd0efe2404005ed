"""The background worker. Production runs `python -m dreiwochen.worker`; any number may run."""

import signal
from datetime import UTC

from apscheduler.schedulers.blocking import BlockingScheduler

from dreiwochen.analysis.jobs import run_analysis_jobs
from dreiwochen.core.context import Context, create_production_context
from dreiwochen.core.logs import configure_logging
from dreiwochen.letter.reader import read_letter

ANALYSIS_POLL_SECONDS = 0.2


def run_worker(context: Context) -> None:
    """Run until SIGINT or SIGTERM, then finish the jobs in progress."""
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    scheduler.add_job(
        run_analysis_jobs,
        "interval",
        args=[context, read_letter],
        seconds=ANALYSIS_POLL_SECONDS,
        max_instances=context.settings.analysis_concurrency,
    )
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        scheduler.start()
    except KeyboardInterrupt:
        scheduler.shutdown()


if __name__ == "__main__":
    configure_logging()
    run_worker(create_production_context())

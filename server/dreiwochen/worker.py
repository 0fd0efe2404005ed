"""The background worker. Production runs `python -m dreiwochen.worker`; any number may run."""

import os
import signal
import time
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler

from dreiwochen.admin.services.pool_count_deltas import compact_pool_count_deltas
from dreiwochen.analysis.jobs import run_analysis_jobs
from dreiwochen.core.context import Context, create_production_context
from dreiwochen.core.logs import configure_logging
from dreiwochen.deletion.files import purge_orphaned_files
from dreiwochen.deletion.rows import purge_expired_rows
from dreiwochen.letter.reader import read_letter
from dreiwochen.notifications.delivery import purge_sent_notifications, send_notifications
from dreiwochen.notifications.reminders import queue_reminders

ANALYSIS_POLL_SECONDS = 0.2
MAIL_POLL_SECONDS = 2
SIGNAL_POLL_SECONDS = 0.2
MAINTENANCE_INTERVAL_HOURS = {
    purge_sent_notifications: 1,
    purge_expired_rows: 1,
    compact_pool_count_deltas: 1,
    purge_orphaned_files: 6,
}
# Requests to an API on the same machine go before OCR.
NICENESS = 5


def run_worker(context: Context) -> None:
    """Run until SIGINT or SIGTERM, then finish the jobs in progress."""
    os.nice(NICENESS)
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    # Threads of its own, so that a high ANALYSIS_CONCURRENCY cannot hold up mail and purges.
    scheduler.add_executor("threadpool", "analysis", max_workers=context.settings.analysis_concurrency)
    scheduler.add_job(
        run_analysis_jobs,
        "interval",
        args=[context, read_letter],
        seconds=ANALYSIS_POLL_SECONDS,
        executor="analysis",
        max_instances=context.settings.analysis_concurrency,
    )
    scheduler.add_job(send_notifications, "interval", args=[context], seconds=MAIL_POLL_SECONDS)
    scheduler.add_job(queue_reminders, "interval", args=[context], minutes=1)
    # These also run at the start, so that frequent restarts cannot postpone them.
    for job, hours in MAINTENANCE_INTERVAL_HOURS.items():
        scheduler.add_job(job, "interval", args=[context], hours=hours, next_run_time=datetime.now(UTC))
    received_signals: list[int] = []
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda number, _frame: received_signals.append(number))
    scheduler.start()
    # Polls, because a signal that reaches another thread does not wake a blocked main thread.
    while not received_signals:
        time.sleep(SIGNAL_POLL_SECONDS)
    scheduler.shutdown()


if __name__ == "__main__":
    configure_logging()
    run_worker(create_production_context())

"""The periodic jobs of a server process."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC
from threading import Event

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from florula_server.database import describe_database_error
from florula_server.services.mail_relay import relay_due_feedback
from florula_server.services.rate_limit import delete_expired_counters
from florula_server.settings import Settings

CLEANUP_INTERVAL_SECONDS = 600

logger = logging.getLogger(__name__)


@contextmanager
def run_background_jobs(
    session_factory: sessionmaker[Session], settings: Settings
) -> Iterator[None]:
    """Run the jobs in worker threads. On exit, wait for a delivery in progress to be recorded."""
    stop_event = Event()
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    # Skipping a run while the previous one still sends is normal, but APScheduler warns of it.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)

    def relay_feedback() -> None:
        relay_due_feedback(session_factory, settings, stop_event)

    def clean_counters() -> None:
        with session_factory.begin() as session:
            delete_expired_counters(session)

    scheduler.add_job(run_job, "interval", [clean_counters], seconds=CLEANUP_INTERVAL_SECONDS)
    if settings.smtp_host:
        scheduler.add_job(
            run_job, "interval", [relay_feedback], seconds=settings.relay_interval_seconds
        )
    else:
        logger.warning("SMTP_HOST is not set; feedback is stored but not relayed")

    scheduler.start()
    try:
        yield
    finally:
        stop_event.set()
        scheduler.shutdown()


def run_job(job: Callable[[], None]) -> None:
    """Run `job`, and log a database outage as one line; the next run tries again."""
    try:
        job()
    except SQLAlchemyError as error:
        logger.warning("Job %s failed: %s", job.__name__, describe_database_error(error))

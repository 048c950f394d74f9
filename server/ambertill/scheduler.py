"""Scheduled jobs. Every worker process runs them, so each is safe to run concurrently."""

from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from ambertill.auth.sessions import delete_expired_sessions
from ambertill.auth.throttling import delete_old_sign_in_failures
from ambertill.dependencies import Resources
from ambertill.imports.lifecycle import clean_up_imports
from ambertill.mail.outbox import delete_expired_messages, send_due_messages
from ambertill.mail.rate_limits import delete_expired_rate_limit_events
from ambertill.passwords.service import delete_expired_password_resets
from ambertill.staff.invitations import clear_expired_invitation_tokens

JOB_INTERVALS = {
    send_due_messages: timedelta(seconds=30),
    delete_expired_messages: timedelta(minutes=5),
    clean_up_imports: timedelta(minutes=5),
    clear_expired_invitation_tokens: timedelta(hours=1),
    delete_expired_password_resets: timedelta(hours=1),
    delete_expired_rate_limit_events: timedelta(hours=1),
    delete_expired_sessions: timedelta(hours=1),
    delete_old_sign_in_failures: timedelta(hours=1),
}


def create_scheduler(resources: Resources) -> AsyncIOScheduler:
    # With the default grace time of 1 s, a busy event loop would skip a run.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(job, "interval", seconds=interval.total_seconds(), args=[resources])
    return scheduler

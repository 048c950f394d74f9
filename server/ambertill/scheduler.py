"""Scheduled jobs. Every worker process runs them, so each is safe to run concurrently."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from ambertill.auth.sessions import delete_expired_sessions
from ambertill.auth.throttling import delete_old_sign_in_failures
from ambertill.dependencies import Resources


def create_scheduler(resources: Resources) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(delete_expired_sessions, "interval", hours=1, args=[resources])
    scheduler.add_job(delete_old_sign_in_failures, "interval", hours=1, args=[resources])
    return scheduler

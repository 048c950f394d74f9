"""The outbox. A request adds a message in its transaction; a background task then sends it.

A scheduled job retries whatever is left. Delivery is at least once: a process that dies between
sending a message and deleting its row causes a duplicate, never a loss.
"""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update

from ambertill.dependencies import PublicContext, Resources
from ambertill.mail.smtp import send_message
from ambertill.mail.templates import MailContent, render_html_body, render_text_body
from ambertill.models.mail import OutboxMessage

logger = logging.getLogger(__name__)

# Longer than an SMTP exchange in which every step takes its full timeout.
LEASE_DURATION = timedelta(minutes=5)
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLINGS = 4


def queue_message(
    context: PublicContext,
    content: MailContent,
    *,
    recipient: str,
    topic: str,
    expires_at: datetime,
) -> None:
    context.session.add(
        OutboxMessage(
            topic=topic,
            recipient=recipient,
            subject=content.subject,
            text_body=render_text_body(content),
            html_body=render_html_body(content),
            next_attempt_at=context.now,
            created_at=context.now,
            expires_at=expires_at,
        )
    )


async def delete_unsent_messages(context: PublicContext, topic: str) -> None:
    """Delete the unsent messages of `topic`, whose tokens no longer work."""
    await context.session.execute(delete(OutboxMessage).where(OutboxMessage.topic == topic))


def calculate_retry_delay(attempt_count: int) -> timedelta:
    multiplier: int = 2 ** min(attempt_count - 1, MAX_RETRY_DOUBLINGS)
    return FIRST_RETRY_DELAY * multiplier


async def lease_next_message(resources: Resources, due_at: datetime) -> OutboxMessage | None:
    """Reserve a message and commit, so that no database connection waits on the SMTP server."""
    now = resources.clock()
    async with resources.session_factory.begin() as session:
        message = await session.scalar(
            select(OutboxMessage)
            .where(OutboxMessage.next_attempt_at <= due_at, OutboxMessage.expires_at > now)
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message:
            message.attempt_count += 1
            message.next_attempt_at = now + LEASE_DURATION
        return message


async def attempt_delivery(resources: Resources, message: OutboxMessage) -> None:
    is_this_message = OutboxMessage.id == message.id
    try:
        await asyncio.to_thread(send_message, resources.settings, message)
    except (OSError, ValueError) as error:
        logger.warning(
            "Message %s was not sent on attempt %d: %r", message.id, message.attempt_count, error
        )
        next_attempt_at = resources.clock() + calculate_retry_delay(message.attempt_count)
        async with resources.session_factory.begin() as session:
            await session.execute(
                update(OutboxMessage).where(is_this_message).values(next_attempt_at=next_attempt_at)
            )
    else:
        logger.info("Message %s was sent", message.id)
        async with resources.session_factory.begin() as session:
            await session.execute(delete(OutboxMessage).where(is_this_message))


async def send_due_messages(resources: Resources) -> None:
    """Make one attempt at each message that is due."""
    due_at = resources.clock()
    while message := await lease_next_message(resources, due_at):
        if resources.settings.smtp_host:
            await attempt_delivery(resources, message)
        else:
            logger.warning("Message %s was not sent because SMTP_HOST is unset", message.id)


async def delete_expired_messages(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        message_ids = await session.scalars(
            delete(OutboxMessage)
            .where(OutboxMessage.expires_at <= resources.clock())
            .returning(OutboxMessage.id)
        )
        for message_id in message_ids:
            logger.error("Message %s expired before it could be sent", message_id)

import asyncio
from datetime import timedelta

import pytest

from ambertill.mail.outbox import (
    calculate_retry_delay,
    delete_expired_messages,
    lease_next_message,
    send_due_messages,
)
from ambertill.scheduler import JOB_INTERVALS, create_scheduler
from tests.support.mail import invite_staff, list_outbox_messages


@pytest.fixture
def delayed_invitation(cafe, clock, smtp):
    """An invitation whose first delivery failed, and whose retry is due."""
    smtp.is_available = False
    invitation = invite_staff(cafe)
    smtp.is_available = True
    clock.advance(seconds=30)
    return invitation


def test_a_sent_message_leaves_the_outbox(server, cafe, smtp):
    invitation = invite_staff(cafe)

    assert [mail.recipients for mail in smtp.inbox] == [[invitation["email"]]]
    assert list_outbox_messages(server) == []


def test_an_outage_delays_a_message(server, smtp, delayed_invitation):
    server.run(send_due_messages, server.resources)

    assert len(smtp.get_mail_to(delayed_invitation["email"])) == 1


def test_a_message_is_not_retried_before_its_delay(server, clock, smtp, delayed_invitation):
    clock.advance(seconds=-1)

    server.run(send_due_messages, server.resources)

    assert smtp.inbox == []


def test_the_retry_delay_doubles_up_to_eight_minutes():
    delays = [calculate_retry_delay(count) / timedelta(minutes=1) for count in (1, 2, 3, 5, 1000)]

    assert delays == [0.5, 1, 2, 8, 8]


def test_a_message_whose_process_died_is_sent_after_its_lease(
    server, clock, smtp, delayed_invitation
):
    server.run(lease_next_message, server.resources, clock())
    clock.advance(minutes=5)

    server.run(send_due_messages, server.resources)

    assert len(smtp.inbox) == 1


def test_concurrent_workers_send_a_message_once(server, smtp, delayed_invitation):
    async def run_workers():
        await asyncio.gather(*(send_due_messages(server.resources) for _ in range(4)))

    server.run(run_workers)

    assert len(smtp.inbox) == 1


def test_no_database_connection_is_held_while_sending(server, cafe, smtp):
    pool = server.resources.session_factory.kw["bind"].pool
    connection_counts = []
    smtp.on_connect = lambda: connection_counts.append(pool.checkedout())

    invite_staff(cafe)

    assert connection_counts == [0]


def test_an_expired_message_is_deleted_unsent(server, clock, smtp, delayed_invitation):
    clock.advance(days=7)

    server.run(send_due_messages, server.resources)
    server.run(delete_expired_messages, server.resources)

    assert (smtp.inbox, list_outbox_messages(server)) == ([], [])


def test_revoking_withdraws_an_unsent_invitation(server, cafe, delayed_invitation):
    cafe.owner.post(f"/staff/{delayed_invitation['id']}/revoke")

    assert list_outbox_messages(server) == []


def test_resending_withdraws_the_unsent_earlier_message(cafe, smtp, delayed_invitation):
    cafe.owner.post(f"/staff/{delayed_invitation['id']}/resend")

    assert len(smtp.inbox) == 1


def test_without_smtp_host_the_message_waits_and_the_log_says_why(
    server, cafe, empty_outbox, caplog
):
    invite_staff(cafe)

    [message] = list_outbox_messages(server)
    assert f"Message {message.id} was not sent because SMTP_HOST is unset" in caplog.messages


def test_the_log_never_holds_the_token(cafe, smtp, caplog):
    invitation = invite_staff(cafe)

    assert smtp.get_latest_token(invitation["email"]) not in caplog.text


def test_the_scheduler_runs_each_job_at_its_interval(server):
    jobs = create_scheduler(server.resources).get_jobs()

    assert {job.func: job.trigger.interval for job in jobs} == JOB_INTERVALS

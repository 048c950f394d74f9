"""Fixtures and helpers for the tests that send mail."""

import pytest
from sqlalchemy import delete, select

from ambertill.models.accounts import RateLimitEvent
from ambertill.models.mail import OutboxMessage
from tests.support.responses import read_json
from tests.support.server import generate_email
from tests.support.smtp import run_smtp_server


@pytest.fixture
def override_settings(server, monkeypatch):
    def override(**values):
        for name, value in values.items():
            monkeypatch.setattr(server.resources.settings, name, value)

    return override


@pytest.fixture
def empty_outbox(server):
    """Delete the messages and rate limit events that earlier tests left."""
    with server.session_factory.begin() as session:
        session.execute(delete(OutboxMessage))
        session.execute(delete(RateLimitEvent))


@pytest.fixture
def smtp(empty_outbox, override_settings):
    with run_smtp_server() as smtp_server:
        override_settings(**smtp_server.settings)
        yield smtp_server


def list_outbox_messages(server):
    return [message for (message,) in server.query(select(OutboxMessage))]


def build_invitation(cafe, **fields):
    return {
        "brandId": cafe.brand_id,
        "email": generate_email(),
        "role": "cashier",
        "storeIds": [cafe.store.id],
        **fields,
    }


def post_invitation(cafe, **fields):
    return cafe.owner.post("/staff/invite", build_invitation(cafe, **fields))


def invite_staff(cafe, **fields):
    return read_json(post_invitation(cafe, **fields))

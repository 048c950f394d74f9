import math

from sqlalchemy import text

from ambertill import database
from ambertill.stores.locking import SELECT_LOCKED_STORE
from tests.support.cafe import Cafe
from tests.support.responses import read_error
from tests.support.server import open_server

END_APP_CONNECTIONS = text(
    """SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'ambertill'"""
)


def test_an_idle_connection_that_postgresql_closed_is_replaced(server, monkeypatch):
    monkeypatch.setattr(database, "PING_AFTER_IDLE_SECONDS", 0)
    server.anonymous.get("/health")

    assert server.query(END_APP_CONNECTIONS)
    assert server.anonymous.get("/health").status_code == 204


def test_a_connection_that_postgresql_closed_in_use_gives_503(server, cafe, monkeypatch):
    monkeypatch.setattr(database, "PING_AFTER_IDLE_SECONDS", math.inf)
    cafe.check_out()

    assert server.query(END_APP_CONNECTIONS)
    assert read_error(cafe.post_checkout()) == (503, "server_busy")


def test_a_retry_after_a_lost_connection_succeeds(server, cafe, monkeypatch):
    monkeypatch.setattr(database, "PING_AFTER_IDLE_SECONDS", math.inf)
    cafe.check_out()
    server.query(END_APP_CONNECTIONS)
    cafe.post_checkout()

    assert cafe.check_out()["pickupNumber"] == 2


def test_a_store_lock_timeout_gives_503(database_url, server, monkeypatch):
    monkeypatch.setattr(database, "CONNECTION_OPTIONS", "-c lock_timeout=500ms")

    with open_server(database_url) as other_server, server.session_factory() as session:
        other_cafe = Cafe(other_server)
        session.execute(SELECT_LOCKED_STORE, {"store_id": other_cafe.store.id})

        assert read_error(other_cafe.post_checkout()) == (503, "server_busy")

from sqlalchemy import text

from ambertill import database

END_APP_CONNECTIONS = text(
    """SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'ambertill'"""
)


def test_an_idle_connection_that_postgresql_closed_is_replaced(server, monkeypatch):
    monkeypatch.setattr(database, "PING_AFTER_IDLE_SECONDS", 0)
    server.anonymous.get("/health")

    assert server.query(END_APP_CONNECTIONS)
    assert server.anonymous.get("/health").status_code == 204

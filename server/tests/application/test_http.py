import logging
from uuid import uuid4

import pytest
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.testclient import TestClient

from ambertill.config import Settings
from tests.support.responses import read_error, read_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (1024 * 1024 + 1)


def test_health_answers_204(server):
    assert server.anonymous.get("/health").status_code == 204


def test_a_response_states_the_time_of_the_server(server):
    response = server.anonymous.get("/health")

    assert response.headers["X-Server-Time"] == "2026-03-10T12:00:00.000+00:00"


def test_a_request_is_logged_with_its_id_and_without_its_token_or_query(cafe, caplog):
    with caplog.at_level(logging.INFO, "ambertill.requests"):
        response = cafe.owner.get("/orders", params={"storeId": cafe.store.id, "search": "Ana"})

    [line] = [record.message for record in caplog.records if "/orders" in record.message]
    assert response.headers["X-Request-Id"] in line
    assert cafe.owner.token not in line
    assert "Ana" not in line


def test_an_unknown_path_gets_a_json_error(server):
    assert read_error(server.anonymous.get("/missing")) == (404, "not_found")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_an_oversized_body_gets_a_413_that_names_the_limit(server, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = server.http.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["params"]) == (413, {"limit": 1})


def test_malformed_json_gets_a_422(server):
    response = server.http.post("/auth/login", content=b"{", headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


def test_a_lone_surrogate_is_reported_at_its_field(server):
    content = rb'{"email": "a@example.com", "password": "long enough", "name": "\ud800"}'

    response = server.http.post("/auth/signup", content=content, headers=JSON_HEADERS)

    assert read_field_errors(response) == {"name": "invalid_character"}


def test_a_failed_commit_is_not_reported_as_success(cafe, monkeypatch):
    async def fail_commit(session):
        raise OperationalError("COMMIT", None, ConnectionError("connection lost"))

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    assert read_error(cafe.post_checkout()) == (503, "server_busy")


def test_an_unexpected_error_has_a_request_id(server, monkeypatch):
    async def fail_execute(session, statement):
        raise RuntimeError

    monkeypatch.setattr(AsyncSession, "execute", fail_execute)
    http = TestClient(server.http.app, raise_server_exceptions=False)

    response = http.get("/health")

    assert read_error(response) == (500, "internal_error")
    assert {"x-request-id", "x-server-time"} <= set(response.headers)


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/brands/{}/imports"), ("PUT", "/menu-items/{}/photo")]
)
@pytest.mark.parametrize(
    "form",
    [
        {"files": [("file", ("a.csv", b"a"))] * 2},
        {"data": {f"field{index}": "a" for index in range(11)}},
        {"data": {"kind": "a" * 2000}},
    ],
)
def test_an_upload_form_cannot_fill_memory_before_authorization(server, method, path, form):
    response = server.anonymous.request(method, path.format(uuid4()), **form)

    assert read_error(response) == (400, "bad_request")


def test_a_malformed_form_gets_a_400(cafe):
    headers = {"Content-Type": "multipart/form-data; boundary=part"}

    response = cafe.owner.post(f"/brands/{cafe.brand_id}/imports", content=b"x", headers=headers)

    assert read_error(response) == (400, "bad_request")


def test_settings_refuse_a_short_secret_key_without_printing_it():
    with pytest.raises(ValidationError, match="at least 32 bytes") as error:
        Settings(database_url="postgresql:///ambertill", secret_key="short-secret")

    assert "short-secret" not in str(error.value)


def test_settings_have_no_default_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql:///ambertill")

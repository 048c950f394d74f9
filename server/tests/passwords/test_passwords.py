import pytest
from sqlalchemy import select

from ambertill.mail.rate_limits import delete_expired_rate_limit_events
from ambertill.models.accounts import PasswordReset, RateLimitEvent
from ambertill.passwords.service import delete_expired_password_resets
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently
from tests.support.server import PASSWORD, generate_email

pytestmark = pytest.mark.usefixtures("smtp")

NEW_PASSWORD = "a brand new password"
INVALID_TOKEN = {"token": "reset_code_invalid"}


@pytest.fixture
def client(server):
    return server.add_user()


@pytest.fixture
def token(server, smtp, client):
    post_forgot(server, client.user.email)
    return smtp.get_latest_token(client.user.email)


def post_forgot(server, email, **fields):
    return server.anonymous.post("/auth/forgot-password", {"email": email, **fields})


def post_reset(server, token, password=NEW_PASSWORD):
    return server.anonymous.post("/auth/reset-password", {"token": token, "password": password})


def post_change(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", body)


def post_sign_in(server, client, password):
    return server.anonymous.post("/auth/login", {"email": client.user.email, "password": password})


def test_an_unknown_address_gets_the_same_reply_and_no_mail(server, smtp, client):
    known, unknown = post_forgot(server, client.user.email), post_forgot(server, generate_email())

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
    assert [mail.recipients for mail in smtp.inbox] == [[client.user.email]]


def test_the_mail_is_written_in_the_requested_language(server, smtp, client):
    post_forgot(server, client.user.email, language="es")

    assert smtp.inbox[0].message["Subject"] == "Restablece tu contraseña de Ambertill"


@pytest.mark.parametrize("is_known", [True, False])
def test_one_address_gets_at_most_five_requests_an_hour(server, clock, client, is_known):
    email = client.user.email if is_known else generate_email()

    responses = run_concurrently(*[lambda: post_forgot(server, email)] * 7)
    clock.advance(hours=1)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 2
    assert post_forgot(server, email).status_code == 204


def test_one_client_makes_at_most_thirty_requests_an_hour(server):
    for _ in range(30):
        post_forgot(server, generate_email())

    assert read_error(post_forgot(server, generate_email())) == (429, "too_many_messages")


def test_a_reset_replaces_the_password(server, client, token):
    assert post_reset(server, token).status_code == 204
    assert post_sign_in(server, client, PASSWORD).status_code == 401
    assert post_sign_in(server, client, NEW_PASSWORD).status_code == 200


def test_a_reset_ends_all_sessions(server, client, token):
    post_reset(server, token)

    assert read_error(client.get("/auth/me")) == (401, "unauthorized")


def test_a_reset_clears_failed_sign_ins(server, client, token):
    for _ in range(10):
        post_sign_in(server, client, "wrong password")

    post_reset(server, token)

    assert post_sign_in(server, client, NEW_PASSWORD).status_code == 200


def test_a_token_works_once_even_in_parallel(server, token):
    responses = run_concurrently(*[lambda: post_reset(server, token)] * 3)

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


def test_a_token_expires_after_an_hour(server, clock, token):
    clock.advance(hours=1)

    assert read_field_errors(post_reset(server, token)) == INVALID_TOKEN


def test_a_later_request_leaves_an_earlier_token_valid(server, client, token):
    post_forgot(server, client.user.email)

    assert post_reset(server, token).status_code == 204


def test_a_short_password_does_not_use_up_the_token(server, token):
    assert read_field_errors(post_reset(server, token, "short")) == {"password": "too_short"}
    assert post_reset(server, token).status_code == 204


def test_the_jobs_delete_expired_tokens_and_rate_limit_events(server, clock, client, token):
    clock.advance(hours=1)

    server.run(delete_expired_password_resets, server.resources)
    server.run(delete_expired_rate_limit_events, server.resources)

    assert server.query(select(PasswordReset).where(PasswordReset.user_id == client.user.id)) == []
    assert server.query(select(RateLimitEvent)) == []


def test_a_change_replaces_the_password(server, client):
    assert post_change(client).status_code == 204
    assert post_sign_in(server, client, NEW_PASSWORD).status_code == 200


def test_a_change_ends_only_the_other_sessions(server, client):
    other_device = server.use_token(
        read_json(post_sign_in(server, client, PASSWORD))["accessToken"]
    )

    post_change(client)

    assert client.get("/auth/me").status_code == 200
    assert other_device.get("/auth/me").status_code == 401


def test_a_change_ends_reset_tokens(server, client, token):
    post_change(client)

    assert read_field_errors(post_reset(server, token)) == INVALID_TOKEN


def test_a_wrong_current_password_is_a_field_error(client):
    response = post_change(client, "wrong password")

    assert read_field_errors(response) == {"currentPassword": "wrong_password"}


def test_wrong_current_passwords_count_as_failed_sign_ins(client):
    for _ in range(10):
        post_change(client, "wrong password")

    assert read_error(post_change(client)) == (429, "too_many_attempts")

import jwt
import pytest
from sqlalchemy import select

from ambertill.auth.sessions import delete_expired_sessions
from ambertill.models.accounts import UserSession
from tests.support.server import PASSWORD


@pytest.fixture
def user(server):
    return server.add_user().user


def sign_in(server, user):
    response = server.anonymous.post("/auth/login", {"email": user.email, "password": PASSWORD})
    return server.use_token(response.json()["accessToken"])


def is_signed_in(client):
    return client.get("/auth/me").status_code != 401


def test_sign_out_ends_only_that_session(server, user):
    phone, tablet = sign_in(server, user), sign_in(server, user)

    phone.post("/auth/logout")

    assert (is_signed_in(phone), is_signed_in(tablet)) == (False, True)


def test_an_idle_session_ends_after_30_days(server, user, clock):
    client = sign_in(server, user)

    clock.advance(days=30)

    assert not is_signed_in(client)


def test_a_session_in_use_renews_itself(server, user, clock):
    client = sign_in(server, user)
    clock.advance(days=20)
    client.get("/auth/me")

    clock.advance(days=20)

    assert is_signed_in(client)


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_a_token_without_the_signature_of_the_server_is_refused(server, user, key, algorithm):
    claims = jwt.decode(sign_in(server, user).token, options={"verify_signature": False})

    assert not is_signed_in(server.use_token(jwt.encode(claims, key, algorithm)))


def test_the_scheduled_job_deletes_only_expired_sessions(server, user, clock):
    sign_in(server, user)
    clock.advance(days=31)

    server.run(delete_expired_sessions, server.resources)

    rows = server.query(select(UserSession.expires_at).where(UserSession.user_id == user.id))
    assert [row.expires_at > clock() for row in rows] == [True]

import pytest

from ambertill.models.accounts import SignInFailure
from tests.support.responses import read_error, run_concurrently
from tests.support.server import PASSWORD

TEST_CLIENT_ADDRESS = "testclient"


@pytest.fixture
def client(server):
    return server.add_user()


def post_sign_in(client, password=PASSWORD):
    return client.post("/auth/login", {"email": client.user.email, "password": password})


def add_failures(server, client, count, address=TEST_CLIENT_ADDRESS):
    with server.session_factory.begin() as session:
        session.add_all(
            SignInFailure(email=client.user.email, client_address=address, at=server.clock())
            for _ in range(count)
        )


def test_the_tenth_failure_blocks_even_the_right_password(server, client):
    add_failures(server, client, 9)
    post_sign_in(client, "wrong password")

    assert read_error(post_sign_in(client)) == (429, "too_many_attempts")


def test_parallel_attempts_cannot_pass_the_limit(server, client):
    add_failures(server, client, 8)

    responses = run_concurrently(*[lambda: post_sign_in(client, "wrong password")] * 5)

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429, 429]


def test_the_block_ends_after_15_minutes(server, client, clock):
    add_failures(server, client, 10)

    clock.advance(minutes=15)

    assert post_sign_in(client).status_code == 200


def test_failures_from_another_address_do_not_block_this_one(server, client):
    add_failures(server, client, 99, address="another-client")

    assert post_sign_in(client).status_code == 200


def test_100_failures_block_the_account_from_every_address(server, client):
    add_failures(server, client, 100, address="another-client")

    assert read_error(post_sign_in(client)) == (429, "too_many_attempts")


def test_existing_sessions_keep_working_during_a_block(server, client):
    add_failures(server, client, 100)

    assert client.get("/auth/me").status_code == 200

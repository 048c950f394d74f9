"""Each test process has one database and one app. Each test has a brand of its own in them."""

import secrets

import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.databases import build_sibling_url, drop_database, get_database_url, recreate_database
from tests.support.cafe import Cafe
from tests.support.server import open_server

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = build_sibling_url(get_database_url(), f"ambertill_test_{secrets.token_hex(4)}")
    recreate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def shared_server(database_url):
    with open_server(database_url) as server:
        yield server


@pytest.fixture
def server(shared_server):
    shared_server.clock.reset()
    return shared_server


@pytest.fixture
def clock(server):
    return server.clock


@pytest.fixture
def cafe(server):
    return Cafe(server)

"""Every route, for every role, for another store's staff and for another brand."""

import re
from uuid import uuid4

import pytest

from tests.access.route_case import ALL_STAFF, PublicRouteCase, RouteCase, get_test_id, load_cases
from tests.support.cafe import Cafe
from tests.support.responses import read_error

ALL_CASES = load_cases()
BRAND_CASES = [case for case in ALL_CASES if isinstance(case, RouteCase)]
ALLOWED_PAIRS = [(case, role) for case in BRAND_CASES for role in case.allowed_roles]
RESTRICTED_CASES = [case for case in BRAND_CASES if case.allowed_roles != ALL_STAFF]
STORE_CASES = [case for case in BRAND_CASES if case.store_scoped]
PRIVATE_CASES = [case for case in ALL_CASES if not isinstance(case, PublicRouteCase)]


def send_request(client, case, request):
    return client.request(case.route.split()[0], request.url, **request.options)


def test_every_route_has_a_case(server):
    paths = server.http.app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert {case.route for case in ALL_CASES} == routes


@pytest.mark.parametrize(("case", "role"), ALLOWED_PAIRS, ids=get_test_id)
def test_an_allowed_role_succeeds(cafe, case, role):
    response = send_request(getattr(cafe, role), case, case.build_request(cafe))

    assert response.is_success, response.text


@pytest.mark.parametrize("case", RESTRICTED_CASES, ids=get_test_id)
def test_other_roles_get_403(cafe, case):
    request = case.build_request(cafe)
    roles = [role for role in ALL_STAFF if role not in case.allowed_roles]

    errors = {role: read_error(send_request(getattr(cafe, role), case, request)) for role in roles}

    assert errors == dict.fromkeys(roles, (403, "forbidden"))


@pytest.mark.parametrize("case", STORE_CASES, ids=get_test_id)
def test_staff_of_another_store_get_403(cafe, case):
    request = case.build_request(cafe)
    manager = cafe.add_staff("manager", stores=[cafe.add_store("Airport")], can_see_profit=True)

    assert read_error(send_request(manager, case, request)) == (403, "forbidden")


@pytest.mark.parametrize("case", BRAND_CASES, ids=get_test_id)
def test_the_owner_of_another_brand_gets_404(server, cafe, case):
    response = send_request(Cafe(server).owner, case, case.build_request(cafe))

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=get_test_id)
def test_a_request_without_a_token_gets_401(server, case):
    method, path = case.route.split()

    response = server.anonymous.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert read_error(response) == (401, "unauthorized")

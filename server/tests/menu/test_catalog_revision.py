import pytest

from tests.access.cases.catalog import CASES

EDIT_CASES = [case for case in CASES if not case.route.startswith("GET")]


@pytest.mark.parametrize("case", EDIT_CASES, ids=lambda case: case.route)
def test_every_edit_changes_the_revision_that_devices_poll(cafe, case):
    request = case.build_request(cafe)
    revision = cafe.list_orders(active=True)["catalogRevision"]

    cafe.owner.request(case.route.split()[0], request.url, **request.options)

    assert cafe.list_orders(active=True)["catalogRevision"] > revision

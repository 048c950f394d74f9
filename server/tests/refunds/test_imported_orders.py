import pytest

from tests.support.imports import import_file
from tests.support.refunds import patch_tender, post_refund
from tests.support.responses import read_error
from tests.support.shifts import close_shift, open_shift

TODAYS_SALE_FILE = (
    "Order,Date,Time,Item,Qty,Total,Payment method\nA1,2026-03-10,08:05,Tea,2,9.00,Cash\n"
)


@pytest.fixture
def imported_order(cafe):
    import_file(cafe, "sales", TODAYS_SALE_FILE)
    [order] = cafe.list_orders()["items"]
    return order


def test_an_imported_order_cannot_be_refunded(cafe, imported_order):
    assert read_error(post_refund(cafe.owner, imported_order)) == (409, "order_imported")


def test_an_imported_tender_cannot_be_corrected(cafe, imported_order):
    assert read_error(patch_tender(cafe.owner, imported_order, "other")) == (409, "order_imported")


def test_an_import_does_not_enter_the_open_shift(cafe):
    shift = open_shift(cafe, 500)
    import_file(cafe, "sales", TODAYS_SALE_FILE)

    closed = close_shift(cafe, shift)

    assert (closed["report"]["orderCount"], closed["expectedCash"]) == (0, 500)

from ambertill.reports import overview
from tests.support.interleaving import Interleaving
from tests.support.reports import get_report


def test_an_order_completed_during_a_report_is_in_none_of_its_parts(server, cafe, monkeypatch):
    cafe.sell()
    order = cafe.start(cafe.check_out())
    Interleaving(server, monkeypatch, overview, "load_daily_sales", lambda: cafe.complete(order))

    report = get_report(cafe, "overview")

    assert (report["revenue"], report["stores"][0]["revenue"]) == (900, 900)

from tests.support.insights import import_daily_orders, list_days_ago
from tests.support.reports import get_report, select_fields


def list_revenues(forecast):
    return [day["revenue"] for day in forecast["items"]]


def test_the_forecast_covers_the_seven_days_after_to_from_earlier_history(cafe):
    import_daily_orders(cafe, list_days_ago(30, 9), [(cafe.latte, 2)])
    import_daily_orders(cafe, list_days_ago(8), [(cafe.latte, 50)])

    forecast = get_report(cafe, "forecast", "2026-03-01")

    fields = select_fields(forecast["items"], "date", "revenue", "lowerBound", "upperBound")
    assert fields == [(f"2026-03-{day:02}", 900, 900, 900) for day in range(2, 9)]


def test_an_unfinished_today_is_left_out(cafe):
    import_daily_orders(cafe, list_days_ago(14), [(cafe.latte, 10)])
    cafe.sell([(cafe.latte, 1)])

    assert list_revenues(get_report(cafe, "forecast")) == [4500] * 7


def test_a_future_end_date_uses_the_history_so_far(cafe):
    import_daily_orders(cafe, list_days_ago(14), [(cafe.latte, 2)])

    assert list_revenues(get_report(cafe, "forecast", "2026-12-31")) == [900] * 7


def test_a_short_history_says_how_many_days_are_missing(cafe):
    import_daily_orders(cafe, list_days_ago(5), [(cafe.latte, 2)])

    forecast = get_report(cafe, "forecast")

    assert (forecast["shortfall"], forecast["items"]) == ({"unit": "days", "count": 9}, [])


def test_each_store_is_forecast_from_its_own_history(cafe):
    import_daily_orders(cafe, list_days_ago(90), [(cafe.latte, 2)])
    import_daily_orders(cafe, list_days_ago(14), [(cafe.latte, 10)], cafe.add_store("Old Town"))
    import_daily_orders(cafe, list_days_ago(3), [(cafe.latte, 99)], cafe.add_store("Airport"))

    forecast = get_report(cafe, "forecast")

    assert list_revenues(forecast) == [900 + 4500] * 7
    assert forecast["excludedStoreNames"] == ["Airport"]


def test_a_closed_tomorrow_has_no_prep_list(cafe):
    days = [day for day in list_days_ago(28) if day.strftime("%A") != "Wednesday"]
    import_daily_orders(cafe, days, [(cafe.latte, 2)])

    forecast = get_report(cafe, "forecast")

    assert (forecast["items"][0]["isClosed"], forecast["prepList"]) == (True, [])


def test_the_prep_list_has_the_listed_items_by_quantity(cafe):
    tea, mocha = cafe.add_item("Tea", 300), cafe.add_item("Mocha", 500, listed=False)
    import_daily_orders(cafe, list_days_ago(21), [(cafe.latte, 2), (tea, 5), (mocha, 1)])

    prep_list = get_report(cafe, "forecast")["prepList"]

    assert select_fields(prep_list, "name", "qty") == [("Tea", 5), ("Latte", 2)]


def test_the_error_is_measured_on_recent_weeks(cafe):
    import_daily_orders(cafe, list_days_ago(21, 8), [(cafe.latte, 3)])
    import_daily_orders(cafe, list_days_ago(7), [(cafe.latte, 4)])

    accuracy = get_report(cafe, "forecast")["accuracy"]

    assert accuracy == {"dayCount": 7, "error": 0.25, "baselineError": 0.25}

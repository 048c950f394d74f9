from datetime import date, timedelta
from uuid import uuid4

import pytest

from ambertill.insights.forecast_errors import (
    Outcome,
    backtest_stores,
    calculate_range_width,
    calculate_weighted_errors,
    get_baseline,
    list_next_week,
)
from ambertill.insights.forecast_model import (
    calculate_trimmed_mean,
    count_missing_days,
    fit_week_model,
    list_trading_dates,
)
from ambertill.insights.prep_list import StoreDemand, estimate_quantities

MONDAY = date(2026, 1, 5)
WEEK = [100, 100, 100, 100, 200, 300, 200]
WEEK_WITHOUT_MONDAY = [None, *WEEK[1:]]
CLOSED_WEEK = [None] * 7


def build_history(*weeks):
    """Return (series, end date) for lists of daily values from a Monday. None is a closed day."""
    values = [value for week in weeks for value in week]
    series = {MONDAY + timedelta(days=index): value for index, value in enumerate(values) if value}
    return series, MONDAY + timedelta(days=len(values) - 1)


def predict_week(*weeks):
    series, end_date = build_history(*weeks)
    model = fit_week_model(series, end_date)
    return [round(model.predict(day)) for day in list_next_week(end_date)]


def scale_week(factor):
    return [value * factor for value in WEEK]


def test_the_trimmed_mean_drops_a_fifth_at_each_end():
    assert calculate_trimmed_mean([1, 10, 20, 60, 1000]) == 30


def test_a_steady_week_repeats():
    assert predict_week(WEEK, WEEK) == WEEK


def test_a_single_closed_day_changes_nothing():
    assert predict_week(WEEK, WEEK, WEEK, WEEK_WITHOUT_MONDAY) == WEEK


def test_a_closure_of_three_weeks_changes_nothing():
    assert predict_week(*[WEEK] * 5, *[CLOSED_WEEK] * 3) == WEEK


def test_a_weekday_that_never_trades_is_closed():
    assert predict_week(*[WEEK_WITHOUT_MONDAY] * 3) == [0, *WEEK[1:]]


def test_a_weekday_closes_after_three_weeks_without_sales():
    assert predict_week(*[WEEK] * 8, *[WEEK_WITHOUT_MONDAY] * 3)[0] == 0


@pytest.mark.parametrize(("open_week_count", "expected"), [(1, 0), (2, 100)])
def test_a_closed_weekday_reopens_after_two_weeks_with_sales(open_week_count, expected):
    assert predict_week(*[WEEK_WITHOUT_MONDAY] * 8, *[WEEK] * open_week_count)[0] == expected


@pytest.mark.parametrize("factor", [0.1, 5])
def test_the_two_opening_weeks_are_left_out(factor):
    assert predict_week(scale_week(factor), scale_week(factor), WEEK, WEEK) == WEEK


def test_one_exceptional_day_changes_nothing():
    assert predict_week(*[WEEK] * 5, [5000, *WEEK[1:]]) == WEEK


def test_the_level_follows_the_last_four_weeks():
    assert predict_week(*[WEEK] * 10, *[scale_week(2)] * 4) == scale_week(2)


@pytest.mark.parametrize(
    ("weeks", "expected"),
    [
        ([WEEK[:5]], 9),
        ([WEEK, WEEK], 0),
        ([WEEK, CLOSED_WEEK], 1),
        ([WEEK, WEEK, *[CLOSED_WEEK] * 5], 14),
        ([WEEK, *[CLOSED_WEEK] * 5, WEEK], 7),
    ],
)
def test_two_recent_weeks_of_history_are_needed(weeks, expected):
    series, end_date = build_history(*weeks)

    assert count_missing_days(list_trading_dates(series, end_date), end_date) == expected


def test_the_backtest_forecasts_a_week_without_seeing_it():
    outcomes = backtest_stores([build_history(WEEK, WEEK, scale_week(2))])

    assert outcomes == [Outcome(2 * value, value, value) for value in WEEK]


def test_the_baseline_passes_over_a_closed_day():
    series, end_date = build_history(WEEK, WEEK_WITHOUT_MONDAY)

    assert get_baseline(series, end_date + timedelta(days=1)) == 100


def test_errors_are_weighted_by_the_actual_values():
    outcomes = [Outcome(100, predicted=110, baseline=50), Outcome(300, predicted=270, baseline=350)]

    assert calculate_weighted_errors(outcomes) == (40 / 400, 100 / 400)


def test_the_range_is_the_sixteenth_of_nineteen_errors():
    outcomes = [Outcome(actual=100 + error, predicted=100) for error in range(1, 20)]

    assert calculate_range_width(outcomes, []) == pytest.approx(0.16)


def test_a_new_store_takes_its_range_from_weekly_changes():
    series, _ = build_history([90] * 7, [110] * 7)

    assert calculate_range_width([], [series]) == pytest.approx(0.2)


@pytest.mark.parametrize(("first_sale_offset", "expected"), [(0, 6), (7, 8)])
def test_a_quantity_is_units_per_order_since_the_first_sale(first_sale_offset, expected):
    store_id, item_id = uuid4(), uuid4()
    demand = StoreDemand(20, {MONDAY: 10, MONDAY + timedelta(days=7): 30})
    first_sale_dates = {item_id: MONDAY + timedelta(days=first_sale_offset)}

    quantities = estimate_quantities(
        {store_id: demand}, [(store_id, item_id, 12)], first_sale_dates
    )

    assert quantities == {item_id: expected}

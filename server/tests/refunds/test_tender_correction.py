from tests.support.refunds import patch_tender
from tests.support.responses import read_error, read_field_errors, read_json
from tests.support.shifts import close_shift, open_shift


def test_changing_away_from_cash_clears_the_change(cafe):
    order = cafe.check_out(tenders=[{"method": "cash", "amount": 900, "tendered": 1000}])

    [tender] = read_json(patch_tender(cafe.manager, order, "card_terminal"))["tenders"]

    assert (tender["method"], tender["tendered"], tender["change"]) == ("card_terminal", 900, 0)


def test_the_timeline_records_the_correction(cafe):
    order = cafe.check_out()

    read_json(patch_tender(cafe.manager, order, "qr_wallet"))

    event = cafe.get_order(order)["timeline"][-1]
    assert (event["kind"], event["userName"]) == ("tender_corrected", "Manager User")
    assert event["details"] == {"amount": 900, "previousMethod": "cash", "method": "qr_wallet"}


def test_repeating_a_correction_changes_nothing(cafe):
    order = cafe.check_out()
    corrected = read_json(patch_tender(cafe.owner, order, "qr_wallet"))

    assert read_json(patch_tender(cafe.owner, order, "qr_wallet")) == corrected


def test_the_drawer_follows_the_corrected_method(cafe):
    shift = open_shift(cafe, 500)

    read_json(patch_tender(cafe.owner, cafe.sell(), "card_terminal"))

    assert close_shift(cafe, shift)["expectedCash"] == 500


def test_a_tender_stays_correctable_past_midnight_while_its_shift_is_open(cafe, clock):
    open_shift(cafe)
    order = cafe.sell()
    clock.advance(days=1)

    assert patch_tender(cafe.owner, order, "other").status_code == 200


def test_a_tender_is_final_once_its_shift_closes(cafe):
    shift = open_shift(cafe)
    order = cafe.sell()
    close_shift(cafe, shift)
    open_shift(cafe)

    assert read_error(patch_tender(cafe.owner, order, "other")) == (409, "tender_shift_closed")


def test_a_tender_without_a_shift_is_final_once_its_day_ends(cafe, clock):
    order = cafe.sell()
    clock.set("2026-03-11T00:00Z")

    assert read_error(patch_tender(cafe.owner, order, "other")) == (409, "tender_day_ended")


def test_a_repaid_tender_is_final(cafe):
    order = cafe.cancel(cafe.check_out())

    assert read_error(patch_tender(cafe.owner, order, "other")) == (409, "status_conflict")


def test_a_disabled_method_is_refused(cafe):
    cafe.update_store(payment_methods=["cash"])

    response = patch_tender(cafe.owner, cafe.sell(), "other")

    assert read_field_errors(response) == {"method": "payment_method_disabled"}


def test_a_tender_of_another_order_is_not_found(cafe):
    order = {**cafe.check_out(), "tenders": cafe.check_out()["tenders"]}

    assert read_error(patch_tender(cafe.owner, order, "other")) == (404, "not_found")

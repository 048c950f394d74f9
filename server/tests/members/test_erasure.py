import pytest
from sqlalchemy import Text, cast, select

from ambertill.members import erasure
from ambertill.models.base import Base
from tests.support.imports import import_file, post_commit, preview_file
from tests.support.loyalty import (
    get_member,
    list_member_names,
    list_points_entries,
    post_adjustment,
    post_erasure,
)
from tests.support.responses import read_error, read_json
from tests.support.shifts import close_shift, get_shift, open_shift, post_cash_movement


def dump_brand_rows(cafe):
    """Return the text of every row of the brand, in every table."""
    return " ".join(
        str(value)
        for table in Base.metadata.sorted_tables
        if "brand_id" in table.c
        for row in cafe.server.query(
            select(*[cast(column, Text) for column in table.c]).where(
                table.c.brand_id == cafe.brand_id
            )
        )
        for value in row
    ).lower()


def test_no_table_keeps_the_name_or_phone(cafe):
    member = cafe.add_member("Ximena Quintero", phone="5550001234")
    line = {"menuItemId": cafe.latte.id, "qty": 2, "note": "For XIMENA"}
    order = cafe.check_out(memberId=member.id, type="pickup", customerName="Xime", lines=[line])
    cafe.post_cancel(order, reason="Ms Quintero left, call (555) 000-1234")
    post_adjustment(cafe, member, 5, "Apology to Ximena Quintero")

    post_erasure(cafe, member)

    rows = dump_brand_rows(cafe)
    assert [text for text in ["xime", "quintero", "5550001234", "000-1234"] if text in rows] == []


@pytest.mark.parametrize(
    "name", ["Ana de Ruiz", "Ana (.*[\\", "Ana O'Brien-Peña +1", f"Ana {'ó' * 56}"]
)
def test_the_rest_of_a_note_stays(cafe, name):
    member = cafe.add_member(name)
    post_adjustment(cafe, member, 5, "Pan de banana for Ana")

    post_erasure(cafe, member)

    assert list_points_entries(cafe, member)[0]["note"] == "Pan de banana for …"


def test_sales_figures_stay(cafe):
    member = cafe.add_member()
    order = cafe.sell(memberId=member.id)

    erased = read_json(post_erasure(cafe, member))

    assert (erased["name"], erased["totalSpend"], erased["visits"]) == (None, 900, 1)
    assert cafe.get_order(order)["total"] == 900


def test_an_erased_member_leaves_the_list(cafe):
    post_erasure(cafe, cafe.add_member())

    assert list_member_names(cafe) == []


def test_the_phone_can_be_enrolled_again(cafe):
    post_erasure(cafe, cafe.add_member(phone="5550001"))

    body = {"name": "Ben", "phone": "5550001"}
    assert cafe.owner.post(f"/brands/{cafe.brand_id}/members", body).status_code == 201


def test_polling_devices_receive_open_orders_without_the_name(cafe):
    member = cafe.add_member()
    order = cafe.check_out(memberId=member.id, type="pickup", customerName="Ana")

    post_erasure(cafe, member)

    [changed_order] = cafe.list_orders(since=order["revision"])["items"]
    assert (changed_order["customerName"], changed_order["memberName"]) == (None, None)


def test_an_erased_member_cannot_be_edited(cafe):
    member = cafe.add_member()
    post_erasure(cafe, member)

    response = cafe.owner.patch(f"/members/{member.id}", {"name": "Ana"})

    assert read_error(response) == (409, "member_erased")


def test_a_second_erasure_keeps_the_first_time(cafe, clock):
    member = cafe.add_member()
    first_result = read_json(post_erasure(cafe, member))
    clock.advance(days=1)

    assert read_json(post_erasure(cafe, member)) == first_result == get_member(cafe, member)


def test_a_refund_reason_is_redacted(cafe):
    member = cafe.add_member("Ximena")
    order = cafe.sell(memberId=member.id)
    lines = [{"orderLineId": order["lines"][0]["id"], "qty": 1}]
    body = {"lines": lines, "method": "cash", "reason": "Ximena found it cold"}
    read_json(cafe.owner.post(f"/orders/{order['id']}/refunds", body))

    post_erasure(cafe, member)

    assert "ximena" not in dump_brand_rows(cafe)


def test_polling_devices_receive_their_cached_past_orders_without_the_name(cafe, clock):
    member = cafe.add_member()
    order = cafe.sell(memberId=member.id)
    clock.advance(hours=1)

    post_erasure(cafe, member)

    [changed_order] = cafe.list_orders(since=order["revision"])["items"]
    assert (changed_order["id"], changed_order["memberName"]) == (order["id"], None)


def test_an_old_order_that_was_listed_before_is_listed_without_the_name(cafe, clock, monkeypatch):
    monkeypatch.setattr(erasure, "CACHED_ORDER_COUNT", 0)
    line = {"menuItemId": cafe.latte.id, "qty": 2, "note": "For Ana Ruiz"}
    member = cafe.add_member("Ana Ruiz")
    cafe.sell(memberId=member.id, lines=[line], type="pickup", customerName="Ruiz")
    clock.advance(hours=1)
    cafe.list_orders()

    post_erasure(cafe, member)

    [order] = cafe.list_orders()["items"]
    assert "Ruiz" not in str(order)


def test_an_earlier_import_preview_cannot_restore_the_member(cafe):
    member = cafe.add_member("Ximena", phone="5550001234")
    preview = preview_file(cafe, "members", "Name,Phone\nXimena,5550001234\n")

    post_erasure(cafe, member)

    assert "ximena" not in dump_brand_rows(cafe)
    assert read_error(post_commit(cafe, preview)) == (404, "not_found")


def test_no_table_keeps_a_former_name_or_phone(cafe):
    member = cafe.add_member("Ximena Quintero", phone="5550001234")
    line = {"menuItemId": cafe.latte.id, "qty": 2, "note": "For Ximena, 555 000 1234"}
    cafe.check_out(memberId=member.id, lines=[line])
    read_json(cafe.owner.patch(f"/members/{member.id}", {"name": "Zoila", "phone": "5559876543"}))
    post_adjustment(cafe, member, 5, "Zoila, 555-987-6543")
    read_json(cafe.owner.patch(f"/members/{member.id}", {"name": "Mena", "phone": "5550002"}))

    post_erasure(cafe, member)

    rows = dump_brand_rows(cafe)
    former_values = ["ximena", "zoila", "000 1234", "5550001234", "987-6543", "5559876543"]
    assert [text for text in former_values if text in rows] == []


def test_a_name_that_an_import_replaced_is_redacted(cafe):
    member = cafe.add_member("Ximena", phone="5550001234")
    post_adjustment(cafe, member, 5, "Apology to Ximena")
    import_file(cafe, "members", "Name,Phone\nZoila,5550001234\n")

    post_erasure(cafe, member)

    assert "ximena" not in dump_brand_rows(cafe)


def test_a_name_given_for_a_pickup_is_redacted(cafe):
    member = cafe.add_member("Ximena")
    line = {"menuItemId": cafe.latte.id, "qty": 2, "note": "Hot for Mimi"}
    order = cafe.check_out(memberId=member.id, type="pickup", customerName="Mimi", lines=[line])

    post_erasure(cafe, member)

    assert cafe.get_order(order)["lines"][0]["note"] == "Hot for …"


def test_the_notes_of_a_shift_are_redacted(cafe):
    member = cafe.add_member("Ximena Quintero", phone="5550001234")
    shift = open_shift(cafe)
    read_json(post_cash_movement(cafe, shift, "cash_in", 100, reason="From Ximena Quintero"))
    close_shift(cafe, shift, note="Call 555-000-1234")

    post_erasure(cafe, member)

    shift = get_shift(cafe, shift)
    assert (shift["cashMovements"][0]["reason"], shift["closingNote"]) == ("From …", "Call …")


def test_the_notes_of_another_member_stay(cafe):
    member, other_member = cafe.add_member("Ana Ruiz"), cafe.add_member("Ana Cole")
    post_adjustment(cafe, other_member, 5, "Apology to Ana")

    post_erasure(cafe, member)

    assert list_points_entries(cafe, other_member)[0]["note"] == "Apology to Ana"

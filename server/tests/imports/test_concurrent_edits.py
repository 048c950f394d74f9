"""An import or an undo runs for seconds. Other features must neither deadlock nor stall on it."""

from functools import partial

import pytest

from ambertill.brands import settings
from ambertill.imports import sales, totals
from ambertill.models.stores import build_default_periods
from tests.support.imports import (
    SALES_HEADER,
    commit_import,
    import_file,
    post_commit,
    post_undo,
    preview_file,
)
from tests.support.interleaving import Interleaving
from tests.support.loyalty import post_erasure
from tests.support.responses import read_error, read_json

PHONE = "5550001"
LAST_YEAR_FILE = f"{SALES_HEADER}A1,2025-03-01,08:05,Drinks,Latte,2,9.00,{PHONE}\n"


def patch_phone(cafe, member):
    return cafe.owner.patch(f"/members/{member.id}", {"phone": "5550002"})


@pytest.mark.parametrize("edit_member", [post_erasure, patch_phone])
def test_a_member_edit_does_not_wait_for_an_import_of_their_orders(
    server, cafe, monkeypatch, edit_member
):
    edit = partial(edit_member, cafe, cafe.add_member(phone=PHONE))
    preview = preview_file(cafe, "sales", LAST_YEAR_FILE)
    interleaving = Interleaving(server, monkeypatch, totals, "stage_visits", edit)

    record = commit_import(cafe, preview)

    assert (record["status"], interleaving.get_status_codes()) == ("completed", [200])
    assert interleaving.blocked_flags == [False]


def test_an_erasure_does_not_wait_for_an_undo_of_the_members_orders(server, cafe, monkeypatch):
    erase = partial(post_erasure, cafe, cafe.add_member(phone=PHONE))
    record = import_file(cafe, "sales", LAST_YEAR_FILE)
    interleaving = Interleaving(server, monkeypatch, totals, "delete_orders", erase)

    undone = read_json(post_undo(cafe, record))

    assert (undone["status"], interleaving.get_status_codes()) == ("undone", [200])
    assert interleaving.blocked_flags == [False]


def test_a_boundary_edit_that_waits_for_an_import_does_not_block_checkout(
    server, cafe, monkeypatch
):
    periods = build_default_periods()
    periods[0]["end"] = periods[1]["start"] = "08:00"
    edit_periods = partial(cafe.owner.patch, f"/stores/{cafe.store.id}", {"periods": periods})
    check_out = partial(cafe.post_checkout, [(cafe.latte, 1)])
    preview = preview_file(cafe, "sales", LAST_YEAR_FILE)
    interleaving = Interleaving(
        server, monkeypatch, sales, "add_order_totals", edit_periods, check_out
    )

    commit_import(cafe, preview)

    assert interleaving.get_status_codes() == [200, 201]
    assert interleaving.blocked_flags == [True, False]


def test_an_import_cannot_start_during_a_currency_change(server, cafe, monkeypatch):
    commit = partial(post_commit, cafe, preview_file(cafe, "sales", LAST_YEAR_FILE))
    interleaving = Interleaving(server, monkeypatch, settings, "change_currency", commit)

    read_json(cafe.owner.patch(f"/brands/{cafe.brand_id}", {"currency": "JPY"}))

    [response] = interleaving.get_responses()
    assert read_error(response) == (409, "import_in_progress")


def test_the_currency_cannot_change_during_an_import(server, cafe, monkeypatch):
    change = partial(cafe.owner.patch, f"/brands/{cafe.brand_id}", {"currency": "EUR"})
    preview = preview_file(cafe, "sales", LAST_YEAR_FILE)
    interleaving = Interleaving(server, monkeypatch, totals, "stage_visits", change)

    commit_import(cafe, preview)

    [response] = interleaving.get_responses()
    assert read_error(response) == (409, "currency_locked_by_import")

"""Requests that open, use and close a cash shift. `shift` is the shift's JSON."""

from tests.support.responses import read_json


def post_shift(cafe, opening_cash=0, store=None):
    url = f"/stores/{(store or cafe.store).id}/shifts"
    return cafe.owner.post(url, {"openingCash": opening_cash})


def open_shift(cafe, opening_cash=0, store=None):
    return read_json(post_shift(cafe, opening_cash, store))


def post_cash_movement(cafe, shift, kind, amount, key=None, reason="Milk delivery"):
    body = {"kind": kind, "amount": amount, "reason": reason}
    return cafe.owner.post(f"/shifts/{shift['id']}/cash-movements", body, key=key)


def post_close(cafe, shift, counted_cash=0, **fields):
    return cafe.owner.post(f"/shifts/{shift['id']}/close", {"countedCash": counted_cash, **fields})


def close_shift(cafe, shift, counted_cash=0, **fields):
    return read_json(post_close(cafe, shift, counted_cash, **fields))


def get_shift(cafe, shift):
    return read_json(cafe.owner.get(f"/shifts/{shift['id']}"))

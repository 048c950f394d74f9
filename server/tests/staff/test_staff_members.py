import pytest

from tests.support.cafe import Cafe
from tests.support.mail import invite_staff
from tests.support.responses import read_error, read_json


def get_membership(client):
    return read_json(client.get("/auth/me"))["memberships"][0]


def build_staff_url(client):
    return f"/staff/{get_membership(client)['staffId']}"


def test_the_list_starts_with_the_owner_and_includes_invitations(cafe):
    cafe.add_staff("cashier")
    invite_staff(cafe, email="zoe@example.com")

    items = read_json(cafe.owner.get(f"/brands/{cafe.brand_id}/staff"))["items"]

    assert [(item["name"], item["status"]) for item in items] == [
        ("Mara Okafor", "active"),
        ("Cashier User", "active"),
        (None, "invited"),
    ]


def test_a_change_applies_to_the_next_request(cafe):
    store = cafe.add_store("Airport")
    body = {"role": "manager", "storeIds": [store.id, store.id], "canSeeProfit": True}

    read_json(cafe.owner.patch(build_staff_url(cafe.cashier), body))

    membership = get_membership(cafe.cashier)
    assert [store["name"] for store in membership["stores"]] == ["Airport"]
    assert "view_profit" in membership["permissions"]


def test_a_change_reaches_devices_through_the_poll(cafe):
    revision = cafe.list_orders(active=True)["catalogRevision"]

    cafe.owner.patch(build_staff_url(cafe.cashier), {"role": "kitchen"})

    assert cafe.list_orders(active=True)["catalogRevision"] > revision


def test_demoting_a_manager_removes_profit_access(cafe):
    url = build_staff_url(cafe.add_staff("manager", can_see_profit=True))

    assert read_json(cafe.owner.patch(url, {"role": "cashier"}))["canSeeProfit"] is False


def test_a_store_of_another_brand_cannot_be_assigned(server, cafe):
    body = {"storeIds": [Cafe(server).store.id]}

    assert read_error(cafe.owner.patch(build_staff_url(cafe.cashier), body)) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("POST", "/revoke")])
def test_the_owner_cannot_be_changed_or_revoked(cafe, method, suffix):
    response = cafe.owner.request(method, build_staff_url(cafe.owner) + suffix, {"role": "cashier"})

    assert read_error(response) == (409, "owner_immutable")


def test_revocation_signs_out_a_user_with_no_other_brand(cafe):
    revoked = read_json(cafe.owner.post(f"{build_staff_url(cafe.cashier)}/revoke"))

    assert revoked["status"] == "revoked"
    assert read_error(cafe.post_checkout(client=cafe.cashier)) == (401, "unauthorized")


def test_revocation_leaves_a_user_signed_in_to_other_brands(server, cafe, smtp):
    other_owner = Cafe(server).owner
    invitation = invite_staff(cafe, email=other_owner.user.email)
    other_owner.post("/staff/accept", {"token": smtp.get_latest_token(other_owner.user.email)})

    cafe.owner.post(f"/staff/{invitation['id']}/revoke")

    assert read_error(cafe.post_checkout(client=other_owner)) == (404, "not_found")
    assert get_membership(other_owner)["role"] == "owner"


def test_a_revoked_staff_member_cannot_be_changed(cafe):
    url = build_staff_url(cafe.cashier)
    cafe.owner.post(f"{url}/revoke")

    assert read_error(cafe.owner.patch(url, {"role": "manager"})) == (409, "staff_revoked")

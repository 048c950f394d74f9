import pytest

from tests.support.cafe import Cafe
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently
from tests.support.server import PASSWORD, generate_email


def post_sign_up(server, **fields):
    body = {"email": generate_email(), "password": PASSWORD, "name": "Mara", **fields}
    return server.anonymous.post("/auth/signup", body)


def post_sign_in(server, email, password=PASSWORD):
    return server.anonymous.post("/auth/login", {"email": email, "password": password})


def test_sign_up_returns_a_working_token(server):
    token = read_json(post_sign_up(server, name="Mara"))["accessToken"]

    account = read_json(server.use_token(token).get("/auth/me"))

    assert (account["name"], account["memberships"]) == ("Mara", [])


def test_an_address_of_a_staging_domain_can_sign_up(server):
    assert post_sign_up(server, email=f"{generate_email()}.test").status_code == 201


def test_sign_in_ignores_the_case_and_padding_of_the_email(server):
    email = server.add_user().user.email

    assert post_sign_in(server, f" {email.upper()} ").status_code == 200


def test_one_of_two_parallel_sign_ups_gets_the_email(server):
    email = generate_email()

    responses = run_concurrently(*[lambda: post_sign_up(server, email=email)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"email": "mara"}, {"email": "invalid_email"}),
        ({"password": "a" * 7}, {"password": "too_short"}),
        ({"password": "a" * 129}, {"password": "too_long"}),
        ({"name": "  "}, {"name": "required"}),
        ({"name": "n" * 61}, {"name": "too_long"}),
    ],
)
def test_an_invalid_sign_up_is_reported_at_its_field(server, fields, expected):
    assert read_field_errors(post_sign_up(server, **fields)) == expected


def test_a_validation_error_does_not_echo_the_password(server):
    assert "hunter2" not in post_sign_up(server, password="hunter2").text


def test_a_long_password_is_not_truncated(server):
    email = generate_email()
    post_sign_up(server, email=email, password="a" * 127 + "b")

    assert post_sign_in(server, email, "a" * 127 + "c").status_code == 401


def test_an_unknown_email_and_a_wrong_password_get_the_same_reply(server):
    wrong_password = post_sign_in(server, server.add_user().user.email, "wrong password")
    unknown_email = post_sign_in(server, generate_email())

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_the_account_lists_only_the_stores_of_the_caller(cafe):
    cafe.add_store("Old Town")

    [membership] = read_json(cafe.cashier.get("/auth/me"))["memberships"]

    assert [store["name"] for store in membership["stores"]] == ["Harbor Street"]


def test_profit_access_applies_only_to_managers(cafe):
    cashier = cafe.add_staff("cashier", can_see_profit=True)

    [membership] = read_json(cashier.get("/auth/me"))["memberships"]

    assert membership["permissions"] == ["check_out", "look_up_members", "view_orders"]


def test_a_user_can_belong_to_several_brands(cafe):
    body = {"name": "Side Project", "currency": "EUR", "store": {"name": "Cart", "timezone": "UTC"}}
    cafe.cashier.post("/brands", body)

    memberships = read_json(cafe.cashier.get("/auth/me"))["memberships"]

    assert [membership["role"] for membership in memberships] == ["cashier", "owner"]


@pytest.mark.parametrize(("currency", "expected"), [("JPY", 0), ("EUR", 2), ("KWD", 3)])
def test_the_brand_states_the_exponent_of_its_currency(server, currency, expected):
    account = read_json(Cafe(server, currency=currency).owner.get("/auth/me"))

    assert account["memberships"][0]["brand"]["currencyExponent"] == expected


def test_a_brand_needs_a_real_currency_and_time_zone(server):
    body = {"name": "Cafe", "currency": "ABC", "store": {"name": "Main", "timezone": "Mars/Base"}}

    errors = read_field_errors(server.add_user().post("/brands", body))

    assert errors == {"currency": "invalid", "store.timezone": "invalid"}

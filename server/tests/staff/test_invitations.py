import pytest
from sqlalchemy import select

from ambertill.models.staff import StaffMember
from ambertill.staff.invitations import clear_expired_invitation_tokens
from tests.support.cafe import Cafe
from tests.support.mail import invite_staff, post_invitation
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently

INVALID_TOKEN = {"token": "invitation_invalid"}


@pytest.fixture
def invitee(server):
    return server.add_user("Noor Haddad")


@pytest.fixture
def invitation(cafe, smtp, invitee):
    return invite_staff(cafe, email=invitee.user.email)


@pytest.fixture
def token(smtp, invitation):
    return smtp.get_latest_token(invitation["email"])


def post_acceptance(client, token):
    return client.post("/staff/accept", {"token": token})


def list_memberships(client):
    return read_json(client.get("/auth/me"))["memberships"]


def get_token_hash(server, invitation):
    statement = select(StaffMember.invitation_token_hash).where(StaffMember.id == invitation["id"])
    return server.query(statement)[0][0]


def test_accepting_grants_the_role_in_the_given_stores_only(cafe, invitee, token):
    cafe.add_store()

    accepted = read_json(post_acceptance(invitee, token))

    [membership] = list_memberships(invitee)
    assert (accepted["status"], accepted["name"]) == ("active", "Noor Haddad")
    assert membership["role"] == "cashier"
    assert [store["name"] for store in membership["stores"]] == ["Harbor Street"]


def test_signing_up_with_an_invited_address_grants_nothing(server, cafe):
    body = {"email": invite_staff(cafe)["email"], "password": "long enough", "name": "Noor"}

    access_token = read_json(server.anonymous.post("/auth/signup", body))["accessToken"]

    assert list_memberships(server.use_token(access_token)) == []


def test_another_address_cannot_accept(server, token):
    assert read_error(post_acceptance(server.add_user(), token)) == (403, "forbidden")


def test_the_invited_address_is_matched_without_case(cafe, smtp, invitee):
    invite_staff(cafe, email=f" {invitee.user.email.upper()} ")

    assert post_acceptance(invitee, smtp.get_latest_token(invitee.user.email)).status_code == 200


def test_a_pasted_token_may_have_surrounding_whitespace(invitee, token):
    assert post_acceptance(invitee, f" {token}\n").status_code == 200


def test_a_token_works_once_even_in_parallel(invitee, token):
    responses = run_concurrently(*[lambda: post_acceptance(invitee, token)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_a_token_expires_after_seven_days(clock, invitee, token):
    clock.advance(days=7)

    assert read_field_errors(post_acceptance(invitee, token)) == INVALID_TOKEN


def test_only_a_hash_of_the_token_is_stored(server, invitation, token):
    assert token not in get_token_hash(server, invitation)


@pytest.mark.parametrize(("days", "is_cleared"), [(6, False), (7, True)])
def test_the_job_clears_only_expired_tokens(server, clock, invitation, days, is_cleared):
    clock.advance(days=days)

    server.run(clear_expired_invitation_tokens, server.resources)

    assert (get_token_hash(server, invitation) is None) == is_cleared


def test_the_preview_describes_the_invitation(server, invitee, token):
    preview = read_json(server.anonymous.post("/staff/preview-invitation", {"token": token}))

    assert preview == {
        "brandName": "Harbor Coffee",
        "storeNames": ["Harbor Street"],
        "email": invitee.user.email,
        "role": "cashier",
        "hasAccount": True,
    }


def test_resending_replaces_the_token(cafe, smtp, invitee, invitation, token):
    read_json(cafe.owner.post(f"/staff/{invitation['id']}/resend"))

    assert read_field_errors(post_acceptance(invitee, token)) == INVALID_TOKEN
    assert post_acceptance(invitee, smtp.get_latest_token(invitee.user.email)).status_code == 200


def test_resending_renews_an_expired_invitation(cafe, clock, smtp, invitee, invitation):
    clock.advance(days=8)

    read_json(cafe.owner.post(f"/staff/{invitation['id']}/resend"))

    assert post_acceptance(invitee, smtp.get_latest_token(invitee.user.email)).status_code == 200


def test_an_accepted_invitation_cannot_be_resent(cafe, invitee, invitation, token):
    post_acceptance(invitee, token)

    response = cafe.owner.post(f"/staff/{invitation['id']}/resend")

    assert read_error(response) == (409, "invitation_not_pending")


def test_one_recipient_gets_at_most_five_invitations_an_hour(cafe, invitation):
    responses = [cafe.owner.post(f"/staff/{invitation['id']}/resend") for _ in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 429]


def test_revoking_an_invitation_ends_its_token(cafe, invitee, invitation, token):
    read_json(cafe.owner.post(f"/staff/{invitation['id']}/revoke"))

    assert read_field_errors(post_acceptance(invitee, token)) == INVALID_TOKEN


def test_a_revoked_person_can_be_invited_again(server, cafe, smtp, invitee, invitation, token):
    Cafe(server).add(
        StaffMember,
        user_id=invitee.user.id,
        email=invitee.user.email,
        role="kitchen",
        status="active",
        created_at=server.clock(),
    )
    post_acceptance(invitee, token)
    cafe.owner.post(f"/staff/{invitation['id']}/revoke")

    invite_staff(cafe, email=invitee.user.email, role="manager")
    roles_before = {membership["role"] for membership in list_memberships(invitee)}
    post_acceptance(invitee, smtp.get_latest_token(invitee.user.email))

    assert roles_before == {"kitchen"}
    assert {membership["role"] for membership in list_memberships(invitee)} == {
        "kitchen",
        "manager",
    }


def test_parallel_invitations_of_one_address_send_one_message(cafe, smtp):
    responses = run_concurrently(*[lambda: post_invitation(cafe, email="noor@example.com")] * 3)

    assert sorted(response.status_code for response in responses) == [201, 422, 422]
    assert len(smtp.inbox) == 1


def test_the_owner_cannot_be_invited(cafe):
    response = post_invitation(cafe, email=cafe.owner.user.email)

    assert read_field_errors(response) == {"email": "already_staff"}


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"email": "noor"}, {"email": "invalid_email"}),
        ({"email": "a@example.com\r\nBcc: b@example.com"}, {"email": "invalid_email"}),
        ({"role": "owner"}, {"role": "invalid"}),
        ({"storeIds": []}, {"storeIds": "required"}),
        ({"language": "fr"}, {"language": "invalid"}),
    ],
)
def test_bad_input_gets_a_field_error(cafe, fields, expected_errors):
    assert read_field_errors(post_invitation(cafe, **fields)) == expected_errors


def test_a_store_of_another_brand_is_not_found(server, cafe):
    response = post_invitation(cafe, storeIds=[Cafe(server).store.id])

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(("role", "expected"), [("manager", True), ("cashier", False)])
def test_only_a_manager_is_granted_profit_access(cafe, role, expected):
    assert invite_staff(cafe, role=role, canSeeProfit=True)["canSeeProfit"] is expected

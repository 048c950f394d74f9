from datetime import date
from functools import partial

import pytest
from sqlalchemy import func, insert, select

from ambertill.models.coupons import Coupon, CouponIssue
from tests.support.cafe import Cafe
from tests.support.loyalty import get_coupon, list_issue_statuses, post_distribution, post_erasure
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


def count_issues(cafe, *members):
    return [len(list_issue_statuses(cafe, member)) for member in members]


def test_all_reaches_the_brands_members_except_erased_ones(server, cafe):
    member, erased_member = cafe.add_member(), cafe.add_member()
    post_erasure(cafe, erased_member)
    Cafe(server).add_member()

    result = read_json(post_distribution(cafe, cafe.add_coupon()))

    assert result == {"issuedCount": 1}
    assert count_issues(cafe, member, erased_member) == [1, 0]


def test_a_level_reaches_only_its_members(cafe):
    silver = cafe.add_level("Silver", 1000, 1)
    cafe.add_level("Gold", 5000, 2)
    members = [cafe.add_member(total_spend=total_spend) for total_spend in [0, 1000, 5000]]

    post_distribution(cafe, cafe.add_coupon(), "level", levelId=silver.id)

    assert count_issues(cafe, *members) == [0, 1, 0]


def test_a_segment_reaches_only_its_members(cafe):
    members = [cafe.add_member(last_visit_date=date(2026, month, 1)) for month in [1, 3]]

    post_distribution(cafe, cafe.add_coupon(), "segment", segment="at_risk")

    assert count_issues(cafe, *members) == [1, 0]


def test_a_member_chosen_twice_gets_one_issue(cafe):
    chosen, other = cafe.add_member(), cafe.add_member()

    post_distribution(cafe, cafe.add_coupon(), "members", memberIds=[chosen.id, chosen.id])

    assert count_issues(cafe, chosen, other) == [1, 0]


def test_another_brands_member_is_not_found(server, cafe):
    member_ids = [cafe.add_member().id, Cafe(server).add_member().id]

    response = post_distribution(cafe, cafe.add_coupon(), "members", memberIds=member_ids)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("audience", "field"), [("level", "levelId"), ("segment", "segment"), ("members", "memberIds")]
)
def test_an_audience_requires_its_field(cafe, audience, field):
    response = post_distribution(cafe, cafe.add_coupon(), audience)

    assert read_field_errors(response) == {field: "required"}


def test_only_holders_of_an_unused_issue_are_skipped(cafe):
    coupon, holder, spender = cafe.add_coupon(), cafe.add_member(), cafe.add_member()
    cafe.add_coupon_issue(holder, coupon)
    issue = cafe.add_coupon_issue(spender, coupon)
    cafe.check_out(memberId=spender.id, couponIssueId=issue.id, total=810)

    post_distribution(cafe, coupon)

    assert count_issues(cafe, holder, spender) == [1, 2]


def test_the_preview_counts_recipients_and_issues_nothing(cafe):
    coupon = cafe.add_coupon(max_issue=10)
    members = [cafe.add_member() for _ in range(3)]
    cafe.add_coupon_issue(members[0], coupon)

    response = cafe.owner.post(f"/coupons/{coupon.id}/distribution-preview", {"audience": "all"})

    assert read_json(response) == {"recipientCount": 2, "skippedCount": 1, "remainingCount": 9}
    assert count_issues(cafe, *members) == [1, 0, 0]


def test_a_batch_past_the_limit_is_refused_whole(cafe):
    coupon = cafe.add_coupon(max_issue=3, issued_count=1)
    members = [cafe.add_member() for _ in range(3)]

    response = post_distribution(cafe, coupon)

    assert read_error(response) == (409, "coupon_limit_exceeded")
    assert response.json()["params"] == {"remaining": 2}
    assert count_issues(cafe, *members) == [0, 0, 0]


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [({"active": False}, "coupon_inactive"), ({"valid_to": date(2026, 3, 9)}, "coupon_expired")],
)
def test_an_inactive_or_expired_coupon_is_not_distributed(cafe, values, expected_code):
    assert read_error(post_distribution(cafe, cafe.add_coupon(**values))) == (409, expected_code)


def test_concurrent_distributions_issue_once_per_member(cafe):
    coupon, members = cafe.add_coupon(), [cafe.add_member() for _ in range(3)]

    run_concurrently(*[partial(post_distribution, cafe, coupon)] * 4)

    assert count_issues(cafe, *members) == [1, 1, 1]
    assert get_coupon(cafe, coupon)["issuedCount"] == 3


def test_a_sale_completes_under_the_locks_of_a_distribution(server, cafe):
    coupon, member = cafe.add_coupon(), cafe.add_member()
    issue = cafe.add_coupon_issue(member, coupon)
    new_issue = {"brand_id": cafe.brand_id, "coupon_id": coupon.id, "member_id": member.id}

    with server.session_factory() as session:
        session.execute(select(Coupon).filter_by(id=coupon.id).with_for_update(key_share=True))
        session.execute(insert(CouponIssue).values(**new_issue, issued_at=func.now()))
        order = cafe.sell(memberId=member.id, couponIssueId=issue.id, total=810)

    assert order["status"] == "completed"

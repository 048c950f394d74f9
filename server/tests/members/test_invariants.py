"""Any sequence of loyalty operations keeps balances, figures and coupon issues consistent."""

from collections import Counter

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    multiple,
    rule,
    run_state_machine_as_test,
)

from tests.support.cafe import Cafe
from tests.support.loyalty import (
    get_member,
    list_issues,
    list_points_entries,
    post_adjustment,
    post_distribution,
    post_redemption,
)
from tests.support.responses import read_error, read_json

MEMBER_COUNT = 2
GOLD_MIN_SPEND = 2000
POINTS_COST = 10
member_indexes = st.integers(0, MEMBER_COUNT - 1)


class LoyaltyMachine(RuleBasedStateMachine):
    """Keeps its own model of the expected points and spend, and compares it on teardown."""

    open_orders = Bundle("open_orders")

    def __init__(self, server):
        super().__init__()
        self.cafe = Cafe(server)
        self.cafe.add_level("Gold", GOLD_MIN_SPEND, "1.5")
        self.coupon = self.cafe.add_coupon("percent", 10, points_cost=POINTS_COST)
        self.members = [self.cafe.add_member() for _ in range(MEMBER_COUNT)]
        self.expected_points = Counter()
        self.expected_spend = Counter()
        self.spent_issue_ids = set()
        self.distribute()

    @rule()
    def distribute(self):
        read_json(post_distribution(self.cafe, self.coupon))

    @rule(target=open_orders, index=member_indexes, qty=st.integers(1, 6))
    def check_out(self, index, qty):
        return self.cafe.check_out([(self.cafe.latte, qty)], memberId=self.members[index].id)

    @rule(target=open_orders, index=member_indexes, issue_index=st.integers(0, 5))
    def check_out_with_coupon(self, index, issue_index):
        member = self.members[index]
        issues = list_issues(self.cafe, member)
        issue_id = issues[issue_index % len(issues)]["id"]
        response = self.cafe.post_checkout(memberId=member.id, couponIssueId=issue_id, total=810)
        if issue_id in self.spent_issue_ids:
            assert read_error(response) == (409, "coupon_already_used")
            return multiple()
        self.spent_issue_ids.add(issue_id)
        return read_json(response)

    @rule(order=consumes(open_orders))
    def complete(self, order):
        self.cafe.complete(order)
        member_id, base_points = order["memberId"], order["total"] // 100
        is_gold = self.expected_spend[member_id] >= GOLD_MIN_SPEND
        self.expected_points[member_id] += base_points * 3 // 2 if is_gold else base_points
        self.expected_spend[member_id] += order["total"]

    @rule(order=consumes(open_orders))
    def cancel(self, order):
        self.cafe.cancel(order)
        self.spent_issue_ids.discard(order["couponIssueId"])

    @rule(index=member_indexes, delta=st.integers(-30, 30).filter(bool))
    def adjust(self, index, delta):
        member = self.members[index]
        self.check_balance_change(member, delta, post_adjustment(self.cafe, member, delta))

    @rule(index=member_indexes)
    def redeem(self, index):
        member = self.members[index]
        response = post_redemption(self.cafe, member, self.coupon)
        self.check_balance_change(member, -POINTS_COST, response)

    def check_balance_change(self, member, delta, response):
        if self.expected_points[str(member.id)] + delta < 0:
            assert read_error(response) == (409, "insufficient_points")
        else:
            assert response.status_code == 201
            self.expected_points[str(member.id)] += delta

    def teardown(self):
        orders = self.cafe.list_orders(limit=200)["items"]
        for member in self.members:
            member_orders = [order for order in orders if order["memberId"] == str(member.id)]
            self.check_figures(member, member_orders)
            self.check_issues(member, member_orders)

    def check_figures(self, member, orders):
        actual = get_member(self.cafe, member)
        ledger_sum = sum(entry["delta"] for entry in list_points_entries(self.cafe, member))
        totals = [order["total"] for order in orders if order["status"] == "completed"]
        assert actual["points"] == ledger_sum == self.expected_points[actual["id"]]
        assert (actual["totalSpend"], actual["visits"]) == (sum(totals), len(totals))

    def check_issues(self, member, orders):
        live_uses = [
            (order["couponIssueId"], order["id"])
            for order in orders
            if order["couponIssueId"] and order["status"] != "cancelled"
        ]
        recorded_uses = [
            (issue["id"], issue["usedOrderId"])
            for issue in list_issues(self.cafe, member)
            if issue["status"] == "used"
        ]
        assert sorted(live_uses) == sorted(recorded_uses)


def test_random_operations_keep_members_and_issues_consistent(server):
    run_state_machine_as_test(
        lambda: LoyaltyMachine(server), settings=settings(max_examples=10, stateful_step_count=40)
    )

from decimal import Decimal

from sqlalchemy import select

from ambertill.models.members import Member, PointsEntry
from tests.support.refunds import post_refund, refund_order
from tests.support.responses import read_error


def get_ledger(server, member):
    entries = select(PointsEntry.reason, PointsEntry.delta).order_by(PointsEntry.id)
    return server.query(entries.where(PointsEntry.member_id == member.id))


def get_figures(server, member):
    figures = select(Member.points, Member.total_spend, Member.visits)
    return server.query(figures.where(Member.id == member.id))[0]


def test_points_do_not_survive_a_whole_refund(server, cafe):
    member = cafe.add_member()
    order = cafe.sell(memberId=member.id)

    refund_order(cafe.owner, order)

    assert read_error(post_refund(cafe.owner, order)) == (409, "refund_exceeds_sale")
    assert get_ledger(server, member) == [("earn", 9), ("reversal", -9)]


def test_a_partial_refund_leaves_what_the_remaining_total_would_have_earned(server, cafe):
    member = cafe.add_member()

    refund = refund_order(cafe.owner, cafe.sell(memberId=member.id), {0: 1})

    assert refund["pointsReversed"] == 5
    assert get_figures(server, member) == (4, 450, 1)


def test_a_reversal_uses_the_multiplier_that_the_order_earned_at(server, cafe):
    level = cafe.add_level("Gold", min_spend=1000, points_multiplier=Decimal("1.5"))
    member = cafe.add_member(total_spend=1000)
    order = cafe.sell(memberId=member.id)
    server.update(level, points_multiplier=3)

    refund_order(cafe.owner, order, {0: 1})
    refund_order(cafe.owner, order, {0: 1})

    assert get_ledger(server, member) == [("earn", 13), ("reversal", -7), ("reversal", -6)]


def test_a_reversal_may_take_the_balance_below_zero(server, cafe):
    member = cafe.add_member()
    order = cafe.sell(memberId=member.id)
    server.update(member, points=2)

    refund_order(cafe.owner, order)

    assert get_figures(server, member).points == -7


def test_exclusive_tax_does_not_lower_the_spend(server, cafe):
    cafe.update_store(tax_mode="exclusive", tax_rate=10)
    member = cafe.add_member()

    refund_order(cafe.owner, cafe.sell(memberId=member.id, amount_due=990))

    assert get_figures(server, member).total_spend == 0

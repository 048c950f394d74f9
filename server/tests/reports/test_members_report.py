from datetime import timedelta

import pytest

from ambertill.reports.members import TOP_SPENDER_COUNT
from tests.support.cafe import Cafe
from tests.support.reports import get_report, select_fields


def test_the_repurchase_rate_is_repeat_members_over_purchasing_members(cafe):
    ana, ben = cafe.add_member("Ana"), cafe.add_member("Ben")
    cafe.add_member("Cleo")
    for member_id in (ana.id, ana.id, ben.id, None):
        cafe.sell(memberId=member_id)

    report = get_report(cafe, "members")

    assert (report["purchasingMemberCount"], report["repeatMemberCount"]) == (2, 1)
    assert (report["repurchaseRate"], report["memberRevenueShare"]) == (0.5, 0.75)


def test_ratios_are_null_without_orders(cafe):
    report = get_report(cafe, "members")

    assert (report["repurchaseRate"], report["memberRevenueShare"]) == (None, None)


@pytest.mark.parametrize(
    ("day_count", "segment"), [(30, "active"), (31, "atRisk"), (90, "atRisk"), (91, "lost")]
)
def test_a_segment_follows_the_days_since_the_last_order(cafe, clock, day_count, segment):
    clock.now -= timedelta(days=day_count)
    cafe.sell(memberId=cafe.add_member().id)
    clock.reset()

    segments = get_report(cafe, "members")["segments"]

    assert {name: count for name, count in segments.items() if count} == {segment: 1}


def test_a_member_is_new_in_the_range_of_the_first_visit_only(cafe, clock):
    member = cafe.add_member()
    cafe.sell(memberId=member.id)
    clock.advance(days=1)
    cafe.sell(memberId=member.id)

    assert get_report(cafe, "members", "2026-03-10")["segments"]["new"] == 1
    assert get_report(cafe, "members", "2026-03-11")["segments"]["new"] == 0


def test_tied_spenders_make_the_ranking_by_name(cafe):
    names = [f"Member {index:02}" for index in range(TOP_SPENDER_COUNT + 1)]
    for name in reversed(names):
        cafe.sell(memberId=cafe.add_member(name).id)

    report = get_report(cafe, "members")

    assert [spender["name"] for spender in report["topSpenders"]] == names[:-1]
    assert report["purchasingMemberCount"] == len(names)


def test_an_erased_member_keeps_the_spend_and_has_no_name(cafe):
    member = cafe.add_member()
    cafe.sell(memberId=member.id)
    cafe.server.update(member, name=None, erased_at=cafe.server.clock())

    spenders = get_report(cafe, "members")["topSpenders"]

    assert select_fields(spenders, "name", "revenue") == [(None, 900)]


def test_a_long_range_counts_only_the_completed_orders_of_the_brand_in_it(server, cafe, clock):
    other_cafe, member = Cafe(server), cafe.add_member()
    other_cafe.sell(memberId=other_cafe.add_member().id)
    cafe.sell(memberId=member.id)
    cafe.cancel(cafe.check_out(memberId=member.id))
    clock.set("2026-07-01T12:00Z")
    cafe.sell(memberId=member.id)

    report = get_report(cafe, "members", "2026-01-01", "2026-06-30")

    assert select_fields(report["topSpenders"], "orderCount", "revenue") == [(1, 900)]


def test_today_is_compared_with_the_members_of_last_week_until_this_time(cafe, clock):
    ana, ben = cafe.add_member("Ana"), cafe.add_member("Ben")
    for local_time, member in [("08:00", ana), ("09:00", ana), ("15:00", ben)]:
        clock.set(f"2026-03-03T{local_time}Z")
        cafe.sell(memberId=member.id)
    clock.set("2026-03-10T12:00Z")

    previous = get_report(cafe, "members")["previous"]

    assert (previous["purchasingMemberCount"], previous["repeatMemberCount"]) == (1, 1)


def test_a_member_of_the_previous_range_only_is_not_a_top_spender(cafe, clock):
    cafe.sell(memberId=cafe.add_member().id)
    clock.advance(days=10)

    assert get_report(cafe, "members", "2026-03-11", "2026-03-12")["topSpenders"] == []

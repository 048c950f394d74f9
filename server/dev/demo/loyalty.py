"""The demo brand's levels, coupons and members. Every name and phone number is invented."""

import itertools
import random
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ambertill.auth.context import Context
from ambertill.coupons.distribution import distribute_coupon
from ambertill.coupons.schemas import Audience, CouponCreate, DistributionRequest
from ambertill.coupons.service import create_coupon
from ambertill.levels.schemas import LevelCreate
from ambertill.levels.service import create_level
from ambertill.members.phones import get_phone_digits
from ambertill.members.segments import Segment, build_segment_filter, get_brand_today
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import Level, Member

MEMBER_COUNT = 400
GIVEN_NAMES = """
    Aisha Amara Andrés Beatriz Ben Camila Chloe Daniel Diego Elena Emeka Farah Felix Grace Hana
    Hugo Imani Inés Isaac Jamal José Julia Kenji Leila Liam Lucía Marcus Maya Mei Nadia Noah
    Olivia Omar Priya Rafael Rosa Samuel Sofía Theo Valeria Wei Yusuf Zoë
""".split()  # noqa: SIM905
FAMILY_NAMES = """
    Abbott Álvarez Bennett Castillo Chen Costa Delgado Dubois Eriksen Fischer Flores García
    Haddad Hughes Ibrahim Jensen Kim Kowalski Lindqvist Martín Mensah Moreno Nakamura Nguyen
    Novak O'Brien Ortega Park Patel Peña Rossi Santos Shah Tanaka Vargas Walker
""".split()  # noqa: SIM905
AREA_CODES = ["415", "510", "628", "650"]

# Name, minimum spend, points multiplier.
LEVELS = [("Silver", 15_000, "1.25"), ("Gold", 50_000, "1.5"), ("Platinum", 100_000, "2")]

# The terms, the first and last valid day counted from today, and whether every member gets it.
COUPONS = [
    ({"title": "Launch week", "kind": "percent", "value": 15}, -120, -113, True),
    ({"title": "Free coffee", "kind": "amount", "value": 450, "points_cost": 100}, -90, 365, False),
    (
        {"title": "Free lunch", "kind": "amount", "value": 1200, "points_cost": 250},
        -90,
        365,
        False,
    ),
    ({"title": "We miss you", "kind": "percent", "value": 20, "max_issue": 200}, 0, 30, False),
    ({"title": "Bring a friend", "kind": "amount", "value": 500, "min_spend": 2500}, -7, 45, True),
    ({"title": "Members' month", "kind": "percent", "value": 10, "min_spend": 500}, -9, 21, True),
]


async def create_levels(context: Context, brand_id: UUID) -> list[Level]:
    bodies = [
        LevelCreate(name=name, min_spend=min_spend, points_multiplier=Decimal(multiplier))
        for name, min_spend, multiplier in LEVELS
    ]
    return [await create_level(context.session, brand_id, body) for body in bodies]


async def create_members(context: Context, brand_id: UUID) -> list[Member]:
    """Create members with no points, spend or visits. The first one is Ana Ruiz."""
    generator = random.Random(1)
    all_names = [" ".join(pair) for pair in itertools.product(GIVEN_NAMES, FAMILY_NAMES)]
    names = ["Ana Ruiz", *generator.sample(all_names, MEMBER_COUNT - 1)]
    # 555-0100 to 555-0199 are reserved for fiction in every North American area code.
    phones = [f"({code}) 555-01{number:02d}" for code in AREA_CODES for number in range(100)]
    members = [
        Member(
            brand_id=brand_id,
            name=name,
            phone=phone,
            phone_digits=get_phone_digits(phone),
            created_at=context.now,
        )
        for name, phone in zip(names, phones, strict=True)
    ]
    context.session.add_all(members)
    await context.session.flush()
    return members


async def create_coupons(context: Context, brand_id: UUID) -> list[Coupon]:
    """Create the coupons, and distribute some to the members that exist."""
    today = await get_brand_today(context.session, brand_id, context.now)
    coupons = []
    for terms, first_day, last_day, is_distributed in COUPONS:
        dates = {"valid_from": today + timedelta(days=first_day), "valid_to": today}
        coupon = await create_coupon(context, brand_id, CouponCreate.model_validate(terms | dates))
        if is_distributed:
            await distribute_coupon(context, coupon, DistributionRequest(audience=Audience.ALL))
        # Set last, because an expired coupon cannot be distributed.
        coupon.valid_to = today + timedelta(days=last_day)
        coupons.append(coupon)
    await context.session.flush()
    return coupons


async def delete_at_risk_issues(context: Context, brand_id: UUID) -> None:
    """Leave the at-risk members without a coupon, so that Home suggests sending them one."""
    today = await get_brand_today(context.session, brand_id, context.now)
    rows = await context.session.execute(
        select(CouponIssue, Coupon)
        .join(Coupon)
        .join(Member, Member.id == CouponIssue.member_id)
        .where(
            Coupon.brand_id == brand_id,
            CouponIssue.used_order_id.is_(None),
            build_segment_filter(Segment.AT_RISK, today),
        )
    )
    for issue, coupon in rows.all():
        coupon.issued_count -= 1
        await context.session.delete(issue)

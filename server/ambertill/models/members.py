from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Computed,
    ForeignKey,
    Index,
    Numeric,
    Text,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import BrandRecord, Money

# SQL that lowers the case of a text expression and drops its accents: `José` -> `jose`.
FOLD_TEXT_SQL = r"lower(regexp_replace(normalize({}, NFKD), '[\u0300-\u036f]', '', 'g'))"


def build_trigram_index(column_name: str) -> Index:
    """Return an index for `LIKE '%text%'`.

    Each search scans its pending list, so that is kept to 256 kB. With none, imports are slower.
    """
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )


class PointsReason(StrEnum):
    EARN = "earn"
    REDEEM = "redeem"
    ADJUST = "adjust"
    REVERSAL = "reversal"


class Member(BrandRecord):
    """A loyalty member. The level is derived from `total_spend` when it is read."""

    __tablename__ = "members"
    __table_args__ = (
        # Partial, so that PostgreSQL does not treat the phone as a key: changing a key waits for
        # every transaction that refers to the member, such as an import or a distribution.
        Index(
            "uq_members_brand_id_phone_digits",
            "brand_id",
            "phone_digits",
            unique=True,
            postgresql_where=text("phone_digits IS NOT NULL"),
        ),
        Index(None, "brand_id", "folded_name", "id"),
        build_trigram_index("folded_name"),
        build_trigram_index("phone_digits"),
        Index(
            "ix_members_reversed_phone",
            "brand_id",
            func.reverse(text("phone_digits")).label("reversed_phone"),
            postgresql_ops={"reversed_phone": "text_pattern_ops"},
        ),
    )

    # The name and both phone columns are None once the member is erased.
    name: Mapped[str | None]
    folded_name: Mapped[str | None] = mapped_column(
        Text(collation="C"), Computed(FOLD_TEXT_SQL.format("name"), persisted=True)
    )
    phone: Mapped[str | None]
    phone_digits: Mapped[str | None]
    # The values before each edit. Only erasing reads them, to redact the notes of that time.
    former_names: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    former_phone_digits: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    points: Mapped[int] = mapped_column(BigInteger, default=0)
    total_spend: Mapped[Money] = mapped_column(default=0)
    visits: Mapped[int] = mapped_column(default=0)
    # The `created_at` and `local_date` of the first and the last Completed order.
    first_visit_at: Mapped[datetime | None]
    last_visit_at: Mapped[datetime | None]
    first_visit_date: Mapped[date | None]
    last_visit_date: Mapped[date | None]
    created_at: Mapped[datetime]
    erased_at: Mapped[datetime | None]


# The same as a null `erased_at`, and faster in a scan, because `name` is earlier in the row.
IS_NOT_ERASED = Member.name.is_not(None)


class Level(BrandRecord):
    __tablename__ = "levels"
    __table_args__ = (UniqueConstraint("brand_id", "min_spend"),)

    name: Mapped[str]
    min_spend: Mapped[Money]
    points_multiplier: Mapped[Decimal] = mapped_column(Numeric(5, 2))


class PointsEntry(BrandRecord):
    __tablename__ = "points_entries"
    __table_args__ = (Index(None, "member_id", "at", "id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    delta: Mapped[int] = mapped_column(BigInteger)
    reason: Mapped[PointsReason]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    note: Mapped[str] = mapped_column(default="")
    # The staff member who adjusted or redeemed. None for an entry that an order or import made.
    user_name: Mapped[str | None]
    at: Mapped[datetime]

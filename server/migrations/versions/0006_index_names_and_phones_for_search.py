"""Index members' names and phones, and orders' members and customer names, for search"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

FOLDED_NAME = r"lower(regexp_replace(normalize(customer_name, NFKD), '[\u0300-\u036f]', '', 'g'))"
LIST_INDEX = "ix_orders_store_id_created_at_id"
MEMBER_INDEX = "ix_orders_member_id_created_at"
LIST_KEY = ["store_id", "created_at", "id"]
FILTER_COLUMNS = ["status", "type", "table_id", "local_date"]
TRIGRAM_COLUMNS = ["folded_name", "phone_digits"]


def drop_order_indexes() -> None:
    op.drop_index(LIST_INDEX, table_name="orders")
    op.drop_index(MEMBER_INDEX, table_name="orders")


def create_order_indexes(list_includes: list[str], member_includes: list[str]) -> None:
    op.create_index(LIST_INDEX, "orders", LIST_KEY, postgresql_include=list_includes)
    op.create_index(
        MEMBER_INDEX,
        "orders",
        ["member_id", "created_at"],
        postgresql_include=member_includes,
        postgresql_where=sa.text("member_id IS NOT NULL"),
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for column_name in TRIGRAM_COLUMNS:
        op.create_index(
            f"ix_members_{column_name}",
            "members",
            [column_name],
            postgresql_using="gin",
            postgresql_ops={column_name: "gin_trgm_ops"},
            postgresql_with={"gin_pending_list_limit": 256},
        )

    drop_order_indexes()
    folded_name = sa.Computed(FOLDED_NAME, persisted=True)
    op.add_column("orders", sa.Column("folded_customer_name", sa.Text(collation="C"), folded_name))
    create_order_indexes(
        ["member_id", "number", *FILTER_COLUMNS], ["id", "store_id", *FILTER_COLUMNS]
    )
    op.create_index(
        "ix_orders_cancelled",
        "orders",
        LIST_KEY,
        postgresql_include=["member_id", "number", *FILTER_COLUMNS],
        postgresql_where=sa.text("status = 'cancelled'"),
    )
    op.create_index(
        "ix_orders_customer_names",
        "orders",
        LIST_KEY,
        postgresql_include=["folded_customer_name", *FILTER_COLUMNS],
        postgresql_where=sa.text("folded_customer_name IS NOT NULL"),
    )


def downgrade() -> None:
    drop_order_indexes()
    op.drop_index("ix_orders_cancelled", table_name="orders")
    op.drop_column("orders", "folded_customer_name")
    create_order_indexes(["status", "type", "table_id", "member_id", "customer_name", "number"], [])
    for column_name in TRIGRAM_COLUMNS:
        op.drop_index(f"ix_members_{column_name}", table_name="members")

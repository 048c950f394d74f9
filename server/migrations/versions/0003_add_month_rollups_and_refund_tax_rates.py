"""Sum totals, periods and categories by month, and copy the tax to refund lines"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

ORDER_SUMS = ["order_count", "revenue"]
LINE_SUMS = ["qty", "revenue", "discount", "cost", "inclusive_tax", "uncosted_qty"]
DAY_SUMS = [
    *ORDER_SUMS,
    *("discount", "cost", "inclusive_tax", "tax_total", "tip_total"),
    *("member_order_count", "member_revenue"),
]


def create_month_table(table: str, day_table: str, keys: list[str], sums: list[str]) -> None:
    op.execute(f"CREATE TABLE {table} (LIKE {day_table})")
    op.create_primary_key(f"pk_{table}", table, ["scope_id", "local_date", *keys])
    groups = ", ".join(["scope_id", "brand_id", *keys])
    op.execute(
        f"""
        INSERT INTO {table} (local_date, {groups}, {", ".join(sums)})
        SELECT date_trunc('month', local_date::timestamp)::date AS month, {groups},
            {", ".join(f"sum({column})" for column in sums)}
        FROM {day_table} GROUP BY month, {groups}
        """
    )


def upgrade() -> None:
    create_month_table("month_rollups", "day_rollups", [], DAY_SUMS)
    create_month_table("period_month_rollups", "period_rollups", ["period"], ORDER_SUMS)
    create_month_table("category_month_rollups", "category_rollups", ["category_id"], LINE_SUMS)

    op.add_column("refund_lines", sa.Column("tax_mode", sa.String(32)))
    op.add_column("refund_lines", sa.Column("tax_rate", sa.Numeric(6, 3)))
    op.execute(
        """
        UPDATE refund_lines SET tax_mode = orders.tax_mode, tax_rate = order_lines.tax_rate
        FROM order_lines JOIN orders ON orders.id = order_lines.order_id
        WHERE order_lines.id = refund_lines.order_line_id
        """
    )
    op.alter_column("refund_lines", "tax_mode", nullable=False)
    op.alter_column("refund_lines", "tax_rate", nullable=False)


def downgrade() -> None:
    op.drop_column("refund_lines", "tax_rate")
    op.drop_column("refund_lines", "tax_mode")
    op.drop_table("category_month_rollups")
    op.drop_table("period_month_rollups")
    op.drop_table("month_rollups")

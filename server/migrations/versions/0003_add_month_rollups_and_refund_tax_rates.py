"""Sum periods and categories by month, and copy the tax mode and rate to refund lines"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

LINE_SUMS = ["qty", "revenue", "discount", "cost", "inclusive_tax", "uncosted_qty"]


def create_month_table(name: str, key: str, sums: list[str]) -> None:
    table, keys = f"{name}_month_rollups", ["scope_id", "local_date", key]
    op.execute(f"CREATE TABLE {table} (LIKE {name}_rollups)")
    op.create_primary_key(f"pk_{table}", table, keys)
    op.execute(
        f"""
        INSERT INTO {table} (brand_id, {", ".join([*keys, *sums])})
        SELECT brand_id, scope_id, date_trunc('month', local_date::timestamp)::date, {key},
            {", ".join(f"sum({column})" for column in sums)}
        FROM {name}_rollups GROUP BY 1, 2, 3, 4 ORDER BY 2, 3, 4
        """
    )


def upgrade() -> None:
    create_month_table("period", "period", ["order_count", "revenue"])
    create_month_table("category", "category_id", LINE_SUMS)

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

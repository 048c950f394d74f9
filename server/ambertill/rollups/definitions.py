"""The one definition of each rollup, shared by completion, import, rebuild and partial days.

The statements are SQL text, built once: composing them from SQLAlchemy expressions for every
completion takes longer than PostgreSQL needs to run them. They read the common table
expressions of `build_sources`.
"""

from dataclasses import dataclass, field, replace

from sqlalchemy import CTE, ColumnElement, select, text

from ambertill.models.orders import IS_COMPLETED, Order
from ambertill.models.rollups import (
    CategoryMonthRollup,
    CategoryRollup,
    DayRollup,
    HourRollup,
    ItemMonthRollup,
    ItemPairRollup,
    ItemRollup,
    MonthRollup,
    OrderTypeRollup,
    PaymentMethodRollup,
    PeriodMonthRollup,
    PeriodRollup,
    Rollup,
    TaxRateRollup,
)

OrderFilter = ColumnElement[bool]


def build_text_cte(name: str, sql: str) -> CTE:
    return text(sql).columns().cte(name)


SELECTED_LINES = build_text_cte(
    "selected_lines",
    """
    SELECT o.brand_id, o.store_id, o.local_date, o.tax_mode,
        l.menu_item_id, l.category_id_snapshot, l.qty, l.total, l.discount, l.cost, l.tax_rate,
        l.tax, CASE WHEN o.tax_mode = 'inclusive' THEN l.tax ELSE 0 END AS inclusive_tax
    FROM selected_orders o JOIN order_lines l ON l.order_id = o.id
    """,
)
STORE_PERIODS = build_text_cte(
    "store_periods",
    """
    SELECT stores.id AS store_id, period.name,
        extract(epoch FROM period.start)::int / 60 AS start_minute,
        mod(extract(epoch FROM period.end - period.start)::int / 60 + 1440, 1440) AS minute_count
    FROM stores, jsonb_to_recordset(stores.periods) AS period(name text, start time, "end" time)
    WHERE stores.id IN (SELECT store_id FROM selected_orders)
    """,
).prefix_with("MATERIALIZED")


def build_sources(order_filter: OrderFilter) -> tuple[CTE, ...]:
    """Return `selected_orders`, the Completed orders of `order_filter`, and derived tables."""
    selected_orders = select(
        Order.id,
        Order.brand_id,
        Order.store_id,
        Order.local_date,
        Order.local_minute,
        Order.type,
        Order.member_id,
        Order.total,
        Order.discount,
        Order.cost_total,
        Order.tax_mode,
        Order.tax_total,
        Order.tip,
    ).where(IS_COMPLETED, order_filter)
    return selected_orders.cte("selected_orders"), SELECTED_LINES, STORE_PERIODS


@dataclass(frozen=True)
class RollupDefinition:
    """`keys` and `sums` map the columns of `model` to SQL over `source`, whose alias is `s`."""

    model: type[Rollup]
    source: str
    sums: dict[str, str]
    keys: dict[str, str] = field(default_factory=dict)
    date: str = "s.local_date"
    has_brand_rows: bool = True
    has_store_rows: bool = True

    @property
    def key_names(self) -> list[str]:
        return ["scope_id", "local_date", *self.keys]

    @property
    def column_names(self) -> list[str]:
        return [*self.key_names, *self.sums, "brand_id"]

    def build_select(self, sign: int = 1) -> str:
        keys = [self.date, *self.keys.values()]
        sums = [f"{sign} * sum({value})::bigint" for value in self.sums.values()]
        scope_id, groups = "s.brand_id", ["s.brand_id", *keys]
        if self.has_store_rows:
            scope_id = "coalesce(s.store_id, s.brand_id)"
            groups.append("ROLLUP (s.store_id)" if self.has_brand_rows else "s.store_id")
        values = [scope_id, *keys, *sums, "s.brand_id"]
        columns = [f"{v} AS {name}" for v, name in zip(values, self.column_names, strict=True)]
        return f"SELECT {', '.join(columns)} FROM {self.source} GROUP BY {', '.join(groups)}"

    def build_upsert(self, sign: int) -> str:
        """Return SQL that adds `sign` times the sums, locking the rows in key order."""
        key_list = ", ".join(self.key_names)
        updates = ", ".join(f"{name} = stored.{name} + excluded.{name}" for name in self.sums)
        return f"""
            INSERT INTO {self.model.__tablename__} AS stored ({", ".join(self.column_names)})
            {self.build_select(sign)} ORDER BY {key_list}
            ON CONFLICT ({key_list}) DO UPDATE SET {updates}
            RETURNING 1
        """

    def build_empty_row_delete(self) -> str:
        """Return SQL that deletes the rows of the selected orders whose sums are all zero."""
        return f"""
            DELETE FROM {self.model.__tablename__}
            WHERE {" AND ".join(f"{name} = 0" for name in self.sums)}
                AND (scope_id, local_date) IN (
                    SELECT unnest(ARRAY[s.store_id, s.brand_id]), {self.date}
                    FROM selected_orders s
                )
            RETURNING 1
        """


ORDER_SUMS = {"order_count": "1", "revenue": "s.total"}
LINE_SUMS = {
    "qty": "s.qty",
    "revenue": "s.total",
    "discount": "s.discount",
    "cost": "s.cost",
    "inclusive_tax": "s.inclusive_tax",
    "uncosted_qty": "CASE WHEN s.cost = 0 THEN s.qty ELSE 0 END",
}

# An order of more distinct items is a bulk order. It forms no pairs, whose number is quadratic.
MAX_PAIRED_ITEM_COUNT = 20
ITEM_PAIRS = f"""(
    SELECT * FROM (
        SELECT brand_id, local_date, first_item_id,
            unnest(CASE WHEN cardinality(item_ids) <= {MAX_PAIRED_ITEM_COUNT} THEN item_ids
                ELSE ARRAY[first_item_id] END) AS second_item_id
        FROM (
            SELECT brand_id, local_date, item_ids, unnest(item_ids) AS first_item_id
            FROM selected_orders o, LATERAL (
                SELECT array_agg(DISTINCT menu_item_id) AS item_ids
                FROM order_lines WHERE order_id = o.id
            ) basket
        ) items
    ) pairs
    WHERE first_item_id <= second_item_id
) s"""

DAY_DEFINITIONS = {
    definition.model: definition
    for definition in (
        RollupDefinition(
            DayRollup,
            source="selected_orders s",
            sums={
                **ORDER_SUMS,
                "discount": "s.discount",
                "cost": "s.cost_total",
                "inclusive_tax": "CASE WHEN s.tax_mode = 'inclusive' THEN s.tax_total ELSE 0 END",
                "tax_total": "s.tax_total",
                "tip_total": "s.tip",
                "member_order_count": "CASE WHEN s.member_id IS NULL THEN 0 ELSE 1 END",
                "member_revenue": "CASE WHEN s.member_id IS NULL THEN 0 ELSE s.total END",
            },
        ),
        RollupDefinition(
            HourRollup,
            source="selected_orders s",
            keys={"hour": "s.local_minute / 60"},
            sums=ORDER_SUMS,
        ),
        RollupDefinition(
            PeriodRollup,
            source="""selected_orders s JOIN store_periods p ON p.store_id = s.store_id
                AND mod(s.local_minute - p.start_minute + 1440, 1440) < p.minute_count""",
            keys={"period": "p.name"},
            sums=ORDER_SUMS,
            has_brand_rows=False,
        ),
        RollupDefinition(
            OrderTypeRollup,
            source="selected_orders s",
            keys={"order_type": "s.type"},
            sums=ORDER_SUMS,
        ),
        RollupDefinition(
            PaymentMethodRollup,
            source="selected_orders s JOIN tenders t ON t.order_id = s.id",
            keys={"method": "t.method"},
            sums={"tender_count": "1", "amount": "t.amount"},
        ),
        RollupDefinition(
            TaxRateRollup,
            source="(SELECT * FROM selected_lines WHERE tax_mode <> 'none') s",
            keys={"tax_rate": "s.tax_rate"},
            sums={"line_count": "1", "taxable_amount": "s.total - s.inclusive_tax", "tax": "s.tax"},
        ),
        RollupDefinition(
            CategoryRollup,
            source="selected_lines s",
            keys={"category_id": "s.category_id_snapshot"},
            sums=LINE_SUMS,
        ),
        RollupDefinition(
            ItemRollup,
            source="selected_lines s",
            keys={"menu_item_id": "s.menu_item_id"},
            sums=LINE_SUMS,
        ),
        RollupDefinition(
            ItemPairRollup,
            source=ITEM_PAIRS,
            keys={"first_item_id": "s.first_item_id", "second_item_id": "s.second_item_id"},
            sums={"order_count": "1"},
            has_store_rows=False,
        ),
    )
}
MONTH_MODELS: dict[type[Rollup], type[Rollup]] = {
    DayRollup: MonthRollup,
    PeriodRollup: PeriodMonthRollup,
    CategoryRollup: CategoryMonthRollup,
    ItemRollup: ItemMonthRollup,
}
MONTH_START = "date_trunc('month', s.local_date::timestamp)::date"
# In lock order. The month rows come last, because an import of earlier days shares only those
# with today's completions.
DEFINITIONS = DAY_DEFINITIONS | {
    month_model: replace(DAY_DEFINITIONS[day_model], model=month_model, date=MONTH_START)
    for day_model, month_model in MONTH_MODELS.items()
}

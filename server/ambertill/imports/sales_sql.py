"""The statements that compare staged sales with the store's orders, and publish them."""

from sqlalchemy import text

# An order's identity is its store, local date and number, whether it was imported or checked out.
DELETE_KNOWN_ORDERS = text("""
    WITH deleted AS (
        DELETE FROM staged_orders s USING orders o
        WHERE o.store_id = :store_id AND o.number = s.number AND o.local_date = s.local_date
        RETURNING 1
    )
    SELECT count(*) FROM deleted
""")

DELETE_UNNEEDED_MEMBERS = text("""
    DELETE FROM staged_members s
    WHERE NOT EXISTS (SELECT FROM staged_orders o WHERE o.phone_digits = s.phone_digits)
        OR s.phone_digits IN (
            SELECT phone_digits FROM members m JOIN staged_members USING (phone_digits)
            WHERE m.brand_id = :brand_id
        )
""")

SUMMARIZE_ORDERS = text("""
    SELECT count(*) AS added_count, coalesce(sum(total), 0)::bigint AS revenue,
        min(local_date) AS first_date, max(local_date) AS last_date,
        (SELECT count(*) FROM staged_members) AS new_member_count
    FROM staged_orders
""")

SELECT_SOLD_ITEM_INDEXES = text("""
    SELECT DISTINCT l.item_index
    FROM staged_lines l JOIN staged_orders o ON o.position = l.order_position
    ORDER BY l.item_index
""")

CREATE_STAGED_ITEMS = text("""
    CREATE TEMPORARY TABLE staged_items (
        item_index int PRIMARY KEY, id uuid, category_id uuid, name text
    ) ON COMMIT DROP
""")

INSERT_STAGED_ITEMS = text("""
    INSERT INTO staged_items SELECT * FROM unnest(
        CAST(:indexes AS int[]), CAST(:ids AS uuid[]), CAST(:category_ids AS uuid[]),
        CAST(:names AS text[])
    )
""")

PREPARE_BATCHES = [
    text("CREATE INDEX ON staged_orders (position)"),
    text("CREATE INDEX ON staged_lines (order_position)"),
    text("ANALYZE staged_orders, staged_items"),
]

SELECT_POSITION_LIMIT = text("SELECT coalesce(max(position) + 1, 0) FROM staged_orders")

# Each statement takes the orders whose positions are in [:start, :stop).
INSERT_BATCH = [
    text("""
        INSERT INTO orders (
            id, brand_id, store_id, import_id, number, type, status, member_id, subtotal, discount,
            total, cost_total, amount_due, local_date, local_minute, created_by, created_at,
            completed_at
        )
        SELECT s.id, :brand_id, :store_id, :import_id, s.number, s.type, 'completed',
            (
                SELECT m.id FROM members m
                WHERE m.brand_id = :brand_id AND m.phone_digits = s.phone_digits
            ),
            s.subtotal, s.subtotal - s.total, s.total, s.cost_total, s.total, s.local_date,
            s.local_minute, :user_id, s.created_at, s.created_at
        FROM staged_orders s WHERE s.position >= :start AND s.position < :stop
    """),
    text("""
        INSERT INTO order_lines (
            id, brand_id, order_id, position, menu_item_id, category_id_snapshot, name_snapshot,
            unit_price, unit_cost, qty, subtotal, discount, cost
        )
        SELECT l.id, :brand_id, o.id, l.position, i.id, i.category_id, i.name,
            l.subtotal / l.qty, l.cost / l.qty, l.qty, l.subtotal, l.subtotal - l.total, l.cost
        FROM staged_lines l
        JOIN staged_orders o ON o.position = l.order_position
        JOIN staged_items i USING (item_index)
        WHERE l.order_position >= :start AND l.order_position < :stop
            AND o.position >= :start AND o.position < :stop
    """),
    # An order has one tender, which can therefore take the order's id.
    text("""
        INSERT INTO tenders (id, brand_id, order_id, method, amount, tendered, change)
        SELECT id, :brand_id, id, payment_method, total, total, 0
        FROM staged_orders WHERE total > 0 AND position >= :start AND position < :stop
    """),
]

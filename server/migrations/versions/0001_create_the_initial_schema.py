"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "category_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("revenue", sa.BigInteger(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("inclusive_tax", sa.BigInteger(), nullable=False),
        sa.Column("uncosted_qty", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "scope_id", "local_date", "category_id", name=op.f("pk_category_rollups")
        ),
    )
    op.create_table(
        "day_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("inclusive_tax", sa.BigInteger(), nullable=False),
        sa.Column("tax_total", sa.BigInteger(), nullable=False),
        sa.Column("tip_total", sa.BigInteger(), nullable=False),
        sa.Column("member_order_count", sa.Integer(), nullable=False),
        sa.Column("member_revenue", sa.BigInteger(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("revenue", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", "local_date", name=op.f("pk_day_rollups")),
    )
    op.create_table(
        "hour_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("hour", sa.SmallInteger(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("revenue", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", "local_date", "hour", name=op.f("pk_hour_rollups")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=True),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "item_month_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("revenue", sa.BigInteger(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("inclusive_tax", sa.BigInteger(), nullable=False),
        sa.Column("uncosted_qty", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "scope_id", "local_date", "menu_item_id", name=op.f("pk_item_month_rollups")
        ),
    )
    op.create_table(
        "item_pair_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("first_item_id", sa.Uuid(), nullable=False),
        sa.Column("second_item_id", sa.Uuid(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "scope_id",
            "local_date",
            "first_item_id",
            "second_item_id",
            name=op.f("pk_item_pair_rollups"),
        ),
    )
    op.create_table(
        "item_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("revenue", sa.BigInteger(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("inclusive_tax", sa.BigInteger(), nullable=False),
        sa.Column("uncosted_qty", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "scope_id", "local_date", "menu_item_id", name=op.f("pk_item_rollups")
        ),
    )
    op.create_table(
        "order_type_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "order_type",
            sa.Enum("dine_in", "takeout", "pickup", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("revenue", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "scope_id", "local_date", "order_type", name=op.f("pk_order_type_rollups")
        ),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(op.f("ix_outbox_messages_topic"), "outbox_messages", ["topic"], unique=False)
    op.create_table(
        "payment_method_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "card_terminal",
                "qr_wallet",
                "other",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tender_count", sa.Integer(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "scope_id", "local_date", "method", name=op.f("pk_payment_method_rollups")
        ),
    )
    op.create_table(
        "period_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "breakfast",
                "lunch",
                "afternoon_tea",
                "dinner",
                "late_night",
                name="periodname",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("revenue", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", "local_date", "period", name=op.f("pk_period_rollups")),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_expires_at"),
        "rate_limit_events",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_email_at"), "sign_in_failures", ["email", "at"], unique=False
    )
    op.create_table(
        "tax_rate_rollups",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("taxable_amount", sa.BigInteger(), nullable=False),
        sa.Column("tax", sa.BigInteger(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "scope_id", "local_date", "tax_rate", name=op.f("pk_tax_rate_rollups")
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "brands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("catalog_revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_brands_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
    )
    op.create_table(
        "password_resets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_resets")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_resets_token_hash")),
    )
    op.create_index(
        op.f("ix_password_resets_user_id"), "password_resets", ["user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_categories_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(op.f("ix_categories_brand_id"), "categories", ["brand_id"], unique=False)
    op.create_table(
        "coupons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("amount", "percent", name="couponkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.Column("min_spend", sa.BigInteger(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("max_issue", sa.Integer(), nullable=True),
        sa.Column("issued_count", sa.Integer(), nullable=False),
        sa.Column("points_cost", sa.Integer(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("issued_count <= max_issue", name=op.f("ck_coupons_issue_limit")),
        sa.CheckConstraint("valid_to >= valid_from", name=op.f("ck_coupons_date_order")),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_coupons_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coupons")),
    )
    op.create_index(op.f("ix_coupons_brand_id"), "coupons", ["brand_id"], unique=False)
    op.create_table(
        "levels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("min_spend", sa.BigInteger(), nullable=False),
        sa.Column("points_multiplier", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_levels_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_levels")),
        sa.UniqueConstraint("brand_id", "min_spend", name=op.f("uq_levels_brand_id_min_spend")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "folded_name",
            sa.Text(collation="C"),
            sa.Computed(
                "lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("phone_digits", sa.Text(), nullable=True),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("total_spend", sa.BigInteger(), nullable=False),
        sa.Column("visits", sa.Integer(), nullable=False),
        sa.Column("first_visit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_visit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_visit_date", sa.Date(), nullable=True),
        sa.Column("last_visit_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_members_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(
        op.f("ix_members_brand_id_folded_name_id"),
        "members",
        ["brand_id", "folded_name", "id"],
        unique=False,
    )
    op.create_index(
        "uq_members_brand_id_phone_digits",
        "members",
        ["brand_id", "phone_digits"],
        unique=True,
        postgresql_where=sa.text("phone_digits IS NOT NULL"),
    )
    op.create_table(
        "menu_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_menu_photos_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_photos")),
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "manager", "cashier", "kitchen", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("store_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("can_see_profit", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "revoked", name="staffstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invitation_token_hash", sa.Text(), nullable=True),
        sa.Column("invitation_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "invitation_language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_staff_members_brand_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_members_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("brand_id", "email", name=op.f("uq_staff_members_brand_id_email")),
        sa.UniqueConstraint(
            "invitation_token_hash", name=op.f("uq_staff_members_invitation_token_hash")
        ),
    )
    op.create_index(op.f("ix_staff_members_user_id"), "staff_members", ["user_id"], unique=False)
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("contact_line", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("opening_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("periods", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("payment_methods", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "tax_mode",
            sa.Enum("none", "inclusive", "exclusive", name="taxmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tax_rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("category_tax_rates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=False),
        sa.Column("tips_enabled", sa.Boolean(), nullable=False),
        sa.Column("tip_percentages", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("pickup_date", sa.Date(), nullable=True),
        sa.Column("next_daily_sequence", sa.Integer(), nullable=False),
        sa.Column("open_shift_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_stores_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(op.f("ix_stores_brand_id"), "stores", ["brand_id"], unique=False)
    op.create_table(
        "coupon_issues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("coupon_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("used_order_id", sa.Uuid(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coupon_id"], ["coupons.id"], name=op.f("fk_coupon_issues_coupon_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_coupon_issues_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coupon_issues")),
    )
    op.create_index(
        op.f("ix_coupon_issues_coupon_id_member_id"),
        "coupon_issues",
        ["coupon_id", "member_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coupon_issues_coupon_id_used_order_id"),
        "coupon_issues",
        ["coupon_id", "used_order_id"],
        unique=False,
        postgresql_where=sa.text("used_order_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_coupon_issues_member_id"), "coupon_issues", ["member_id"], unique=False
    )
    op.create_table(
        "dining_tables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("seats", sa.SmallInteger(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_dining_tables_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_dining_tables_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dining_tables")),
    )
    op.create_index(op.f("ix_dining_tables_store_id"), "dining_tables", ["store_id"], unique=False)
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("menu", "members", "sales", name="importkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "preview",
                "running",
                "completed",
                "failed",
                "undone",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("column_mapping", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "date_order",
            sa.Enum("day_first", "month_first", name="dateorder", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "decimal_separator",
            sa.Enum("point", "comma", name="decimalseparator", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=True),
        sa.Column("report", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("progress_percent", sa.SmallInteger(), nullable=False),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("unpriced_item_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_category_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_imports_brand_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_imports_created_by")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_imports_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
    )
    op.create_index(op.f("ix_imports_brand_id_id"), "imports", ["brand_id", "id"], unique=False)
    op.create_index(
        "uq_imports_running_brand",
        "imports",
        ["brand_id"],
        unique=True,
        postgresql_where=sa.text("status = 'running'"),
    )
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("listed", sa.Boolean(), nullable=False),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("option_groups", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_menu_items_brand_id")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_menu_items_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["menu_photos.id"], name=op.f("fk_menu_items_photo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
    )
    op.create_index(op.f("ix_menu_items_brand_id"), "menu_items", ["brand_id"], unique=False)
    op.create_index(op.f("ix_menu_items_category_id"), "menu_items", ["category_id"], unique=False)
    op.create_index(op.f("ix_menu_items_photo_id"), "menu_items", ["photo_id"], unique=False)
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("opening_revision", sa.BigInteger(), nullable=False),
        sa.Column("opening_cash", sa.BigInteger(), nullable=False),
        sa.Column("opened_by", sa.Uuid(), nullable=False),
        sa.Column("opened_by_name", sa.Text(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_by_name", sa.Text(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closing_note", sa.Text(), nullable=False),
        sa.Column("counted_cash", sa.BigInteger(), nullable=True),
        sa.Column("expected_cash", sa.BigInteger(), nullable=True),
        sa.Column("report", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_shifts_brand_id")),
        sa.ForeignKeyConstraint(["closed_by"], ["users.id"], name=op.f("fk_shifts_closed_by")),
        sa.ForeignKeyConstraint(["opened_by"], ["users.id"], name=op.f("fk_shifts_opened_by")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_shifts_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint("store_id", "number", name=op.f("uq_shifts_store_id_number")),
    )
    op.create_index(
        "uq_shifts_open_store",
        "shifts",
        ["store_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "cash_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("cash_in", "cash_out", name="cashmovementkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_by_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_cash_movements_amount")),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_cash_movements_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_cash_movements_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_cash_movements_shift_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_movements")),
    )
    op.create_index(
        op.f("ix_cash_movements_shift_id"), "cash_movements", ["shift_id"], unique=False
    )
    op.create_table(
        "import_file_chunks",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_import_file_chunks_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_import_file_chunks_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "import_id", "file_name", "position", name=op.f("pk_import_file_chunks")
        ),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(collation="C"), nullable=False),
        sa.Column("daily_sequence", sa.Integer(), nullable=True),
        sa.Column("pickup_number", sa.SmallInteger(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("dine_in", "takeout", "pickup", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "in_progress",
                "completed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("table_id", sa.Uuid(), nullable=True),
        sa.Column("table_label", sa.Text(), nullable=True),
        sa.Column("customer_name", sa.Text(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("coupon_issue_id", sa.Uuid(), nullable=True),
        sa.Column("coupon_title", sa.Text(), nullable=True),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("cost_total", sa.BigInteger(), nullable=False),
        sa.Column(
            "tax_mode",
            sa.Enum("none", "inclusive", "exclusive", name="taxmode", native_enum=False, length=32),
            server_default="none",
            nullable=False,
        ),
        sa.Column("tax_total", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("tip", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("amount_due", sa.BigInteger(), nullable=False),
        sa.Column("points_earned", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("points_multiplier", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("local_minute", sa.SmallInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "total = subtotal - discount AND total >= 0", name=op.f("ck_orders_total")
        ),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_orders_brand_id")),
        sa.ForeignKeyConstraint(
            ["coupon_issue_id"], ["coupon_issues.id"], name=op.f("fk_orders_coupon_issue_id")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_orders_created_by")),
        sa.ForeignKeyConstraint(["import_id"], ["imports.id"], name=op.f("fk_orders_import_id")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_orders_member_id")),
        sa.ForeignKeyConstraint(
            ["table_id"], ["dining_tables.id"], name=op.f("fk_orders_table_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_import_id"),
        "orders",
        ["import_id"],
        unique=False,
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_kitchen_times",
        "orders",
        ["store_id", "local_date"],
        unique=False,
        postgresql_include=["local_minute", "created_at", "started_at", "completed_at"],
        postgresql_where=sa.text("status = 'completed' AND import_id IS NULL"),
    )
    op.create_index(
        op.f("ix_orders_member_id_created_at"),
        "orders",
        ["member_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("member_id IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_member_sales",
        "orders",
        ["store_id", "local_date"],
        unique=False,
        postgresql_include=["member_id", "total"],
        postgresql_where=sa.text("status = 'completed' AND member_id IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_open_store",
        "orders",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('pending', 'in_progress')"),
    )
    op.create_index(
        "ix_orders_sales_by_member",
        "orders",
        ["brand_id", "member_id"],
        unique=False,
        postgresql_include=["store_id", "local_date", "total"],
        postgresql_where=sa.text("status = 'completed' AND member_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_store_id_completed_at"),
        "orders",
        ["store_id", "completed_at"],
        unique=False,
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_store_id_created_at_id"),
        "orders",
        ["store_id", "created_at", "id"],
        unique=False,
        postgresql_include=["status", "type", "table_id", "member_id", "customer_name", "number"],
    )
    op.create_index(
        op.f("ix_orders_store_id_local_date_daily_sequence"),
        "orders",
        ["store_id", "local_date", "daily_sequence"],
        unique=True,
    )
    op.create_index(
        op.f("ix_orders_store_id_number"), "orders", ["store_id", "number"], unique=False
    )
    op.create_index(
        op.f("ix_orders_store_id_pickup_number"),
        "orders",
        ["store_id", "pickup_number"],
        unique=False,
        postgresql_where=sa.text("import_id IS NULL"),
    )
    op.create_index(
        op.f("ix_orders_store_id_revision"),
        "orders",
        ["store_id", "revision"],
        unique=False,
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.create_index(
        "uq_orders_live_coupon_issue",
        "orders",
        ["coupon_issue_id"],
        unique=True,
        postgresql_where=sa.text("coupon_issue_id IS NOT NULL AND status <> 'cancelled'"),
    )
    op.create_index(
        "uq_orders_open_table",
        "orders",
        ["table_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'in_progress')"),
    )
    op.create_table(
        "sold_out_marks",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_sold_out_marks_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["menu_item_id"], ["menu_items.id"], name=op.f("fk_sold_out_marks_menu_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_sold_out_marks_store_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "menu_item_id", name=op.f("pk_sold_out_marks")),
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "started",
                "completed",
                "cancelled",
                "refunded",
                "tender_corrected",
                name="ordereventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_order_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=False),
        sa.Column("category_id_snapshot", sa.Uuid(), nullable=False),
        sa.Column("name_snapshot", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.BigInteger(), nullable=False),
        sa.Column("unit_cost", sa.BigInteger(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column(
            "options", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column(
            "total",
            sa.BigInteger(),
            sa.Computed("subtotal - discount", persisted=True),
            nullable=False,
        ),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=6, scale=3), server_default="0", nullable=False),
        sa.Column("tax", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["menu_item_id"], ["menu_items.id"], name=op.f("fk_order_lines_menu_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_order_id"), "order_lines", ["order_id"], unique=False)
    op.create_table(
        "points_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.BigInteger(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "earn",
                "redeem",
                "adjust",
                "reversal",
                name="pointsreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_points_entries_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_points_entries_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_points_entries_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_entries")),
    )
    op.create_index(
        op.f("ix_points_entries_member_id_at_id"),
        "points_entries",
        ["member_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_points_entries_order_id"), "points_entries", ["order_id"], unique=False
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "card_terminal",
                "qr_wallet",
                "other",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("tax_total", sa.BigInteger(), nullable=False),
        sa.Column("tip", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("points_reversed", sa.BigInteger(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_by_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_refunds_brand_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_refunds_created_by")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_refunds_order_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_refunds_shift_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_refunds_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(op.f("ix_refunds_order_id"), "refunds", ["order_id"], unique=False)
    op.create_index(op.f("ix_refunds_shift_id"), "refunds", ["shift_id"], unique=False)
    op.create_index(
        op.f("ix_refunds_store_id_local_date"), "refunds", ["store_id", "local_date"], unique=False
    )
    op.create_table(
        "tenders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "card_terminal",
                "qr_wallet",
                "other",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("tendered", sa.BigInteger(), nullable=False),
        sa.Column("change", sa.BigInteger(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("repaid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("repayment_shift_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "amount > 0 AND change = tendered - amount AND change >= 0",
            name=op.f("ck_tenders_amounts"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_tenders_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["repayment_shift_id"], ["shifts.id"], name=op.f("fk_tenders_repayment_shift_id")
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_tenders_shift_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tenders")),
    )
    op.create_index(op.f("ix_tenders_order_id"), "tenders", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_tenders_repayment_shift_id"),
        "tenders",
        ["repayment_shift_id"],
        unique=False,
        postgresql_where=sa.text("repayment_shift_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tenders_shift_id"),
        "tenders",
        ["shift_id"],
        unique=False,
        postgresql_where=sa.text("shift_id IS NOT NULL"),
    )
    op.create_table(
        "refund_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("refund_id", sa.Uuid(), nullable=False),
        sa.Column("order_line_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("tax", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_refund_lines_brand_id")),
        sa.ForeignKeyConstraint(
            ["order_line_id"], ["order_lines.id"], name=op.f("fk_refund_lines_order_line_id")
        ),
        sa.ForeignKeyConstraint(
            ["refund_id"], ["refunds.id"], name=op.f("fk_refund_lines_refund_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refund_lines")),
    )
    op.create_index(
        op.f("ix_refund_lines_order_line_id"), "refund_lines", ["order_line_id"], unique=False
    )
    op.create_index(op.f("ix_refund_lines_refund_id"), "refund_lines", ["refund_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_refund_lines_refund_id"), table_name="refund_lines")
    op.drop_index(op.f("ix_refund_lines_order_line_id"), table_name="refund_lines")
    op.drop_table("refund_lines")
    op.drop_index(
        op.f("ix_tenders_shift_id"),
        table_name="tenders",
        postgresql_where=sa.text("shift_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_tenders_repayment_shift_id"),
        table_name="tenders",
        postgresql_where=sa.text("repayment_shift_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_tenders_order_id"), table_name="tenders")
    op.drop_table("tenders")
    op.drop_index(op.f("ix_refunds_store_id_local_date"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_shift_id"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_order_id"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index(op.f("ix_points_entries_order_id"), table_name="points_entries")
    op.drop_index(op.f("ix_points_entries_member_id_at_id"), table_name="points_entries")
    op.drop_table("points_entries")
    op.drop_index(op.f("ix_order_lines_order_id"), table_name="order_lines")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_table("order_events")
    op.drop_table("sold_out_marks")
    op.drop_index(
        "uq_orders_open_table",
        table_name="orders",
        postgresql_where=sa.text("status IN ('pending', 'in_progress')"),
    )
    op.drop_index(
        "uq_orders_live_coupon_issue",
        table_name="orders",
        postgresql_where=sa.text("coupon_issue_id IS NOT NULL AND status <> 'cancelled'"),
    )
    op.drop_index(
        op.f("ix_orders_store_id_revision"),
        table_name="orders",
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_store_id_pickup_number"),
        table_name="orders",
        postgresql_where=sa.text("import_id IS NULL"),
    )
    op.drop_index(op.f("ix_orders_store_id_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_store_id_local_date_daily_sequence"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_store_id_created_at_id"),
        table_name="orders",
        postgresql_include=["status", "type", "table_id", "member_id", "customer_name", "number"],
    )
    op.drop_index(
        op.f("ix_orders_store_id_completed_at"),
        table_name="orders",
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_sales_by_member",
        table_name="orders",
        postgresql_include=["store_id", "local_date", "total"],
        postgresql_where=sa.text("status = 'completed' AND member_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_open_store",
        table_name="orders",
        postgresql_where=sa.text("status IN ('pending', 'in_progress')"),
    )
    op.drop_index(
        "ix_orders_member_sales",
        table_name="orders",
        postgresql_include=["member_id", "total"],
        postgresql_where=sa.text("status = 'completed' AND member_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_member_id_created_at"),
        table_name="orders",
        postgresql_where=sa.text("member_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_kitchen_times",
        table_name="orders",
        postgresql_include=["local_minute", "created_at", "started_at", "completed_at"],
        postgresql_where=sa.text("status = 'completed' AND import_id IS NULL"),
    )
    op.drop_index(
        op.f("ix_orders_import_id"),
        table_name="orders",
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.drop_table("orders")
    op.drop_table("import_file_chunks")
    op.drop_index(op.f("ix_cash_movements_shift_id"), table_name="cash_movements")
    op.drop_table("cash_movements")
    op.drop_index(
        "uq_shifts_open_store", table_name="shifts", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_table("shifts")
    op.drop_index(op.f("ix_menu_items_photo_id"), table_name="menu_items")
    op.drop_index(op.f("ix_menu_items_category_id"), table_name="menu_items")
    op.drop_index(op.f("ix_menu_items_brand_id"), table_name="menu_items")
    op.drop_table("menu_items")
    op.drop_index(
        "uq_imports_running_brand",
        table_name="imports",
        postgresql_where=sa.text("status = 'running'"),
    )
    op.drop_index(op.f("ix_imports_brand_id_id"), table_name="imports")
    op.drop_table("imports")
    op.drop_index(op.f("ix_dining_tables_store_id"), table_name="dining_tables")
    op.drop_table("dining_tables")
    op.drop_index(op.f("ix_coupon_issues_member_id"), table_name="coupon_issues")
    op.drop_index(
        op.f("ix_coupon_issues_coupon_id_used_order_id"),
        table_name="coupon_issues",
        postgresql_where=sa.text("used_order_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_coupon_issues_coupon_id_member_id"), table_name="coupon_issues")
    op.drop_table("coupon_issues")
    op.drop_index(op.f("ix_stores_brand_id"), table_name="stores")
    op.drop_table("stores")
    op.drop_index(op.f("ix_staff_members_user_id"), table_name="staff_members")
    op.drop_table("staff_members")
    op.drop_table("menu_photos")
    op.drop_index(
        "uq_members_brand_id_phone_digits",
        table_name="members",
        postgresql_where=sa.text("phone_digits IS NOT NULL"),
    )
    op.drop_index(op.f("ix_members_brand_id_folded_name_id"), table_name="members")
    op.drop_table("members")
    op.drop_table("levels")
    op.drop_index(op.f("ix_coupons_brand_id"), table_name="coupons")
    op.drop_table("coupons")
    op.drop_index(op.f("ix_categories_brand_id"), table_name="categories")
    op.drop_table("categories")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_password_resets_user_id"), table_name="password_resets")
    op.drop_table("password_resets")
    op.drop_table("brands")
    op.drop_table("users")
    op.drop_table("tax_rate_rollups")
    op.drop_index(op.f("ix_sign_in_failures_email_at"), table_name="sign_in_failures")
    op.drop_table("sign_in_failures")
    op.drop_index(op.f("ix_rate_limit_events_key_expires_at"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_table("period_rollups")
    op.drop_table("payment_method_rollups")
    op.drop_index(op.f("ix_outbox_messages_topic"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_next_attempt_at"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_table("order_type_rollups")
    op.drop_table("item_rollups")
    op.drop_table("item_pair_rollups")
    op.drop_table("item_month_rollups")
    op.drop_table("idempotency_records")
    op.drop_table("hour_rollups")
    op.drop_table("day_rollups")
    op.drop_table("category_rollups")

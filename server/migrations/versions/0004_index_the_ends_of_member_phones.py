"""Index the ends of member phones, by which cashiers search"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_members_reversed_phone",
        "members",
        ["brand_id", sa.text("reverse(phone_digits) text_pattern_ops")],
    )
    # The planner has no statistics for the new expression until then.
    op.execute("ANALYZE members")


def downgrade() -> None:
    op.drop_index("ix_members_reversed_phone", table_name="members")

"""Vacuum the orders, since index-only scans need the visibility map that a rewrite discards

VACUUM commits the transaction, so it cannot be part of the revision that rewrote the table.
"""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    with op.get_context().autocommit_block():
        op.execute("VACUUM ANALYZE orders")


def downgrade() -> None:
    pass

"""Sample more member names and phones, from which a search's plan is chosen

With the default of 100, one sampled match makes a rare pattern look common.
"""

from alembic import op

revision = "0005"
down_revision = "0004"


def set_statistics_target(target: int) -> None:
    for column_name in ["folded_name", "phone_digits"]:
        op.execute(f"ALTER TABLE members ALTER {column_name} SET STATISTICS {target}")
    op.execute("ANALYZE members")


def upgrade() -> None:
    set_statistics_target(1000)


def downgrade() -> None:
    set_statistics_target(-1)

"""Keep the former names and phones of members, so that erasing can redact them"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

COLUMN_NAMES = ["former_names", "former_phone_digits"]


def upgrade() -> None:
    for name in COLUMN_NAMES:
        column = sa.Column(name, sa.ARRAY(sa.Text()), server_default="{}", nullable=False)
        op.add_column("members", column)


def downgrade() -> None:
    for name in COLUMN_NAMES:
        op.drop_column("members", name)

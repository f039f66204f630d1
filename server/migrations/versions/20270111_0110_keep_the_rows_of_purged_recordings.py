"""Keep the rows of purged recordings"""

import sqlalchemy as sa
from alembic import op

revision = "3f8a6d2c71e5"
down_revision = "b7d24f6a91c8"


def upgrade() -> None:
    op.add_column(
        "recordings",
        sa.Column("is_purged", sa.Boolean(), server_default=sa.false(), nullable=False),
    )


def downgrade() -> None:
    op.execute("DELETE FROM recordings WHERE is_purged")
    op.drop_column("recordings", "is_purged")

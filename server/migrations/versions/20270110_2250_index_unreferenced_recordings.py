"""Index unreferenced recordings"""

import sqlalchemy as sa
from alembic import op

revision = "5c1e7a90b3d4"
down_revision = "0184bd01ce03"


def upgrade() -> None:
    # The purge task examines only recordings that have this column set.
    op.execute("UPDATE recordings SET unreferenced_since = now() WHERE unreferenced_since IS NULL")
    op.create_index(
        op.f("ix_recordings_unreferenced_since"),
        "recordings",
        ["unreferenced_since"],
        postgresql_where=sa.text("unreferenced_since IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_recordings_unreferenced_since"), table_name="recordings")

"""Create journal, recording and insight tables"""

import sqlalchemy as sa
from alembic import op

revision = "0184bd01ce03"
down_revision = "9777421a631f"


def upgrade() -> None:
    op.create_table(
        "check_ins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=True),
        sa.Column("mood", sa.SmallInteger(), nullable=True),
        sa.Column("sleep_hours", sa.Double(), nullable=True),
        sa.Column("sleep_quality", sa.SmallInteger(), nullable=True),
        sa.Column("energy_balance", sa.SmallInteger(), nullable=True),
        sa.Column("calm", sa.SmallInteger(), nullable=True),
        sa.Column("focus", sa.SmallInteger(), nullable=True),
        sa.Column("connection", sa.SmallInteger(), nullable=True),
        sa.Column("positive_moment", sa.Boolean(), nullable=True),
        sa.Column("positive_text", sa.Text(), nullable=True),
        sa.Column("stressors", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("combined_score", sa.SmallInteger(), nullable=True),
        sa.Column("support_requested", sa.Boolean(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("pk_check_ins")),
    )
    op.create_index(
        op.f("ix_check_ins_user_id_revision"), "check_ins", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "habit_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("habit_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_habit_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "habit_id", "local_date", name=op.f("pk_habit_logs")),
    )
    op.create_index(
        op.f("ix_habit_logs_user_id_revision"), "habit_logs", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "habits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_habits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_habits")),
    )
    op.create_index(
        op.f("ix_habits_user_id_revision"), "habits", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "insights",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("predictor", sa.Text(), nullable=False),
        sa.Column("pair_count", sa.Integer(), nullable=False),
        sa.Column("mean_difference", sa.Double(), nullable=False),
        sa.Column("evidence_level", sa.Text(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_insights_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "sort_order", name=op.f("pk_insights")),
    )
    op.create_table(
        "notes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("audio_key", sa.Uuid(), nullable=True),
        sa.Column("audio_seconds", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_notes")),
    )
    op.create_index(
        op.f("ix_notes_user_id_audio_key"),
        "notes",
        ["user_id", "audio_key"],
        unique=False,
        postgresql_where=sa.text("audio_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notes_user_id_revision"), "notes", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "recordings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recordings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_recordings")),
    )
    op.create_table(
        "revision_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_revision_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_revision_counters")),
    )
    op.create_table(
        "applied_writes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("write_id", sa.Uuid(), nullable=False),
        sa.Column(
            "applied_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["revision_counters.user_id"],
            name=op.f("fk_applied_writes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "write_id", name=op.f("pk_applied_writes")),
    )
    op.create_index(
        op.f("ix_applied_writes_applied_at"), "applied_writes", ["applied_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_applied_writes_applied_at"), table_name="applied_writes")
    op.drop_table("applied_writes")
    op.drop_table("revision_counters")
    op.drop_table("recordings")
    op.drop_index(op.f("ix_notes_user_id_revision"), table_name="notes")
    op.drop_index(
        op.f("ix_notes_user_id_audio_key"),
        table_name="notes",
        postgresql_where=sa.text("audio_key IS NOT NULL"),
    )
    op.drop_table("notes")
    op.drop_table("insights")
    op.drop_index(op.f("ix_habits_user_id_revision"), table_name="habits")
    op.drop_table("habits")
    op.drop_index(op.f("ix_habit_logs_user_id_revision"), table_name="habit_logs")
    op.drop_table("habit_logs")
    op.drop_index(op.f("ix_check_ins_user_id_revision"), table_name="check_ins")
    op.drop_table("check_ins")

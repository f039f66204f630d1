"""Allow spaces in support numbers"""

from alembic import op

revision = "b7d24f6a91c8"
down_revision = "5c1e7a90b3d4"

DIGITS_CONSTRAINT = "ck_support_resources_phone_number_is_digits"
GROUPS_CONSTRAINT = "ck_support_resources_phone_is_digits_and_spaces"


def upgrade() -> None:
    op.drop_constraint(op.f(DIGITS_CONSTRAINT), "support_resources")
    op.create_check_constraint(
        op.f(GROUPS_CONSTRAINT),
        "support_resources",
        "action_type = 'web' OR action_value ~ '^[+]?[0-9]( ?[0-9]){1,14}$'",
    )


def downgrade() -> None:
    op.drop_constraint(op.f(GROUPS_CONSTRAINT), "support_resources")
    op.execute("UPDATE support_resources SET action_value = replace(action_value, ' ', '')")
    op.create_check_constraint(
        op.f(DIGITS_CONSTRAINT),
        "support_resources",
        "action_type = 'web' OR action_value ~ '^[+]?[0-9]{2,15}$'",
    )

"""Create content tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "9777421a631f"
down_revision = "1e78c99329f8"


def upgrade() -> None:
    op.create_table(
        "ad_creatives",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "destination IN ('reading', 'habits', 'reminders', 'report')",
            name=op.f("ck_ad_creatives_destination_is_known"),
        ),
        sa.CheckConstraint(
            "headline ~ '\\S' AND char_length(headline) <= 60",
            name=op.f("ck_ad_creatives_headline_has_1_to_60_characters"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ad_creatives")),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("areas", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("source_note", sa.Text(), nullable=False),
        sa.Column(
            "published_at", sa.DateTime(timezone=True), nullable=True, comment="NULL marks a draft."
        ),
        sa.CheckConstraint(
            "body ~ '\\S' AND char_length(body) <= 20000",
            name=op.f("ck_articles_body_has_1_to_20000_characters"),
        ),
        sa.CheckConstraint(
            "cardinality(areas) > 0 AND array_ndims(areas) = 1"
            " AND areas <@ ARRAY['sleep', 'mood', 'energyBalance', 'calm', 'focus',"
            " 'connection', 'positiveMoments', 'habits', 'journaling']",
            name=op.f("ck_articles_areas_are_known"),
        ),
        sa.CheckConstraint(
            "published_at BETWEEN '2000-01-01Z' AND '2200-01-01Z'",
            name=op.f("ck_articles_published_at_is_2000_to_2200"),
        ),
        sa.CheckConstraint(
            "source_note ~ '\\S' AND char_length(source_note) <= 3000",
            name=op.f("ck_articles_source_note_has_1_to_3000_characters"),
        ),
        sa.CheckConstraint(
            "summary ~ '\\S' AND char_length(summary) <= 300",
            name=op.f("ck_articles_summary_has_1_to_300_characters"),
        ),
        sa.CheckConstraint(
            "title ~ '\\S' AND char_length(title) <= 120",
            name=op.f("ck_articles_title_has_1_to_120_characters"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_table(
        "emergency_numbers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "number ~ '^[+]?[0-9]{2,15}$'", name=op.f("ck_emergency_numbers_number_is_digits")
        ),
        sa.CheckConstraint(
            "region ~ '^[A-Z]{2}$'", name=op.f("ck_emergency_numbers_region_is_two_capital_letters")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_numbers")),
        sa.UniqueConstraint("region", name=op.f("uq_emergency_numbers_region")),
    )
    op.create_table(
        "seeded_rows",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Uuid(), nullable=False),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "row_id", name=op.f("pk_seeded_rows")),
    )
    op.create_table(
        "support_resources",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("action_type", sa.Text(), nullable=False),
        sa.Column("action_value", sa.Text(), nullable=False),
        sa.Column("text_keyword", sa.Text(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "action_type <> 'web'"
            " OR action_value ~ '^https://[A-Za-z0-9-]+([.][A-Za-z0-9-]+)+([/?#]\\S*)?$'",
            name=op.f("ck_support_resources_website_is_https_url"),
        ),
        sa.CheckConstraint(
            "action_type = 'web' OR action_value ~ '^[+]?[0-9]{2,15}$'",
            name=op.f("ck_support_resources_phone_number_is_digits"),
        ),
        sa.CheckConstraint(
            "action_type IN ('call', 'text', 'web')",
            name=op.f("ck_support_resources_action_type_is_known"),
        ),
        sa.CheckConstraint(
            "description ~ '\\S' AND char_length(description) <= 300",
            name=op.f("ck_support_resources_description_has_1_to_300_characters"),
        ),
        sa.CheckConstraint(
            "name ~ '\\S' AND char_length(name) <= 120",
            name=op.f("ck_support_resources_name_has_1_to_120_characters"),
        ),
        sa.CheckConstraint(
            "region ~ '^[A-Z]{2}$'", name=op.f("ck_support_resources_region_is_two_capital_letters")
        ),
        sa.CheckConstraint(
            "text_keyword IS NULL OR action_type = 'text'",
            name=op.f("ck_support_resources_keyword_needs_text_action"),
        ),
        sa.CheckConstraint(
            "text_keyword ~ '\\S' AND char_length(text_keyword) <= 40",
            name=op.f("ck_support_resources_text_keyword_has_1_to_40_characters"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_resources")),
    )


def downgrade() -> None:
    op.drop_table("support_resources")
    op.drop_table("seeded_rows")
    op.drop_table("emergency_numbers")
    op.drop_table("articles")
    op.drop_table("ad_creatives")

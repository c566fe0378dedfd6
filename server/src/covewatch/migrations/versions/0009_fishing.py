"""Create fishing guides, zones and day plans."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("lake_fishing", sa.Column("species_ids", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}"))
    op.add_column("lake_fishing", sa.Column("approaches", sa.ARRAY(sa.Text), nullable=False, server_default="{}"))
    op.add_column("lake_fishing", sa.Column("baits", sa.ARRAY(sa.Text), nullable=False, server_default="{}"))
    op.create_table(
        "fishing_zones",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("polygon", Geometry("POLYGON", 4326, spatial_index=False), nullable=False),
        sa.Column("target_species_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
    )
    op.create_table(
        "day_plans",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id"), nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("notes", sa.Text),
        sa.Column("best_window_start", sa.DateTime(timezone=True)),
        sa.Column("best_window_end", sa.DateTime(timezone=True)),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "date", "lake_id"),
    )


def downgrade() -> None:
    op.drop_table("day_plans")
    op.drop_table("fishing_zones")
    op.drop_column("lake_fishing", "baits")
    op.drop_column("lake_fishing", "approaches")
    op.drop_column("lake_fishing", "species_ids")

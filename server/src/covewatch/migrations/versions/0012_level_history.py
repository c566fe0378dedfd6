"""Archive the readings of earlier gauges, and give a hazard's depth its own lake level."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("lake_level_readings", sa.Column("time_series_id", sa.Text))
    op.create_table(
        "archived_level_readings",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("gauge_id", sa.Uuid, nullable=False),
        sa.Column("site_id", sa.Text, nullable=False),
        sa.Column("parameter_code", sa.Text, nullable=False),
        sa.Column("time_series_id", sa.Text),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("gauge_value_ft", sa.Double, nullable=False),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("is_provisional", sa.Boolean, nullable=False),
        sa.Column("qualifiers", sa.ARRAY(sa.Text), nullable=False),
    )
    op.add_column("hazards", sa.Column("depth_edited_at", sa.DateTime(timezone=True)))
    op.add_column("hazards", sa.Column("level_ft_at_depth", sa.Double))
    op.execute("UPDATE hazards SET level_ft_at_depth = level_ft_at_report WHERE depth_ft IS NOT NULL")


def downgrade() -> None:
    op.drop_column("hazards", "level_ft_at_depth")
    op.drop_column("hazards", "depth_edited_at")
    op.drop_table("archived_level_readings")
    op.drop_column("lake_level_readings", "time_series_id")

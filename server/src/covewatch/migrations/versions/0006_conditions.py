"""Create gauges, level readings, clarity and the provider caches."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("lakes", sa.Column("normal_pool_ft", sa.Double))
    op.add_column("hazards", sa.Column("level_ft_at_report", sa.Double))
    op.create_table(
        "lake_gauges",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), nullable=False, unique=True),
        sa.Column("site_id", sa.Text, nullable=False),
        sa.Column("parameter_code", sa.Text, nullable=False),
        sa.Column("time_series_id", sa.Text),
        sa.Column("datum_offset_ft", sa.Double, nullable=False),
        sa.Column("ingested_at", sa.DateTime(timezone=True)),
        sa.Column("ingestion_error", sa.Text),
    )
    op.create_table(
        "lake_level_readings",
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("read_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("is_manual", sa.Boolean, primary_key=True),
        sa.Column("level_ft", sa.Double, nullable=False),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("is_provisional", sa.Boolean, nullable=False),
        sa.Column("qualifiers", sa.ARRAY(sa.Text), nullable=False),
    )
    op.create_table(
        "lake_fishing",
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("clarity", sa.String(32)),
        sa.Column("clarity_updated_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "provider_cache_entries",
        sa.Column("namespace", sa.Text, primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("content", sa.LargeBinary),
        sa.Column("fetched_at", sa.DateTime(timezone=True)),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True)),
        sa.Column("retry_at", sa.DateTime(timezone=True)),
        sa.Column("is_rate_limited", sa.Boolean, nullable=False),
    )
    op.create_index(None, "provider_cache_entries", ["namespace", "attempted_at"])
    op.create_table(
        "radar_tiles",
        sa.Column("frame_id", sa.Text, primary_key=True),
        sa.Column("z", sa.Integer, primary_key=True),
        sa.Column("x", sa.Integer, primary_key=True),
        sa.Column("y", sa.Integer, primary_key=True),
        sa.Column("frame_time", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("png", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("radar_tiles")
    op.drop_table("provider_cache_entries")
    op.drop_table("lake_fishing")
    op.drop_table("lake_level_readings")
    op.drop_table("lake_gauges")
    op.drop_column("hazards", "level_ft_at_report")
    op.drop_column("lakes", "normal_pool_ft")

"""Create depth charts, the blocks of their depth models and their contour lines."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "depth_charts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), nullable=False, unique=True),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("is_published", sa.Boolean, nullable=False),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("reference_level_ft", sa.Double),
        sa.Column("max_depth_ft", sa.Double, nullable=False),
        sa.Column("surveyed_fraction", sa.Double, nullable=False),
        sa.Column("model_zoom", sa.Integer, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "depth_chart_blocks",
        sa.Column("chart_id", sa.Uuid, sa.ForeignKey("depth_charts.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("zoom", sa.Integer, primary_key=True),
        sa.Column("x", sa.Integer, primary_key=True),
        sa.Column("y", sa.Integer, primary_key=True),
        sa.Column("depths", sa.LargeBinary, nullable=False),
        sa.Column("surveyed_water", sa.LargeBinary, nullable=False),
        sa.Column("unsurveyed_water", sa.LargeBinary, nullable=False),
    )
    # The depths arrive compressed, so PostgreSQL need not try to compress them.
    op.execute("ALTER TABLE depth_chart_blocks ALTER COLUMN depths SET STORAGE EXTERNAL")
    op.create_table(
        "depth_chart_contours",
        sa.Column("chart_id", sa.Uuid, sa.ForeignKey("depth_charts.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("depth_ft", sa.Integer, primary_key=True),
        sa.Column("geometry", Geometry("MULTILINESTRING", 4326, spatial_index=False), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("depth_chart_contours")
    op.drop_table("depth_chart_blocks")
    op.drop_table("depth_charts")

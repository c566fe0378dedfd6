"""Create lakes, their boundaries and the subdivisions that spatial queries use."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")

    op.create_table(
        "lakes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("normalized_name", sa.Text, nullable=False),
        sa.Column("distinctive_name", sa.Text, nullable=False),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("supported", sa.Boolean, nullable=False),
        sa.Column("source", sa.Text),
        sa.Column("hazard_revision", sa.BigInteger, nullable=False),
        sa.Column("centroid_lat", sa.Double, nullable=False),
        sa.Column("centroid_lng", sa.Double, nullable=False),
        sa.Column("west", sa.Double, nullable=False),
        sa.Column("south", sa.Double, nullable=False),
        sa.Column("east", sa.Double, nullable=False),
        sa.Column("north", sa.Double, nullable=False),
        sa.Column("area_acres", sa.Double, nullable=False, index=True),
        sa.Column("boundary_version", sa.Integer, nullable=False),
    )
    op.create_index(None, "lakes", ["supported", "area_acres"])
    centroid = sa.text("geography(st_makepoint(centroid_lng, centroid_lat))")
    op.create_index("ix_lakes_centroid", "lakes", [centroid], postgresql_using="gist")
    for column in ("normalized_name", "distinctive_name"):
        op.create_index(None, "lakes", [column], postgresql_using="gin", postgresql_ops={column: "gin_trgm_ops"})

    op.create_table(
        "lake_boundaries",
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("geometry", Geometry("MULTIPOLYGON", 4326, spatial_index=False), nullable=False),
        sa.Column("simplified_geometry", Geometry("MULTIPOLYGON", 4326, spatial_index=False), nullable=False),
        sa.Column("tolerance_meters", sa.Double, nullable=False),
    )

    op.create_table(
        "lake_subdivisions",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("geometry", Geometry("GEOMETRY", 4326, spatial_index=False), nullable=False),
    )
    op.create_index(None, "lake_subdivisions", ["geometry"], postgresql_using="gist")


def downgrade() -> None:
    op.drop_table("lake_subdivisions")
    op.drop_table("lake_boundaries")
    op.drop_table("lakes")

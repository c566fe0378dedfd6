"""Create fish IDs and catches."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0010"
down_revision = "0009"


def build_user_id_column(*, primary_key: bool = False) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, nullable=False, primary_key=primary_key)


def upgrade() -> None:
    op.create_table(
        "fish_id_attempts",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_user_id_column(),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "fish_id_attempts", ["user_id", "created_at"])
    op.create_table(
        "fish_ids",
        sa.Column("id", sa.Uuid, sa.ForeignKey("fish_id_attempts.id", ondelete="CASCADE"), primary_key=True),
        build_user_id_column(),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id")),
        sa.Column("photo_id", sa.Uuid, nullable=False),
        sa.Column("species", sa.Text, nullable=False),
        sa.Column("scientific_name", sa.Text, nullable=False),
        sa.Column("confidence", sa.Double, nullable=False),
        sa.Column("alternatives", JSONB, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "fish_ids", ["user_id", "created_at", "id"])
    op.create_table(
        "catches",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_user_id_column(),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id")),
        sa.Column("species_name", sa.Text, nullable=False),
        sa.Column("length_in", sa.Double),
        sa.Column("weight_lb", sa.Double),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("caught_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text),
        sa.Column("photo_id", sa.Uuid),
        sa.Column("photo_checksum", sa.Text),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "catches", ["user_id", "caught_at", "id"])
    op.create_table(
        "catch_tombstones", build_user_id_column(primary_key=True), sa.Column("catch_id", sa.Uuid, primary_key=True)
    )
    op.create_table("catch_logs", build_user_id_column(primary_key=True), sa.Column("version", sa.Uuid, nullable=False))


def downgrade() -> None:
    op.drop_table("catch_logs")
    op.drop_table("catch_tombstones")
    op.drop_table("catches")
    op.drop_table("fish_ids")
    op.drop_table("fish_id_attempts")

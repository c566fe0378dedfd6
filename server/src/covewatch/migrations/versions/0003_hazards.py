"""Create hazards, votes, the contribution limit's ledger and the moderation log."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

STATUS_EXPRESSION = "CASE WHEN hidden_at IS NOT NULL THEN 'hidden' WHEN is_gone THEN 'gone' ELSE 'active' END"


def upgrade() -> None:
    op.create_table(
        "hazards",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id"), nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("source", sa.Text),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("note", sa.Text),
        sa.Column("depth_ft", sa.Double),
        sa.Column("photo_id", sa.Uuid),
        sa.Column("photo_checksum", sa.Text),
        sa.Column("confirm_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("gone_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("is_gone", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("last_confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("flag_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("flagged_at", sa.DateTime(timezone=True)),
        sa.Column("hidden_at", sa.DateTime(timezone=True)),
        sa.Column("is_auto_hidden", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("status", sa.String(32), sa.Computed(STATUS_EXPRESSION, persisted=True), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("lake_id", "revision"),
    )
    op.create_index(None, "hazards", ["author_id", "created_at", "id"])
    op.create_index(None, "hazards", ["flagged_at"], postgresql_where=sa.text("flagged_at IS NOT NULL"))
    op.create_index(None, "hazards", ["hidden_at", "id"], postgresql_where=sa.text("hidden_at IS NOT NULL"))
    op.create_table(
        "hazard_tombstones",
        sa.Column("hazard_id", sa.Uuid, primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.UniqueConstraint("lake_id", "revision"),
    )
    op.create_table(
        "hazard_votes",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("hazard_id", sa.Uuid, sa.ForeignKey("hazards.id", ondelete="CASCADE"), nullable=False),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("hazard_id", "user_id", "kind"),
    )
    op.create_table(
        "contributions",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "moderation_log_entries",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("item_kind", sa.String(32), nullable=False),
        sa.Column("item_id", sa.Uuid, nullable=False),
        sa.Column("moderator_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("decision", sa.String(32), nullable=False),
        sa.Column("resolved_flag_count", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("moderation_log_entries")
    op.drop_table("contributions")
    op.drop_table("hazard_votes")
    op.drop_table("hazard_tombstones")
    op.drop_table("hazards")

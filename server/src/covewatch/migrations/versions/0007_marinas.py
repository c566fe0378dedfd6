"""Create marinas, fuel reports and their flags."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "marinas",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("lake_id", sa.Uuid, sa.ForeignKey("lakes.id"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("services", sa.ARRAY(sa.Text), nullable=False),
    )
    op.create_table(
        "fuel_reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("marina_id", sa.Uuid, sa.ForeignKey("marinas.id", ondelete="CASCADE"), nullable=False),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("fuel_type", sa.String(32), nullable=False),
        sa.Column("price_per_gal", sa.Numeric(5, 3), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flag_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("flagged_at", sa.DateTime(timezone=True)),
        sa.Column("hidden_at", sa.DateTime(timezone=True)),
        sa.Column("is_auto_hidden", sa.Boolean, nullable=False, server_default="false"),
    )
    op.create_index(None, "fuel_reports", ["marina_id", "fuel_type", "reported_at"])
    op.create_index(None, "fuel_reports", ["flagged_at"], postgresql_where=sa.text("flagged_at IS NOT NULL"))
    op.create_index(None, "fuel_reports", ["hidden_at", "id"], postgresql_where=sa.text("hidden_at IS NOT NULL"))
    op.create_table(
        "fuel_report_flags",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("fuel_report_id", sa.Uuid, sa.ForeignKey("fuel_reports.id", ondelete="CASCADE"), nullable=False),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("fuel_report_id", "user_id"),
    )


def downgrade() -> None:
    op.drop_table("fuel_report_flags")
    op.drop_table("fuel_reports")
    op.drop_table("marinas")

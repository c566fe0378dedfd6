"""Create device tokens and alert subscriptions."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text, primary_key=True),
        sa.Column(
            "session_id", sa.Uuid, sa.ForeignKey("user_sessions.id", ondelete="CASCADE"), nullable=False, unique=True
        ),
        sa.Column("platform", sa.String(32), nullable=False),
    )
    op.create_table(
        "alert_subscriptions",
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("is_enabled", sa.Boolean, nullable=False),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("position_observed_at", sa.DateTime(timezone=True)),
        sa.Column("recent_alert_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False, server_default="{}"),
    )
    op.create_index(
        "ix_alert_subscriptions_position",
        "alert_subscriptions",
        [sa.text("geography(st_makepoint(lng, lat))")],
        postgresql_using="gist",
    )


def downgrade() -> None:
    op.drop_table("alert_subscriptions")
    op.drop_table("device_tokens")

"""Let a corrected fuel report take a new id and keep its flags."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

FLAG_FOREIGN_KEY_NAME = "fk_fuel_report_flags_fuel_report_id"


def upgrade() -> None:
    op.add_column("fuel_reports", sa.Column("replaced_ids", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}"))
    op.create_index(None, "fuel_reports", ["replaced_ids"], postgresql_using="gin")
    recreate_flag_foreign_key(on_update="CASCADE")


def downgrade() -> None:
    recreate_flag_foreign_key(on_update=None)
    op.drop_column("fuel_reports", "replaced_ids")


def recreate_flag_foreign_key(*, on_update: str | None) -> None:
    op.drop_constraint(FLAG_FOREIGN_KEY_NAME, "fuel_report_flags")
    op.create_foreign_key(
        FLAG_FOREIGN_KEY_NAME,
        "fuel_report_flags",
        "fuel_reports",
        ["fuel_report_id"],
        ["id"],
        ondelete="CASCADE",
        onupdate=on_update,
    )

"""Store the size of the tiles in each chart's offline pack."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

# An import measures rendered tiles. An existing chart gets a rougher estimate: 9 KB for each tile of the zooms that fit
# 2,000 tiles, where each zoom beyond the model's has 3 times the tiles of the previous one.
ESTIMATE_STATEMENT = """
    WITH tile_counts AS (
        SELECT chart_id, sum(sum(3 ^ (pack_zoom - zoom))) OVER (PARTITION BY chart_id ORDER BY pack_zoom) AS tile_count
        FROM depth_charts
        CROSS JOIN generate_series(3, 16) AS pack_zoom
        JOIN depth_chart_blocks ON chart_id = depth_charts.id AND zoom = least(pack_zoom, model_zoom)
        GROUP BY chart_id, pack_zoom
    )
    UPDATE depth_charts SET pack_tiles_size_bytes = 9000 * (
        SELECT coalesce(max(tile_count), 0) FROM tile_counts WHERE chart_id = depth_charts.id AND tile_count <= 2000
    )
"""


def upgrade() -> None:
    op.add_column("depth_charts", sa.Column("pack_tiles_size_bytes", sa.Integer))
    op.execute(ESTIMATE_STATEMENT)
    op.alter_column("depth_charts", "pack_tiles_size_bytes", nullable=False)


def downgrade() -> None:
    op.drop_column("depth_charts", "pack_tiles_size_bytes")

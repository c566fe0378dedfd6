"""Rendered tiles under `DATA_DIRECTORY`. Any of them can be deleted at any time. The methods block on the disk."""

import logging
import shutil
from pathlib import Path
from uuid import UUID, uuid4

from covewatch.bathymetry.grid import Tile

logger = logging.getLogger(__name__)

CACHE_DIRECTORY_NAME = "bathymetry"


class TileCache:
    """The cached tiles of one tile set."""

    def __init__(self, data_directory: Path, *, lake_id: UUID, tile_set_id: UUID) -> None:
        self._tile_set_directory = data_directory / CACHE_DIRECTORY_NAME / str(lake_id) / str(tile_set_id)

    def read_tile(self, tile: Tile) -> bytes | None:
        try:
            # A power failure can leave an empty file.
            return self._get_path(tile).read_bytes() or None
        except (FileNotFoundError, NotADirectoryError):
            return None

    def write_tile(self, tile: Tile, png: bytes) -> None:
        """Log a failure instead of raising it, so that a full disk does not take the chart off the map."""
        path = self._get_path(tile)
        try:
            if not self._tile_set_directory.exists():
                self._delete_other_tile_sets()
            path.parent.mkdir(parents=True, exist_ok=True)
            _write_atomically(path, png)
        except OSError:
            logger.exception("Cannot write a depth tile under DATA_DIRECTORY")

    def _delete_other_tile_sets(self) -> None:
        for directory in self._tile_set_directory.parent.glob("*"):
            if directory != self._tile_set_directory:
                # Another worker may be deleting the same files.
                shutil.rmtree(directory, ignore_errors=True)

    def _get_path(self, tile: Tile) -> Path:
        return self._tile_set_directory / str(tile.zoom) / str(tile.x) / f"{tile.y}.png"


def _write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    try:
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)

"""Keeps the cache of depth tiles within its size limit. An evicted tile is rendered again on its next request."""

import os
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from math import ceil
from pathlib import Path

from covewatch.bathymetry.tile_cache import CACHE_DIRECTORY_NAME

# Most tiles are smaller than the block that the file system allocates for them.
DISK_BLOCK_SIZE_BYTES = 4096


@dataclass(frozen=True)
class CachedFile:
    path: Path
    size_bytes: int
    last_use_minute: int


def evict_depth_tiles(data_directory: Path, *, max_size_bytes: int) -> None:
    """Delete the least recently used files until the rest fit. Blocks on the disk."""
    # Two passes with a histogram, because a sorted list of every file would take too much memory.
    sizes_by_minute: Counter[int] = Counter()
    for file in _scan_cache(data_directory):
        sizes_by_minute[file.last_use_minute] += file.size_bytes
    excess_bytes = sizes_by_minute.total() - max_size_bytes
    if excess_bytes <= 0:
        return

    bytes_to_free_by_minute: Counter[int] = Counter()
    for minute, size_bytes in sorted(sizes_by_minute.items()):
        bytes_to_free_by_minute[minute] = min(size_bytes, excess_bytes)
        excess_bytes -= bytes_to_free_by_minute[minute]
    for file in _scan_cache(data_directory):
        if bytes_to_free_by_minute[file.last_use_minute] > 0:
            bytes_to_free_by_minute[file.last_use_minute] -= file.size_bytes
            file.path.unlink(missing_ok=True)


def _scan_cache(data_directory: Path) -> Iterator[CachedFile]:
    # Not `Path.rglob`, which keeps every path that it has yielded.
    for directory, _, file_names in os.walk(data_directory / CACHE_DIRECTORY_NAME):
        for file_name in file_names:
            path = Path(directory, file_name)
            try:
                status = path.stat()
            except FileNotFoundError:
                # A worker has renamed its temporary file, or deleted a replaced chart.
                continue
            size_bytes = ceil(status.st_size / DISK_BLOCK_SIZE_BYTES) * DISK_BLOCK_SIZE_BYTES
            yield CachedFile(path, size_bytes, last_use_minute=int(max(status.st_atime, status.st_mtime) // 60))

import ctypes
import platform

# Parameters of mallopt(3).
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3

LARGE_BLOCK_SIZE_BYTES = 4 * 1024 * 1024


def configure_allocator() -> None:
    """Make glibc return large freed blocks to the system. By default a worker keeps about 90 MB after large photos."""
    if platform.libc_ver()[0] == "glibc":
        libc = ctypes.CDLL("libc.so.6")
        libc.mallopt(M_MMAP_THRESHOLD, LARGE_BLOCK_SIZE_BYTES)
        libc.mallopt(M_TRIM_THRESHOLD, 2 * LARGE_BLOCK_SIZE_BYTES)

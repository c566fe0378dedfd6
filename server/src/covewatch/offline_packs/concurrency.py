import asyncio

# The shoreline and contours of a very large lake take about 40 MB while they are processed. Hold no database connection
# while waiting for the lock, and call no provider while holding it.
GEOMETRY_LOCK = asyncio.Lock()

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import acquire_advisory_lock


async def acquire_import_lock(session: AsyncSession) -> None:
    """Wait for other imports to end. Concurrent ones cannot see each other's rows and would both create them."""
    await acquire_advisory_lock(session, name="covewatch.imports")

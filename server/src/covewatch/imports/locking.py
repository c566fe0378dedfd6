from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_import_lock(session: AsyncSession) -> None:
    """Wait for other imports to end. Concurrent ones cannot see each other's rows and would both create them."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("covewatch.imports"))))

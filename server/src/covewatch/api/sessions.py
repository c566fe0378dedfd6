"""The per-request transaction."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import SessionFactory


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_session(session_factory: SessionFactoryDep) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns; roll back when it raises."""
    async with session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent. With the default scope a client could receive 201 for a
# transaction that then fails, and would drop the report from its queue.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]

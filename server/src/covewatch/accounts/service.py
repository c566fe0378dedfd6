from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User, UserRole
from covewatch.accounts.schemas import UserUpdate
from covewatch.errors import NotFoundError, UnauthorizedError


async def lock_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Serialize one user's writes until the transaction ends. Take this lock before any other."""
    if not await try_lock_user(session, user_id=user_id):
        raise UnauthorizedError


async def try_lock_user(session: AsyncSession, *, user_id: UUID) -> bool:
    """Return False if the user does not exist."""
    # key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
    return await session.scalar(select(User.id).filter_by(id=user_id).with_for_update(key_share=True)) is not None


async def get_or_create_user(session: AsyncSession, *, email: str, now: datetime) -> User:
    # DO UPDATE instead of DO NOTHING, so that RETURNING also yields an existing row.
    result = await session.scalars(
        insert(User)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return result.one()


async def update_user(session: AsyncSession, *, user: User, changes: UserUpdate, now: datetime) -> None:
    await lock_user(session, user_id=user.id)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.accepted_safety_at is not None and user.accepted_safety_at is None:
        user.accepted_safety_at = min(changes.accepted_safety_at, now)


async def grant_moderator_role(session: AsyncSession, *, email: str) -> None:
    user = await session.scalar(select(User).filter_by(email=email))
    if user is None:
        raise NotFoundError(f"No account has the email {email}. The user must sign in once first.")
    user.role = UserRole.MODERATOR

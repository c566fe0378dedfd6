from http import HTTPStatus

from fastapi import APIRouter

from covewatch.accounts import service
from covewatch.accounts.schemas import User, UserUpdate
from covewatch.api.dependencies import NowDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import UserDep
from covewatch.photos.http import PhotoStorageDep
from covewatch.profile.deletion import delete_account

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_current_user(user: UserDep) -> User:
    return User.model_validate(user)


@router.patch("/me")
async def update_current_user(body: UserUpdate, user: UserDep, session: SessionDep, now: NowDep) -> User:
    """`acceptedSafetyAt` is stored once, and capped at the server's time."""
    await service.update_user(session, user=user, changes=body, now=now)
    return User.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_current_user(user: UserDep, session: SessionDep, storage: PhotoStorageDep, now: NowDep) -> None:
    """Deletes catches, fish IDs, their photos and plans. Hazards, votes and fuel reports stay without an author."""
    await delete_account(session, storage=storage, user_id=user.id, now=now)

from fastapi import APIRouter

from evenday.accounts import service
from evenday.accounts.schemas import ProfileUpdate, UserResponse
from evenday.auth.dependencies import CurrentUser
from evenday.core.database import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_account(
    update: ProfileUpdate, user: CurrentUser, database: DatabaseSession
) -> UserResponse:
    await service.update_profile(database, user, update)
    return UserResponse.model_validate(user)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, database: DatabaseSession) -> None:
    await service.delete_account(database, user.id)

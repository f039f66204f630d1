from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import DeletedAccount, User
from evenday.accounts.schemas import ProfileUpdate
from evenday.audio.storage import delete_user_files
from evenday.auth.tokens import compute_digest
from evenday.friends.service import notify_friends
from evenday.live.events import disconnect_sessions, publish_change


async def update_profile(database: AsyncSession, user: User, update: ProfileUpdate) -> None:
    if update.display_name is not None:
        user.display_name = update.display_name
        await notify_friends(database, user.id)
    if update.region is not None:
        user.region = update.region
    if update.timezone is not None:
        user.timezone = update.timezone
    if update.is_findable is not None:
        user.is_findable = update.is_findable
    if update.disclaimer_accepted and user.disclaimer_accepted_at is None:
        user.disclaimer_accepted_at = datetime.now(UTC)
    await publish_change(database, user.id, "account")
    await database.commit()


async def delete_account(database: AsyncSession, user_id: UUID) -> None:
    """Delete the user's row, which cascades to every other table, and then their files."""
    await notify_friends(database, user_id)
    await database.execute(delete(User).where(User.id == user_id))
    await database.execute(
        insert(DeletedAccount)
        .values(user_id_digest=compute_digest(str(user_id)))
        .on_conflict_do_nothing()
    )
    await disconnect_sessions(database, user_id)
    await database.commit()
    await delete_user_files(user_id)

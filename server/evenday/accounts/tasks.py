from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import DeletedAccount
from evenday.audio.storage import delete_user_files
from evenday.auth.tokens import compute_digest
from evenday.core.celery import HOURLY, run_periodically
from evenday.core.settings import get_settings


@run_periodically(HOURLY)
async def purge_files_of_deleted_accounts(database: AsyncSession) -> None:
    """Delete files left by an interrupted deletion, or by an upload or export that raced it."""
    deleted_digests = set(await database.scalars(select(DeletedAccount.user_id_digest)))
    for user_directory in list(get_settings().audio_directory.glob("*")):
        if compute_digest(user_directory.name) in deleted_digests:
            await delete_user_files(UUID(user_directory.name))

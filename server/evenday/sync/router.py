from fastapi import APIRouter

from evenday.auth.dependencies import CurrentSession
from evenday.checkins.service import CHECK_INS
from evenday.core.database import DatabaseSession
from evenday.habits.service import HABIT_LOGS, HABITS
from evenday.notes.service import NOTES
from evenday.sync.schemas import SyncStatus
from evenday.sync.service import get_collection_status

router = APIRouter(tags=["sync"])


@router.get("/sync/status")
async def get_sync_status(database: DatabaseSession, session: CurrentSession) -> SyncStatus:
    """The size of each collection, from which a new device computes first-sync progress."""
    return SyncStatus(
        check_ins=await get_collection_status(database, session.user_id, CHECK_INS),
        notes=await get_collection_status(database, session.user_id, NOTES),
        habits=await get_collection_status(database, session.user_id, HABITS),
        habit_logs=await get_collection_status(database, session.user_id, HABIT_LOGS),
    )

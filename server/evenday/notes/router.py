from fastapi import APIRouter

from evenday.auth.dependencies import CurrentSession
from evenday.core.database import DatabaseSession
from evenday.notes.schemas import NoteBatch, NoteBatchResult, NotePage
from evenday.notes.service import NOTES
from evenday.sync.schemas import PullParameters
from evenday.sync.service import PullResult, PushResult, pull_records, push_records

router = APIRouter(tags=["notes"])


@router.put("/notes", response_model=NoteBatchResult)
async def push_notes(
    batch: NoteBatch, database: DatabaseSession, session: CurrentSession
) -> PushResult:
    return await push_records(database, session, NOTES, batch.records)


@router.get("/notes", response_model=NotePage)
async def pull_notes(
    query: PullParameters, database: DatabaseSession, session: CurrentSession
) -> PullResult:
    return await pull_records(database, session.user_id, NOTES, query)

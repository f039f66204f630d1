from fastapi import APIRouter

from evenday.auth.dependencies import CurrentSession
from evenday.checkins.schemas import CheckInBatch, CheckInBatchResult, CheckInPage
from evenday.checkins.service import CHECK_INS
from evenday.core.database import DatabaseSession
from evenday.sync.schemas import PullParameters
from evenday.sync.service import PullResult, PushResult, pull_records, push_records

router = APIRouter(tags=["checkins"])


@router.put("/checkins", response_model=CheckInBatchResult)
async def push_check_ins(
    batch: CheckInBatch, database: DatabaseSession, session: CurrentSession
) -> PushResult:
    return await push_records(database, session, CHECK_INS, batch.records)


@router.get("/checkins", response_model=CheckInPage)
async def pull_check_ins(
    query: PullParameters, database: DatabaseSession, session: CurrentSession
) -> PullResult:
    return await pull_records(database, session.user_id, CHECK_INS, query)

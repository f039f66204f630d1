from fastapi import APIRouter

from evenday.auth.dependencies import CurrentSession
from evenday.core.database import DatabaseSession
from evenday.habits.schemas import (
    HabitBatch,
    HabitBatchResult,
    HabitLogBatch,
    HabitLogBatchResult,
    HabitLogPage,
    HabitPage,
)
from evenday.habits.service import HABIT_LOGS, HABITS
from evenday.sync.schemas import PullParameters
from evenday.sync.service import PullResult, PushResult, pull_records, push_records

router = APIRouter(tags=["habits"])


@router.put("/habits", response_model=HabitBatchResult)
async def push_habits(
    batch: HabitBatch, database: DatabaseSession, session: CurrentSession
) -> PushResult:
    return await push_records(database, session, HABITS, batch.records)


@router.get("/habits", response_model=HabitPage)
async def pull_habits(
    query: PullParameters, database: DatabaseSession, session: CurrentSession
) -> PullResult:
    return await pull_records(database, session.user_id, HABITS, query)


@router.put("/habitlogs", response_model=HabitLogBatchResult)
async def push_habit_logs(
    batch: HabitLogBatch, database: DatabaseSession, session: CurrentSession
) -> PushResult:
    return await push_records(database, session, HABIT_LOGS, batch.records)


@router.get("/habitlogs", response_model=HabitLogPage)
async def pull_habit_logs(
    query: PullParameters, database: DatabaseSession, session: CurrentSession
) -> PullResult:
    return await pull_records(database, session.user_id, HABIT_LOGS, query)

from fastapi import APIRouter

from evenday.auth.dependencies import CurrentUser
from evenday.core.database import DatabaseSession
from evenday.insights import service
from evenday.insights.schemas import InsightList, InsightReplacement

router = APIRouter(tags=["insights"])


@router.get("/insights")
async def list_insights(database: DatabaseSession, user: CurrentUser) -> InsightList:
    return InsightList(insights=await service.list_insights(database, user.id))


@router.put("/insights")
async def replace_insights(
    replacement: InsightReplacement, database: DatabaseSession, user: CurrentUser
) -> InsightList:
    await service.replace_insights(database, user.id, replacement.insights)
    return InsightList(insights=await service.list_insights(database, user.id))

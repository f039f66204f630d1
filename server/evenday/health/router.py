from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from evenday.core.database import DatabaseSession
from evenday.core.schemas import ApiModel

public_router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@public_router.get("/health")
async def get_health(database: DatabaseSession) -> Health:
    """Answers 200 if the database answers, otherwise 503."""
    await database.execute(select(1))
    return Health(status="ok")

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.insights.models import Insight
from evenday.insights.schemas import InsightRecord, InsightWrite


async def list_insights(database: AsyncSession, user_id: UUID) -> list[InsightRecord]:
    insights = await database.scalars(
        select(Insight).where(Insight.user_id == user_id).order_by(Insight.sort_order)
    )
    return [InsightRecord.model_validate(insight) for insight in insights]


async def replace_insights(
    database: AsyncSession, user_id: UUID, insights: list[InsightWrite]
) -> None:
    # Without the lock, two devices would both delete the old rows and then both insert.
    await database.execute(
        select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    )
    await database.execute(delete(Insight).where(Insight.user_id == user_id))
    now = datetime.now(UTC)
    database.add_all(
        Insight(user_id=user_id, sort_order=index, computed_at=now, **dict(insight))
        for index, insight in enumerate(insights)
    )
    await database.commit()

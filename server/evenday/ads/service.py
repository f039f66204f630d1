from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.ads.models import AdCreative


async def select_creative(database: AsyncSession, day: date) -> AdCreative | None:
    """Rotates through the creatives by `day` alone, so every client gets the same one."""
    creatives = (await database.scalars(select(AdCreative).order_by(AdCreative.id))).all()
    return creatives[day.toordinal() % len(creatives)] if creatives else None

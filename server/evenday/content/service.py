from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.content.models import INTERNATIONAL_REGION, Article, EmergencyNumber, SupportResource


async def list_published_articles(database: AsyncSession) -> Sequence[Article]:
    statement = (
        select(Article)
        .where(Article.published_at.is_not(None))
        .order_by(Article.published_at.desc(), Article.title)
    )
    return (await database.scalars(statement)).all()


async def list_support_resources(
    database: AsyncSession, region: str | None
) -> Sequence[SupportResource]:
    """Returns the rows of `region` (of every region if None), then the international ones."""
    statement = select(SupportResource).order_by(
        SupportResource.region, SupportResource.sort_order, SupportResource.name
    )
    if region is not None:
        statement = statement.where(SupportResource.region.in_([region, INTERNATIONAL_REGION]))
    return (await database.scalars(statement)).all()


async def get_emergency_numbers(database: AsyncSession, region: str | None) -> dict[str, str]:
    statement = select(EmergencyNumber).order_by(EmergencyNumber.region)
    if region is not None:
        statement = statement.where(EmergencyNumber.region == region)
    return {row.region: row.number for row in await database.scalars(statement)}

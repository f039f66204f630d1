from typing import Annotated

from fastapi import APIRouter, Query

from evenday.content import service
from evenday.content.schemas import Article, ArticleList, SupportDirectory, SupportResource
from evenday.core.database import DatabaseSession

public_router = APIRouter(tags=["content"])


@public_router.get("/articles")
async def list_articles(database: DatabaseSession) -> ArticleList:
    """Lists the published articles with their Markdown bodies, newest first."""
    articles = await service.list_published_articles(database)
    return ArticleList(articles=[Article.model_validate(article) for article in articles])


@public_router.get("/support")
async def get_support_directory(
    database: DatabaseSession,
    region: Annotated[str | None, Query(pattern="^[A-Za-z]{2}$")] = None,
) -> SupportDirectory:
    """Lists the resources of `region`, then the international (`ZZ`) ones.

    Without `region`, lists every region.
    """
    region_code = region.upper() if region else None
    resources = await service.list_support_resources(database, region_code)
    return SupportDirectory(
        emergency_numbers=await service.get_emergency_numbers(database, region_code),
        resources=[SupportResource.model_validate(resource) for resource in resources],
    )

from uuid import UUID

from evenday.content.models import ActionType
from evenday.core.schemas import ApiModel, Instant


class Article(ApiModel):
    id: UUID
    title: str
    summary: str
    body: str
    areas: list[str]
    source_note: str
    published_at: Instant


class ArticleList(ApiModel):
    articles: list[Article]


class SupportResource(ApiModel):
    id: UUID
    region: str
    name: str
    description: str
    action_type: ActionType
    action_value: str
    text_keyword: str | None = None
    sort_order: int


class SupportDirectory(ApiModel):
    emergency_numbers: dict[str, str]
    resources: list[SupportResource]

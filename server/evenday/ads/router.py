from datetime import UTC, datetime

from fastapi import APIRouter

from evenday.ads import service
from evenday.ads.schemas import AdBanner, AdCreative
from evenday.core.database import DatabaseSession

public_router = APIRouter(tags=["ads"])


@public_router.get("/ads/banner")
async def get_ad_banner(database: DatabaseSession) -> AdBanner:
    """Returns today's non-personalised creative, or null when there is none."""
    creative = await service.select_creative(database, datetime.now(UTC).date())
    return AdBanner(creative=AdCreative.model_validate(creative) if creative else None)

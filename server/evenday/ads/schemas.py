from evenday.ads.models import Destination
from evenday.core.schemas import ApiModel


class AdCreative(ApiModel):
    headline: str
    destination: Destination


class AdBanner(ApiModel):
    creative: AdCreative | None

from typing import Annotated, Literal

from pydantic import Field

from evenday.core.schemas import ApiModel, Instant, bounded_text
from evenday.habits.service import MAX_HABIT_COUNT

# Six outcomes for each habit, for sleep hours and for positive moments.
MAX_INSIGHT_COUNT = 6 * (MAX_HABIT_COUNT + 2)


class InsightWrite(ApiModel):
    area: Literal["mood", "sleepQuality", "energyBalance", "calm", "focus", "connection"]
    predictor: Annotated[str, bounded_text(1, 100)] = Field(
        description="`sleepHours`, `positiveMoment` or `habit:<id>`."
    )
    pair_count: int = Field(ge=0, le=366, strict=True)
    mean_difference: float = Field(ge=-4, le=4, strict=True)
    evidence_level: Literal["early", "consistent"]


class InsightRecord(InsightWrite):
    computed_at: Instant


class InsightReplacement(ApiModel):
    insights: list[InsightWrite] = Field(max_length=MAX_INSIGHT_COUNT)


class InsightList(ApiModel):
    insights: list[InsightRecord]

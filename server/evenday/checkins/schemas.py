from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, StrictBool, ValidationInfo, field_validator

from evenday.core.schemas import ApiModel, DateInput, bounded_text
from evenday.notes.schemas import MAX_BODY_LENGTH
from evenday.sync.schemas import (
    CONTENT_TAG,
    DELETION_TAG,
    WRITE_DISCRIMINATOR,
    Batch,
    BatchResult,
    ContentWrite,
    Deletion,
    LiveRecord,
    Page,
    Tombstone,
)

LEVEL_FIELDS = ("mood", "sleep_quality", "energy_balance", "calm", "focus", "connection")


def reject_boolean(value: object) -> object:
    """`True == 1` in Python, so `Literal[1]` alone would accept a JSON boolean."""
    if isinstance(value, bool):
        raise ValueError("Input should be 1, 2, 3, 4 or 5")
    return value


CheckInKind = Literal["quick", "full", "imported"]
Level = Literal[1, 2, 3, 4, 5]
LevelInput = Annotated[Level, BeforeValidator(reject_boolean)]
Stressor = Annotated[str, bounded_text(1, 60)]


class CheckInWrite(ContentWrite):
    """All eight answers are required unless `kind` is `imported`."""

    model_config = ApiModel.model_config | {"validate_default": True}

    local_date: DateInput
    kind: CheckInKind
    mood: LevelInput | None = None
    sleep_hours: float | None = Field(default=None, ge=0, le=24, multiple_of=0.5, strict=True)
    sleep_quality: LevelInput | None = None
    energy_balance: LevelInput | None = None
    calm: LevelInput | None = None
    focus: LevelInput | None = None
    connection: LevelInput | None = None
    positive_moment: StrictBool | None = None
    positive_text: Annotated[str, bounded_text(0, 500)] | None = None
    stressors: list[Stressor] = Field(default_factory=list, max_length=20)
    note: Annotated[str, bounded_text(0, MAX_BODY_LENGTH)] | None = None
    support_requested: StrictBool = False

    @field_validator(*LEVEL_FIELDS, "sleep_hours", "positive_moment")
    @classmethod
    def require_answer(cls, answer: object, info: ValidationInfo) -> object:
        if answer is None and info.data.get("kind") in ("quick", "full"):
            raise ValueError("An answer is required unless kind is imported")
        return answer


class CheckInDeletion(Deletion):
    local_date: DateInput


class CheckInRecord(LiveRecord):
    id: UUID
    local_date: date
    kind: CheckInKind
    mood: Level | None
    sleep_hours: float | None
    sleep_quality: Level | None
    energy_balance: Level | None
    calm: Level | None
    focus: Level | None
    connection: Level | None
    positive_moment: bool | None
    positive_text: str | None
    stressors: list[str]
    note: str | None
    combined_score: int | None
    support_requested: bool


class CheckInTombstone(Tombstone):
    id: UUID
    local_date: date


CheckInChange = Annotated[
    Annotated[CheckInWrite, CONTENT_TAG] | Annotated[CheckInDeletion, DELETION_TAG],
    WRITE_DISCRIMINATOR,
]
StoredCheckIn = Annotated[CheckInRecord | CheckInTombstone, Field(union_mode="left_to_right")]


class CheckInBatch(Batch[CheckInChange]):
    pass


class CheckInBatchResult(BatchResult[StoredCheckIn]):
    pass


class CheckInPage(Page[StoredCheckIn]):
    pass

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, computed_field

from evenday.core.schemas import DateInput, Instant, InstantInput, bounded_text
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

HabitType = Literal["build", "reduce", "observe"]


class HabitWrite(ContentWrite):
    id: UUID
    name: Annotated[str, bounded_text(1, 60)]
    type: HabitType
    archived_at: InstantInput | None = None


class HabitDeletion(Deletion):
    id: UUID


class HabitRecord(LiveRecord):
    id: UUID
    name: str
    type: HabitType
    archived_at: Instant | None

    @computed_field
    def archived(self) -> bool:
        return self.archived_at is not None


class HabitTombstone(Tombstone):
    id: UUID


HabitChange = Annotated[
    Annotated[HabitWrite, CONTENT_TAG] | Annotated[HabitDeletion, DELETION_TAG],
    WRITE_DISCRIMINATOR,
]
StoredHabit = Annotated[HabitRecord | HabitTombstone, Field(union_mode="left_to_right")]


class HabitBatch(Batch[HabitChange]):
    pass


class HabitBatchResult(BatchResult[StoredHabit]):
    pass


class HabitPage(Page[StoredHabit]):
    pass


class HabitLogWrite(ContentWrite):
    habit_id: UUID
    local_date: DateInput
    done: StrictBool


class HabitLogDeletion(Deletion):
    habit_id: UUID
    local_date: DateInput


class HabitLogRecord(LiveRecord):
    id: UUID
    habit_id: UUID
    local_date: date
    done: bool


class HabitLogTombstone(Tombstone):
    id: UUID
    habit_id: UUID
    local_date: date


HabitLogChange = Annotated[
    Annotated[HabitLogWrite, CONTENT_TAG] | Annotated[HabitLogDeletion, DELETION_TAG],
    WRITE_DISCRIMINATOR,
]
StoredHabitLog = Annotated[HabitLogRecord | HabitLogTombstone, Field(union_mode="left_to_right")]


class HabitLogBatch(Batch[HabitLogChange]):
    pass


class HabitLogBatchResult(BatchResult[StoredHabitLog]):
    pass


class HabitLogPage(Page[StoredHabitLog]):
    pass

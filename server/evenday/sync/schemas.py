from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Discriminator, Field, Tag

from evenday.core.errors import UNION_TAG_PREFIX
from evenday.core.schemas import ApiModel, DateInput, Instant, InstantInput

MAX_BATCH_SIZE = 200
MAX_PAGE_SIZE = 1000
MAX_REVISION = 2**53 - 1

RecordT = TypeVar("RecordT")

CONTENT_TAG = Tag(f"{UNION_TAG_PREFIX}content")
DELETION_TAG = Tag(f"{UNION_TAG_PREFIX}deletion")


def get_write_tag(write: object) -> str:
    is_deletion = isinstance(write, dict) and write.get("deletedAt") is not None
    return (DELETION_TAG if is_deletion else CONTENT_TAG).tag


# Selecting the variant first keeps the other variant's errors out of a 422 response.
WRITE_DISCRIMINATOR = Discriminator(get_write_tag)


class Write(ApiModel):
    write_id: UUID
    base_revision: int | None = Field(default=None, ge=0, le=MAX_REVISION, strict=True)
    created_at: InstantInput
    updated_at: InstantInput


class ContentWrite(Write):
    deleted_at: None = None


class Deletion(Write):
    deleted_at: InstantInput


class StoredVersion(ApiModel):
    revision: int
    created_at: Instant
    updated_at: Instant


class LiveRecord(StoredVersion):
    deleted_at: None


class Tombstone(StoredVersion):
    deleted_at: Instant


class Batch(ApiModel, Generic[RecordT]):
    records: list[RecordT] = Field(max_length=MAX_BATCH_SIZE)


class BatchResult(ApiModel, Generic[RecordT]):
    records: list[RecordT] = Field(description="The stored record for each write, in order.")
    server_time: Instant


class Page(ApiModel, Generic[RecordT]):
    records: list[RecordT] = Field(description="In ascending order of `revision`.")
    has_more: bool
    server_time: Instant


class PullQuery(ApiModel):
    after_revision: int = Field(default=0, ge=0, le=MAX_REVISION)
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    from_date: DateInput | None = Field(
        default=None, description="Only records on or after this date. Habits ignore it."
    )


PullParameters = Annotated[PullQuery, Query()]


class CollectionStatus(ApiModel):
    record_count: int = Field(description="Tombstones included, as in a full pull.")
    latest_revision: int


class SyncStatus(ApiModel):
    check_ins: CollectionStatus
    notes: CollectionStatus
    habits: CollectionStatus
    habit_logs: CollectionStatus

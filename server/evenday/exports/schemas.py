from uuid import UUID

from pydantic import Field

from evenday.accounts.schemas import UserResponse
from evenday.audio.schemas import RecordingLink
from evenday.core.schemas import ApiModel, Instant
from evenday.friends.schemas import Friend, PublicProfile
from evenday.insights.schemas import InsightRecord
from evenday.jobs.models import JobStatus

FORMAT_VERSION = 1


class ExportJob(ApiModel):
    id: UUID
    status: JobStatus
    progress: float = Field(description="From 0 to 1.")
    url: str | None = Field(description="A signed link to the file, once the job has succeeded.")


class ExportHeader(ApiModel):
    """The part of an export that is small enough to build in memory."""

    format_version: int = FORMAT_VERSION
    exported_at: Instant
    user: UserResponse
    insights: list[InsightRecord]
    friends: list[Friend]
    blocked_users: list[PublicProfile]
    recordings: list[RecordingLink]

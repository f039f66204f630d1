"""What a collection supplies to the sync protocol, and the statements derived from its table."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import ARRAY, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.core.database import Base
from evenday.live.events import Topic
from evenday.sync.models import SyncedRecord
from evenday.sync.pages import build_page_query

# One version of a record, by column name. `Any`, because the columns differ by collection; the
# request and response schemas validate the values.
Version = dict[str, Any]
Identity = tuple[object, ...]

METADATA_COLUMNS = frozenset(
    {"user_id", "id", "created_at", "updated_at", "deleted_at", "revision", "device_id"}
)


@dataclass(frozen=True)
class WriteContext:
    """A transaction that holds the lock on the user's revision counter."""

    database: AsyncSession
    user_id: UUID
    now: datetime


@dataclass(frozen=True)
class Transition:
    """The change that the write at `index` of a batch made to a record."""

    index: int
    before: Version | None
    after: Version

    @property
    def is_deletion(self) -> bool:
        return self.after["deleted_at"] is not None

    @property
    def is_creation(self) -> bool:
        was_absent = self.before is None or self.before["deleted_at"] is not None
        return was_absent and not self.is_deletion


class Collection:
    """Subclasses set the class attributes and override the hooks that they need.

    Statements are built once and return plain rows, since building statements and ORM objects
    would dominate the cost of a request.
    """

    topic: ClassVar[Topic]
    model: ClassVar[type[SyncedRecord]]

    def __init__(self) -> None:
        self.table = table = Base.metadata.tables[self.model.__tablename__]
        identity_columns = [column for column in table.primary_key if column.name != "user_id"]
        self.identity_names = [column.name for column in identity_columns]
        self.content_names = [
            column.name
            for column in table.columns
            if not column.primary_key and column.name not in METADATA_COLUMNS
        ]

        is_owned = table.c.user_id == bindparam("user_id")
        identities = select(
            *(
                func.unnest(bindparam(column.name, type_=ARRAY(column.type)))
                for column in identity_columns
            )
        )
        self.select_by_identity = select(table).where(
            is_owned, tuple_(*identity_columns).in_(identities)
        )
        self.select_page = build_page_query(table, is_owned)
        self.select_page_from_date = (
            build_page_query(table, is_owned, table.c.local_date >= bindparam("from_date"))
            if "local_date" in table.c
            else self.select_page
        )
        insert_row = insert(table)
        self.upsert = insert_row.on_conflict_do_update(
            constraint=table.primary_key,
            set_={
                column.name: column
                for column in insert_row.excluded
                if column.name not in table.primary_key.columns
            },
        )

    def get_identity(self, version: Version) -> Identity:
        return tuple(version[name] for name in self.identity_names)

    def erase_content(self, version: Version) -> Version:
        return version | dict.fromkeys(self.content_names)

    def derive_columns(self, write: Version) -> Version:
        """Return the columns that the server computes for `write`, which is not a deletion."""
        return {}

    def supersedes(self, incoming: Version, stored: Version) -> bool:
        """Return whether `incoming` wins. The stored version wins a tie."""
        return bool(incoming["updated_at"] > stored["updated_at"])

    def merge_versions(self, winner: Version, loser: Version) -> Version:
        """Return `winner` with whatever it inherits from `loser`."""
        return winner

    def list_texts(self, version: Version) -> list[str | None]:
        """Return the user's own words in `version`, which a conflict must not lose."""
        return []

    async def prepare_writes(self, context: WriteContext, incoming: list[Version]) -> list[Version]:
        """Check `incoming` against other tables and return the versions to apply, in order."""
        return incoming

    async def finish_writes(self, context: WriteContext, transitions: list[Transition]) -> None:
        """Run after `transitions` are stored, before the commit."""

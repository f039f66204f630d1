"""Loads the content files into the database: `python -m evenday.content.seed`.

A row follows its file until an editor changes or deletes it. From then on the seed leaves it alone.
"""

import hashlib
import json
from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import Table, delete, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.content.models import SeededRow
from evenday.content.seed_files import SeedRows, read_seed_rows
from evenday.core.database import open_session, run_async


def compute_checksum(values: Mapping[str, object]) -> str:
    """Ignores `id` and NULL columns, so that adding a nullable column does not count as an edit."""
    content = {name: value for name, value in values.items() if name != "id" and value is not None}
    serialized = json.dumps(content, sort_keys=True, default=datetime.timestamp)
    return hashlib.sha256(serialized.encode()).hexdigest()


async def read_checksums(database: AsyncSession, table: Table) -> dict[UUID, str]:
    rows = (await database.execute(select(table))).mappings()
    return {row["id"]: compute_checksum(dict(row)) for row in rows}


async def seed_table(database: AsyncSession, table: Table, seed_rows: SeedRows) -> None:
    # Blocks editors and a concurrent seed until the commit. Reads continue.
    await database.execute(text(f"LOCK TABLE {table.name} IN EXCLUSIVE MODE"))
    current_checksums = await read_checksums(database, table)
    seeded_rows = (await database.scalars(select(SeededRow).filter_by(table_name=table.name))).all()

    for seeded_row in seeded_rows:
        if current_checksums.get(seeded_row.row_id) != seeded_row.checksum:
            continue
        values = seed_rows.get(seeded_row.row_id)
        if values is None:
            await database.execute(delete(table).filter_by(id=seeded_row.row_id))
            await database.delete(seeded_row)
        elif compute_checksum(values) != seeded_row.checksum:
            await database.execute(update(table).filter_by(id=seeded_row.row_id).values(values))
            seeded_row.checksum = compute_checksum(values)

    for row_id in seed_rows.keys() - {seeded_row.row_id for seeded_row in seeded_rows}:
        values = seed_rows[row_id]
        # An editor's row can already hold a unique value, such as an emergency number's region.
        await database.execute(insert(table).values(id=row_id, **values).on_conflict_do_nothing())
        database.add(
            SeededRow(table_name=table.name, row_id=row_id, checksum=compute_checksum(values))
        )


async def seed_content(database: AsyncSession, rows_by_table: Mapping[Table, SeedRows]) -> None:
    for table, seed_rows in rows_by_table.items():
        await seed_table(database, table, seed_rows)
    await database.commit()


async def main() -> None:
    async with open_session() as database:
        await seed_content(database, read_seed_rows())


if __name__ == "__main__":
    run_async(main())

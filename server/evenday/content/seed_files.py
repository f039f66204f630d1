"""Reads the files in `data/` as the rows that they describe."""

import json
import tomllib
from pathlib import Path
from uuid import UUID, uuid5

from sqlalchemy import Table

from evenday.ads.models import AdCreative
from evenday.content.models import Article, EmergencyNumber, SupportResource
from evenday.content.schemas import SupportDirectory
from evenday.core.database import Base

DATA_DIRECTORY = Path(__file__).parent / "data"
FRONT_MATTER_DELIMITER = "+++\n"
# Changing this namespace changes the derived ids, and the seed would insert those rows again.
ID_NAMESPACE = UUID("6f0c1f0e-5b7a-4c59-9d0b-3e8a2d7c41b6")

ColumnValues = dict[str, object]
SeedRows = dict[UUID, ColumnValues]


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def read_article(path: Path) -> ColumnValues:
    _, front_matter, body = path.read_text("utf-8").split(FRONT_MATTER_DELIMITER, maxsplit=2)
    return {**tomllib.loads(front_matter), "body": body.strip()}


def read_seed_rows() -> dict[Table, SeedRows]:
    directory = SupportDirectory.model_validate_json((DATA_DIRECTORY / "support.json").read_bytes())
    creatives = json.loads((DATA_DIRECTORY / "ads.json").read_bytes())
    return {
        get_table(Article): {
            uuid5(ID_NAMESPACE, path.stem): read_article(path)
            for path in (DATA_DIRECTORY / "articles").glob("*.md")
        },
        get_table(SupportResource): {
            resource.id: resource.model_dump(exclude={"id"}, by_alias=False)
            for resource in directory.resources
        },
        get_table(EmergencyNumber): {
            uuid5(ID_NAMESPACE, region): {"region": region, "number": number}
            for region, number in directory.emergency_numbers.items()
        },
        get_table(AdCreative): {
            uuid5(ID_NAMESPACE, key): values for key, values in creatives.items()
        },
    }

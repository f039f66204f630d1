"""Column and constraint builders for the tables that editors write with plain SQL."""

from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, func
from sqlalchemy.orm import mapped_column

ContentId = Annotated[UUID, mapped_column(primary_key=True, server_default=func.gen_random_uuid())]


def format_sql_list(values: Iterable[str]) -> str:
    return ", ".join(f"'{value}'" for value in values)


def require_text(column_name: str, max_length: int) -> CheckConstraint:
    """Rejects a blank value and one over `max_length` characters. NULL passes."""
    return CheckConstraint(
        f"{column_name} ~ '\\S' AND char_length({column_name}) <= {max_length}",
        name=f"{column_name}_has_1_to_{max_length}_characters",
    )


def require_one_of(column_name: str, values: Iterable[str]) -> CheckConstraint:
    return CheckConstraint(
        f"{column_name} IN ({format_sql_list(values)})", name=f"{column_name}_is_known"
    )

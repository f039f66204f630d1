"""The query of a pull. It limits a page by text size too: 1,000 notes can hold 40 MB."""

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Table,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)

MAX_PAGE_TEXT_BYTES = 1024 * 1024
PRIVATE_COLUMNS = frozenset({"user_id", "device_id"})


def build_text_size(table: Table) -> ColumnElement[int]:
    """Return a row's text size in bytes. PostgreSQL reads it without decompressing the text."""
    zero: ColumnElement[int] = literal_column("0")
    sizes = (
        func.coalesce(func.octet_length(cast(column, Text)), zero)
        for column in table.c
        if isinstance(column.type, Text | ARRAY)
    )
    return sum(sizes, zero)


def build_page_query(table: Table, *conditions: ColumnElement[bool]) -> Executable:
    """Select up to `limit` rows after `after_revision`.

    The first row that ends past `MAX_PAGE_TEXT_BYTES` is the last, and has `is_overflow` set.
    """
    rows = (
        select(
            *(column for column in table.c if column.name not in PRIVATE_COLUMNS),
            build_text_size(table).label("text_size"),
        )
        .where(*conditions, table.c.revision > bindparam("after_revision"))
        .order_by(table.c.revision)
        .limit(bindparam("limit"))
        .subquery()
    )
    end_offset = func.sum(rows.c.text_size).over(order_by=rows.c.revision)
    page = select(rows, end_offset.label("end_offset")).subquery()
    return (
        select(
            *(column for column in page.c if column.name in table.c),
            (page.c.end_offset > MAX_PAGE_TEXT_BYTES).label("is_overflow"),
        )
        .where(page.c.end_offset - page.c.text_size <= MAX_PAGE_TEXT_BYTES)
        .order_by(page.c.revision)
    )

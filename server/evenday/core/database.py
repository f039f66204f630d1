import asyncio
from collections.abc import AsyncIterator, Awaitable
from datetime import datetime
from functools import cache
from typing import Annotated, TypeVar

from fastapi import Depends
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from evenday.core.settings import get_settings

ResultT = TypeVar("ResultT")

# Without these, a connection to a host that has vanished blocks for 15 minutes or more.
CONNECTION_TIMEOUTS = {"connect_timeout": 5, "keepalives_idle": 15, "tcp_user_timeout": 30_000}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(type_annotation_map={datetime: DateTime(timezone=True), str: Text()})


def create_engine(pool_size: int, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        get_settings().sqlalchemy_url,
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # The app gives up after 10 seconds, so a longer queue would serve abandoned requests.
        pool_timeout=10,
        isolation_level=isolation_level,
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", **CONNECTION_TIMEOUTS},
    )


@cache
def get_engine() -> AsyncEngine:
    return create_engine(get_settings().database_pool_size, "READ COMMITTED")


@cache
def get_autocommit_engine() -> AsyncEngine:
    """Return the engine for statements that commit independently of the caller's transaction.

    It has its own pool: requests that hold a connection while they wait for a second one from
    the same pool would deadlock under load.
    """
    return create_engine(2, "AUTOCOMMIT")


async def dispose_engines() -> None:
    await get_engine().dispose()
    await get_autocommit_engine().dispose()


def open_session() -> AsyncSession:
    """Return a session for `async with`. Uncommitted changes are rolled back on exit."""
    return AsyncSession(get_engine(), expire_on_commit=False)


async def provide_session() -> AsyncIterator[AsyncSession]:
    async with open_session() as database:
        yield database


# Function scope returns the connection to the pool before the response body is sent.
DatabaseSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]


def run_async(operation: Awaitable[ResultT]) -> ResultT:
    """Run `operation` from synchronous code, such as a Celery task, in a new event loop."""

    async def run_and_dispose() -> ResultT:
        try:
            return await operation
        finally:
            await dispose_engines()

    return asyncio.run(run_and_dispose())

"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert

from evenday.core.database import get_autocommit_engine
from evenday.core.errors import ApiError
from evenday.core.models import RateLimitCounter
from evenday.core.settings import get_settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def normalize_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, since one client controls all of that."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


async def get_client_address(request: Request) -> str:
    """Behind a proxy, uvicorn resolves the address if `FORWARDED_ALLOW_IPS` lists that proxy."""
    return normalize_address(request.client.host) if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def build_counter_key(limit: RateLimit, subject: object) -> str:
    """Return a keyed hash, so that the table holds no e-mail or client addresses."""
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(secret_key, f"{limit.name}:{subject}".encode(), "sha256").hexdigest()


async def enforce_rate_limit(limit: RateLimit, subject: object) -> None:
    """Count one request by `subject`, and raise a 429 error if that exceeds `limit`.

    The count is committed even if the request fails. Refused requests do not extend the window.
    """
    counter = RateLimitCounter
    window_end = func.now() + limit.window
    is_expired = counter.expires_at <= func.now()
    statement = (
        insert(counter)
        .values(key=build_counter_key(limit, subject), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at, func.now())
    )
    async with get_autocommit_engine().connect() as connection:
        request_count, expires_at, now = (await connection.execute(statement)).one()

    if request_count > limit.max_count * get_settings().rate_limit_multiplier:
        retry_seconds = math.ceil((expires_at - now).total_seconds())
        raise ApiError(
            429,
            "rate_limited",
            f"Too many requests. Retry in {retry_seconds} seconds.",
            headers={"Retry-After": str(retry_seconds)},
        )


async def reset_rate_limit(limit: RateLimit, subject: object) -> None:
    key = build_counter_key(limit, subject)
    async with get_autocommit_engine().connect() as connection:
        await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))

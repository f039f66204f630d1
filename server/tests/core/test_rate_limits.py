import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from evenday.core.errors import ApiError
from evenday.core.models import RateLimitCounter
from evenday.core.rate_limits import (
    RateLimit,
    enforce_rate_limit,
    normalize_address,
    reset_rate_limit,
)
from evenday.core.tasks import purge_expired_rate_limits

LIMIT = RateLimit("test", max_count=3, window=timedelta(minutes=5))


async def count_allowed_requests(subject="a"):
    requests = (enforce_rate_limit(LIMIT, subject) for _ in range(10))
    return (await asyncio.gather(*requests, return_exceptions=True)).count(None)


async def expire_counters(database):
    await database.execute(update(RateLimitCounter).values(expires_at=func.now()))
    await database.commit()


async def test_concurrent_requests_are_limited_per_subject():
    assert await count_allowed_requests("a") == 3
    assert await count_allowed_requests("b") == 3


async def test_refusal_says_when_to_retry():
    await count_allowed_requests()

    with pytest.raises(ApiError) as refusal:
        await enforce_rate_limit(LIMIT, "a")

    assert refusal.value.status_code == 429
    assert 0 < int(refusal.value.headers["Retry-After"]) <= 300


async def test_limit_ends_with_its_window(database):
    await count_allowed_requests()

    await expire_counters(database)

    assert await count_allowed_requests() == 3


async def test_reset_clears_the_count():
    await count_allowed_requests()

    await reset_rate_limit(LIMIT, "a")

    assert await count_allowed_requests() == 3


async def test_only_expired_counters_are_purged(database):
    await enforce_rate_limit(LIMIT, "a")
    await expire_counters(database)
    await count_allowed_requests("b")

    await purge_expired_rate_limits(database)

    assert (await database.scalars(select(RateLimitCounter.request_count))).all() == [10]


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:a:b:c:d", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_clients_are_counted_by_network(host, expected_address):
    assert normalize_address(host) == expected_address

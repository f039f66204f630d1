from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.checkins.models import CheckIn


async def compute_streaks(
    database: AsyncSession, owners: Sequence[User], now: datetime
) -> dict[UUID, int]:
    """Count each owner's consecutive check-in days ending today or yesterday in their timezone."""
    if not owners:
        return {}

    is_streak_end = []
    for owner in owners:
        today = now.astimezone(ZoneInfo(owner.timezone)).date()
        is_recent = CheckIn.local_date.between(today - timedelta(days=1), today)
        is_streak_end.append((CheckIn.user_id == owner.id) & is_recent)

    check_in_days = select(CheckIn.user_id, CheckIn.local_date).where(CheckIn.deleted_at.is_(None))
    streak_days = check_in_days.where(or_(*is_streak_end)).cte(recursive=True)
    # LIMIT forces one index lookup per day. As a join, each step can scan the whole journal.
    previous_day = (
        check_in_days.where(
            CheckIn.user_id == streak_days.c.user_id,
            CheckIn.local_date == streak_days.c.local_date - 1,
        )
        .limit(1)
        .lateral()
    )
    streak_days = streak_days.union(
        select(previous_day).select_from(streak_days.join(previous_day, true()))
    )
    rows = await database.execute(
        select(streak_days.c.user_id, func.count()).group_by(streak_days.c.user_id)
    )
    return {owner.id: 0 for owner in owners} | dict(rows.all())

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update

from evenday.core.errors import FieldError, InvalidFieldsError
from evenday.habits.models import Habit, HabitLog
from evenday.sync.collection import Collection, Transition, Version, WriteContext
from evenday.sync.revisions import reserve_revisions

MAX_HABIT_COUNT = 200


async def enforce_habit_limit(context: WriteContext, transitions: list[Transition]) -> None:
    """Refuse the habits of this batch that take the user past `MAX_HABIT_COUNT`."""
    habit_count = await context.database.scalar(
        select(func.count()).where(Habit.user_id == context.user_id, Habit.deleted_at.is_(None))
    )
    excess_count = (habit_count or 0) - MAX_HABIT_COUNT
    if excess_count <= 0:
        return
    new_indexes = [transition.index for transition in transitions if transition.is_creation]
    message = f"An account can have at most {MAX_HABIT_COUNT} habits"
    raise InvalidFieldsError(
        [
            FieldError(field=f"records.{index}", message=message)
            for index in new_indexes[-excess_count:]
        ]
    )


async def delete_habit_logs(context: WriteContext, habit_id: UUID, deleted_at: datetime) -> None:
    """Turn the habit's live logs into tombstones, each with a new revision."""
    is_habit_log = (HabitLog.user_id == context.user_id) & (HabitLog.habit_id == habit_id)
    live_logs = (
        select(HabitLog.local_date, func.row_number().over().label("row_number"))
        .where(is_habit_log, HabitLog.deleted_at.is_(None))
        .subquery()
    )
    log_count = await context.database.scalar(select(func.count()).select_from(live_logs))
    if not log_count:
        return
    reservation = await reserve_revisions(context.database, context.user_id, "habitlogs", log_count)
    await context.database.execute(
        update(HabitLog)
        .where(is_habit_log, HabitLog.local_date == live_logs.c.local_date)
        .values(
            done=None,
            device_id=None,
            deleted_at=deleted_at,
            updated_at=func.greatest(HabitLog.updated_at, deleted_at),
            revision=live_logs.c.row_number + (reservation.revisions.start - 1),
        )
        .execution_options(synchronize_session=False)
    )


class HabitCollection(Collection):
    topic = "habits"
    model = Habit

    async def finish_writes(self, context: WriteContext, transitions: list[Transition]) -> None:
        await enforce_habit_limit(context, transitions)
        for transition in transitions:
            if transition.is_deletion:
                habit = transition.after
                await delete_habit_logs(context, habit["id"], habit["deleted_at"])


class HabitLogCollection(Collection):
    topic = "habitlogs"
    model = HabitLog

    async def prepare_writes(self, context: WriteContext, incoming: list[Version]) -> list[Version]:
        """Refuse logs of unknown habits, and turn logs of deleted habits into tombstones."""
        habits = await context.database.execute(
            select(Habit.id, Habit.deleted_at).where(
                Habit.user_id == context.user_id,
                Habit.id.in_({log["habit_id"] for log in incoming}),
            )
        )
        deletion_times = {habit.id: habit.deleted_at for habit in habits}
        errors = [
            FieldError(field=f"records.{index}.habitId", message="No habit has this id")
            for index, log in enumerate(incoming)
            if log["deleted_at"] is None and log["habit_id"] not in deletion_times
        ]
        if errors:
            raise InvalidFieldsError(errors)
        return [
            self.erase_content(log) | {"deleted_at": deleted_at}
            if (deleted_at := deletion_times.get(log["habit_id"]))
            else log
            for log in incoming
        ]


HABITS = HabitCollection()
HABIT_LOGS = HabitLogCollection()

from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.core.database import open_session, run_async
from evenday.core.settings import get_settings

PeriodicHandler = Callable[[AsyncSession], Awaitable[None]]

HOURLY = crontab(minute=0)
EVERY_MINUTE = crontab()

celery_app = Celery("evenday")
# A callable defers reading the environment until the first use of the broker.
celery_app.add_defaults(
    lambda: {
        "broker_url": get_settings().broker_url,
        "broker_transport_options": (
            {} if get_settings().celery_broker_url else {"pool_pre_ping": True}
        ),
        "broker_connection_max_retries": None,
        # The in-memory scheduler needs no state file; every periodic task is idempotent.
        "beat_scheduler": "celery.beat:Scheduler",
        "task_ignore_result": True,
        # With a prefetch multiplier of 1, a busy worker then reserves no further task.
        "task_acks_late": True,
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }
)

beat_schedule: dict[str, dict[str, object]] = {}


def get_task_name(handler: Callable[..., object]) -> str:
    return f"{handler.__module__}.{handler.__name__}"


def run_periodically(schedule: crontab | timedelta) -> Callable[[PeriodicHandler], PeriodicHandler]:
    """Register the decorated handler as a beat task. Its session is committed when it returns."""

    def register_handler(handler: PeriodicHandler) -> PeriodicHandler:
        async def run_handler() -> None:
            async with open_session() as database:
                await handler(database)
                await database.commit()

        task_name = get_task_name(handler)

        @celery_app.task(name=task_name)
        def run_task() -> None:
            run_async(run_handler())

        beat_schedule[task_name] = {"task": task_name, "schedule": schedule}
        return handler

    return register_handler

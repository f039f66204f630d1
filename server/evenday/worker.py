"""Entry point of `celery -A evenday.worker worker` and `celery -A evenday.worker beat`."""

from celery.signals import setup_logging

from evenday.core.celery import beat_schedule, celery_app
from evenday.core.discovery import import_feature_modules
from evenday.core.logging import configure_logging

import_feature_modules("models")
import_feature_modules("tasks")
celery_app.conf.beat_schedule = beat_schedule


@setup_logging.connect
def configure_worker_logging(loglevel: int, **_options: object) -> None:
    configure_logging(loglevel)

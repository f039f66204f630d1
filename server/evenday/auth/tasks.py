from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.auth.mail import send_mail
from evenday.auth.notice import Notice
from evenday.auth.password_reset import (
    RESET_TOKEN_LIFETIME,
    create_reset_token,
    delete_expired_reset_tokens,
)
from evenday.auth.sessions import delete_expired_sessions
from evenday.core.celery import HOURLY, run_periodically
from evenday.core.settings import get_settings
from evenday.jobs.models import Job
from evenday.jobs.tasks import define_job


def build_reset_notice(token: str) -> Notice:
    lifetime_minutes = RESET_TOKEN_LIFETIME // timedelta(minutes=1)
    return Notice(
        title="Reset your password",
        message=(
            "Open this on the phone where you use Evenday. "
            f"The link works once, for the next {lifetime_minutes} minutes."
        ),
        button_label="Choose a new password",
        button_url=f"{get_settings().public_url}/reset-password?token={token}",
        footnote="If you didn't ask for this, you can ignore it. Your password stays the same.",
    )


@define_job
async def send_reset_mail(database: AsyncSession, job: Job) -> None:
    """The token is created here, so neither the job row nor the broker ever holds it."""
    user = await database.get_one(User, job.user_id)
    token = create_reset_token(database, user.id)
    # Committed before sending, so a delivered link works even if the worker dies right after.
    await database.commit()
    await send_mail(user.email, "Reset your Evenday password", build_reset_notice(token))


@run_periodically(HOURLY)
async def purge_expired_credentials(database: AsyncSession) -> None:
    await delete_expired_sessions(database)
    await delete_expired_reset_tokens(database)

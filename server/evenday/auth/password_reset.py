import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.auth.models import PasswordResetToken
from evenday.auth.service import (
    hash_new_password,
    lock_user,
    replace_password,
    reset_sign_in_limits,
)
from evenday.auth.sessions import revoke_sessions
from evenday.auth.tokens import compute_digest
from evenday.core.errors import ApiError

RESET_TOKEN_LIFETIME = timedelta(minutes=30)


class InvalidResetTokenError(ApiError):
    def __init__(self) -> None:
        message = "This link has expired or was already used. Ask for a new one."
        super().__init__(400, "invalid_reset_token", message)


def create_reset_token(database: AsyncSession, user_id: UUID) -> str:
    """Return a new token and add its digest to `database`. The caller commits."""
    token = secrets.token_urlsafe(32)
    database.add(
        PasswordResetToken(
            token_digest=compute_digest(token),
            user_id=user_id,
            expires_at=datetime.now(UTC) + RESET_TOKEN_LIFETIME,
        )
    )
    return token


async def find_reset_user_id(database: AsyncSession, token: str) -> UUID | None:
    """Return the owner of `token`, or None if it is unknown, used or expired."""
    return await database.scalar(
        select(PasswordResetToken.user_id).where(
            PasswordResetToken.token_digest == compute_digest(token),
            PasswordResetToken.expires_at > func.now(),
        )
    )


async def reset_password(database: AsyncSession, token: str, password: str, address: str) -> None:
    user_id = await find_reset_user_id(database, token)
    if user_id is None:
        raise InvalidResetTokenError
    password_hash = await hash_new_password(database, password)
    user = await lock_user(database, user_id)
    # A concurrent request may have consumed the token before this one got the lock.
    if await find_reset_user_id(database, token) is None:
        raise InvalidResetTokenError
    await replace_password(database, user, password_hash)
    await revoke_sessions(database, user_id)
    await database.commit()
    await reset_sign_in_limits(user.email, address)


async def delete_expired_reset_tokens(database: AsyncSession) -> None:
    await database.execute(
        delete(PasswordResetToken).where(PasswordResetToken.expires_at < func.now())
    )

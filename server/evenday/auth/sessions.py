"""Creation, listing and revocation of sessions. Callers commit."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.auth.models import UserSession
from evenday.auth.tokens import (
    CHALLENGE_TOKEN,
    SESSION_TOKEN,
    TokenClaims,
    encode_token,
)
from evenday.live.events import disconnect_sessions, publish_change

SESSION_IDLE_TIMEOUT = timedelta(days=365)


async def create_session(
    database: AsyncSession,
    user_id: UUID,
    device_name: str | None,
    *,
    is_two_factor_pending: bool = False,
) -> UserSession:
    session = UserSession(
        user_id=user_id, device_name=device_name, is_two_factor_pending=is_two_factor_pending
    )
    database.add(session)
    await database.flush()
    return session


def issue_token(session: UserSession) -> str:
    """Return a challenge token for a two-factor-pending `session`, else a session token."""
    purpose = CHALLENGE_TOKEN if session.is_two_factor_pending else SESSION_TOKEN
    return encode_token(purpose, TokenClaims(user_id=session.user_id, session_id=session.id))


async def list_active_sessions(database: AsyncSession, user_id: UUID) -> Sequence[UserSession]:
    sessions = await database.scalars(
        select(UserSession)
        .where(
            UserSession.user_id == user_id,
            ~UserSession.is_two_factor_pending,
            UserSession.last_active_at > func.now() - SESSION_IDLE_TIMEOUT,
        )
        .order_by(UserSession.last_active_at.desc())
    )
    return sessions.all()


async def revoke_sessions(
    database: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> int:
    """Revoke the user's sessions that match `conditions` (all if none); return their count."""
    deleted_rows = await database.scalars(
        delete(UserSession)
        .where(UserSession.user_id == user_id, *conditions)
        .returning(UserSession.id)
    )
    session_ids = list(deleted_rows)
    if session_ids:
        await disconnect_sessions(database, user_id, session_ids)
        await publish_change(database, user_id, "account")
    return len(session_ids)


async def revoke_other_sessions(database: AsyncSession, session: UserSession) -> None:
    await revoke_sessions(database, session.user_id, UserSession.id != session.id)


async def delete_expired_sessions(database: AsyncSession) -> None:
    is_idle = UserSession.last_active_at < func.now() - SESSION_IDLE_TIMEOUT
    is_expired_challenge = UserSession.is_two_factor_pending & (
        UserSession.created_at < func.now() - CHALLENGE_TOKEN.lifetime
    )
    await database.execute(delete(UserSession).where(is_idle | is_expired_challenge))

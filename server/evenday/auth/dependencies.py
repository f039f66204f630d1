from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from evenday.accounts.models import DeletedAccount, User
from evenday.auth.errors import AccountDeletedError, SessionExpiredError
from evenday.auth.models import UserSession
from evenday.auth.sessions import SESSION_IDLE_TIMEOUT
from evenday.auth.tokens import SESSION_TOKEN, compute_digest, decode_token
from evenday.core.database import DatabaseSession

ACTIVITY_WRITE_INTERVAL = timedelta(minutes=15)

# Built once, because every private request executes it.
SELECT_SESSION_WITH_USER = (
    select(UserSession)
    .options(joinedload(UserSession.user, innerjoin=True))
    .where(UserSession.id == bindparam("session_id"), ~UserSession.is_two_factor_pending)
)

bearer_scheme = HTTPBearer(auto_error=False)


async def authenticate_token(database: AsyncSession, token: str) -> UserSession:
    """Return the session that `token` names, with `user` loaded, or raise a 401 `ApiError`."""
    claims = decode_token(SESSION_TOKEN, token)
    if claims is None:
        raise SessionExpiredError

    session = await database.scalar(SELECT_SESSION_WITH_USER, {"session_id": claims.session_id})
    if session is None:
        is_deleted = await database.get(DeletedAccount, compute_digest(str(claims.user_id)))
        raise AccountDeletedError if is_deleted else SessionExpiredError

    now = datetime.now(UTC)
    idle_duration = now - session.last_active_at
    if idle_duration > SESSION_IDLE_TIMEOUT:
        raise SessionExpiredError
    if idle_duration > ACTIVITY_WRITE_INTERVAL:
        await database.execute(
            update(UserSession).where(UserSession.id == session.id).values(last_active_at=now)
        )
        await database.commit()
    return session


async def get_current_session(
    database: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UserSession:
    if credentials is None:
        raise SessionExpiredError
    return await authenticate_token(database, credentials.credentials)


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(session: CurrentSession) -> User:
    return session.user


CurrentUser = Annotated[User, Depends(get_current_user)]

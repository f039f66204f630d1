from uuid import UUID

from fastapi import APIRouter

from evenday.accounts.models import User
from evenday.accounts.schemas import UserResponse
from evenday.auth import service, sessions
from evenday.auth.dependencies import CurrentSession
from evenday.auth.models import UserSession
from evenday.auth.rate_limits import PASSWORD_PER_ADDRESS, SIGN_UP_PER_ADDRESS
from evenday.auth.schemas import (
    ChangePasswordRequest,
    SessionList,
    SessionResponse,
    SignedInResponse,
    SignInRequest,
    SignUpRequest,
    TwoFactorChallenge,
)
from evenday.core.database import DatabaseSession
from evenday.core.errors import NotFoundError
from evenday.core.rate_limits import ClientAddress, enforce_rate_limit

public_router = APIRouter(prefix="/auth")
router = APIRouter(prefix="/auth")


def build_signed_in_response(user: User, session: UserSession) -> SignedInResponse:
    return SignedInResponse(
        token=sessions.issue_token(session),
        user=UserResponse.model_validate(user),
    )


@public_router.post("/signup", status_code=201)
async def sign_up(
    request: SignUpRequest, database: DatabaseSession, address: ClientAddress
) -> SignedInResponse:
    await enforce_rate_limit(SIGN_UP_PER_ADDRESS, address)
    user, session = await service.sign_up(database, request)
    return build_signed_in_response(user, session)


@public_router.post("/signin")
async def sign_in(
    request: SignInRequest, database: DatabaseSession, address: ClientAddress
) -> SignedInResponse | TwoFactorChallenge:
    await enforce_rate_limit(PASSWORD_PER_ADDRESS, address)
    user, session = await service.sign_in(database, request, address)
    if session.is_two_factor_pending:
        return TwoFactorChallenge(challenge_token=sessions.issue_token(session))
    return build_signed_in_response(user, session)


@router.post("/signout", status_code=204)
async def sign_out(session: CurrentSession, database: DatabaseSession) -> None:
    await sessions.revoke_sessions(database, session.user_id, UserSession.id == session.id)
    await database.commit()


@router.post("/password", status_code=204)
async def change_password(
    request: ChangePasswordRequest,
    session: CurrentSession,
    database: DatabaseSession,
    address: ClientAddress,
) -> None:
    """Signs out every other device."""
    await enforce_rate_limit(PASSWORD_PER_ADDRESS, address)
    await service.change_password(database, session, request)


@router.get("/sessions")
async def list_sessions(current_session: CurrentSession, database: DatabaseSession) -> SessionList:
    """The current device comes first, then the most recently active."""
    active_sessions = await sessions.list_active_sessions(database, current_session.user_id)
    responses = [
        SessionResponse(
            id=session.id,
            device_name=session.device_name,
            is_current=session.id == current_session.id,
            created_at=session.created_at,
            last_active_at=session.last_active_at,
        )
        for session in active_sessions
    ]
    return SessionList(sessions=sorted(responses, key=lambda response: not response.is_current))


@router.delete("/sessions", status_code=204)
async def revoke_other_sessions(session: CurrentSession, database: DatabaseSession) -> None:
    await sessions.revoke_other_sessions(database, session)
    await database.commit()


@router.delete("/sessions/{id}", status_code=204)
async def revoke_session(id: UUID, session: CurrentSession, database: DatabaseSession) -> None:
    if not await sessions.revoke_sessions(database, session.user_id, UserSession.id == id):
        raise NotFoundError("That device is already signed out.")
    await database.commit()

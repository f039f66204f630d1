"""Sign-up, sign-in and password change."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.auth.errors import InvalidCredentialsError, SessionExpiredError
from evenday.auth.models import PasswordResetToken, UserSession
from evenday.auth.passwords import hash_password, verify_password
from evenday.auth.rate_limits import (
    CONFIRMATION_PER_ACCOUNT,
    SIGN_IN_PER_ACCOUNT,
    SIGN_IN_PER_ACCOUNT_AND_ADDRESS,
    SIGN_UP_PER_ACCOUNT,
)
from evenday.auth.schemas import ChangePasswordRequest, SignInRequest, SignUpRequest
from evenday.auth.sessions import create_session, revoke_other_sessions
from evenday.core.errors import ApiError, FieldError
from evenday.core.rate_limits import enforce_rate_limit, reset_rate_limit


async def find_user_by_email(database: AsyncSession, email: str) -> User | None:
    return await database.scalar(select(User).where(User.email == email))


async def lock_user(database: AsyncSession, user_id: UUID) -> User:
    """Reload the user and lock the row until the next commit."""
    user = await database.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise SessionExpiredError
    return user


async def sign_up(database: AsyncSession, request: SignUpRequest) -> tuple[User, UserSession]:
    await enforce_rate_limit(SIGN_UP_PER_ACCOUNT, request.email)
    user = User(
        email=request.email,
        password_hash=await hash_password(request.password),
        display_name=request.display_name,
        region=request.region,
        timezone=request.timezone,
        is_findable=request.is_findable,
    )
    database.add(user)
    try:
        await database.flush()
    except IntegrityError as error:
        message = "This e-mail already has an account."
        fields = [FieldError(field="email", message=message)]
        raise ApiError(409, "email_taken", message, fields=fields) from error
    session = await create_session(database, user.id, request.device_name)
    await database.commit()
    return user, session


async def authenticate_password(database: AsyncSession, email: str, password: str) -> User | None:
    """Return the user if `password` is correct, with the row locked until the next commit.

    Commits first, so that no pooled connection is held while bcrypt runs. The locking read
    then keeps a concurrent reset from missing a session opened with the previous password.
    """
    password_hash = await database.scalar(select(User.password_hash).where(User.email == email))
    await database.commit()
    if not await verify_password(password, password_hash):
        return None
    return await database.scalar(
        select(User)
        .where(User.email == email, User.password_hash == password_hash)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def confirm_password(database: AsyncSession, user: User, password: str, field: str) -> None:
    """Raise a 401 that names `field` unless `password` is the signed-in user's."""
    await enforce_rate_limit(CONFIRMATION_PER_ACCOUNT, user.id)
    if await authenticate_password(database, user.email, password) is None:
        raise InvalidCredentialsError("That password isn't right.", field)
    await reset_rate_limit(CONFIRMATION_PER_ACCOUNT, user.id)


async def reset_sign_in_limits(email: str, address: str) -> None:
    await reset_rate_limit(SIGN_IN_PER_ACCOUNT_AND_ADDRESS, (email, address))
    await reset_rate_limit(SIGN_IN_PER_ACCOUNT, email)


async def sign_in(
    database: AsyncSession, request: SignInRequest, address: str
) -> tuple[User, UserSession]:
    # In this order, so that the refused requests of one address do not count against the account.
    await enforce_rate_limit(SIGN_IN_PER_ACCOUNT_AND_ADDRESS, (request.email, address))
    await enforce_rate_limit(SIGN_IN_PER_ACCOUNT, request.email)
    user = await authenticate_password(database, request.email, request.password)
    if user is None:
        raise InvalidCredentialsError("That e-mail and password don't match.")
    session = await create_session(
        database, user.id, request.device_name, is_two_factor_pending=user.two_factor_enabled
    )
    await database.commit()
    await reset_sign_in_limits(request.email, address)
    return user, session


async def hash_new_password(database: AsyncSession, password: str) -> str:
    """Commits first, so that no pooled connection is held while bcrypt runs."""
    await database.commit()
    return await hash_password(password)


async def replace_password(database: AsyncSession, user: User, password_hash: str) -> None:
    """Store `password_hash` for the locked `user`, and invalidate the user's reset tokens."""
    user.password_hash = password_hash
    await database.execute(delete(PasswordResetToken).where(PasswordResetToken.user_id == user.id))


async def change_password(
    database: AsyncSession, session: UserSession, request: ChangePasswordRequest
) -> None:
    # The hash comes first, because the row lock from the confirmation must last until the commit.
    password_hash = await hash_new_password(database, request.new_password)
    await confirm_password(database, session.user, request.current_password, "currentPassword")
    await replace_password(database, session.user, password_hash)
    await revoke_other_sessions(database, session)
    await database.commit()

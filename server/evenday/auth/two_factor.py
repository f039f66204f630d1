"""Two-factor setup, sign-in and removal.

Each operation locks the user's row before it reads the two-factor columns, so concurrent
requests cannot both accept one code.
"""

import re

import pyotp
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.auth import recovery_codes, totp
from evenday.auth.errors import InvalidCredentialsError, SessionExpiredError
from evenday.auth.models import UserSession
from evenday.auth.rate_limits import CODE_PER_ACCOUNT, TOTP_PER_ACCOUNT_DAILY
from evenday.auth.schemas import BothFactorsRequest, TwoFactorSetup, VerifyTwoFactorRequest
from evenday.auth.service import confirm_password, lock_user
from evenday.auth.tokens import CHALLENGE_TOKEN, decode_token
from evenday.core.errors import ApiError
from evenday.core.rate_limits import enforce_rate_limit, reset_rate_limit
from evenday.live.events import publish_change

CODE_SEPARATORS = re.compile(r"[\s-]")


def require_enabled(user: User) -> None:
    if not user.two_factor_enabled:
        raise ApiError(409, "two_factor_disabled", "Two-factor sign-in is already off.")


def require_disabled(user: User) -> None:
    if user.two_factor_enabled:
        raise ApiError(409, "two_factor_enabled", "Two-factor sign-in is already on.")


def consume_totp_code(user: User, code: str) -> bool:
    secret = totp.decrypt_secret(user.encrypted_totp_secret)
    step = totp.find_matching_step(secret, code) if secret else None
    if step is None or step <= user.last_totp_step:
        return False
    user.last_totp_step = step
    return True


async def consume_code(database: AsyncSession, user: User, typed_code: str) -> None:
    """Consume an authenticator or recovery code of the locked `user`, or raise a 401."""
    await enforce_rate_limit(CODE_PER_ACCOUNT, user.id)
    code = CODE_SEPARATORS.sub("", typed_code).lower()
    if len(code) == totp.CODE_LENGTH:
        # Recovery codes are exempt: they are too long to guess, and let a locked-out owner in.
        await enforce_rate_limit(TOTP_PER_ACCOUNT_DAILY, user.id)
        is_valid = consume_totp_code(user, code)
    else:
        is_valid = await recovery_codes.consume_recovery_code(database, user.id, code)
    if not is_valid:
        raise InvalidCredentialsError("That code isn't right, or was already used.", "code")

    await reset_rate_limit(CODE_PER_ACCOUNT, user.id)
    await reset_rate_limit(TOTP_PER_ACCOUNT_DAILY, user.id)


async def start_setup(database: AsyncSession, user: User) -> TwoFactorSetup:
    """Store a secret that has no effect until `enable_two_factor` confirms it.

    An unconfirmed secret is returned again, so an entry that is already in the authenticator
    stays valid when the setup screen is reopened.
    """
    await lock_user(database, user.id)
    require_disabled(user)
    secret = totp.decrypt_secret(user.encrypted_totp_secret) or pyotp.random_base32()
    user.encrypted_totp_secret = totp.encrypt_secret(secret)
    await database.commit()
    return TwoFactorSetup(secret=secret, otpauth_uri=totp.build_otpauth_uri(secret, user.email))


async def enable_two_factor(
    database: AsyncSession, user: User, request: BothFactorsRequest
) -> list[str]:
    """Return the recovery codes.

    Without the password, anyone holding the phone could lock its owner out for good, since a
    password reset keeps two-factor on.
    """
    await confirm_password(database, user, request.password, "password")
    require_disabled(user)
    await consume_code(database, user, request.code)
    user.two_factor_enabled = True
    codes = await recovery_codes.replace_recovery_codes(database, user.id)
    await publish_change(database, user.id, "account")
    await database.commit()
    return codes


async def complete_sign_in(
    database: AsyncSession, request: VerifyTwoFactorRequest
) -> tuple[User, UserSession]:
    claims = decode_token(CHALLENGE_TOKEN, request.challenge_token)
    if claims is None:
        raise SessionExpiredError
    user = await lock_user(database, claims.user_id)
    session = await database.scalar(
        select(UserSession)
        .where(UserSession.id == claims.session_id, UserSession.is_two_factor_pending)
        .with_for_update()
    )
    if session is None:
        raise SessionExpiredError
    await consume_code(database, user, request.code)
    session.is_two_factor_pending = False
    await database.commit()
    return user, session


async def confirm_both_factors(
    database: AsyncSession, user: User, request: BothFactorsRequest
) -> None:
    await confirm_password(database, user, request.password, "password")
    require_enabled(user)
    await consume_code(database, user, request.code)


async def regenerate_recovery_codes(
    database: AsyncSession, user: User, request: BothFactorsRequest
) -> list[str]:
    await confirm_both_factors(database, user, request)
    codes = await recovery_codes.replace_recovery_codes(database, user.id)
    await database.commit()
    return codes


async def disable_two_factor(
    database: AsyncSession, user: User, request: BothFactorsRequest
) -> None:
    await confirm_both_factors(database, user, request)
    user.two_factor_enabled = False
    user.encrypted_totp_secret = None
    user.last_totp_step = 0
    await recovery_codes.delete_recovery_codes(database, user.id)
    await publish_change(database, user.id, "account")
    await database.commit()

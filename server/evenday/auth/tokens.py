"""Signed tokens that name a session row, and digests of values that are stored hashed."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt

from evenday.core.settings import get_settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenPurpose:
    audience: str
    lifetime: timedelta


# The session row's idle timeout ends a session; `exp` must not sign out an active user.
SESSION_TOKEN = TokenPurpose("evenday:session", timedelta(days=100 * 365))
CHALLENGE_TOKEN = TokenPurpose("evenday:two-factor", timedelta(minutes=10))


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def encode_token(purpose: TokenPurpose, claims: TokenClaims) -> str:
    payload = {
        "sub": str(claims.user_id),
        "jti": str(claims.session_id),
        "aud": purpose.audience,
        "exp": datetime.now(UTC) + purpose.lifetime,
    }
    return jwt.encode(payload, get_settings().secret_key.get_secret_value(), ALGORITHM)


def decode_token(purpose: TokenPurpose, token: str) -> TokenClaims | None:
    """Return None if `token` is malformed, forged, expired or issued for another purpose."""
    try:
        payload = jwt.decode(
            token,
            get_settings().accepted_secret_keys,
            algorithms=[ALGORITHM],
            audience=purpose.audience,
            options={f"require_{claim}": True for claim in ("sub", "jti", "aud", "exp")},
        )
        return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["jti"]))
    except (JWTError, ValueError):
        return None


def compute_digest(value: str) -> str:
    """Hash a random `value` that is too long to guess. Not for passwords."""
    return hashlib.sha256(value.encode()).hexdigest()

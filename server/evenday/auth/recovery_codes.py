"""Single-use codes that replace the authenticator. Callers commit."""

import secrets
import textwrap
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.auth.models import RecoveryCode
from evenday.auth.tokens import compute_digest

CODE_COUNT = 10
# 79 bits, so an unkeyed digest is safe and the codes survive a change of SECRET_KEY.
CODE_LENGTH = 16
GROUP_LENGTH = 4
UNAMBIGUOUS_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def generate_code() -> str:
    return "".join(secrets.choice(UNAMBIGUOUS_ALPHABET) for _ in range(CODE_LENGTH))


async def delete_recovery_codes(database: AsyncSession, user_id: UUID) -> None:
    await database.execute(delete(RecoveryCode).where(RecoveryCode.user_id == user_id))


async def replace_recovery_codes(database: AsyncSession, user_id: UUID) -> list[str]:
    """Return new codes, formatted for display. Only their digests are stored."""
    await delete_recovery_codes(database, user_id)
    codes = [generate_code() for _ in range(CODE_COUNT)]
    database.add_all(
        RecoveryCode(user_id=user_id, code_digest=compute_digest(code)) for code in codes
    )
    return ["-".join(textwrap.wrap(code, GROUP_LENGTH)) for code in codes]


async def consume_recovery_code(database: AsyncSession, user_id: UUID, code: str) -> bool:
    """`code` is lower-case, without separators."""
    deleted_digest = await database.scalar(
        delete(RecoveryCode)
        .where(RecoveryCode.user_id == user_id, RecoveryCode.code_digest == compute_digest(code))
        .returning(RecoveryCode.code_digest)
    )
    return deleted_digest is not None


async def count_recovery_codes(database: AsyncSession, user_id: UUID) -> int:
    result = await database.execute(select(func.count()).where(RecoveryCode.user_id == user_id))
    return result.scalar_one()

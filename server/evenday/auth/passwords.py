import asyncio
import unicodedata

from passlib.context import CryptContext

# Plain bcrypt truncates at 72 bytes; bcrypt_sha256 hashes the whole password.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, passlib verifies a dummy hash, so the duration is the same."""
    return await asyncio.to_thread(
        password_context.verify, normalize_password(password), password_hash
    )

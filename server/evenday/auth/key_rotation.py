"""`python -m evenday.auth.key_rotation` re-encrypts two-factor secrets under `SECRET_KEY`."""

import sys
from uuid import UUID

from sqlalchemy import select

from evenday.accounts.models import User
from evenday.auth.totp import decrypt_secret, encrypt_secret
from evenday.core.database import open_session, run_async

BATCH_SIZE = 500


async def reencrypt_totp_secrets() -> int:
    """Return the number of secrets that no configured key decrypts. Those stay unchanged."""
    unreadable_count = 0
    last_id = UUID(int=0)
    while True:
        async with open_session() as database:
            result = await database.scalars(
                select(User)
                .where(User.encrypted_totp_secret.is_not(None), User.id > last_id)
                .order_by(User.id)
                .limit(BATCH_SIZE)
                .with_for_update(key_share=True)
            )
            users = result.all()
            if not users:
                return unreadable_count
            for user in users:
                if secret := decrypt_secret(user.encrypted_totp_secret):
                    user.encrypted_totp_secret = encrypt_secret(secret)
                else:
                    unreadable_count += 1
            await database.commit()
            last_id = users[-1].id


if __name__ == "__main__":
    if unreadable_count := run_async(reencrypt_totp_secrets()):
        sys.exit(f"{unreadable_count} secrets need a key that PREVIOUS_SECRET_KEYS lacks.")
    print("Every two-factor secret is encrypted under SECRET_KEY.")

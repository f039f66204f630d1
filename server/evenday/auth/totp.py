"""Time-based one-time passwords (RFC 6238) and the encryption of their secrets."""

import base64
import hmac
from datetime import UTC, datetime

import pyotp
from cryptography.fernet import Fernet

from evenday.core.settings import get_settings

ISSUER_NAME = "Evenday"
CODE_LENGTH = 6
ACCEPTED_STEP_OFFSETS = (1, 0, -1)


def create_cipher() -> Fernet:
    secret_key = get_settings().secret_key.get_secret_value().encode()
    derived_key = hmac.digest(secret_key, b"evenday:totp-secret", "sha256")
    return Fernet(base64.urlsafe_b64encode(derived_key))


def encrypt_secret(secret: str) -> str:
    return create_cipher().encrypt(secret.encode()).decode()


def decrypt_secret(encrypted_secret: str) -> str:
    return create_cipher().decrypt(encrypted_secret).decode()


def build_otpauth_uri(secret: str, email: str) -> str:
    return pyotp.TOTP(secret).provisioning_uri(name=email, issuer_name=ISSUER_NAME)


def find_matching_step(secret: str, code: str) -> int | None:
    """Return the time step within one step of now for which `code` is valid."""
    totp = pyotp.TOTP(secret, digits=CODE_LENGTH)
    current_step = totp.timecode(datetime.now(UTC))
    for offset in ACCEPTED_STEP_OFFSETS:
        if pyotp.utils.strings_equal(code, totp.generate_otp(current_step + offset)):
            return current_step + offset
    return None

"""Time-based one-time passwords (RFC 6238) and the encryption of their secrets."""

import base64
import hmac

import pyotp
from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from pyotp.exceptions import OTPVerificationError

from evenday.core.settings import get_settings

ISSUER_NAME = "Evenday"
CODE_LENGTH = 6


def derive_cipher(secret_key: str) -> Fernet:
    derived_key = hmac.digest(secret_key.encode(), b"evenday:totp-secret", "sha256")
    return Fernet(base64.urlsafe_b64encode(derived_key))


def create_cipher() -> MultiFernet:
    return MultiFernet(map(derive_cipher, get_settings().accepted_secret_keys))


def encrypt_secret(secret: str) -> str:
    return create_cipher().encrypt(secret.encode()).decode()


def decrypt_secret(encrypted_secret: str | None) -> str | None:
    """Return None if there is no secret, or its key is no longer configured."""
    if encrypted_secret is None:
        return None
    try:
        return create_cipher().decrypt(encrypted_secret).decode()
    except InvalidToken:
        return None


def build_otpauth_uri(secret: str, email: str) -> str:
    return pyotp.TOTP(secret).provisioning_uri(name=email, issuer_name=ISSUER_NAME)


def find_matching_step(secret: str, code: str) -> int | None:
    """Return the time step within one step of now for which `code` is valid."""
    try:
        return pyotp.TOTP(secret).verify_and_get_timecode(code, valid_window=1)
    except OTPVerificationError:
        return None

from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator

from evenday.accounts.schemas import DisplayName, Region, Timezone, UserResponse
from evenday.auth.passwords import normalize_password
from evenday.core.schemas import ApiModel, Instant, bounded_text

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
# Above MAX_PASSWORD_LENGTH, because decomposed input is longer than its NFKC form.
MAX_CREDENTIAL_LENGTH = 1024


def normalize_email(email: str) -> str:
    # test_environment admits the reserved .test domain and skips DNS queries.
    return validate_email(email.strip(), test_environment=True).normalized.lower()


def validate_password_length(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(normalize_password(password)) <= MAX_PASSWORD_LENGTH:
        raise ValueError(f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.")
    return password


Email = Annotated[str, bounded_text(1, 320), AfterValidator(normalize_email)]
Credential = Annotated[str, bounded_text(1, MAX_CREDENTIAL_LENGTH)]
NewPassword = Annotated[
    str, bounded_text(0, MAX_CREDENTIAL_LENGTH), AfterValidator(validate_password_length)
]
DeviceName = Annotated[str, bounded_text(1, 100)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    region: Region
    timezone: Timezone
    is_findable: bool = True
    device_name: DeviceName | None = None


class SignInRequest(ApiModel):
    email: Email
    password: Credential
    device_name: DeviceName | None = None


class SignedInResponse(ApiModel):
    token: str
    user: UserResponse


class TwoFactorChallenge(ApiModel):
    """Opens no data; `POST /auth/2fa/verify` exchanges it and a code for a session token."""

    challenge_token: str


class ChangePasswordRequest(ApiModel):
    current_password: Credential
    new_password: NewPassword


class ForgotPasswordRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    token: Credential
    password: NewPassword


class TwoFactorSetup(ApiModel):
    secret: str
    otpauth_uri: str


class VerifyTwoFactorRequest(ApiModel):
    """`code` is a 6-digit authenticator code or a recovery code."""

    challenge_token: Credential
    code: Credential


class BothFactorsRequest(ApiModel):
    """`code` is a 6-digit authenticator code or a recovery code."""

    password: Credential
    code: Credential


class RecoveryCodeList(ApiModel):
    recovery_codes: list[str]


class TwoFactorStatus(ApiModel):
    is_enabled: bool
    recovery_code_count: int


class SessionResponse(ApiModel):
    id: UUID
    device_name: str | None
    is_current: bool
    created_at: Instant
    last_active_at: Instant


class SessionList(ApiModel):
    sessions: list[SessionResponse]

"""The three 401 responses. The app chooses its reaction by `code`."""

from evenday.core.errors import ApiError, FieldError

BEARER_CHALLENGE = {"WWW-Authenticate": "Bearer"}


class InvalidCredentialsError(ApiError):
    """A wrong password or code. The session, if there is one, stays valid."""

    def __init__(self, message: str, field: str | None = None) -> None:
        fields = [FieldError(field=field, message=message)] if field else []
        super().__init__(
            401, "invalid_credentials", message, fields=fields, headers=BEARER_CHALLENGE
        )


class SessionExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "session_expired", "Please sign in again.", headers=BEARER_CHALLENGE)


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401, "account_deleted", "This account has been deleted.", headers=BEARER_CHALLENGE
        )

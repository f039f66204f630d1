import unicodedata
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints

from evenday.accounts.search_keys import build_search_key
from evenday.core.schemas import ApiModel, Instant, Text

MAX_DISPLAY_NAME_LENGTH = 40
TIMEZONE_NAMES = available_timezones()


def validate_display_name(value: str) -> str:
    display_name = " ".join(value.split())
    if not build_search_key(display_name) or len(display_name) > MAX_DISPLAY_NAME_LENGTH:
        raise ValueError(f"Use 1 to {MAX_DISPLAY_NAME_LENGTH} characters.")
    if any(unicodedata.category(character) == "Cc" for character in display_name):
        raise ValueError("Leave out control characters.")
    return display_name


def validate_timezone(timezone: str) -> str:
    if timezone not in TIMEZONE_NAMES:
        raise ValueError("Use an IANA timezone name, such as Europe/Berlin.")
    return timezone


DisplayName = Annotated[Text, AfterValidator(validate_display_name)]
Region = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
Timezone = Annotated[Text, AfterValidator(validate_timezone)]


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    tag: str
    region: str
    timezone: str
    is_findable: bool
    disclaimer_accepted_at: Instant | None
    two_factor_enabled: bool
    created_at: Instant


class ProfileUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    region: Region | None = None
    timezone: Timezone | None = None
    is_findable: bool | None = None
    disclaimer_accepted: Literal[True] | None = None

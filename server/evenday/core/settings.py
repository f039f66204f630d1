from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

SecretKey = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations need. Each field is read from the variable of its name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "postgresql:///evenday"
    # An export job holds three connections at once.
    database_pool_size: int = Field(default=10, ge=3)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    secret_key: SecretKey
    previous_secret_keys: Annotated[list[SecretKey], NoDecode] = []
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://")
    app_link_base: str = "evenday://"
    audio_directory: Path
    celery_broker_url: str | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    rate_limit_multiplier: int = Field(default=1, ge=1)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Evenday <no-reply@localhost>"
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @field_validator("cors_origins", "previous_secret_keys", mode="before")
    @classmethod
    def split_list(cls, values: str | list[str]) -> list[str]:
        if isinstance(values, str):
            return [value.strip() for value in values.split(",")]
        return values

    @property
    def accepted_secret_keys(self) -> list[str]:
        """The keys that verify and decrypt. Only the first, `SECRET_KEY`, signs and encrypts."""
        return [key.get_secret_value() for key in (self.secret_key, *self.previous_secret_keys)]

    @property
    def broker_url(self) -> str:
        """`CELERY_BROKER_URL`, or the application's database if that is unset."""
        database_url = self.sqlalchemy_url.render_as_string(hide_password=False)
        return self.celery_broker_url or f"sqla+{database_url}"


@cache
def get_settings() -> Settings:
    return Settings()

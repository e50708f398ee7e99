"""Settings, read from environment variables and from `.env` in the working directory."""

from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AnyUrl, Field, RedisDsn, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32

# PostgresDsn would refuse the URL of a Unix socket, which has no host.
PostgresUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres"])]
Origin = Annotated[str, Field(pattern=r"^https?://[^/\s]+$")]


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database.

    The description of a field completes the error message "Expected ...".
    """

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: PostgresUrl = Field(repr=False, description="a postgresql:// URL")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(
        min_length=MIN_JWT_SECRET_LENGTH,
        description=f"a random string of at least {MIN_JWT_SECRET_LENGTH} characters",
    )
    school_timezone: ZoneInfo = Field(description="an IANA time zone, such as America/Chicago")
    redis_url: RedisDsn | None = Field(default=None, repr=False, description="a redis:// URL")
    allowed_origins: Annotated[list[Origin], NoDecode] = Field(
        default=[], description="comma-separated origins, such as https://app.example.org"
    )

    @field_validator("allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.split(",") if isinstance(value, str) else value
        return [origin.strip().rstrip("/") for origin in origins if origin.strip()]

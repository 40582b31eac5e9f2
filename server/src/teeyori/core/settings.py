import hmac
from functools import cache
from ipaddress import ip_network
from pathlib import Path
from typing import Literal

from pydantic import Field, PositiveFloat, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REDIS_TIMEOUT_SECONDS = 2


class Settings(BaseSettings):
    """Configuration, read from environment variables with the prefix `TEEYORI_`."""

    model_config = SettingsConfigDict(
        env_prefix="TEEYORI_", env_ignore_empty=True, frozen=True, hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=32)
    data_directory: Path = Path("data")
    database_url: str | None = Field(
        default=None, pattern=r"^(sqlite:///.|postgresql(\+psycopg)?://)", repr=False
    )
    # Shorter than the app's 10-second request timeout, so that the app receives the 503.
    database_timeout_seconds: PositiveFloat = 8
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)
    # The comma-separated addresses or networks whose `X-Forwarded-For` header is accepted.
    trusted_proxies: str = "127.0.0.1,::1"
    smtp_host: str = "localhost"
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)
    mail_from: str = Field(default="Teeyori <no-reply@localhost>", pattern=r"\w@\w")

    @field_validator("database_url")
    @classmethod
    def require_parsable_url(cls, url: str | None) -> str | None:
        try:
            if url is not None:
                make_url(url)
        except (ArgumentError, ValueError):
            # SQLAlchemy's message can quote a part of the password.
            raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE") from None
        return url

    @field_validator("trusted_proxies")
    @classmethod
    def require_ip_networks(cls, proxies: str) -> str:
        """Uvicorn ignores any other entry, and all members then share the proxy's rate limits."""
        for proxy in proxies.split(","):
            ip_network(proxy.strip())
        return proxies

    def get_database_url(self) -> URL:
        """Return `database_url`, or by default the URL of a SQLite file in `data_directory`."""
        if self.database_url:
            return make_url(self.database_url)
        return URL.create("sqlite", database=str(self.data_directory / "teeyori.sqlite3"))

    def derive_key(self, purpose: str) -> bytes:
        """Return a 32-byte key for `purpose`, so that no two uses of `secret_key` share a key."""
        return compute_hmac(self.secret_key.get_secret_value(), purpose)


# Every request and message derives a key, and `hmac.digest` releases the GIL.
@cache
def compute_hmac(key: str, message: str) -> bytes:
    return hmac.digest(key.encode(), message.encode(), "sha256")

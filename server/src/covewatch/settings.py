"""Configuration from environment variables. `.env.example` lists them."""

from collections.abc import Callable
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    Field,
    HttpUrl,
    ImportString,
    IPvAnyNetwork,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from covewatch.errors import ConfigurationError

# Below the app's 15 s request timeout, so that the app receives the cached forecast after a provider timeout.
MAX_WEATHER_TIMEOUT_SECONDS = 10
# Leaves part of the same 15 s for the upload and the conversion of the photo.
MAX_FISH_ID_TIMEOUT_SECONDS = 12


def validate_page_url(url: str) -> str:
    """A page is at an absolute URL, or at a path on the API's own origin."""
    return url if url.startswith("/") else str(HttpUrl(url))


def remove_version_path(url: HttpUrl) -> HttpUrl:
    """Model servers document their base URL both with and without the final `/v1`."""
    return HttpUrl(str(url).rstrip("/").removesuffix("/v1"))


def split_list(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


LogFormat = Literal["json", "text"]
NetworkList = Annotated[tuple[IPvAnyNetwork, ...], NoDecode, BeforeValidator(split_list)]
PageUrl = Annotated[str, AfterValidator(validate_page_url)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", frozen=True)


class DatabaseSettings(EnvironmentSettings):
    """Settings of the commands that only need the database."""

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        """Both SQLAlchemy and libpq receive the URL, so both must be able to parse it."""
        try:
            make_url(database_url)
            conninfo_to_dict(database_url)
        except (ArgumentError, ProgrammingError, ValueError) as error:
            raise PydanticCustomError("database_url", "expected postgresql://user@host:port/name") from error
        return database_url


class BillingSettings(BaseModel, frozen=True):
    secret: SecretStr = Field(min_length=32)
    checkout_url: PageUrl
    portal_url: PageUrl
    monthly_price_cents: int = Field(gt=0)
    annual_price_cents: int = Field(gt=0)
    currency: str = Field(default="USD", pattern="^[A-Z]{3}$")


class FishIdSettings(BaseModel, frozen=True):
    url: Annotated[HttpUrl, AfterValidator(remove_version_path)]
    model: str
    api_key: SecretStr | None = None
    timeout_seconds: float = Field(default=10, gt=0, le=MAX_FISH_ID_TIMEOUT_SECONDS)


class Settings(DatabaseSettings):
    """Settings of the API."""

    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    jwt_secret: SecretStr = Field(min_length=32)
    data_directory: Path = Path("data")
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    worker_count: int = Field(default=1, ge=1)
    # The proxies whose X-Forwarded-For and X-Forwarded-Proto headers are trusted.
    forwarded_allow_ips: NetworkList = (ip_network("127.0.0.1"), ip_network("::1"))
    log_format: LogFormat = "json"
    depth_tile_cache_mb: int = Field(default=1024, ge=1)
    sign_in_requests_per_minute: int = Field(default=10, ge=1)
    # None while no BILLING_* variable is set.
    billing: BillingSettings | None = None
    # None while no FISH_ID_* variable is set.
    fish_id: FishIdSettings | None = None
    # Given as `module:function`. Hazard alerts are off without it.
    push_sender_factory: ImportString[Callable[[], object]] | None = None

    open_meteo_url: HttpUrl = HttpUrl("https://api.open-meteo.com")
    open_meteo_api_key: SecretStr | None = None
    rainviewer_url: HttpUrl = HttpUrl("https://api.rainviewer.com")
    usgs_url: HttpUrl = HttpUrl("https://api.waterdata.usgs.gov/ogcapi/v1")
    usgs_api_key: SecretStr | None = None
    weather_timeout_seconds: float = Field(default=8, gt=0, le=MAX_WEATHER_TIMEOUT_SECONDS)


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str = Field(pattern="@")
    # Below the app's 15 s request timeout, so that the user sees why no code arrived.
    timeout_seconds: float = Field(default=10, gt=0)


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or raise one `ConfigurationError` that names each bad variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{'_'.join(name for name in detail['loc'] if isinstance(name, str)).upper()} "
            + ("is not set" if detail["type"] == "missing" else f"is invalid ({detail['msg']})")
            for detail in error.errors()
        ]
        # The ValidationError is not chained because it contains the values, including secrets.
        raise ConfigurationError("; ".join(problems)) from None

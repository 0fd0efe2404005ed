"""Settings from the environment; .env.example describes each."""

import re
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def normalise_scheme(cls, database_url: str) -> str:
        """`postgresql://` is the only spelling that both SQLAlchemy and the event listener accept."""
        return re.sub(r"^(postgres|postgresql\+psycopg)://", "postgresql://", database_url)


class OperatorSettings(BaseSettings):
    """Who runs the service, as the legal texts name them."""

    operator_name: str = Field(min_length=1)
    operator_address: str = Field(min_length=1)
    operator_email: str = Field(min_length=1)
    operator_phone: str = Field(min_length=1)
    operator_processors: str = Field(min_length=1)
    operator_supervisory_authority: str = Field(min_length=1)
    operator_representative: str = ""
    operator_register_entry: str = ""
    operator_vat_id: str = ""
    operator_data_protection_officer: str = ""


class Settings(DatabaseSettings, OperatorSettings):
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    storage_key: SecretStr = Field(min_length=64, max_length=64)
    storage_directory: Path
    cors_origin_regex: str | None = None
    analysis_concurrency: int = Field(default=2, ge=1)

    codes_per_address_per_hour: int = 5
    codes_per_client_per_hour: int = 100
    cases_per_day: int = 10
    analyses_per_day: int = 30
    storage_bytes_per_employee: int = 2**30
    messages_per_minute: int = 60
    reports_per_day: int = 5

    @field_validator("storage_key")
    @classmethod
    def require_hexadecimal(cls, storage_key: SecretStr) -> SecretStr:
        bytes.fromhex(storage_key.get_secret_value())
        return storage_key


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str = Field(min_length=1)
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str = Field(min_length=1)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit and name each variable that is missing or invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        problems = [f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid settings (see .env.example):", *problems])) from None

"""Builds the context for development and end-to-end tests.

DATABASE_URL and DEV_DATA_DIRECTORY choose where data lives. DEV_NOW, an ISO instant, sets the clock.
"""

import os
from datetime import datetime
from pathlib import Path

from pydantic import SecretStr

from dev.mail import FileMailSender
from dreiwochen.core.clock import Clock, get_system_time
from dreiwochen.core.context import Context
from dreiwochen.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = Path(os.environ.get("DEV_DATA_DIRECTORY", SERVER_DIRECTORY / ".data")).resolve()
RAISED_LIMIT = 100_000


def create_dev_settings(database_url: str, storage_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-secret-key-never-for-production"),
        storage_key=SecretStr("de" * 32),
        storage_directory=storage_directory,
        operator_name="Beispiel gGmbH",
        operator_address="Beispielstraße 1, 20095 Hamburg",
        operator_email="kontakt@example.com",
        operator_phone="+49 40 66969000",
        operator_processors="Beispiel Hosting GmbH, Frankfurt am Main",
        operator_supervisory_authority="Datenschutzaufsicht des Landes, Hamburg",
    )


def create_dev_context() -> Context:
    database_url = os.environ.get("DATABASE_URL", "postgresql:///dreiwochen_dev")
    settings = create_dev_settings(database_url, DATA_DIRECTORY / "storage").model_copy(
        update={
            "cors_origin_regex": r"http://(localhost|127\.0\.0\.1)(:\d+)?",
            "codes_per_address_per_hour": RAISED_LIMIT,
            "codes_per_client_per_hour": RAISED_LIMIT,
            "cases_per_day": RAISED_LIMIT,
            "analyses_per_day": RAISED_LIMIT,
            "messages_per_minute": RAISED_LIMIT,
        }
    )
    return Context(settings, _create_clock(), FileMailSender(DATA_DIRECTORY / "mail"))


def _create_clock() -> Clock:
    if "DEV_NOW" not in os.environ:
        return get_system_time
    # All processes count from the creation of this file, so their clocks agree.
    start_file = DATA_DIRECTORY / "clock-start"
    if not start_file.exists():
        DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
        start_file.touch()
    start_time = datetime.fromtimestamp(start_file.stat().st_mtime).astimezone()
    offset = datetime.fromisoformat(os.environ["DEV_NOW"]) - start_time
    return lambda: get_system_time() + offset

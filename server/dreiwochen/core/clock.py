from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

BERLIN = ZoneInfo("Europe/Berlin")

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def to_berlin_date(instant: datetime) -> date:
    return instant.astimezone(BERLIN).date()

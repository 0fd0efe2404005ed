from datetime import date

from dreiwochen.core.clock import Clock, get_system_time, to_berlin_date
from dreiwochen.core.database import Database
from dreiwochen.core.mail import MailSender, SmtpMailSender
from dreiwochen.core.settings import Settings, SmtpSettings, load_settings
from dreiwochen.core.storage import FileStorage


class Context:
    """The dependencies that an entry point hands to the API or the worker."""

    def __init__(self, settings: Settings, clock: Clock, mail_sender: MailSender) -> None:
        self.settings = settings
        self.clock = clock
        self.mail_sender = mail_sender
        self.database = Database(settings.database_url, settings.database_pool_size, clock)
        self.storage = FileStorage(
            settings.storage_directory, bytes.fromhex(settings.storage_key.get_secret_value())
        )

    def get_today(self) -> date:
        return to_berlin_date(self.clock())


def create_production_context() -> Context:
    return Context(load_settings(Settings), get_system_time, SmtpMailSender(load_settings(SmtpSettings)))

import json
import time
from dataclasses import asdict
from pathlib import Path

from dreiwochen.core.mail import Mail


class FileMailSender:
    """Prints each mail and writes it to a JSON file; the file names sort by time."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def send_mail(self, mail: Mail) -> None:
        print(f"\n--- Mail to {mail.to}: {mail.subject}\n{mail.body}---", flush=True)
        self._directory.mkdir(parents=True, exist_ok=True)
        partial_path = self._directory / f"{time.time_ns()}.partial"
        partial_path.write_text(json.dumps(asdict(mail)), encoding="utf-8")
        partial_path.replace(partial_path.with_suffix(".json"))

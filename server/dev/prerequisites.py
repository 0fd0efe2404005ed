import shutil
import subprocess

import psycopg

from dev.database import create_database

ROLE_HINT = (
    'start PostgreSQL and create your role: sudo -u postgres createuser --createdb --createrole "$USER"'
)


def require_tesseract() -> None:
    if shutil.which("tesseract"):
        languages = subprocess.run(["tesseract", "--list-langs"], capture_output=True, text=True).stdout
        if "deu" in languages.split():
            return
    raise SystemExit(
        "Tesseract with German data is missing: apt install tesseract-ocr-deu, or brew install tesseract-lang"
    )


def require_database(database_url: str) -> None:
    try:
        create_database(database_url)
    except psycopg.Error as error:
        raise SystemExit(f"Cannot use the database ({str(error).splitlines()[0]}); {ROLE_HINT}") from error

import shutil

import typer
import uvicorn

from dev.context import DATA_DIRECTORY, create_dev_context
from dev.database import create_database, drop_database, migrate_database
from dev.prerequisites import require_database, require_tesseract
from dreiwochen.core.logs import configure_logging

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_environment(reset: bool = False) -> None:
    """Create, migrate and seed the database. --reset first deletes it with all files and mail."""
    from dev.seed import TEST_LOGINS, seed_database

    database_url = create_dev_context().settings.database_url
    require_tesseract()
    require_database(database_url)
    if reset:
        drop_database(database_url)
        create_database(database_url)
        for directory_name in ("storage", "mail"):
            shutil.rmtree(DATA_DIRECTORY / directory_name, ignore_errors=True)
        (DATA_DIRECTORY / "clock-start").unlink(missing_ok=True)
    migrate_database(database_url)
    seed_database(create_dev_context())
    print("Test logins (the code is printed here when you ask for it):")
    for email, description in TEST_LOGINS.items():
        print(f"  {email:<24}{description}")


@cli.command("api")
def run_api(port: int = 8000, host: str = "0.0.0.0") -> None:
    """Serve the API on all interfaces, so that a phone in the same network reaches it."""
    from dreiwochen.main import create_app

    configure_logging()
    uvicorn.run(create_app(create_dev_context()), host=host, port=port, log_config=None, ws_max_size=2**16)


@cli.command("worker")
def run_dev_worker() -> None:
    from dreiwochen.worker import run_worker

    configure_logging()
    run_worker(create_dev_context())


cli(prog_name="dev")

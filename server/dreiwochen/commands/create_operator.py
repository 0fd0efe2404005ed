import typer


def create_operator_command(email: str) -> None:
    """Admit an operator to the console. Needs DATABASE_URL."""
    # Imported here, so that the commands without a database start quickly.
    from pydantic import TypeAdapter, ValidationError

    from dreiwochen.accounts.schemas import EmailAddress
    from dreiwochen.accounts.sign_in import create_user, find_user
    from dreiwochen.core.clock import get_system_time
    from dreiwochen.core.database import Database
    from dreiwochen.core.settings import DatabaseSettings, load_settings

    try:
        address = TypeAdapter(EmailAddress).validate_python(email)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"], param_hint="EMAIL") from error

    database = Database(load_settings(DatabaseSettings).database_url, pool_size=1, clock=get_system_time)
    with database.open_service_session("app_auth") as session:
        user = find_user(session, address) or create_user(session, address, "admin", "de")
    if user.role != "admin":
        raise typer.BadParameter(
            f"the address belongs to an account with role {user.role}", param_hint="EMAIL"
        )
    typer.echo(f"{address} can sign in at /admin")

"""Creates, migrates and drops databases for development, tests and benchmarks."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

ALEMBIC_INI = Path(__file__).resolve().parent.parent / "alembic.ini"


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with _connect_to_cluster(database_url) as connection:
        name = _get_database_name(database_url)
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with _connect_to_cluster(database_url) as connection:
        name = _get_database_name(database_url)
        # WITH (FORCE) fails while autovacuum runs, unless the role may end that process too.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(ALEMBIC_INI, attributes={"database_url": database_url}), "head")


def _connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def _get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])

import os

import pytest
from psycopg import sql

from dreiwochen.admin.services.pool_count_deltas import compact_pool_count_deltas
from dreiwochen.deletion.files import purge_orphaned_files
from dreiwochen.deletion.rows import purge_expired_rows


@pytest.fixture
def dump_tables(owner_connection):
    """Returns the rows of every table in the catalogue as text, by table name."""

    def dump_tables():
        names = owner_connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        query = sql.SQL("SELECT coalesce(string_agg(entry::text, ' '), '') FROM {} entry")
        return {
            name: owner_connection.execute(query.format(sql.Identifier(name))).fetchone()[0]
            for (name,) in names.fetchall()
        }

    return dump_tables


@pytest.fixture
def list_stored_paths(context):
    """Returns the case directories and their files."""
    return lambda: set(context.storage.directory.glob("*/")) | set(context.storage.directory.glob("*/*"))


@pytest.fixture
def purge_after(context):
    """Dates all stored files to the test's clock, advances it and runs the purges."""

    def purge_after(**duration):
        for path in context.storage.directory.rglob("*"):
            os.utime(path, (context.clock().timestamp(),) * 2)
        context.clock.advance(**duration)
        purge_expired_rows(context)
        purge_orphaned_files(context)
        compact_pool_count_deltas(context)

    return purge_after

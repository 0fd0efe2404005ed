"""Runs the migrations as the database's owner, in one transaction."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from dreiwochen.core.settings import DatabaseSettings, load_settings
from dreiwochen.models import Base

database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

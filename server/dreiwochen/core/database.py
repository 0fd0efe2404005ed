"""Transactions that always run under a database role, so that row-level security applies."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    Connection,
    DateTime,
    Engine,
    Executable,
    Result,
    Row,
    Select,
    Text,
    create_engine,
    func,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.dialects.postgresql import UUID as POSTGRESQL_UUID
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import DeclarativeBase, Session

from dreiwochen.core.clock import Clock
from dreiwochen.core.errors import UnauthorizedError
from dreiwochen.core.identity import Identity, UserRole

ServiceRole = Literal["app_auth", "app_worker", "app_maintenance"]

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

DATABASE_ROLES: dict[UserRole, str] = {
    "employee": "app_employee",
    "lawyer": "app_lawyer",
    "admin": "app_operator",
}

AUTHENTICATION_POOL_SIZE = 3

SET_TRANSACTION_CONTEXT = text(
    "SELECT set_config('role', :role, true), set_config('app.user_id', :user_id, true),"
    " set_config('app.now', :now, true), share_account_lock(nullif(:user_id, '')::uuid) AS is_account_active"
)


class Base(DeclarativeBase):
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(POSTGRESQL_UUID),
    }


class Database:
    def __init__(self, url: str, pool_size: int, clock: Clock) -> None:
        self._clock = clock
        # app_none has no grants, so a connection without a transaction context can read nothing.
        self.engine = _create_engine(url, "app_none", pool_size=pool_size)
        # Every request looks up its session. Without a transaction, that takes a third of the round trips.
        self.authentication_engine = _create_engine(
            url, "app_auth", pool_size=AUTHENTICATION_POOL_SIZE, isolation_level="AUTOCOMMIT"
        )

    def open_session(self, identity: Identity) -> AbstractContextManager[Session]:
        """Open one transaction as the user; it commits when the block ends without an error."""
        return self._open_session(DATABASE_ROLES[identity.role], str(identity.user_id))

    def open_service_session(self, role: ServiceRole) -> AbstractContextManager[Session]:
        return self._open_session(role, user_id="")

    @contextmanager
    def _open_session(self, role: str, user_id: str) -> Iterator[Session]:
        with Session(self.engine, expire_on_commit=False) as session:
            context = {"role": role, "user_id": user_id, "now": self._clock().isoformat()}
            row = execute_first_statement(session, SET_TRANSACTION_CONTEXT, context).one()
            # NULL for a service role, which has no account.
            if row.is_account_active is False:
                raise UnauthorizedError("the account was deleted")
            yield session
            session.commit()


def execute_first_statement(
    connection: Connection | Session, statement: Executable, parameters: dict[str, Any]
) -> Result[*tuple[Any, ...]]:
    """Reconnect if PostgreSQL has closed the pooled connection, without the round trip of pool_pre_ping."""
    try:
        return connection.execute(statement, parameters)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    connection.rollback()
    return connection.execute(statement, parameters)


def _create_engine(url: str, role: str, **options: Any) -> Engine:
    return create_engine(
        url,
        max_overflow=0,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"options": f"-c role={role} -c jit=off -c timezone=UTC", "connect_timeout": 5},
        **options,
    )


def acquire_transaction_lock(session: Session, key: str) -> None:
    """Serialise all transactions that use the same key."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))

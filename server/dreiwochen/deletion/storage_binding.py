"""Proves that the storage directory belongs to the database.

To a worker with the wrong DATABASE_URL, every file would look orphaned. So the first purge leaves a marker
file whose id is also a row, and later purges need that pair.
"""

from uuid import UUID, uuid4

from sqlalchemy import exists, select

from dreiwochen.core.context import Context
from dreiwochen.deletion.models import StorageBinding
from dreiwochen.notifications.models import case_states

MARKER_SUFFIX = ".binding"


def bind_storage(context: Context, stored_case_ids: list[UUID]) -> bool:
    """Return whether the two belong together. The first call binds them, unless every case is unknown."""
    directory = context.storage.directory
    marker_ids = [UUID(path.stem) for path in directory.glob(f"*{MARKER_SUFFIX}")]
    with context.database.open_service_session("app_maintenance") as session:
        if marker_ids:
            return session.execute(select(exists().where(StorageBinding.id.in_(marker_ids)))).scalar_one()
        if stored_case_ids and set(session.scalars(select(case_states.c.id))).isdisjoint(stored_case_ids):
            return False
        binding = StorageBinding(id=uuid4())
        session.add(binding)
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    (directory / f"{binding.id}{MARKER_SUFFIX}").touch()
    return True

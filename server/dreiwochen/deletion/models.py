from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dreiwochen.core.database import Base


class StorageBinding(Base):
    __tablename__ = "storage_bindings"

    id: Mapped[UUID] = mapped_column(primary_key=True)

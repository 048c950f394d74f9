from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Record


class Brand(Record):
    __tablename__ = "brands"

    name: Mapped[str]
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    currency: Mapped[str]
    # Increases with every menu, table or store edit. Devices refetch those when it changes.
    catalog_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]

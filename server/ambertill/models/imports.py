from datetime import datetime

from sqlalchemy.orm import Mapped

from ambertill.models.base import BrandRecord


class Import(BrandRecord):
    __tablename__ = "imports"

    created_at: Mapped[datetime]

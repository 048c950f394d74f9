from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, MetaData, SmallInteger, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils.compat import uuid7

Money = Annotated[int, mapped_column(BigInteger)]
SmallInt = Annotated[int, mapped_column(SmallInteger)]
JsonObject = dict[str, Any]


def generate_id() -> UUID:
    """Return a time-ordered id, which keeps new rows together in their indexes."""
    return uuid7()


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text(),
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(),
        list[JsonObject]: JSONB(),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-3)


class BrandRecord(Record):
    """A record that belongs to one brand."""

    __abstract__ = True

    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id"), sort_order=-2)


class StoreRecord(BrandRecord):
    """A record that belongs to one store."""

    __abstract__ = True

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), sort_order=-1)

"""The menu. Deleted categories and items keep their rows, because past orders refer to them."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Base, BrandRecord, JsonObject, Money

PHOTO_URL_FORMAT = "/photos/%s.webp"


class Category(BrandRecord):
    __tablename__ = "categories"
    __table_args__ = (Index(None, "brand_id"),)

    name: Mapped[str]
    sort: Mapped[int]
    deleted_at: Mapped[datetime | None]


class MenuPhoto(BrandRecord):
    """A WebP image. Its content never changes: a new upload is a new row."""

    __tablename__ = "menu_photos"

    # Random rather than time-ordered, because the id alone grants access to the image.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)
    content: Mapped[bytes]


class MenuItem(BrandRecord):
    __tablename__ = "menu_items"
    __table_args__ = (Index(None, "brand_id"),)

    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"), index=True)
    name: Mapped[str]
    price: Mapped[Money]
    cost: Mapped[Money]
    listed: Mapped[bool] = mapped_column(default=True)
    featured: Mapped[bool] = mapped_column(default=False)
    # [{"group", "choice", "price_delta"}]
    options: Mapped[list[JsonObject]] = mapped_column(default=list)
    # [{"name", "min_selections", "max_selections"}], one for each group in `options`.
    option_groups: Mapped[list[JsonObject]] = mapped_column(default=list)
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("menu_photos.id"), index=True)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def photo_url(self) -> str | None:
        return PHOTO_URL_FORMAT % self.photo_id if self.photo_id else None


class SoldOutMark(Base):
    """Marks an item as sold out in one store, for as long as its local date is `local_date`."""

    __tablename__ = "sold_out_marks"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    menu_item_id: Mapped[UUID] = mapped_column(ForeignKey("menu_items.id"), primary_key=True)
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id"))
    local_date: Mapped[date]

"""The files that hold an upload and the records parsed from it."""

from dataclasses import dataclass, field
from pathlib import Path

from pydantic import BaseModel

from ambertill.errors import InvalidFieldError
from ambertill.menu.options import resolve_option_groups
from ambertill.menu.schemas import MAX_OPTION_COUNT
from ambertill.models.base import JsonObject

UPLOAD_FILE_NAME = "upload"
MEMBERS_FILE_NAME = "members.csv"
ORDERS_FILE_NAME = "orders.csv"
LINES_FILE_NAME = "lines.csv"
MENU_FILE_NAME = "menu.json"
RECORD_FILE_NAMES = (MEMBERS_FILE_NAME, ORDERS_FILE_NAME, LINES_FILE_NAME, MENU_FILE_NAME)


@dataclass(frozen=True)
class ItemRecord:
    """An item as the file describes it. None means that the file does not say."""

    category: str
    name: str
    # Whether a price is variable or missing. `price` is then the cheapest known one, if any.
    is_unpriced: bool = False
    price: int | None = None
    cost: int | None = None
    listed: bool | None = None
    featured: bool | None = None
    options: list[JsonObject] = field(default_factory=list)
    option_groups: list[JsonObject] = field(default_factory=list)


class MenuRecords(BaseModel):
    """The categories and items of a menu file, or the items that a sales file names."""

    categories: list[str] = []
    items: list[ItemRecord]


def write_menu_records(directory: Path, records: MenuRecords) -> None:
    (directory / MENU_FILE_NAME).write_text(records.model_dump_json(), encoding="utf-8")


def read_menu_records(directory: Path) -> MenuRecords:
    return MenuRecords.model_validate_json((directory / MENU_FILE_NAME).read_bytes())


def validate_options(options: list[JsonObject], groups: list[JsonObject]) -> list[JsonObject]:
    if len(options) > MAX_OPTION_COUNT:
        message = f"The item has more than {MAX_OPTION_COUNT} options"
        raise InvalidFieldError("options", "too_long", message, limit=MAX_OPTION_COUNT)
    return resolve_option_groups(options, groups)

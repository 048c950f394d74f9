"""Reads menu rows, and groups variation and option rows into items."""

from dataclasses import dataclass, field
from typing import NamedTuple

from ambertill.errors import InvalidFieldError
from ambertill.imports.parsing.fields import VARIABLE_PRICE_WORDS
from ambertill.imports.parsing.problems import FileError, RowError, RowProblem, SkipReason
from ambertill.imports.parsing.records import ItemRecord, validate_options
from ambertill.imports.parsing.rows import RowReader
from ambertill.imports.parsing.text import DEFAULT_CATEGORY_NAME, fold_name
from ambertill.menu.schemas import MAX_OPTION_COUNT
from ambertill.models.base import JsonObject
from ambertill.schemas import MAX_PRICE

MAX_ITEM_COUNT = 5000
DEFAULT_GROUP_NAME = "Variation"
DEFAULT_VARIATION_NAME = "Regular"
VARIATION_FIELDS = ("variation", "variation2", "variation3")


class Variation(NamedTuple):
    price: int | None
    cost: int | None
    listed: bool | None
    featured: bool | None


@dataclass
class ItemDraft:
    """The rows of one item."""

    row_number: int
    category: str
    name: str
    variation_group: str
    # The key of an item without variations is an empty string. An invalid row's value is None.
    variations: dict[str, Variation | None] = field(default_factory=dict)
    options: list[JsonObject] = field(default_factory=list)
    option_groups: dict[str, JsonObject] = field(default_factory=dict)
    valid_row_count: int = 0
    has_invalid_row: bool = False


def check_item_count(item_count: int) -> None:
    if item_count > MAX_ITEM_COUNT:
        message = f"The file names more than {MAX_ITEM_COUNT} menu items"
        raise FileError("too_many_items", message, {"limit": MAX_ITEM_COUNT})


def read_variation(reader: RowReader) -> Variation:
    is_variable = reader.get_keyword("price") in VARIABLE_PRICE_WORDS
    price = None if is_variable else reader.read_amount("price", MAX_PRICE)
    if price is not None and price < 0:
        raise reader.build_error("price", "negative_number", "price is negative")
    listed = False if reader.read_flag("archived") else reader.read_flag("listed")
    variation = Variation(
        price, reader.read_cost("cost", MAX_PRICE), listed, reader.read_flag("featured")
    )
    if price is None:
        reader.warn("price", "price_missing", "price is variable or empty; a new item is delisted")
    return variation


def read_selection_limit(reader: RowReader, field_name: str, minimum: int) -> int:
    limit = reader.read_number(field_name, MAX_OPTION_COUNT)
    if limit is not None and (limit % 1 or limit < minimum):
        message = f"{field_name} is not a whole number of at least {minimum}"
        raise reader.build_error(field_name, "invalid_number", message)
    return minimum if limit is None else int(limit)


def add_option(reader: RowReader, draft: ItemDraft) -> None:
    reader.require_value("optionGroup")
    group, choice = reader.read_name("optionGroup"), reader.read_name("optionChoice")
    price_delta = reader.read_amount("optionPriceDelta", MAX_PRICE) or 0
    limits = {
        "min_selections": read_selection_limit(reader, "minSelections", 0),
        "max_selections": read_selection_limit(reader, "maxSelections", 1),
    }
    draft.options.append({"group": group, "choice": choice, "price_delta": price_delta})
    draft.option_groups.setdefault(group, {"name": group, **limits})


def build_item(draft: ItemDraft) -> ItemRecord:
    """Price the item at its cheapest variation. Several variations become a required choice."""
    variations = {name: row for name, row in draft.variations.items() if row}
    priced = [row for row in variations.values() if row.price is not None]
    cheapest = min(priced or variations.values(), key=lambda row: row.price or 0)
    options, groups = draft.options, list(draft.option_groups.values())
    if len(variations) > 1:
        group = draft.variation_group
        groups = [{"name": group, "min_selections": 1, "max_selections": 1}, *groups]
        options = [
            {
                "group": group,
                "choice": name or DEFAULT_VARIATION_NAME,
                "price_delta": 0 if row.price is None else row.price - (cheapest.price or 0),
            }
            for name, row in variations.items()
        ] + options
    listed_flags = [row.listed for row in variations.values() if row.listed is not None]
    return ItemRecord(
        category=draft.category,
        name=draft.name,
        is_unpriced=len(priced) < len(variations),
        price=cheapest.price,
        cost=cheapest.cost,
        listed=any(listed_flags) if listed_flags else None,
        featured=cheapest.featured,
        options=options,
        option_groups=validate_options(options, groups),
    )


class MenuReader:
    def __init__(self, reader: RowReader) -> None:
        self.reader = reader
        # Every category in the file's order, empty ones included.
        self.categories: dict[str, str] = {}
        self.drafts: list[ItemDraft] = []
        self.drafts_by_name: dict[tuple[str, str], ItemDraft] = {}
        self.drafts_by_handle: dict[str, ItemDraft] = {}

    def read_items(self) -> list[ItemRecord]:
        for row_number in self.reader.iterate_rows():
            try:
                self.read_row(row_number)
            except RowError as error:
                self.reader.log.reject_row(error)
            check_item_count(max(len(self.drafts), len(self.categories)))
        return [item for draft in self.drafts if (item := self.finish_item(draft))]

    def read_row(self, row_number: int) -> None:
        reader = self.reader
        filled_fields = [name for name in reader.mapping if reader.get_text(name)]
        if filled_fields == ["category"]:
            self.add_category(reader.read_name("category"))
            return

        is_option_row = "optionChoice" in filled_fields
        parts = [reader.get_text(name) for name in VARIATION_FIELDS if name in filled_fields]
        variation_name = reader.limit_name_length("variation", " / ".join(parts))
        draft = self.find_draft(is_option_row, variation_name) or self.start_draft(row_number)
        try:
            reader.check_cell_count()
            if not is_option_row or not draft.variations:
                draft.variations[variation_name] = None
                draft.variations[variation_name] = read_variation(reader)
            if is_option_row:
                add_option(reader, draft)
        except RowError:
            draft.has_invalid_row = True
            raise
        draft.valid_row_count += 1
        self.add_category(draft.category)

    def get_name_key(self) -> tuple[str, str]:
        category = self.reader.get_text("category") or DEFAULT_CATEGORY_NAME
        return fold_name(category), fold_name(self.reader.get_text("name"))

    def find_draft(self, is_option_row: bool, variation_name: str) -> ItemDraft | None:
        """Return the earlier item that the row extends, by its handle or else by its name."""
        if handle := self.reader.get_text("handle"):
            draft = self.drafts_by_handle.get(handle)
        else:
            draft = self.drafts_by_name.get(self.get_name_key())
        return (
            draft if draft and (is_option_row or variation_name not in draft.variations) else None
        )

    def start_draft(self, row_number: int) -> ItemDraft:
        reader = self.reader
        reader.require_value("name")
        if earlier := self.drafts_by_name.get(self.get_name_key()):
            message = f"Row {earlier.row_number} has the same name; both are imported"
            reader.warn("name", "name_repeated", message, firstRow=earlier.row_number)
        draft = ItemDraft(
            row_number,
            category=reader.read_name("category") or DEFAULT_CATEGORY_NAME,
            name=reader.read_name("name"),
            variation_group=reader.read_name("variationGroup") or DEFAULT_GROUP_NAME,
        )
        self.drafts.append(draft)
        self.drafts_by_name[self.get_name_key()] = draft
        self.drafts_by_handle[reader.get_text("handle")] = draft
        return draft

    def add_category(self, name: str) -> None:
        self.categories.setdefault(fold_name(name), name)

    def finish_item(self, draft: ItemDraft) -> ItemRecord | None:
        """Return the item, or None if one of its rows is invalid: its price could be wrong."""
        log = self.reader.log
        if draft.has_invalid_row:
            log.skip_rows(SkipReason.INCOMPLETE, draft.valid_row_count)
            return None
        try:
            return build_item(draft)
        except InvalidFieldError as error:
            message = next(iter(error.fields.values())).message
            problem = RowProblem(
                row=draft.row_number, value=draft.name, code="invalid_options", message=message
            )
            log.reject_row(RowError(problem))
            log.skip_rows(SkipReason.INCOMPLETE, draft.valid_row_count - 1)
            return None

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ambertill.imports.parsing.fields import FIELD_COLUMNS, REQUIRED_FIELDS
from ambertill.imports.parsing.job import FileReport
from ambertill.models.imports import DateOrder, DecimalSeparator, Import, ImportKind, ImportStatus
from ambertill.schemas import PatchSchema, Schema

MappingText = Annotated[str, Field(max_length=200)]


class ImportUpdate(PatchSchema):
    column_mapping: Annotated[dict[MappingText, MappingText], Field(max_length=50)] | None = None
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None


class ImportSummary(Schema):
    """Counts are of menu items, members or orders, by the import's kind."""

    added_count: int
    updated_count: int = 0
    # Those that the brand already has, exactly as in the file.
    unchanged_count: int
    new_category_count: int = 0
    # Sales only. They describe the added orders.
    new_item_count: int = 0
    new_member_count: int = 0
    revenue: int = 0
    first_date: date | None = None
    last_date: date | None = None


class ImportListItem(Schema):
    id: UUID
    brand_id: UUID
    store_id: UUID | None
    kind: ImportKind
    status: ImportStatus
    file_name: str
    progress_percent: int
    failure_code: str | None
    summary: ImportSummary | None
    created_at: datetime
    finished_at: datetime | None
    can_undo: bool = False


class ImportRead(ImportListItem, FileReport):
    # The fields that `column_mapping` may map.
    mappable_fields: list[str]
    # It needs at least one field of each of these groups.
    required_fields: list[list[str]]
    column_mapping: dict[str, str]
    date_order: DateOrder | None
    decimal_separator: DecimalSeparator | None


def build_import_read(record: Import, can_undo: bool = False) -> ImportRead:
    return ImportRead(
        **ImportListItem.model_validate(record).model_dump(exclude={"can_undo"}),
        **record.report,
        can_undo=can_undo,
        mappable_fields=list(FIELD_COLUMNS[record.kind]),
        required_fields=REQUIRED_FIELDS[record.kind],
        column_mapping=record.column_mapping,
        date_order=record.date_order,
        decimal_separator=record.decimal_separator,
    )

"""Finds the header row, recognises a format and suggests a column mapping."""

from fnmatch import fnmatchcase

from ambertill.imports.parsing.fields import FIELD_COLUMNS, REQUIRED_FIELDS, split_names
from ambertill.imports.parsing.formats import FILE_FORMATS, FileFormat
from ambertill.imports.parsing.text import fold_keyword
from ambertill.models.imports import ImportKind

MAX_TITLE_ROW_COUNT = 30
MAX_HEADER_CELL_LENGTH = 200
# One known name may be a label in a title, such as `Date: 1 March`, or a value.
MIN_KNOWN_COLUMN_COUNT = 2
KNOWN_COLUMN_NAMES = frozenset(
    name
    for field_columns in [*FIELD_COLUMNS.values(), *(f.field_columns for f in FILE_FORMATS)]
    for names in field_columns.values()
    for name in split_names(names)
)


def score_header(row: list[str]) -> tuple[int, int]:
    """Return the number of known column names in `row`, and the number of its filled cells."""
    names = [fold_keyword(cell[:MAX_HEADER_CELL_LENGTH]) for cell in row if cell.strip()]
    known_count = len(KNOWN_COLUMN_NAMES.intersection(names))
    return known_count if known_count >= MIN_KNOWN_COLUMN_COUNT else 0, len(names)


def find_header_index(rows: list[list[str]]) -> int:
    """Return the index of the row with the most known names, or else of the first wide row."""
    scores = [score_header(row) for row in rows[: MAX_TITLE_ROW_COUNT + 1]]
    width = max((filled_count for _, filled_count in scores), default=0)
    return max(
        range(len(scores)),
        key=lambda index: (scores[index][0], scores[index][1] * 2 > width),
        default=0,
    )


def score_table(rows: list[list[str]]) -> tuple[int, int]:
    """Return the score of the header among the first `rows` of a table."""
    return score_header(rows[find_header_index(rows)]) if rows else (0, 0)


def match_columns(columns: list[str], patterns: str) -> list[str]:
    """Return the columns whose names match `patterns`, in the order of the patterns."""
    names = {column: fold_keyword(column) for column in columns}
    return [
        column
        for pattern in split_names(patterns)
        for column in columns
        if fnmatchcase(names[column], pattern)
    ]


def recognize_format(kind: ImportKind, columns: list[str]) -> FileFormat | None:
    names = {fold_keyword(column) for column in columns}
    for file_format in FILE_FORMATS:
        if file_format.kind is kind and names.issuperset(split_names(file_format.signature)):
            return file_format
    return None


def suggest_mapping(
    kind: ImportKind, columns: list[str], rows: list[list[str]], file_format: FileFormat | None
) -> dict[str, str]:
    """Give each field the best matching free column, preferring one with values in `rows`."""
    filled_columns = {
        column for row in rows for column, cell in zip(columns, row, strict=False) if cell.strip()
    }
    mapping: dict[str, str] = {}
    field_columns = file_format.field_columns if file_format else FIELD_COLUMNS[kind]
    for field, patterns in field_columns.items():
        free_columns = [column for column in columns if column not in mapping.values()]
        if matches := match_columns(free_columns, patterns):
            mapping[field] = max(matches, key=lambda column: column in filled_columns)
    return mapping


def find_missing_fields(kind: ImportKind, mapping: dict[str, str]) -> list[str]:
    return [group[0] for group in REQUIRED_FIELDS[kind] if mapping.keys().isdisjoint(group)]

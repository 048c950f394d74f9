import io
import random
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.imports import (
    MEMBER_FILE,
    MENU_FILE,
    SALES_FILE,
    build_workbook,
    commit_import,
    post_file,
)
from tests.support.responses import read_error, read_field_errors

OPTION_MENU_FILE = (
    "Category,Name,Price,Size,Option group,Option choice,Option price change,Minimum selections\n"
    "Drinks,Latte,4.50,Small,,,,\nDrinks,Latte,5.50,Large,,,,\nDrinks,Latte,,,Milk,Oat,0.50,1\n"
)
CLEAN_FILES = [
    ("menu", MENU_FILE),
    ("menu", OPTION_MENU_FILE),
    ("members", MEMBER_FILE),
    ("sales", SALES_FILE),
]
HOSTILE_CELLS = [
    *["", " ", "\x00", "\\.", "\\N", "NULL", "=1+1", "'; DROP TABLE orders; --", "%s :name", "💥"],
    *["-1", "0", "1e99", "1e-99", "NaN", "9" * 30, "0.001", "1.234", "1,234", "٣", "²", "(", "$"],
    *["0001-01-01", "9999-12-31", "1970-01-01", "31/02/2026", "99999", "1/2/3", "Mar 2026"],
    *["24:00", "00:00+23:59", "23:59-23:59", "1:00 +99:00", "9" * 9 + ":00", "x" * 500],
]
MUTATION_COUNT = 25


def build_archive(parts):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in parts.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def read_archive(content):
    with ZipFile(io.BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def replace_sheet(sheet_xml):
    parts = read_archive(build_workbook([["Name", "Price"], ["Latte", 4.5]]))
    return build_archive({**parts, "xl/worksheets/sheet1.xml": sheet_xml})


def mutate_bytes(generator, content):
    mutated = bytearray(content)
    for _ in range(generator.randint(1, 4)):
        start = generator.randrange(len(mutated))
        replacement = generator.choice([generator.randbytes(2), b'"', b",", b"\n", b";", b"0"])
        mutated[start : start + generator.randint(0, 8)] = replacement
    return bytes(mutated)


def mutate_cells(generator, rows):
    rows = [list(row) for row in rows]
    for _ in range(generator.randint(1, 3)):
        row = generator.choice(rows[1:])
        row[generator.randrange(len(row))] = generator.choice(HOSTILE_CELLS)
    return "".join(",".join(f'"{cell}"' for cell in row) + "\n" for row in rows).encode()


def mutate_workbook(generator, rows):
    parts = read_archive(build_workbook(rows))
    name = generator.choice(["xl/worksheets/sheet1.xml", "xl/workbook.xml", "xl/styles.xml"])
    return build_archive({**parts, name: mutate_bytes(generator, parts[name])})


def generate_bad_file(seed, clean_text):
    generator = random.Random(seed)
    rows = [line.split(",") for line in clean_text.splitlines()]
    [mutate] = generator.choices(
        [
            lambda: mutate_cells(generator, rows),
            lambda: mutate_bytes(generator, clean_text.encode()),
            lambda: mutate_workbook(generator, rows),
            lambda: generator.randbytes(200),
        ],
        weights=[6, 3, 1, 1],
    )
    return mutate()


@pytest.mark.parametrize(("kind", "clean_text"), CLEAN_FILES, ids=range(len(CLEAN_FILES)))
def test_a_damaged_file_is_refused_or_imports_as_previewed(cafe, kind, clean_text):
    for seed in range(MUTATION_COUNT):
        content = generate_bad_file(f"{clean_text}{seed}", clean_text)

        response = post_file(cafe, kind, content)

        assert response.status_code in (201, 422), content
        if summary := response.json().get("summary"):
            record = commit_import(cafe, response.json())
            assert (record["status"], record["summary"]) == ("completed", summary), content


ENTITY_EXPANSION = '<!DOCTYPE x [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]><x>&b;</x>'
REFUSED_FILES = {
    "empty": (lambda: b"", "empty_file"),
    "header only": (lambda: "Name,Price\n", "empty_file"),
    "pdf": (lambda: b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n", "unsupported_file"),
    "legacy excel": (lambda: b"\xd0\xcf\x11\xe0" + bytes(500), "unsupported_file"),
    "other archive": (lambda: build_archive({"menu.txt": "Latte"}), "unsupported_file"),
    "xml entities": (lambda: replace_sheet(ENTITY_EXPANSION), "unsupported_file"),
    "expanding workbook": (lambda: replace_sheet(b" " * 20_000_000), "workbook_too_large"),
    "unclosed quote": (lambda: 'Name,Price\n"Latte,4.50\nMocha,5\n', "malformed_csv"),
    "too many rows": (lambda: "Name,Price\n" + "a,1\n" * 500_001, "too_many_rows"),
    "too many columns": (lambda: "Name,Price" + ",x" * 500 + "\na,1\n", "too_many_columns"),
    "too many items": (
        lambda: "Name,Price\n" + "".join(f"Item {index},1\n" for index in range(5001)),
        "too_many_items",
    ),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_an_unusable_file_is_refused_with_its_cause(cafe, name):
    build_file, expected_code = REFUSED_FILES[name]

    assert read_field_errors(post_file(cafe, "menu", build_file())) == {"file": expected_code}


def test_a_file_over_100_megabytes_is_refused_before_it_is_read(cafe):
    headers = {"Content-Length": str(101 * 1024 * 1024)}

    response = cafe.owner.post(f"/brands/{cafe.brand_id}/imports", headers=headers)

    assert read_error(response) == (413, "payload_too_large")

"""Values that are wrong, or barely right, for a JSON schema."""

import base64

BAD_TEXTS = [
    "",
    " ",
    "\x00",
    "\r\nBcc: a@example.com",
    "'; --",
    "%_\\",
    "{name}%s",
    "=1+1",
    "🥐" * 60,
    "a" * 5000,
    "-1",
    "1e999",
    "NaN",
    "0.0000001",
    "9" * 30,
    "1." + "0" * 20_000,
    "٣",
    "²",
    "24:00",
    "../UTC",
    *(
        base64.urlsafe_b64encode(cursor.encode()).decode()
        for cursor in [
            "[]",
            f"[{10**30}]",
            f'["0001-01-01T00:00+14:00", "{"0" * 32}"]',
            f'["9999-12-31T23:59-12:00", "{"0" * 32}"]',
            f'["\\u0000", "{"0" * 32}"]',
        ]
    ),
]
BAD_TEXTS_BY_FORMAT = {
    "date": ["0001-01-01", "1970-01-01", "2026-02-30", "2199-12-31", "9999-12-31"],
    "uuid": ["00000000-0000-0000-0000-000000000000", "ffffffff-ffff-ffff-ffff-ffffffffffff"],
}
BAD_NUMBERS = [0, -1, 0.5, 2**15, 2**31, 2**63, 10**30, 1e308, float("inf"), float("nan")]
OTHER_BAD_VALUES = [None, True, [], {}, [None], [[]], {"": None}, "\ud800", {"\ud800": "\x00"}]


def list_variants(schema):
    return [variant for variant in schema.get("anyOf", [schema]) if variant.get("type") != "null"]


def list_boundary_values(schema):
    """Return values that fit the type of `schema`, which get furthest into the server."""
    values = [*schema.get("enum", []), *BAD_TEXTS_BY_FORMAT.get(schema.get("format"), [])]
    values += [int(schema[key]) for key in ("minimum", "maximum") if key in schema]
    if "maxLength" in schema:
        values.append("é" * schema["maxLength"])
    return values + (BAD_NUMBERS if schema.get("type") in ("integer", "number") else [])


def draw_bad_text(generator, schema):
    boundary_values = list_boundary_values(generator.choice(list_variants(schema)))
    return str(generator.choice(generator.choice([boundary_values or BAD_TEXTS, BAD_TEXTS])))


def corrupt_object(generator, schemas, schema, value):
    properties = schema["properties"]
    result = dict(value) if isinstance(value, dict) else {}
    missing_names = [name for name in schema.get("required", []) if name not in result]
    for name in [*missing_names, generator.choice(list(properties))]:
        result[name] = corrupt_value(generator, schemas, properties[name], result.get(name))
    return result


def corrupt_array(generator, schemas, schema, value):
    items = list(value) if isinstance(value, list) and value else [None]
    if generator.random() < 0.3:
        return items * generator.choice([0, 2, 300])
    return [corrupt_value(generator, schemas, schema.get("items", {}), items[0]), *items[1:]]


def corrupt_value(generator, schemas, schema, value):
    """Return `value` with one part replaced. `schemas` resolves the references in `schema`."""
    schema = generator.choice(list_variants(schema))
    if "$ref" in schema:
        schema = schemas[schema["$ref"].rsplit("/", 1)[1]]
    if generator.random() < 0.1:
        return generator.choice(OTHER_BAD_VALUES)
    if "properties" in schema:
        return corrupt_object(generator, schemas, schema, value)
    if schema.get("type") == "array":
        return corrupt_array(generator, schemas, schema, value)
    if schema.get("type") == "object":
        return {draw_bad_text(generator, {"format": "uuid"}): draw_bad_text(generator, {})}
    boundary_values = list_boundary_values(schema) or BAD_TEXTS
    return generator.choice(boundary_values if generator.random() < 0.7 else BAD_TEXTS)

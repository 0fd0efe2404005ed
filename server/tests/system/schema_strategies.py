"""Hypothesis strategies for values that follow an OpenAPI schema, or break it."""

from hypothesis import strategies as st

EDGE_TEXTS = [
    "",
    " ",
    "\0",
    "a\0b",
    "👩‍⚖️",
    "\ud800",
    "%",
    "'; --",
    "<b>&",
    "\r\nX: y",
    "Ş" * 5000,
    "1e999",
    "NaN",
]
EDGE_NUMBERS = [0, -1, 2**31, -(2**63), 10**30, 1e308, 0.001]
EDGE_DATES = [
    "0001-01-01",
    "1900-01-01",
    "2024-02-29",
    "2025-03-05",
    "2025-03-10",
    "2999-12-31",
    "9999-12-31",
]

texts = st.sampled_from(EDGE_TEXTS) | st.text(max_size=20)
invalid_values = st.none() | texts | st.sampled_from([*EDGE_NUMBERS, True, [], {}, [None]])


def build_strategy(schema, document):
    """Return values that mostly fit `schema`, so that requests get past validation."""
    if "$ref" in schema:
        return build_strategy(document["components"]["schemas"][schema["$ref"].rpartition("/")[2]], document)
    if alternatives := schema.get("anyOf") or schema.get("oneOf"):
        return st.one_of([build_strategy(alternative, document) for alternative in alternatives])
    if "const" in schema:
        return st.just(schema["const"])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match schema.get("type"):
        case "object":
            return _build_object_strategy(schema, document)
        case "array":
            return st.lists(build_strategy(schema.get("items", {}), document), max_size=3)
        case "string":
            return _build_string_strategy(schema)
        case "integer" | "number":
            return st.integers(1, 100) | st.sampled_from(EDGE_NUMBERS)
        case "boolean":
            return st.booleans()
    return st.none()


@st.composite
def replace_one_field(draw, strategy):
    body = draw(strategy)
    if not isinstance(body, dict) or not body:
        return draw(invalid_values)
    return body | {draw(st.sampled_from(sorted(body))): draw(invalid_values)}


def _build_object_strategy(schema, document):
    fields = {name: build_strategy(field, document) for name, field in schema.get("properties", {}).items()}
    required_fields = {name: fields.pop(name) for name in schema.get("required", [])}
    return st.fixed_dictionaries(required_fields, optional=fields)


def _build_string_strategy(schema):
    match schema.get("format"):
        case "uuid":
            return st.uuids().map(str)
        case "date":
            return st.just("2025-03-05") | st.sampled_from(EDGE_DATES)
        case "email":
            return st.sampled_from(["jana@example.com", "jäna@müller.example.com", "a+b@example.com"])
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    return texts

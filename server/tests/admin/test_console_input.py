from itertools import product
from urllib.parse import quote

import pytest

from tests.system.schema_strategies import EDGE_TEXTS

# A lone surrogate has no UTF-8 encoding, so no browser sends one.
TEXTS = [text.encode(errors="replace").decode() for text in EDGE_TEXTS]


@pytest.mark.parametrize("section", ["firms", "lawyers", "reports"])
def test_no_list_parameter_causes_a_server_error(console, section):
    for name, text in product(("search", "status", "cursor", "notice"), TEXTS):
        console.open_page(f"/{section}?{name}={quote(text)}")

        assert console.response.status_code < 500


@pytest.mark.parametrize(
    ("path", "valid_values"),
    [
        ("/sign-in", {"email": "jana@example.com"}),
        ("/sign-in/code", {"email": "jana@example.com", "code": "123456"}),
        ("/firms/{firm_id}", {"name": "Kanzlei", "regions": "20"}),
        ("/firms/{firm_id}/invites", {"email": "jana@example.com", "locale": "de"}),
    ],
)
def test_no_form_value_causes_a_server_error(console, lawyer, path, valid_values):
    for name, text in product(valid_values, TEXTS):
        console.submit_form(path.format(firm_id=lawyer.firm_id), **valid_values | {name: text})

        assert console.response.status_code < 500

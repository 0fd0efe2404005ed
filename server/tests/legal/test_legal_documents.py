import pytest
from pydantic import ValidationError

from dreiwochen.core.settings import OperatorSettings


def get_provider_paragraphs(client):
    return client.get("/legal").json()["de"]["imprint"]["sections"][0]["paragraphs"]


def test_imprint_leaves_out_unset_lines(client):
    assert get_provider_paragraphs(client) == ["Beispiel gGmbH\nBeispielstraße 1, 20095 Hamburg"]


def test_setting_is_inserted_as_plain_text(context, client):
    context.settings.operator_register_entry = 'HRB "1" $operator_name'

    assert get_provider_paragraphs(client)[1] == 'Register: HRB "1" $operator_name'


@pytest.mark.parametrize("name", ["terms", "privacy", "imprint"])
def test_both_languages_have_the_same_structure(client, name):
    documents = client.get("/legal").json()

    german, english = (
        [
            (len(section["paragraphs"]), len(section["items"]))
            for section in documents[locale][name]["sections"]
        ]
        for locale in ("de", "en")
    )

    assert german == english


def test_operator_identity_is_required():
    with pytest.raises(ValidationError, match="operator_address"):
        OperatorSettings(operator_name="Beispiel gGmbH")

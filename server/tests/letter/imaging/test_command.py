import json

import pytest
from typer.testing import CliRunner

from dreiwochen.__main__ import cli
from tests.letter.imaging.pages import create_pdf, encode_image, load_sample, render_page


@pytest.fixture
def run_command(tmp_path):
    def run_with_content(content):
        file = tmp_path / "letter"
        file.write_bytes(content)
        return CliRunner().invoke(cli, ["read-letter", str(file)])

    return run_with_content


def test_facts_and_text_are_printed_as_json(run_command):
    output = json.loads(run_command(create_pdf()).stdout)

    assert output["effective_date"] == "2027-03-31"
    assert "Sehr geehrte Frau Lehmann," in output["text"]


def test_unreadable_letter_is_a_result(run_command):
    result = run_command(encode_image(render_page([""])))

    assert (result.exit_code, json.loads(result.stdout)["document_kind"]) == (0, "unreadable")


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"Sehr geehrte Frau Lehmann", "must be JPEG, PNG or PDF"),
        (load_sample("signed-scan.jpg")[:5000], "not a complete JPEG"),
        (create_pdf(password="geheim"), "protected by a password"),
    ],
    ids=["text", "truncated", "password"],
)
def test_unusable_file_exits_2_with_its_cause(run_command, content, cause):
    result = run_command(content)

    assert result.exit_code == 2
    assert cause in result.stderr


def test_missing_tesseract_is_an_error_and_not_an_unreadable_letter(run_command, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    result = run_command(create_pdf())

    assert result.exit_code == 1
    assert "tesseract" in result.stderr

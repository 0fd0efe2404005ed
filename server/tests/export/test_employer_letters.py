import pytest

from tests.export.filing_forms import render_text


@pytest.mark.parametrize("kind", ["authority_rejection", "pregnancy_notice", "disability_notice"])
def test_subject_identifies_the_dismissal(kind):
    assert "Ihre Kündigung vom 07.01.2027, zugegangen am 08.01.2027" in render_text(kind)


def test_rejection_gives_the_missing_original_as_its_reason():
    text = render_text("authority_rejection", signer_name="Jan Roth")

    assert "nach § 174 Satz 1 BGB zurück, weil" in text
    assert "(Jan Roth), keine Vollmachtsurkunde im Original vorgelegt hat" in text


@pytest.mark.parametrize(
    ("maternity_status", "maternity_date", "expected"),
    [
        ("pregnant", None, "bei Zugang der Kündigung bereits schwanger war. Ich berufe"),
        ("pregnant", "2027-07-20", "Der errechnete Entbindungstermin ist der 20.07.2027."),
        ("gave_birth", "2026-11-20", "dass ich am 20.11.2026 entbunden habe."),
        ("miscarriage", None, "vor Zugang der Kündigung eine Fehlgeburt nach der zwölften"),
    ],
)
def test_pregnancy_notice_states_the_confirmed_situation(maternity_status, maternity_date, expected):
    text = render_text("pregnancy_notice", maternity_status=maternity_status, maternity_date=maternity_date)

    assert expected in text


@pytest.mark.parametrize(
    ("disability_status", "expected"),
    [("severely_disabled", "dass ich schwerbehindert bin"), ("equal_status", "Menschen gleichgestellt bin")],
)
def test_disability_notice_states_the_confirmed_status(disability_status, expected):
    assert expected in render_text("disability_notice", disability_status=disability_status)


@pytest.mark.parametrize("kind", ["pregnancy_notice", "disability_notice"])
@pytest.mark.parametrize("is_proof_enclosed", [True, False])
def test_enclosure_is_listed_only_when_confirmed(kind, is_proof_enclosed):
    text = render_text(kind, is_proof_enclosed=is_proof_enclosed)

    assert ("Anlage Nachweis (Kopie)" in text) == is_proof_enclosed

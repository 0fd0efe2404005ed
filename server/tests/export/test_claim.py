import pytest

from tests.export.filing_forms import render_text


def test_claim_names_both_parties_and_the_representative():
    text = render_text("claim", employer_representative="Geschäftsführerin Eva Lang")

    assert "Anna Berger, Lindenweg 4, 22303 Hamburg – klagende Partei –" in text
    assert (
        "Nordlicht Logistik GmbH, Hafenstraße 1, 20457 Hamburg, "
        "gesetzlich vertreten durch: Geschäftsführerin Eva Lang – beklagte Partei –"
    ) in text


@pytest.mark.parametrize(
    ("values", "expected_subjects"),
    [
        ({"dismissal_kind": "ordinary"}, ["Kündigung"]),
        ({"dismissal_kind": "extraordinary"}, ["außerordentliche Kündigung"]),
        (
            {"dismissal_kind": "extraordinary_with_ordinary_fallback"},
            ["außerordentliche Kündigung", "hilfsweise erklärte ordentliche Kündigung"],
        ),
        ({"dismissal_kind": "altered_terms", "is_accepted_under_reservation": False}, ["Änderungskündigung"]),
        ({"dismissal_kind": "ordinary", "is_accepted_under_reservation": True}, ["Kündigung"]),
    ],
)
def test_claim_has_one_request_for_each_dismissal(values, expected_subjects):
    text = render_text("claim", **values)

    assert text.count("Es wird festgestellt") == len(expected_subjects)
    for subject in expected_subjects:
        assert (
            f"Es wird festgestellt, dass die {subject} vom 07.01.2027, zugegangen am 08.01.2027, "
            "das Arbeitsverhältnis der Parteien nicht aufgelöst hat."
        ) in text


def test_claim_under_reservation_contests_only_the_altered_terms():
    text = render_text("claim", dismissal_kind="altered_terms", is_accepted_under_reservation=True)

    assert (
        "dass die Änderung der Arbeitsbedingungen durch die Kündigung vom 07.01.2027, zugegangen am "
        "08.01.2027, sozial ungerechtfertigt oder sonst unwirksam ist."
    ) in text
    assert "nicht aufgelöst" not in text


def test_undated_dismissal_is_identified_by_its_receipt():
    assert "dass die Kündigung, zugegangen am 08.01.2027, das" in render_text("claim", notice_date=None)


def test_claim_states_start_job_salary_and_headcount():
    text = render_text(
        "claim", employment_start="2019-04-01", monthly_gross="3850.50", employer_size="11_to_20"
    )

    assert (
        "Ich bin seit dem 01.04.2019 bei der beklagten Partei als Disponentin beschäftigt. Meine monatliche "
        "Vergütung beträgt 3.850,50 € brutto. Im Betrieb sind in der Regel mehr als zehn Arbeitnehmer"
    ) in text


def test_dismissal_before_the_first_day_asserts_no_service():
    assert "hat mich zum 01.02.2027 als Disponentin eingestellt" in render_text(
        "claim", employment_start="2027-02-01"
    )


def test_claim_omits_what_the_form_does_not_confirm():
    text = render_text("claim")

    optional_phrases = ["None", "seit dem", "€", "Im Betrieb sind", "Es besteht ein Betriebsrat", "vertreten"]
    optional_references = ["§ 174", "§ 622", "623", "§ 626", "MuSchG", "SGB IX"]
    assert [phrase for phrase in optional_phrases + optional_references if phrase in text] == []


@pytest.mark.parametrize(
    ("employer_size", "employment_start", "expected"),
    [
        ("over_20", "2026-07-08", "Das Kündigungsschutzgesetz ist nach der Dauer"),
        ("over_20", "2026-07-09", "Soweit das Kündigungsschutzgesetz anwendbar ist"),
        ("over_20", None, "Soweit das Kündigungsschutzgesetz anwendbar ist"),
        ("up_to_10", "2019-04-01", "Soweit das Kündigungsschutzgesetz anwendbar ist"),
        (None, "2019-04-01", "Soweit das Kündigungsschutzgesetz anwendbar ist"),
    ],
)
def test_protection_act_is_asserted_only_with_size_and_service(employer_size, employment_start, expected):
    assert expected in render_text("claim", employer_size=employer_size, employment_start=employment_start)


def test_short_notice_names_the_earliest_end_date():
    text = render_text("claim", employment_start="2019-04-01", effective_date="2027-02-28")

    assert "nicht zum 28.02.2027, sondern frühestens zum 31.03.2027" in text


def test_sufficient_notice_is_not_contested():
    assert "§ 622" not in render_text("claim", employment_start="2019-04-01", effective_date="2027-03-31")


def test_hearing_is_not_disputed_without_a_works_council():
    assert "Betriebsrat" not in render_text("claim", works_council="no")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"works_council": "yes"}, "Anhörung des Betriebsrats bestreite ich mit Nichtwissen"),
        ({"dismissal_kind": "extraordinary"}, "§ 626 Abs. 2 BGB"),
        ({"authority_rejection_date": "2027-01-11"}, "mit Schreiben vom 11.01.2027 zurückgewiesen"),
        ({"is_signed_original_missing": True}, "Die Schriftform ist nicht gewahrt"),
        ({"special_protections": ["pregnancy"]}, "§ 17 Abs. 2 MuSchG"),
        ({"special_protections": ["parental_leave"]}, "§ 18 BEEG"),
        ({"special_protections": ["care_leave"]}, "§ 5 PflegeZG"),
        ({"special_protections": ["severe_disability"]}, "§ 168 SGB IX"),
        ({"special_protections": ["works_council_member"]}, "§ 15 KSchG"),
        ({"special_protections": ["apprentice"]}, "§ 22 BBiG"),
        (
            {"special_protections": ["pregnancy"], "official_consent_mentioned": True},
            "im Kündigungsschreiben angeführte Zustimmung",
        ),
    ],
)
def test_confirmed_fact_adds_its_ground(values, expected):
    assert expected in render_text("claim", **values)


def test_integration_office_is_not_invoked_in_the_first_six_months():
    text = render_text("claim", special_protections=["severe_disability"], employment_start="2026-11-01")

    assert "Integrationsamt" not in text


def test_apprentice_claim_concerns_the_apprenticeship():
    text = render_text("claim", special_protections=["apprentice"], dismissal_kind="extraordinary")

    assert "das Ausbildungsverhältnis der Parteien nicht aufgelöst hat" in text
    assert "Arbeitsverhältnis" not in text

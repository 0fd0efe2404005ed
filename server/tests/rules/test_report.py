import pytest

from tests.rules.builders import build_report

NON_DISMISSAL_TITLES = {
    "termination_agreement": "Aufhebungsvertrag",
    "warning": "Abmahnung",
    "resignation_confirmation": "Bestätigung Ihrer Kündigung",
    "fixed_term_end": "Ende einer Befristung",
    "other": "Wohl keine Kündigung",
    "unreadable": "Schreiben nicht lesbar",
}


@pytest.mark.parametrize(
    ("dismissal_kind", "expected_phrase"),
    [
        ("ordinary", "not from your last working day"),
        ("extraordinary", "pay stops at once"),
        ("extraordinary_with_ordinary_fallback", "A claim should name both"),
        ("altered_terms", "accept under reservation"),
    ],
)
def test_each_dismissal_kind_has_its_explanation(dismissal_kind, expected_phrase):
    assert expected_phrase in build_report(dismissal_kind=dismissal_kind).kind.explanation


def test_dismissal_without_a_kind_is_ordinary():
    assert build_report(dismissal_kind=None).kind.dismissal_kind == "ordinary"


@pytest.mark.parametrize(("document_kind", "expected_title"), NON_DISMISSAL_TITLES.items())
def test_other_document_overrides_a_leftover_dismissal_kind(document_kind, expected_title):
    kind = build_report(document_kind=document_kind, dismissal_kind="extraordinary", locale="de").kind

    assert (kind.title, kind.dismissal_kind) == (expected_title, None)


@pytest.mark.parametrize("document_kind", NON_DISMISSAL_TITLES)
def test_other_document_has_no_checks_estimate_or_severance(document_kind):
    report = build_report(document_kind=document_kind, special_protections=["pregnancy"])

    assert report.checks == report.attack_points == []
    assert {report.success_estimate, report.estimate_label, report.severance_min, report.severance_max} == {
        None
    }


@pytest.mark.parametrize("document_kind", NON_DISMISSAL_TITLES)
def test_other_document_keeps_the_filing_deadline_visible(document_kind):
    assert build_report(document_kind=document_kind).kind.explanation.endswith("29 January 2027.")


def test_confirmed_fixed_term_names_its_own_deadline():
    report = build_report(
        document_kind="fixed_term_end", fixed_term_end_date="2027-03-31", is_fixed_term_end_confirmed=True
    )

    assert report.kind.explanation.endswith("The filing deadline is 21 April 2027.")


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        (
            {"effective_date": "2027-02-28"},
            [("Im Schreiben", "28. Februar 2027"), ("Gesetzlich frühestens", "30. April 2027")],
        ),
        (
            {"effective_date": None, "mentions_next_possible_date": True},
            [("Im Schreiben", "Nächstmöglicher Termin"), ("Gesetzlich frühestens", "30. April 2027")],
        ),
        (
            {"employment_start": "2026-10-01", "effective_date": "2027-01-22"},
            [
                ("Im Schreiben", "22. Januar 2027"),
                ("Gesetzlich frühestens", "22. Januar 2027"),
                ("Ohne Probezeit", "15. Februar 2027"),
            ],
        ),
        (
            {"dismissal_kind": "extraordinary", "effective_date": None, "employment_start": None},
            [("Im Schreiben", "Fristlos")],
        ),
        (
            {"dismissal_kind": "extraordinary_with_ordinary_fallback", "employment_start": None},
            [("Im Schreiben", "Fristlos"), ("Ersatzweise zum", "30. April 2027")],
        ),
        ({"special_protections": ["apprentice"]}, [("Im Schreiben", "30. April 2027")]),
        ({"effective_date": None, "employment_start": None}, []),
    ],
)
def test_notice_check_compares_the_letter_with_the_law(overrides, expected):
    comparison = build_report(locale="de", **overrides).checks[0].comparison

    assert [(row.label, row.value) for row in comparison] == expected


@pytest.mark.parametrize(
    ("effective_date", "locale", "expected"),
    [
        ("2027-02-28", "de", "2 Monate zu früh"),
        ("2027-03-31", "en", "1 month too early"),
        ("2027-04-29", "de", "1 Tag zu früh"),
        ("2027-04-15", "en", "15 days too early"),
    ],
)
def test_short_notice_states_the_shortfall(effective_date, locale, expected):
    assert build_report(effective_date=effective_date, locale=locale).checks[0].summary == expected


@pytest.mark.parametrize("overrides", [{}, {"employment_start": None}, {"dismissal_kind": "extraordinary"}])
def test_notice_text_says_that_only_the_statutory_period_was_tested(overrides):
    assert "We tested only the statutory period." in build_report(**overrides).checks[0].explanation


def test_issue_becomes_an_attack_point_with_the_evidence_of_its_check():
    (point,) = build_report(effective_date="2027-02-28", locale="de").attack_points

    assert (point.title, point.check_code, point.fact_names) == (
        "Frist zu kurz",
        "notice_period",
        ["effectiveDate"],
    )


@pytest.mark.parametrize(("effective_date", "is_expected"), [("2027-12-31", True), ("2027-02-28", False)])
def test_only_a_low_estimate_is_called_no_reason_to_miss_the_deadline(effective_date, is_expected):
    notes = build_report(effective_date=effective_date).notes

    assert any("no reason to let the deadline pass" in note.text for note in notes) is is_expected


def test_low_estimate_is_labelled_as_formal():
    assert build_report().estimate_label == "Low on formal points"


@pytest.mark.parametrize(
    ("overrides", "expected_start"),
    [
        ({"locale": "de"}, "0,5 bis 1,0 × 4.200\N{NO-BREAK SPACE}€ × 9 Jahre."),
        ({"monthly_gross": "2500.5", "employment_start": "2026-01-01"}, "0.5 to 1.0 × €2,500.50 × 1 year."),
        ({"monthly_gross": None}, "For a range we need your gross salary."),
        ({"monthly_gross": "0"}, "For a range we need your gross salary."),
        ({"employment_start": None}, "For a range we need your start date."),
        (
            {"employment_start": None, "monthly_gross": None},
            "For a range we need your start date and your gross",
        ),
        ({"employment_start": "2026-07-09"}, "With less than six months of service"),
        ({"document_kind": "warning"}, "We estimate severance only for a dismissal."),
    ],
)
def test_severance_basis_gives_the_formula_or_what_is_missing(overrides, expected_start):
    assert build_report(**overrides).severance_basis.startswith(expected_start)

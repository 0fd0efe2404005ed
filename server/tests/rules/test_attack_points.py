import pytest

from tests.rules.builders import build_assessment, build_report

PROTECTIONS_WITH_PERMISSION = [
    "pregnancy",
    "parental_leave",
    "care_leave",
    "severe_disability",
    "works_council_member",
]


def list_point_codes(assessment):
    return [point.code for point in assessment.attack_points]


def test_flawless_dismissal_has_no_attack_point():
    assessment = build_assessment()

    assert (assessment.attack_points, assessment.success_estimate) == ((), "low")


@pytest.mark.parametrize(
    ("protection", "employment_start", "expected_estimate"),
    [
        ("pregnancy", "2027-01-04", "medium"),
        ("parental_leave", "2027-01-04", "medium"),
        ("care_leave", "2027-01-04", "medium"),
        ("works_council_member", "2027-01-04", "medium"),
        ("severe_disability", "2026-07-08", "medium"),
        ("severe_disability", "2026-07-09", "low"),
        ("apprentice", "2026-09-08", "medium"),
        ("apprentice", "2026-09-09", "low"),
    ],
)
def test_protection_counts_from_its_minimum_service(protection, employment_start, expected_estimate):
    assessment = build_assessment(
        special_protections=[protection], employment_start=employment_start, employer_size="up_to_10"
    )

    assert (list_point_codes(assessment), assessment.success_estimate) == ([protection], expected_estimate)


@pytest.mark.parametrize("protection", ["severe_disability", "apprentice"])
def test_protection_counts_with_unknown_service(protection):
    assessment = build_assessment(special_protections=[protection], employment_start=None)

    assert assessment.attack_points[0].protection_status == "applies"


@pytest.mark.parametrize("protection", PROTECTIONS_WITH_PERMISSION)
def test_protection_with_official_consent_is_listed_but_does_not_count(protection):
    assessment = build_assessment(special_protections=[protection], official_consent_mentioned=True)

    assert (list_point_codes(assessment), assessment.success_estimate) == ([protection], "low")


def test_official_consent_does_not_affect_an_apprentice():
    assessment = build_assessment(special_protections=["apprentice"], official_consent_mentioned=True)

    assert assessment.success_estimate == "medium"


@pytest.mark.parametrize(
    ("overrides", "expected_summary"),
    [
        ({}, "Integration office must consent"),
        ({"employment_start": "2026-10-01"}, "Probably does not apply yet"),
        ({"official_consent_mentioned": True}, "Permission given, the letter says"),
    ],
)
def test_protection_summary_says_whether_it_counts(overrides, expected_summary):
    report = build_report(special_protections=["severe_disability"], **overrides)

    assert report.attack_points[0].summary == expected_summary


def test_repeated_protection_is_listed_once():
    assert list_point_codes(build_assessment(special_protections=["pregnancy", "pregnancy"])) == ["pregnancy"]


@pytest.mark.parametrize(
    ("overrides", "expected_code", "expected_reference"),
    [
        ({"mentions_business_transfer": True}, "business_transfer", "§ 613a Abs. 4 BGB"),
        ({"mentions_mass_dismissal": True}, "mass_dismissal", "§ 17 KSchG"),
        ({"mentions_fixed_term": True}, "fixed_term", "§ 15 Abs. 4 TzBfG"),
        (
            {"works_council": "yes", "mentions_works_council_objection": True},
            "works_council_objected",
            "§ 102 Abs. 3 bis 5 BetrVG",
        ),
    ],
)
def test_point_outside_the_count_leaves_the_estimate_low(overrides, expected_code, expected_reference):
    report = build_report(**overrides)

    points = [(point.code, point.legal_reference) for point in report.attack_points]

    assert (points, report.success_estimate) == ([(expected_code, expected_reference)], "low")


def test_protections_come_before_issues_and_further_points():
    assessment = build_assessment(
        mentions_mass_dismissal=True, signer_is_principal="no", special_protections=["care_leave"]
    )

    assert list_point_codes(assessment) == ["care_leave", "power_of_attorney_missing", "mass_dismissal"]

"""One case for each row of the five decision tables: (overrides, verdict, reason code)."""

from typing import get_args

import pytest

from dreiwochen.rules.checks.result import ReasonCode
from tests.rules.builders import build_report

EXTRAORDINARY = {"dismissal_kind": "extraordinary"}
FALLBACK = {"dismissal_kind": "extraordinary_with_ordinary_fallback"}
TOO_EARLY = {"effective_date": "2027-04-29"}
NO_END_DATE = {"effective_date": None}
NO_START = {"employment_start": None}
NEXT_POSSIBLE = {"mentions_next_possible_date": True}
AGENT = {"signer_is_principal": "no"}
SMALL = {"employer_size": "up_to_10", "reason": "operational"}
COUNCIL = {"works_council": "yes"}
HEARING = {"mentions_works_council_hearing": True}
UNSIGNED = {"has_handwritten_signature": False}

ROWS_BY_CHECK = {
    "notice_period": [
        (EXTRAORDINARY | {"special_protections": ["apprentice"]}, "unclear", "apprentice_rules_apply"),
        (EXTRAORDINARY, "unclear", "extraordinary_with_phase_out"),
        (EXTRAORDINARY | NO_END_DATE, "issue", "no_notice_given"),
        (EXTRAORDINARY | TOO_EARLY, "issue", "no_notice_given"),
        (EXTRAORDINARY | NO_START, "issue", "no_notice_given"),
        (FALLBACK | TOO_EARLY, "issue", "no_notice_and_alternative_too_short"),
        (FALLBACK, "issue", "no_notice_with_alternative"),
        (FALLBACK | NO_END_DATE, "issue", "no_notice_with_alternative"),
        (FALLBACK | TOO_EARLY | NO_START, "issue", "no_notice_with_alternative"),
        (NO_END_DATE | NEXT_POSSIBLE, "unclear", "next_possible_date_only"),
        (NO_END_DATE | NO_START, "unclear", "effective_date_missing"),
        (NO_START, "unclear", "employment_start_missing"),
        (TOO_EARLY | NEXT_POSSIBLE, "issue", "notice_too_short_with_fallback"),
        (TOO_EARLY, "issue", "notice_too_short"),
        (TOO_EARLY | {"dismissal_kind": "altered_terms"}, "issue", "notice_too_short"),
        ({"employment_start": "2026-10-01", "effective_date": "2027-01-22"}, "pass", "probation_notice_kept"),
        ({}, "pass", "notice_kept"),
    ],
    "authority": [
        ({"power_of_attorney": "copy"}, "pass", "signed_by_principal"),
        ({"signer_is_principal": "unknown", "power_of_attorney": "enclosed"}, "unclear", "signer_unknown"),
        (AGENT | {"power_of_attorney": "enclosed"}, "pass", "power_of_attorney_enclosed"),
        (AGENT | {"power_of_attorney": "mentioned"}, "unclear", "power_of_attorney_mentioned"),
        (AGENT | {"power_of_attorney": "copy"}, "issue", "power_of_attorney_copy_only"),
        (AGENT | {"signer_has_known_role": True}, "issue", "power_of_attorney_missing_known_role"),
        (AGENT, "issue", "power_of_attorney_missing"),
    ],
    "social_selection": [
        (SMALL | {"employment_start": "2003-12-31"}, "pass", "small_business_legacy_threshold"),
        (SMALL | {"employment_start": "2004-01-01"}, "pass", "small_business"),
        (SMALL | NO_START, "pass", "small_business"),
        (NO_START, "unclear", "employment_start_missing"),
        ({"employment_start": "2026-07-09", "reason": "operational"}, "pass", "waiting_period_not_completed"),
        ({"employment_start": "2026-07-08", "reason": "operational"}, "unclear", "operational_reason"),
        ({"employer_size": None, "reason": "operational"}, "unclear", "operational_reason"),
        ({"employer_size": "11_to_20", "reason": "none"}, "unclear", "no_reason_stated"),
        ({"reason": "conduct"}, "pass", "non_operational_reason"),
        ({"reason": "personal"}, "pass", "non_operational_reason"),
    ],
    "works_council": [
        ({"mentions_works_council": True}, "pass", "no_works_council_but_mentioned"),
        (HEARING, "pass", "no_works_council_but_mentioned"),
        ({}, "pass", "no_works_council"),
        (HEARING | {"works_council": "unknown"}, "unclear", "works_council_unknown"),
        (COUNCIL | HEARING | {"works_council_hearing_not_held": True}, "issue", "hearing_not_held"),
        (COUNCIL | HEARING | {"mentions_works_council_objection": True}, "pass", "works_council_objected"),
        (COUNCIL | HEARING, "pass", "hearing_mentioned"),
        (COUNCIL | {"mentions_works_council": True}, "issue", "hearing_not_mentioned"),
    ],
    "written_form": [
        (
            {"is_advance_electronic_copy": True, "is_electronic_delivery": True},
            "unclear",
            "advance_electronic_copy",
        ),
        ({"is_electronic_delivery": True}, "issue", "electronic_delivery"),
        (
            {"has_signature_substitute": True, "is_signature_area_missing": True},
            "issue",
            "signature_substitute",
        ),
        (UNSIGNED | {"is_signature_area_missing": True}, "unclear", "signature_area_missing"),
        (UNSIGNED, "issue", "signature_not_detected"),
        (UNSIGNED | {"is_advance_electronic_copy": True}, "issue", "signature_not_detected"),
        ({}, "pass", "signature_detected"),
    ],
}
ROWS = [
    pytest.param(check_code, overrides, verdict, reason_code, id=f"{check_code}-{reason_code}")
    for check_code, rows in ROWS_BY_CHECK.items()
    for overrides, verdict, reason_code in rows
]


@pytest.mark.parametrize("locale", ["de", "en"])
@pytest.mark.parametrize(("check_code", "overrides", "expected_verdict", "expected_reason_code"), ROWS)
def test_first_matching_row_decides(check_code, overrides, expected_verdict, expected_reason_code, locale):
    report = build_report(locale=locale, **overrides)

    check = next(check for check in report.checks if check.code == check_code)

    assert (check.verdict, check.reason_code) == (expected_verdict, expected_reason_code)


def test_rows_cover_every_reason_code():
    covered_codes = {reason_code for rows in ROWS_BY_CHECK.values() for _, _, reason_code in rows}

    assert covered_codes == set(get_args(ReasonCode))

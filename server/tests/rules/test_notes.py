from datetime import date

import pytest

from tests.rules.builders import build_report

SMALL = {"employer_size": "up_to_10"}
AGENT = {"signer_is_principal": "no"}


def get_note_texts(report):
    return {note.code: note.text for note in report.notes}


@pytest.mark.parametrize(
    ("note_code", "overrides", "is_expected"),
    [
        ("reason_not_checked", {}, True),
        ("reason_not_checked", {"employment_start": None}, True),
        ("reason_not_checked", {"employer_size": None}, True),
        ("reason_not_checked", {"employment_start": "2026-07-09"}, False),
        ("reason_not_checked", SMALL, False),
        ("reason_not_checked", SMALL | {"dismissal_kind": "extraordinary"}, True),
        ("reason_not_checked", SMALL | {"dismissal_kind": "extraordinary_with_ordinary_fallback"}, True),
        ("severance_not_guaranteed", {}, True),
        ("severance_not_guaranteed", {"monthly_gross": None}, False),
        ("severance_offer_at_risk", {"offers_severance_for_not_suing": True}, True),
        ("severance_offer_at_risk", {}, False),
        ("estimate_assumes_timely_action", {"today": date(2027, 1, 29)}, False),
        ("estimate_assumes_timely_action", {"today": date(2027, 1, 30)}, True),
        ("estimate_assumes_timely_action", {"today": date(2027, 1, 30), "document_kind": "other"}, False),
        ("estimate_assumes_timely_action", AGENT | {"today": date(2027, 1, 15)}, False),
        ("estimate_assumes_timely_action", AGENT | {"today": date(2027, 1, 16)}, True),
        (
            "estimate_assumes_timely_action",
            {"signer_is_principal": "unknown", "today": date(2027, 1, 16)},
            False,
        ),
        ("further_attack_point", {"mentions_fixed_term": True}, True),
        ("further_attack_point", {}, False),
        ("late_admission", {"today": date(2027, 1, 29)}, False),
        ("late_admission", {"today": date(2027, 1, 30)}, True),
        ("costs", {}, True),
        ("costs", {"document_kind": "warning"}, True),
    ],
)
def test_note_is_shown_only_under_its_condition(note_code, overrides, is_expected):
    assert (note_code in get_note_texts(build_report(**overrides))) is is_expected


def test_late_admission_note_names_the_six_month_limit():
    report = build_report(today=date(2027, 1, 30))

    assert "by 29 July 2027 at the latest" in get_note_texts(report)["late_admission"]


def test_further_points_note_names_the_points():
    report = build_report(mentions_business_transfer=True, mentions_mass_dismissal=True, **AGENT)

    assert get_note_texts(report)["further_attack_point"].endswith(": Business transfer, Mass dismissal.")


@pytest.mark.parametrize(
    ("notice_date", "is_expected"),
    [(None, False), ("2027-01-09", True), ("2027-01-08", False), ("2027-01-01", False), ("2026-12-31", True)],
)
def test_received_date_is_questioned_if_the_letter_is_later_or_over_a_week_older(notice_date, is_expected):
    assert (build_report(notice_date=notice_date).received_date_question is not None) is is_expected


def test_received_date_question_names_both_dates():
    question = build_report(notice_date="2026-12-20", locale="de").received_date_question

    assert "Datum 20. Dezember 2026. Haben Sie es wirklich am 8. Januar 2027 erhalten?" in question

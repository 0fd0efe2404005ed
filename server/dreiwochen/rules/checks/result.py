"""The outcome of a check. A reason code names one row of a decision table and determines the verdict."""

from typing import Literal, get_args

from pydantic import BaseModel, ConfigDict

CheckCode = Literal["notice_period", "authority", "social_selection", "works_council", "written_form"]
Verdict = Literal["pass", "issue", "unclear"]

PassReasonCode = Literal[
    "probation_notice_kept",
    "notice_kept",
    "signed_by_principal",
    "power_of_attorney_enclosed",
    "small_business_legacy_threshold",
    "small_business",
    "waiting_period_not_completed",
    "non_operational_reason",
    "no_works_council_but_mentioned",
    "no_works_council",
    "works_council_objected",
    "hearing_mentioned",
    "signature_detected",
]
IssueReasonCode = Literal[
    "no_notice_given",
    "no_notice_and_alternative_too_short",
    "no_notice_with_alternative",
    "notice_too_short_with_fallback",
    "notice_too_short",
    "power_of_attorney_copy_only",
    "power_of_attorney_missing_known_role",
    "power_of_attorney_missing",
    "hearing_not_held",
    "hearing_not_mentioned",
    "electronic_delivery",
    "signature_substitute",
    "signature_not_detected",
]
UnclearReasonCode = Literal[
    "apprentice_rules_apply",
    "extraordinary_with_phase_out",
    "next_possible_date_only",
    "effective_date_missing",
    "employment_start_missing",
    "signer_unknown",
    "power_of_attorney_mentioned",
    "operational_reason",
    "no_reason_stated",
    "works_council_unknown",
    "advance_electronic_copy",
    "signature_area_missing",
]
ReasonCode = Literal[PassReasonCode, IssueReasonCode, UnclearReasonCode]


class Check(BaseModel):
    model_config = ConfigDict(frozen=True)

    code: CheckCode
    verdict: Verdict
    reason_code: ReasonCode


def get_verdict(reason_code: ReasonCode) -> Verdict:
    if reason_code in get_args(PassReasonCode):
        return "pass"
    return "issue" if reason_code in get_args(IssueReasonCode) else "unclear"

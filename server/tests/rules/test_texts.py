"""Every code has a text, and every text has both languages."""

import dataclasses
import importlib
import pkgutil
from string import Formatter
from typing import get_args

import pytest

from dreiwochen.rules import texts
from dreiwochen.rules.answers import SpecialProtection
from dreiwochen.rules.attack_points import FurtherPointCode
from dreiwochen.rules.checks.result import IssueReasonCode, ReasonCode
from dreiwochen.rules.estimate import SuccessEstimate
from dreiwochen.rules.facts import DismissalKind, DocumentKind, LetterFacts
from dreiwochen.rules.notes import NoteCode
from dreiwochen.rules.report_findings import CHECK_TEXTS, OTHER_POINT_TEXTS
from dreiwochen.rules.statutory_notice import NoticeTier
from dreiwochen.rules.texts.estimate import LABELS
from dreiwochen.rules.texts.kinds import KINDS
from dreiwochen.rules.texts.next_steps import STEPS, NextStepCode
from dreiwochen.rules.texts.notes import NOTES
from dreiwochen.rules.texts.statutory_notice import PERIODS
from dreiwochen.rules.texts.text import Text

CHECK_FINDINGS = [item for _, findings in CHECK_TEXTS.values() for item in findings.items()]
FINDINGS = [*CHECK_FINDINGS, *OTHER_POINT_TEXTS.items()]


def find_texts(value):
    if isinstance(value, Text):
        return [value]
    if isinstance(value, dict):
        return [text for item in value.values() for text in find_texts(item)]
    if dataclasses.is_dataclass(value) and not isinstance(value, type):
        return find_texts(vars(value))
    return []


def list_all_texts():
    modules = [
        importlib.import_module(f"{texts.__name__}.{info.name}")
        for info in pkgutil.iter_modules(texts.__path__)
    ]
    constants = [value for module in modules for name, value in vars(module).items() if name.isupper()]
    all_texts = [text for constant in constants for text in find_texts(constant)]
    assert all_texts
    return all_texts


def get_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


@pytest.mark.parametrize(
    ("table", "expected_codes"),
    [
        pytest.param(dict(CHECK_FINDINGS), set(get_args(ReasonCode)), id="reasons"),
        pytest.param(
            OTHER_POINT_TEXTS, {*get_args(SpecialProtection), *get_args(FurtherPointCode)}, id="points"
        ),
        pytest.param(NOTES, set(get_args(NoteCode)), id="notes"),
        pytest.param(KINDS, {*get_args(DismissalKind), *get_args(DocumentKind)} - {"dismissal"}, id="kinds"),
        pytest.param(STEPS, set(get_args(NextStepCode)), id="steps"),
        pytest.param(PERIODS, set(get_args(NoticeTier)), id="notice tiers"),
        pytest.param(LABELS, set(get_args(SuccessEstimate)), id="estimates"),
    ],
)
def test_every_code_has_a_text(table, expected_codes):
    assert set(table) == expected_codes


def test_every_text_is_translated():
    assert [text for text in list_all_texts() if not text.de or not text.en or text.de == text.en] == []


def test_both_languages_use_the_same_placeholders():
    assert [text for text in list_all_texts() if get_placeholders(text.de) != get_placeholders(text.en)] == []


def test_every_attack_point_has_a_title():
    expected_codes = {*get_args(IssueReasonCode), "works_council_objected", *OTHER_POINT_TEXTS}

    assert {code for code, finding in FINDINGS if finding.title} == expected_codes


def test_evidence_names_are_letter_facts():
    fact_names = {name for _, finding in FINDINGS for name in finding.fact_names}

    assert fact_names <= set(LetterFacts.model_fields)

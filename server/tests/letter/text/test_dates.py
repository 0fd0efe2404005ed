from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from benchmarks.typesetting import typeset_page
from dreiwochen.letter.text.dates import find_dates
from dreiwochen.letter.text.segments import split_segments
from dreiwochen.letter.text.sentences import join_segments

GERMAN_MONTHS = "Januar Februar März April Mai Juni Juli August September Oktober November Dezember"
FORMATS = [
    "{0:%d.%m.%Y}",
    "{0.day}.{0.month}.{0.year}",
    "{0.day}.{0.month}.{0:%y}",
    "{0:%d. %m. %Y}",
    "{0:%Y-%m-%d}",
    "{0:%d-%m-%Y}",
    "{0.day}.{month} {0.year}",
    "{0.day}. {month} {0.year}",
    "{0.day} {0:%B} {0.year}",
    "{0:%B} {0.day}, {0.year}",
]
DATES = st.dates(date(2015, 1, 1), date(2059, 12, 31))


def parse_dates(text, reference_date=None):
    sentence = join_segments(split_segments(typeset_page(text), page_index=0))
    return [date_mention.resolve(reference_date) for date_mention in find_dates(sentence)]


@given(DATES, st.sampled_from(FORMATS), st.sampled_from([".", ",", " und", ")"]))
def test_date_is_read_in_every_format(value, date_format, suffix):
    printed = date_format.format(value, month=GERMAN_MONTHS.split()[value.month - 1])

    assert parse_dates(f"zum {printed}{suffix}") == [value]


@given(DATES, st.sampled_from([("0", "O"), ("1", "l"), ("1", "I"), (".", ",")]))
def test_misread_characters_do_not_change_a_date(value, misreading):
    assert parse_dates("zum " + f"{value:%d.%m.%Y}".replace(*misreading)) == [value]


@given(st.text("0123456789.,/- OlMärzEnde", max_size=40))
def test_arbitrary_characters_give_only_real_dates_or_none(text):
    assert all(value is None or 1900 <= value.year <= 2100 for value in parse_dates(text, date(2027, 1, 12)))


@given(st.integers(0, 39), st.integers(0, 19), st.integers(2015, 2059))
def test_numbers_give_exactly_their_date_or_none_if_it_does_not_exist(day, month, year):
    days_of_year = (date(year, 1, 1) + timedelta(days=offset) for offset in range(366))
    expected = next(
        (each for each in days_of_year if (each.year, each.month, each.day) == (year, month, day)), None
    )

    assert parse_dates(f"zum {day:02}.{month:02}.{year}") == [expected]


@given(DATES, st.integers(0, 364), st.sampled_from(["{0:%d.%m.}", "{0.day}. {month}"]))
def test_date_without_a_year_is_found_within_a_year_of_the_reference_date(value, day_count, date_format):
    printed = date_format.format(value, month=GERMAN_MONTHS.split()[value.month - 1])

    assert parse_dates(f"zum {printed}", value - timedelta(days=day_count)) == [value]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ende März", date(2027, 3, 31)),
        ("Ende Februar 2028", date(2028, 2, 29)),
        ("31.3.", date(2027, 3, 31)),
        ("15. Januar", date(2027, 1, 15)),
        ("Ende dieses Monats", date(2026, 12, 31)),
        ("Ende des nächsten Monats", date(2027, 1, 31)),
        ("15. des Folgemonats", date(2027, 1, 15)),
        ("Ende des ersten Quartals", date(2027, 3, 31)),
        ("Jahresende", date(2026, 12, 31)),
    ],
)
def test_incomplete_date_is_the_next_one_after_the_reference_date(text, expected):
    assert parse_dates(text, date(2026, 12, 10)) == [expected]


def test_date_without_a_year_needs_a_reference_date():
    assert parse_dates("Ende März") == [None]


@pytest.mark.parametrize(
    "text", ["Az. 70203311/14.12.2026", "1.250,00 Euro", "Version 3.1.2.27", "04/05/2027", "Weg 3, 72070 Ort"]
)
def test_other_numbers_and_ambiguous_dates_are_no_dates(text):
    assert parse_dates(text) == []

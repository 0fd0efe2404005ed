import pytest

from dreiwochen.firms.regions import InvalidRegionError, format_regions, parse_regions


@pytest.mark.parametrize(
    "text", ["20, 21 22", "20-22", "20 – 22", "22;21;20;", "20 bis 22", "20-21,\N{NO-BREAK SPACE}21-22\n"]
)
def test_every_spelling_gives_the_same_regions(text):
    assert parse_regions(text) == ["20", "21", "22"]


def test_range_keeps_leading_zeros():
    assert parse_regions("08-10") == ["08", "09", "10"]


@pytest.mark.parametrize("entry", ["4", "20095", "22-20", "20-", "Hamburg", "20-22-24"])
def test_invalid_entry_is_named(entry):
    with pytest.raises(InvalidRegionError) as raised:
        parse_regions(f"01, {entry}")

    assert raised.value.entry == entry


def test_consecutive_regions_are_formatted_as_a_range():
    assert format_regions(["21", "04", "20", "22", "25"]) == "04, 20–22, 25"

import pytest

from dreiwochen.letter.text.spelling import normalize_word


@pytest.mark.parametrize(
    "printed", ["Kündigung", "Kiindigung", "Kuendigung", "Kündlgung", "Künaigung", "‚Kündigung|"]
)
def test_damaged_keyword_is_repaired(printed):
    assert normalize_word(printed) == "kundigung"


@pytest.mark.parametrize(
    ("printed", "expected"),
    [("Verhalten", "verhalten"), ("großen", "grossen"), ("mal", "mal"), ("bestätige", "bestatige")],
)
def test_real_word_near_a_keyword_is_kept(printed, expected):
    assert normalize_word(printed) == expected

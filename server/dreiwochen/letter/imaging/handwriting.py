"""Tells handwriting from script fonts, stamps and logos.

One logistic regression for each alternative gives the log odds that a mark is handwriting instead.
`python -m benchmarks.signatures fit` computes WEIGHTS, and must run again after a change to the features.
"""

import numpy as np

from dreiwochen.letter.imaging.arrays import ByteImage
from dreiwochen.letter.imaging.mark_features import MarkFeatures, measure_features
from dreiwochen.letter.imaging.marks import SignatureArea, find_marks

ALTERNATIVES = ("script font", "stamp", "logo")
# For each of MarkFeatures, its weight against each of ALTERNATIVES. A positive one speaks for handwriting.
WEIGHTS = {
    "tallest_component_height": (2.97, -2.78, 1.48),
    "largest_component_share": (4.84, 6.34, 3.26),
    "small_component_share": (2.67, -3.96, 2.6),
    "symmetry": (-4.29, -5.11, -11.36),
    "hull_share": (6.61, -5.5, 2.81),
    "slant": (-1.98, 11.12, 13.58),
    "tall_branch_length": (-0.68, 1.07, -0.36),
    "isolated_stroke_length": (-0.2, 1.9, -1.05),
    "stroke_density": (3.0, -0.01, 0.91),
    "level_top_share": (-9.78, -0.32, -13.41),
    "row_profile_step": (-26.4, 7.42, -8.45),
    "stroke_contrast": (-17.56, 1.59, 0.52),
    "relative_darkness": (-1.09, 1.42, -0.5),
    "margin_closeness": (-1.72, 0.03, -1.03),
    "touches_print": (3.97, -0.31, 3.23),
    "intercept": (2.98, -0.6, 7.26),
}
# Signatures are more common on letters than in the samples that WEIGHTS was fitted on.
PRIOR_LOG_ODDS = 0.7
# Tesseract is far more often sure of type than of handwriting. Subtracted from a legible mark's log odds.
LEGIBILITY_PENALTY = 2.5
MIN_LEGIBLE_SHARE = 0.25


def find_handwriting(area: SignatureArea, legible_mask: ByteImage) -> ByteImage | None:
    """Return a mask of the handwriting, or None. legible_mask covers the large words that were recognised."""
    pen_marks = [
        mark
        for mark in find_marks(area)
        if compute_log_odds(measure_features(mark, area))
        > LEGIBILITY_PENALTY * _is_legible(mark, legible_mask)
    ]
    return np.maximum.reduce(pen_marks) if pen_marks else None


def compute_log_odds(features: MarkFeatures) -> float:
    """Return the log odds of handwriting against all alternatives together."""
    terms = [np.multiply(WEIGHTS[name], value) for name, value in features._asdict().items()]
    log_odds = np.sum(terms, axis=0) + WEIGHTS["intercept"]
    return PRIOR_LOG_ODDS - float(np.logaddexp.reduce(-log_odds))


def _is_legible(mark: ByteImage, legible_mask: ByteImage) -> bool:
    return bool(np.count_nonzero(mark & legible_mask) > MIN_LEGIBLE_SHARE * np.count_nonzero(mark))

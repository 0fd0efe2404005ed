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
    "tallest_component_height": (2.93, -1.2, 1.61),
    "largest_component_share": (4.84, 5.75, 2.82),
    "small_component_share": (2.6, -4.7, 2.53),
    "symmetry": (-4.49, -4.3, -9.1),
    "hull_share": (6.93, -5.59, 0.51),
    "slant": (-2.06, 10.51, 13.71),
    "tall_branch_length": (-0.78, 0.56, -0.21),
    "isolated_stroke_length": (-0.07, 2.06, -0.74),
    "stroke_density": (3.08, -0.16, 0.21),
    "level_top_share": (-9.92, -2.87, -11.8),
    "row_profile_step": (-27.37, 13.15, -10.67),
    "stroke_contrast": (-16.81, -0.08, 4.67),
    "relative_darkness": (-1.09, 1.47, -1.39),
    "margin_closeness": (-1.64, -0.13, -0.61),
    "touches_print": (3.9, -0.28, 2.9),
    "intercept": (2.75, -0.71, 6.05),
}
# Signatures are more common on letters than in the samples that WEIGHTS was fitted on.
PRIOR_LOG_ODDS = 0.7
# Tesseract is far more often sure of type than of handwriting. Subtracted from a legible mark's log odds.
LEGIBILITY_PENALTY = 2.5
MIN_LEGIBLE_SHARE = 0.25
# Overlapping print forms tall marks too, but without a stroke that runs free.
MIN_ISOLATED_STROKE_LENGTH = 0.9


def find_handwriting(area: SignatureArea, legible_mask: ByteImage) -> ByteImage | None:
    """Return a mask of the handwriting, or None. legible_mask covers the large words that were recognised."""
    pen_marks = [mark for mark in find_marks(area) if _is_handwriting(mark, area, legible_mask)]
    return np.maximum.reduce(pen_marks) if pen_marks else None


def _compute_log_odds(features: MarkFeatures) -> float:
    """Return the log odds of handwriting against all alternatives together."""
    terms = [np.multiply(WEIGHTS[name], value) for name, value in features._asdict().items()]
    log_odds = np.sum(terms, axis=0) + WEIGHTS["intercept"]
    return PRIOR_LOG_ODDS - float(np.logaddexp.reduce(-log_odds))


def _is_handwriting(mark: ByteImage, area: SignatureArea, legible_mask: ByteImage) -> bool:
    features = measure_features(mark, area)
    is_legible = np.count_nonzero(mark & legible_mask) > MIN_LEGIBLE_SHARE * np.count_nonzero(mark)
    min_log_odds = LEGIBILITY_PENALTY if is_legible else 0
    has_free_stroke = features.isolated_stroke_length > MIN_ISOLATED_STROKE_LENGTH
    return has_free_stroke and _compute_log_odds(features) > min_log_odds

"""The evidence from which a token's score is predicted.

A higher value of any feature is better. With non-negative coefficients, worse evidence can then
never raise a token's score. Speaking rate is no feature, so that careful, slow readers pass.
"""

import math
from statistics import fmean

from myna.speech.scoring.alignment import AlignedToken

# Most confidences are close to 1, so their distance from 1 is compared on a logarithmic scale.
_MIN_UNCERTAINTY = 0.001
# A grammar can squeeze a skipped word between its neighbors, in less time than speech takes.
_MIN_PHONEME_SECONDS = 0.07

Features = dict[str, float]


def _compute_token_features(token: AlignedToken) -> Features:
    uncertainty = 1 - token.confidence
    certainty = math.log(max(uncertainty, _MIN_UNCERTAINTY), _MIN_UNCERTAINTY)
    return {
        "certainty": certainty if token.is_match else 0,
        "competitor_uncertainty": 1 if token.is_match else uncertainty,
        "phoneme_accuracy": 1 - token.phoneme_error_count / token.phoneme_count,
        "negative_log_error_count": -math.log1p(token.phoneme_error_count),
        "negative_log_length": -math.log(token.phoneme_count),
        "duration_plausibility": min(1, token.seconds_per_phoneme / _MIN_PHONEME_SECONDS),
    }


def compute_features(spoken_tokens: list[AlignedToken]) -> list[Features]:
    """Return each token's own features, together with those of the whole sentence."""
    if not spoken_tokens:
        return []
    rows = [_compute_token_features(token) for token in spoken_tokens]
    sentence_features = {
        f"sentence_{name}": fmean(row[name] for row in rows)
        for name in ("certainty", "competitor_uncertainty", "phoneme_accuracy")
    }
    return [row | sentence_features for row in rows]

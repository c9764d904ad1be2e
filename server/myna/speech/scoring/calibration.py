"""Turns aligned tokens into word scores, with coefficients fitted to experts' ratings."""

import math
from functools import cache
from pathlib import Path
from statistics import fmean

from pydantic import BaseModel, NonNegativeFloat

from myna.speech.schemas import WordScore
from myna.speech.scoring.alignment import AlignedToken
from myna.speech.scoring.features import Features, compute_features

CALIBRATION_FILE = Path(__file__).with_name("calibration.json")
# A regression rarely predicts the worst rating. Stretching its deductions uses the whole scale.
DEDUCTION_FACTOR = 1.15
# The app shows a score below 60 in red.
MAX_MISMATCH_SCORE = 59
MIN_MATCH_CONFIDENCE = 0.5
MIN_MATCH_PHONEME_SECONDS = 0.025


def _is_credible_match(token: AlignedToken) -> bool:
    return (
        token.is_match
        and token.confidence >= MIN_MATCH_CONFIDENCE
        and token.seconds_per_phoneme >= MIN_MATCH_PHONEME_SECONDS
    )


class Calibration(BaseModel):
    """A logistic regression, written by `python -m benchmarks.speech.fit`."""

    credit: str
    intercept: float
    coefficients: dict[str, NonNegativeFloat]

    def predict_score(self, token: AlignedToken, features: Features) -> float:
        logit = self.intercept + sum(self.coefficients[name] * features[name] for name in features)
        score = max(0, 100 * (1 - DEDUCTION_FACTOR / (1 + math.exp(logit))))
        return score if _is_credible_match(token) else min(score, MAX_MISMATCH_SCORE)

    def score_words(self, words: list[str], tokens: list[AlignedToken]) -> list[WordScore]:
        spoken_tokens = [token for token in tokens if token.recognized_words]
        score_sums = [0.0] * len(words)
        for token, features in zip(spoken_tokens, compute_features(spoken_tokens), strict=True):
            score_sums[token.word_index] += self.predict_score(token, features)

        word_scores = []
        for index, word in enumerate(words):
            word_tokens = [token for token in tokens if token.word_index == index]
            spans = [span for token in word_tokens for span in token.recognized_words]
            word_scores.append(
                WordScore(
                    word=word,
                    score=round(score_sums[index] / len(word_tokens)) if word_tokens else None,
                    start_seconds=spans[0].start_seconds if spans else None,
                    end_seconds=spans[-1].end_seconds if spans else None,
                )
            )
        return word_scores


def compute_mean_score(word_scores: list[WordScore]) -> int:
    return round(fmean(entry.score for entry in word_scores if entry.score is not None))


@cache
def load_calibration() -> Calibration:
    return Calibration.model_validate_json(CALIBRATION_FILE.read_bytes())

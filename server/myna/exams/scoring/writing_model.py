"""The ridge regressions that predict raters' scores from an essay's features."""

from functools import cache
from pathlib import Path
from typing import Literal

import numpy as np

from myna.schemas import Schema

MODEL_FILE = Path(__file__).with_name("writing_model.json")
# No single feature can outweigh the others by leaving the range of the training essays.
MAX_Z_SCORE = 3.0

Trait = Literal["overall", "cohesion", "vocabulary", "grammar"]


class WritingModel(Schema):
    credit: str
    means: dict[str, float]
    standard_deviations: dict[str, float]
    intercepts: dict[Trait, float]
    coefficients: dict[Trait, dict[str, float]]
    bigram_weights: list[list[float]]

    def standardize_features(self, features: dict[str, float]) -> dict[str, float]:
        z_scores = [
            (value - self.means[name]) / self.standard_deviations[name]
            for name, value in features.items()
        ]
        clipped_z_scores = np.clip(z_scores, -MAX_Z_SCORE, MAX_Z_SCORE).tolist()
        return dict(zip(features, clipped_z_scores, strict=True))

    def predict_rating(self, trait: Trait, features: dict[str, float]) -> float:
        z_scores = self.standardize_features(features)
        terms = (weight * z_scores[name] for name, weight in self.coefficients[trait].items())
        return self.intercepts[trait] + sum(terms)


@cache
def load_writing_model() -> WritingModel:
    return WritingModel.model_validate_json(MODEL_FILE.read_bytes())

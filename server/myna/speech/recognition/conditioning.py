"""Evens out muffled and quiet recordings, in which the small models drop words."""

import numpy as np

from myna.languages import TargetLanguage
from myna.speech.audio.pcm import FULL_SCALE, SAMPLE_RATE, Samples, create_silence, join_samples

BLOCK_SIZE = SAMPLE_RATE // 20
PRE_EMPHASIS = 0.91
TARGET_PEAK = 0.7 * FULL_SCALE
MIN_PEAK = 0.03 * FULL_SCALE
# Per block. The gain recovers after a click, and follows a voice that trails off.
PEAK_DECAY = 0.93


class SignalConditioner:
    """Applies pre-emphasis, and scales by the recent peak.

    It works in blocks of a fixed size, so the output does not depend on how the input was split.
    """

    def __init__(self, language: TargetLanguage) -> None:
        # The English model needs no pre-emphasis, and agrees less with experts when it gets it.
        self._pre_emphasis = 0.0 if language is TargetLanguage.EN else PRE_EMPHASIS
        self._remainder = create_silence(0)
        self._previous_sample = 0
        self._peak = MIN_PEAK

    def condition_samples(self, samples: Samples) -> list[Samples]:
        pending = join_samples([self._remainder, samples])
        *blocks, self._remainder = np.split(
            pending, range(BLOCK_SIZE, len(pending) + 1, BLOCK_SIZE)
        )
        return [self._condition_block(block) for block in blocks]

    def _condition_block(self, block: Samples) -> Samples:
        emphasized = block - self._pre_emphasis * np.append(self._previous_sample, block[:-1])
        self._previous_sample = block[-1]
        self._peak = max(MIN_PEAK, self._peak * PEAK_DECAY, np.abs(emphasized).max())
        return np.asarray(emphasized * TARGET_PEAK / self._peak, np.int16)

"""Evens out muffled and quiet recordings, in which the small models drop words."""

import numpy as np

from myna.speech.audio.pcm import FULL_SCALE, SAMPLE_RATE, Samples, create_silence, join_samples

BLOCK_SIZE = SAMPLE_RATE // 20
PRE_EMPHASIS = 0.91
TARGET_PEAK = 0.7 * FULL_SCALE
INITIAL_PEAK = 0.03 * FULL_SCALE


class SignalConditioner:
    """Applies pre-emphasis, and scales by the highest peak so far.

    It works in blocks of a fixed size, so the output does not depend on how the input was split.
    """

    def __init__(self) -> None:
        self._remainder = create_silence(0)
        self._previous_sample = 0
        self._peak = INITIAL_PEAK

    def condition_samples(self, samples: Samples) -> list[Samples]:
        pending = join_samples([self._remainder, samples])
        *blocks, self._remainder = np.split(
            pending, range(BLOCK_SIZE, len(pending) + 1, BLOCK_SIZE)
        )
        return [self._condition_block(block) for block in blocks]

    def _condition_block(self, block: Samples) -> Samples:
        emphasized = block - PRE_EMPHASIS * np.append(self._previous_sample, block[:-1])
        self._previous_sample = block[-1]
        self._peak = max(self._peak, np.abs(emphasized).max())
        return np.asarray(emphasized * TARGET_PEAK / self._peak, np.int16)

"""Measures loudness, for waveforms and for detecting speech."""

import numpy as np

from myna.speech.audio.pcm import SAMPLE_RATE, Samples, get_duration_seconds
from myna.speech.errors import NoSpeechDetectedError

WAVEFORM_LEVEL_COUNT = 40
MIN_RECORDING_SECONDS = 0.5

_FRAME_SIZE = SAMPLE_RATE // 50
_MIN_LOUD_FRAME_COUNT = 4
_MIN_LOUD_TO_QUIET_RATIO = 2.0
_QUIET_PERCENTILE = 10
_DIGITAL_SILENCE_LEVEL = 1.0


def compute_waveform_levels(samples: Samples) -> list[float]:
    """Return the RMS amplitude of equal parts of `samples`, relative to the loudest part."""
    levels = np.array([part.std() for part in np.array_split(samples, WAVEFORM_LEVEL_COUNT)])
    return [round(float(level), 2) for level in levels / max(levels.max(), 1.0)]


def _count_loud_frames(samples: Samples) -> int:
    # Differencing removes rumble, whose level fluctuates from frame to frame.
    signal = np.diff(samples.astype(np.float32))
    levels = signal[: len(signal) // _FRAME_SIZE * _FRAME_SIZE].reshape(-1, _FRAME_SIZE).std(axis=1)
    # A microphone delivers zeros while it starts, and any noise is loud compared with those.
    levels = levels[levels > _DIGITAL_SILENCE_LEVEL]
    if len(levels) == 0:
        return 0
    return int(np.sum(levels > _MIN_LOUD_TO_QUIET_RATIO * np.percentile(levels, _QUIET_PERCENTILE)))


def require_speech(samples: Samples) -> None:
    """Raise NoSpeechDetectedError for a very short recording, silence or steady noise."""
    duration_seconds = get_duration_seconds(samples)
    if duration_seconds < MIN_RECORDING_SECONDS:
        raise NoSpeechDetectedError(
            f"duration_seconds={duration_seconds:.2f} is below {MIN_RECORDING_SECONDS}"
        )
    if _count_loud_frames(samples) < _MIN_LOUD_FRAME_COUNT:
        raise NoSpeechDetectedError("audio level never rises above the noise floor")

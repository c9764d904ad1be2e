"""Measures loudness, for waveforms and for detecting speech."""

import numpy as np

from myna.speech.audio.pcm import SAMPLE_RATE, Samples, get_duration_seconds
from myna.speech.errors import NoSpeechDetectedError

WAVEFORM_LEVEL_COUNT = 40
MIN_RECORDING_SECONDS = 0.5
FRAME_SECONDS = 0.02

_FRAME_SIZE = round(FRAME_SECONDS * SAMPLE_RATE)
_MIN_LOUD_FRAME_COUNT = 4
_MIN_RATIO_TO_NOISE = 2.0
_MIN_RATIO_TO_PEAK = 0.15
_DIGITAL_SILENCE_LEVEL = 1.0


def compute_waveform_levels(samples: Samples) -> list[float]:
    """Return the RMS amplitude of equal parts of `samples`, relative to the loudest part."""
    levels = np.array([part.std() for part in np.array_split(samples, WAVEFORM_LEVEL_COUNT)])
    return [round(float(level), 2) for level in levels / max(levels.max(), 1.0)]


def find_loud_times(samples: Samples) -> list[float]:
    """Return the start, in seconds, of each frame that is loud enough to be speech."""
    # Differencing removes rumble, whose level fluctuates from frame to frame.
    signal = np.diff(samples.astype(np.float32))
    levels = signal[: len(signal) // _FRAME_SIZE * _FRAME_SIZE].reshape(-1, _FRAME_SIZE).std(axis=1)
    # A microphone delivers zeros while it starts, and any noise is loud compared with those.
    audible_levels = levels[levels > _DIGITAL_SILENCE_LEVEL]
    if len(audible_levels) == 0:
        return []
    noise_level, peak_level = np.percentile(audible_levels, [10, 90])
    threshold = max(noise_level * _MIN_RATIO_TO_NOISE, peak_level * _MIN_RATIO_TO_PEAK)
    return [round(int(index) * FRAME_SECONDS, 2) for index in np.flatnonzero(levels > threshold)]


def require_speech(samples: Samples) -> None:
    """Raise NoSpeechDetectedError for a very short recording, silence or steady noise."""
    duration_seconds = get_duration_seconds(samples)
    if duration_seconds < MIN_RECORDING_SECONDS:
        raise NoSpeechDetectedError(
            f"duration_seconds={duration_seconds:.2f} is below {MIN_RECORDING_SECONDS}"
        )
    if len(find_loud_times(samples)) < _MIN_LOUD_FRAME_COUNT:
        raise NoSpeechDetectedError("audio level never rises above the noise floor")

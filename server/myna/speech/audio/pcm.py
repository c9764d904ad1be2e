"""The sample format of all speech processing: 16 kHz, mono, 16-bit."""

import av
import numpy as np
from numpy.typing import NDArray

from myna.speech.errors import AudioTooLongError, InvalidAudioError

SAMPLE_RATE = 16_000
FULL_SCALE = 32_767
# A recorder that stops itself at the limit overshoots it by a few buffers.
DURATION_TOLERANCE_SECONDS = 0.5

Samples = NDArray[np.int16]


def get_duration_seconds(samples: Samples) -> float:
    return len(samples) / SAMPLE_RATE


def create_silence(duration_seconds: float) -> Samples:
    return np.zeros(round(duration_seconds * SAMPLE_RATE), np.int16)


def join_samples(chunks: list[Samples]) -> Samples:
    return np.concatenate([create_silence(0), *chunks])


def split_samples(samples: Samples, chunk_seconds: float) -> list[Samples]:
    chunk_size = round(chunk_seconds * SAMPLE_RATE)
    return [samples[start : start + chunk_size] for start in range(0, len(samples), chunk_size)]


def check_duration(sample_count: int, max_duration_seconds: float) -> None:
    duration_seconds = sample_count / SAMPLE_RATE
    if duration_seconds > max_duration_seconds + DURATION_TOLERANCE_SECONDS:
        raise AudioTooLongError(f"audio exceeds max_duration_seconds={max_duration_seconds}")


def create_audio_frame(samples: Samples, sample_rate: int) -> av.AudioFrame:
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="s16", layout="mono")
    frame.sample_rate = sample_rate
    return frame


class Resampler:
    """Converts consecutive pieces of one signal to Samples."""

    def __init__(self) -> None:
        self._resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)

    def convert_frame(self, frame: av.AudioFrame) -> Samples:
        frames = self._resampler.resample(frame)
        return join_samples([frame.to_ndarray()[0].astype(np.int16) for frame in frames])

    def convert_pcm(self, pcm: bytes, sample_rate: int) -> Samples:
        """Convert mono 16-bit little-endian `pcm`."""
        if not pcm or len(pcm) % 2:
            raise InvalidAudioError(f"PCM size_bytes={len(pcm)} is not a positive multiple of 2")
        return self.convert_frame(create_audio_frame(np.frombuffer(pcm, np.int16), sample_rate))

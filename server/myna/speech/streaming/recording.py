"""Collects the binary frames of one live utterance."""

from myna.errors import RequestTooLargeError
from myna.speech.audio.pcm import Resampler, Samples, check_duration, join_samples
from myna.speech.limits import MAX_RECORDING_SECONDS, MAX_RECORDING_SIZE_BYTES


class LiveRecording:
    """Converts a client's PCM frames to Samples, and applies the limits of an upload."""

    def __init__(self, sample_rate: int) -> None:
        self._sample_rate = sample_rate
        self._resampler = Resampler()
        self._chunks: list[Samples] = []
        self._sample_count = 0

    def append_frame(self, frame: bytes) -> Samples:
        if len(frame) > MAX_RECORDING_SIZE_BYTES:
            raise RequestTooLargeError(f"frame exceeds max_size_bytes={MAX_RECORDING_SIZE_BYTES}")
        chunk = self._resampler.convert_pcm(frame, self._sample_rate)
        self._sample_count += len(chunk)
        check_duration(self._sample_count, MAX_RECORDING_SECONDS)
        self._chunks.append(chunk)
        return chunk

    def get_samples(self) -> Samples:
        return join_samples(self._chunks)

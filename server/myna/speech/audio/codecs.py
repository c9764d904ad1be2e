"""Decodes uploaded recordings and encodes MP3."""

from collections.abc import Iterator
from io import BytesIO

import av

from myna.speech.audio.pcm import (
    SAMPLE_RATE,
    Resampler,
    Samples,
    check_duration,
    create_audio_frame,
    join_samples,
)
from myna.speech.errors import InvalidAudioError

# Eight minutes, the audio of one module, take 1.44 MB.
MP3_BIT_RATE = 24_000

# Without these lists, an uploaded playlist makes FFmpeg open the files and URLs that it names.
_CONTAINER_OPTIONS = {"format_whitelist": "mov,matroska,wav,ogg,mp3", "protocol_whitelist": "none"}


def _read_chunks(data: bytes) -> Iterator[Samples]:
    resampler = Resampler()
    try:
        with av.open(BytesIO(data), "r", container_options=_CONTAINER_OPTIONS) as container:
            if not container.streams.audio:
                raise InvalidAudioError("file has no audio stream")
            yield from map(resampler.convert_frame, container.decode(audio=0))
    # The resampler raises ValueError when the format changes within a stream.
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError("audio is not a valid M4A, WebM, WAV, Ogg or MP3 file") from error


def decode_audio(data: bytes, max_duration_seconds: float) -> Samples:
    chunks = []
    # A browser's WebM has no duration in its header, and any header can be wrong.
    sample_count = 0
    for chunk in _read_chunks(data):
        sample_count += len(chunk)
        check_duration(sample_count, max_duration_seconds)
        chunks.append(chunk)
    return join_samples(chunks)


def encode_audio(samples: Samples, container_format: str, codec: str, bit_rate: int = 0) -> bytes:
    """A `bit_rate` of 0 selects the codec's default."""
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono", bit_rate=bit_rate)
        assert isinstance(stream, av.AudioStream)
        container.mux(stream.encode(create_audio_frame(samples, SAMPLE_RATE)))
        container.mux(stream.encode(None))
    return output.getvalue()


def encode_mp3(samples: Samples) -> bytes:
    return encode_audio(samples, "mp3", "libmp3lame", MP3_BIT_RATE)

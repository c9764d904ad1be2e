import numpy as np
import pytest

from myna.languages import TargetLanguage
from myna.speech.audio.codecs import decode_audio, encode_audio, encode_mp3
from myna.speech.audio.levels import compute_waveform_levels, require_speech
from myna.speech.audio.pcm import create_silence, get_duration_seconds, join_samples, split_samples
from myna.speech.errors import AudioTooLongError, InvalidAudioError, NoSpeechDetectedError
from myna.speech.recognition.conditioning import SignalConditioner
from tests.speech.recordings import SENTENCE, create_noise, encode_wav, speak_text


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("mp4", "aac"), ("webm", "libopus"), ("ogg", "libopus"), ("wav", "pcm_s16le")],
)
def test_decodes_recording_format(container_format, codec):
    data = encode_audio(create_noise(1), container_format, codec)

    assert get_duration_seconds(decode_audio(data, 60)) == pytest.approx(1, abs=0.1)


@pytest.mark.parametrize(
    "data",
    [b"", b"not audio" * 100, encode_audio(create_noise(1), "mp4", "aac")[:2000]],
    ids=["empty", "text", "truncated"],
)
def test_rejects_corrupt_audio(data):
    with pytest.raises(InvalidAudioError):
        decode_audio(data, 60)


def test_playlist_cannot_read_a_local_file(tmp_path, monkeypatch):
    (tmp_path / "private.wav").write_bytes(encode_wav(create_noise(1)))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(InvalidAudioError):
        decode_audio(b"ffconcat version 1.0\nfile private.wav\n", 60)


def test_rejects_audio_over_the_duration_limit():
    with pytest.raises(AudioTooLongError):
        decode_audio(encode_wav(create_silence(3)), 2)


def test_mp3_rate_keeps_eight_minutes_of_short_clips_under_two_megabytes():
    two_second_size_bytes = len(encode_mp3(create_noise(2)))

    assert two_second_size_bytes * 240 < 2_000_000


def test_waveform_levels_follow_the_amplitude():
    levels = compute_waveform_levels(join_samples([create_silence(1), create_noise(1)]))

    assert levels == pytest.approx([0] * 20 + [1] * 20, abs=0.15)


@pytest.mark.parametrize(
    "samples",
    [
        create_silence(3),
        create_noise(3),
        join_samples([create_silence(1), create_noise(2)]),
        speak_text(SENTENCE)[8000:15000],
    ],
    ids=["silence", "noise", "noise after microphone start", "under half a second"],
)
def test_detects_no_speech(samples):
    with pytest.raises(NoSpeechDetectedError):
        require_speech(samples)


def test_conditioning_does_not_depend_on_chunk_size():
    samples = speak_text(SENTENCE)
    conditioner = SignalConditioner(TargetLanguage.ES)

    blocks = [
        block
        for chunk in split_samples(samples, 0.033)
        for block in conditioner.condition_samples(chunk)
    ]

    assert np.array_equal(blocks, SignalConditioner(TargetLanguage.ES).condition_samples(samples))

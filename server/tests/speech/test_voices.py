import os
import sys

import numpy as np
import pytest

from myna.content.fields import Voice
from myna.languages import TargetLanguage
from myna.speech.audio.codecs import decode_audio
from myna.speech.audio.pcm import get_duration_seconds
from myna.speech.synthesis.clips import LINE_PAUSE_SECONDS, SpokenLine, get_or_create_clip
from myna.speech.synthesis.voices import RHVOICE_COMMAND, Speed, sanitize_text, synthesize_speech
from tests.speech.recordings import create_noise, encode_wav, post_clip

TEXT = "Taxi, hotel, pizza."


@pytest.mark.parametrize("language", TargetLanguage)
def test_slow_speech_is_longer(language):
    slow_samples = synthesize_speech(TEXT, language, speed=Speed.SLOW)

    assert len(slow_samples) > 1.15 * len(synthesize_speech(TEXT, language))


def test_second_voice_sounds_different():
    female, male = (synthesize_speech(TEXT, TargetLanguage.DE, voice) for voice in Voice)

    assert not np.array_equal(female, male)


def test_markup_and_control_characters_do_not_reach_an_engine():
    assert sanitize_text('<play file="a"/>\x01 **l’été**\x00 [[b]]') == "play file a l'été b"


def test_portuguese_uses_the_rhvoice_command_when_installed(tmp_path, monkeypatch):
    (tmp_path / "Olá.wav").write_bytes(encode_wav(create_noise(1)))
    command = tmp_path / RHVOICE_COMMAND
    command.write_text(
        f"#!{sys.executable}\nimport shutil, sys\n"
        f"shutil.copy(f'{tmp_path}/{{input()}}.wav', sys.argv[sys.argv.index('--output') + 1])"
    )
    command.chmod(0o700)
    monkeypatch.setenv("PATH", str(tmp_path), prepend=os.pathsep)

    assert np.array_equal(synthesize_speech("Olá", TargetLanguage.PT), create_noise(1))


async def test_clip_url_serves_audio_of_the_stated_duration(learner, anonymous_client):
    clip = (await post_clip(learner, "Buenos días")).json()

    samples = decode_audio((await anonymous_client.get(clip["audioUrl"])).content, 60)

    assert get_duration_seconds(samples) == pytest.approx(clip["durationSeconds"], abs=0.1)


async def test_cached_clip_needs_no_synthesis(learner, request):
    await post_clip(learner, "Buenas tardes")
    request.getfixturevalue("saturated_pool")

    assert (await post_clip(learner, "Buenas tardes")).status_code == 200


async def test_shared_clip_needs_no_synthesis(learner, resources, request):
    await get_or_create_clip(resources, [SpokenLine("Buenas noches")], TargetLanguage.ES)
    request.getfixturevalue("saturated_pool")

    assert (await post_clip(learner, "Buenas noches")).status_code == 200


async def test_clip_of_own_text_is_deleted_with_the_account(learner, anonymous_client, run_jobs):
    audio_url = (await post_clip(learner, "Vivo en la calle Mayor, 3.")).json()["audioUrl"]

    await learner.client.delete("/me")
    await run_jobs()

    assert (await anonymous_client.get(audio_url)).status_code == 404


@pytest.mark.parametrize("text", ["?!", "привет", " "])
async def test_unspeakable_text_is_rejected(learner, text):
    response = await post_clip(learner, text)

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_text")


async def test_dialogue_clip_joins_lines_with_a_pause(resources):
    line = await get_or_create_clip(resources, [SpokenLine(TEXT)], TargetLanguage.IT)

    dialogue = await get_or_create_clip(resources, [SpokenLine(TEXT)] * 2, TargetLanguage.IT)

    expected_seconds = 2 * line.duration_seconds + LINE_PAUSE_SECONDS
    assert dialogue.duration_seconds == pytest.approx(expected_seconds, abs=0.02)

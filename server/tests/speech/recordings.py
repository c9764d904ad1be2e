"""Synthesized recordings, which stand in for a microphone."""

import numpy as np

from myna.languages import TargetLanguage
from myna.speech.audio.codecs import encode_audio
from myna.speech.audio.pcm import SAMPLE_RATE, create_silence, join_samples
from myna.speech.synthesis.voices import synthesize_speech

SENTENCE = "I would like a cup of coffee, please."
OTHER_SENTENCE = "The train leaves from platform seven."


def speak_text(text, language="en", **voice_options):
    speech = synthesize_speech(text, TargetLanguage(language), **voice_options)
    return join_samples([create_silence(0.2), speech, create_silence(0.2)])


def create_noise(duration_seconds, amplitude=300):
    size = round(duration_seconds * SAMPLE_RATE)
    return np.random.default_rng(0).normal(0, amplitude, size).astype(np.int16)


def encode_wav(samples):
    return encode_audio(samples, "wav", "pcm_s16le")


async def post_recording(learner, path, audio, **fields):
    return await learner.client.post(
        path, files={"audio": ("recording", audio)}, data={"targetLang": "en", **fields}
    )


async def post_clip(learner, text):
    return await learner.client.post("/speech/clips", json={"text": text, "targetLang": "es"})

import pytest

from dev.speech.pocketsphinx_recognizer import PocketSphinxRecognizer
from myna.languages import TargetLanguage
from myna.speech.audio.pcm import create_silence, join_samples
from myna.speech.recognition.recognizer import RecognizedWord
from myna.speech.transcription import Transcription, is_misrecognition, transcribe_samples
from tests.speech.recordings import OTHER_SENTENCE, SENTENCE, encode_wav, post_recording, speak_text

STAND_IN = PocketSphinxRecognizer()


async def post_transcription(learner, samples, **fields):
    response = await post_recording(
        learner, "/speech/transcriptions", encode_wav(samples), **fields
    )
    return response.json()


@pytest.mark.usefixtures("vosk_recognizer")
async def test_answer_with_long_pauses_is_transcribed_to_its_end(learner):
    pause = create_silence(20)
    parts = [
        speak_text("Good morning"),
        pause,
        speak_text("Thank you"),
        pause,
        speak_text(SENTENCE),
    ]

    body = await post_transcription(learner, join_samples(parts))

    assert body == {"transcript": "good morning thank you i would like a cup of coffee please"}


async def test_expected_phrase_is_returned_as_written(learner):
    phrases = [OTHER_SENTENCE, SENTENCE]

    body = await post_transcription(learner, speak_text(SENTENCE), expectedPhrases=phrases)

    assert body == {"transcript": SENTENCE}


def create_transcription(transcript, confidence=1.0):
    words = [RecognizedWord(word, 0, 0, confidence) for word in transcript.split()]
    return Transcription(transcript, words)


def test_uncertain_word_is_replaced_by_the_expected_phrase():
    free = create_transcription("she has a bed car", confidence=0.5)

    assert is_misrecognition(free, create_transcription("she has a red car"))


@pytest.mark.parametrize("mistake", ["she have a red car", "she has red car", "she has a car red"])
def test_expected_phrase_does_not_hide_a_clear_mistake(mistake):
    free = create_transcription(mistake)

    assert not is_misrecognition(free, create_transcription("she has a red car"))


def test_word_times_restart_for_each_recording(vosk_recognizer):
    first, second = (
        transcribe_samples(vosk_recognizer, speak_text(SENTENCE), TargetLanguage.EN)
        for _ in range(2)
    )

    assert second.words[-1].end_seconds == pytest.approx(first.words[-1].end_seconds, abs=0.1)


async def test_stand_in_recognizes_an_expected_phrase(learner, override_adapters):
    override_adapters(recognizer=STAND_IN)
    phrases = [OTHER_SENTENCE, SENTENCE]

    body = await post_transcription(learner, speak_text(SENTENCE), expectedPhrases=phrases)

    assert body == {"transcript": SENTENCE}


@pytest.mark.parametrize("phrases", [[], [OTHER_SENTENCE]])
async def test_stand_in_cannot_transcribe_free_speech(learner, override_adapters, phrases):
    override_adapters(recognizer=STAND_IN)

    body = await post_transcription(learner, speak_text(SENTENCE), expectedPhrases=phrases)

    assert body["code"] == "transcription_unavailable"

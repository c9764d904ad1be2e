from myna.languages import TargetLanguage
from myna.speech.audio.pcm import create_silence, join_samples
from myna.speech.streaming.prompt_matcher import PromptMatcher
from tests.speech.recordings import create_noise, speak_text


def create_matcher(recognizer, *prompts):
    return PromptMatcher(recognizer, TargetLanguage.EN, prompts, distractors=["window", "yellow"])


def match_text(matcher, text):
    return matcher.match_samples(join_samples([speak_text(text), create_silence(0.5)]))


def test_spoken_prompt_is_identified(recognizer):
    matcher = create_matcher(recognizer, "Apple", "Good morning!", "Umbrella")

    assert match_text(matcher, "good morning") == 1


def test_matcher_keeps_listening_after_a_wrong_word(recognizer):
    matcher = create_matcher(recognizer, "breakfast")

    assert [match_text(matcher, text) for text in ["window", "breakfast"]] == [None, 0]


def test_noise_does_not_match(recognizer):
    assert create_matcher(recognizer, "apple").match_samples(create_noise(3)) is None


def test_start_of_a_phrase_does_not_match(vosk_recognizer):
    assert match_text(create_matcher(vosk_recognizer, "see you tomorrow"), "see you") is None

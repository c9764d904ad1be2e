"""A recognizer for machines without the Vosk models. Its only model is inside its wheel."""

from pocketsphinx import Decoder
from wordfreq import top_n_list

from dev.speech.phones import convert_to_phones
from myna.languages import TargetLanguage
from myna.speech.audio.pcm import Samples, join_samples
from myna.speech.errors import TranscriptionUnavailableError
from myna.speech.recognition.recognizer import Grammar, RecognizedWord

FILLER_WORD_COUNT = 50
FILLER_COST_RATIO = 0.6
# The model is English, so other languages match it less and need a stronger bias to the phrase.
ENGLISH_EXIT_PROBABILITY = 1e-26
FOREIGN_EXIT_PROBABILITY = 1e-36
FRAMES_PER_SECOND = 100

_START_STATE, _FINAL_STATE, _FILLER_STATE = range(3)

Transition = tuple[int, int, float] | tuple[int, int, float, str]


def _create_transitions(
    phrases: list[list[str]], filler_words: list[str], exit_probability: float
) -> list[Transition]:
    """Chain each phrase, and let every state exit to and return from a loop of filler words."""
    filler_probability = exit_probability**FILLER_COST_RATIO
    transitions: list[Transition] = [
        (_FILLER_STATE, _FILLER_STATE, filler_probability, word) for word in filler_words
    ]
    last_state = _FILLER_STATE
    for phrase in phrases:
        state = _START_STATE
        for word in phrase:
            last_state += 1
            transitions.append((state, last_state, 1.0, word))
            state = last_state
        transitions.append((state, _FINAL_STATE, 1.0))
    for state in [_START_STATE, *range(_FILLER_STATE + 1, last_state + 1)]:
        transitions += [(state, _FILLER_STATE, exit_probability), (_FILLER_STATE, state, 1.0)]
    return transitions


class PocketSphinxStream:
    def __init__(self, decoder: Decoder, vocabulary: set[str]) -> None:
        self._decoder = decoder
        self._vocabulary = vocabulary
        self._chunks: list[Samples] = []
        self._decoded_chunk_count = 0
        decoder.start_utt()

    def accept_samples(self, samples: Samples) -> None:
        self._chunks.append(samples)

    def get_partial_words(self) -> list[str]:
        self._decode_chunks(self._chunks[self._decoded_chunk_count :], is_whole_utterance=False)
        self._decoded_chunk_count = len(self._chunks)
        hypothesis = self._decoder.hyp()
        return hypothesis.hypstr.split() if hypothesis else []

    def finish_stream(self) -> list[RecognizedWord]:
        # A whole utterance is decoded more accurately, because its cepstral mean is known.
        self._decoder.end_utt()
        self._decoder.start_utt()
        self._decode_chunks(self._chunks, is_whole_utterance=True)
        self._decoder.end_utt()
        return [
            RecognizedWord(
                text=segment.word,
                start_seconds=segment.start_frame / FRAMES_PER_SECOND,
                end_seconds=segment.end_frame / FRAMES_PER_SECOND,
                confidence=1.0,  # A grammar search has no posterior probabilities.
            )
            for segment in self._decoder.seg() or []
            if segment.word in self._vocabulary
        ]

    def _decode_chunks(self, chunks: list[Samples], *, is_whole_utterance: bool) -> None:
        if pcm := join_samples(chunks).tobytes():
            self._decoder.process_raw(pcm, full_utt=is_whole_utterance)


class PocketSphinxRecognizer:
    supports_free_speech = False

    def has_word(self, language: TargetLanguage, word: str) -> bool:
        return word.replace("'", "").isalpha() and bool(convert_to_phones(word, language))

    def open_grammar_stream(self, language: TargetLanguage, grammar: Grammar) -> PocketSphinxStream:
        """Ignore `grammar.competitors`: this model cannot tell similar words apart."""
        frequent_words = top_n_list(language.value, FILLER_WORD_COUNT)
        filler_words = [word for word in frequent_words if self.has_word(language, word)]
        vocabulary = set(filler_words).union(*grammar.phrases)
        decoder = Decoder(
            lm=None,
            dither=True,
            seed=1,
            dict=None,
            bestpath=False,
            beam=1e-100,
            pbeam=1e-100,
            wbeam=1e-80,
            loglevel="FATAL",
        )
        for word in sorted(vocabulary):
            decoder.add_word(word, convert_to_phones(word, language), update=False)
        is_english = language is TargetLanguage.EN
        exit_probability = ENGLISH_EXIT_PROBABILITY if is_english else FOREIGN_EXIT_PROBABILITY
        transitions = _create_transitions(grammar.phrases, filler_words, exit_probability)
        search = decoder.create_fsg("grammar", _START_STATE, _FINAL_STATE, transitions)
        decoder.add_fsg("grammar", search)
        decoder.activate_search("grammar")
        return PocketSphinxStream(decoder, vocabulary)

    def open_free_stream(self, language: TargetLanguage) -> PocketSphinxStream:
        raise TranscriptionUnavailableError(f"no Vosk model is installed for language={language}")

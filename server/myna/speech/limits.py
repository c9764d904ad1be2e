"""Input limits that the HTTP endpoints and the WebSocket share."""

from limits import RateLimitItemPerMinute

from myna.concurrency_limits import ConcurrencyLimit

MAX_RECORDING_SECONDS = 60
MAX_RECORDING_SIZE_BYTES = 5 * 1024 * 1024
MAX_REFERENCE_LENGTH = 500
MAX_EXPECTED_PHRASE_COUNT = 20
MAX_CLIP_TEXT_LENGTH = 2000

RECOGNITION_RATE_LIMIT = RateLimitItemPerMinute(120, namespace="speech_recognition")
# A lesson that is played online requests a clip for each of its words and sentences.
SYNTHESIS_RATE_LIMIT = RateLimitItemPerMinute(300, namespace="speech_synthesis")
# A live utterance holds its slot while it waits for audio, so one user could otherwise hold all.
LIVE_UTTERANCE_LIMIT = ConcurrencyLimit(4, namespace="live_utterances")

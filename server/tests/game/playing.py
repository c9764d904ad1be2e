from myna.speech.audio.pcm import create_silence, join_samples
from tests.speech.recordings import speak_text


async def send_speech(player, text):
    """Send `text` as one frame, and wait for its acknowledgement."""
    await player.socket.send(join_samples([speak_text(text), create_silence(0.5)]).tobytes())
    while await player.receive_message() != "audioAcknowledged":
        pass


async def finish_by_voice(player, texts):
    for text in texts:
        await send_speech(player, text)
    return await player.wait_until(lambda state: state.result)


async def finish_by_skipping(player):
    while not player.state.result:
        await player.skip_prompt()
    return player.state


def get_opponent(state):
    return next(standing for standing in state.standings if not standing.is_self)

from uuid import uuid4

from myna.game.player import Player
from myna.game.state import COUNTDOWN_MS, Game
from myna.game.track import Track, TrackQuestion

WALLS = ["banana", "tomato", "sandwich", "breakfast", "chocolate"]
WALLS += ["strawberry", "computer", "telephone", "umbrella", "butterfly"]
QUESTION = TrackQuestion(
    text="Which animal has a trunk?", options=["spider", "elephant", "chicken"], answer="elephant"
)
TRACK = Track(level=1, walls=WALLS, questions=[QUESTION] * 3)
CORRECT_TEXTS = [*WALLS, *[QUESTION.answer] * 3]


def build_player(joined_at_ms=0, user_id=None):
    return Player(
        user_id=user_id or uuid4(),
        run_id=uuid4(),
        display_name=None,
        joined_at_ms=joined_at_ms,
        last_seen_at_ms=joined_at_ms,
    )


def build_started_game(player_count=1):
    """Return a game that starts at time 0, followed by its players."""
    players = [build_player() for _ in range(player_count)]
    return Game(track=TRACK, players=players, lobby_closes_at_ms=-COUNTDOWN_MS), *players


def answer_prompts(game, player, texts, now_ms=0):
    for text in texts:
        game.answer_prompt(player, now_ms, prompt_index=player.prompt_index, spoken_text=text)

"""Aligns recognized words with the reference tokens."""

from rapidfuzz.distance import LCSseq


def match_tokens(tokens: list[str], recognized_words: list[str]) -> dict[int, int]:
    """Map the index of each token that was recognized to its index in `recognized_words`."""
    return {
        block.a + offset: block.b + offset
        for block in LCSseq.editops(tokens, recognized_words).as_matching_blocks()
        for offset in range(block.size)
    }

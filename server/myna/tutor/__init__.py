"""Tutor threads and replies. docs/tutor.md describes the behavior and the content.

`exchanges` loads a `TutorRequest`, passes it to a `Tutor` (`interface`) and stores the reply.

- `rules/` is the rule-based tutor. It starts at `RuleBasedTutor.compute_reply`, which offers the
  message to one handler after another until one has added a line to the `ReplyBuilder`.
- `text/` finds keywords in a text and knows nothing about dialogues.
- `reference/` searches the phrasebook and the published lessons.
"""

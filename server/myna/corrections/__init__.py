"""Rule-based spelling and grammar correction. docs/corrections.md describes the rule notation.

`corrector` is the entry point. A sentence passes through `tokens`, `spelling` and `grammar`, which
uses `matching` to find a rule's pattern, and `rewriting` and `inflection` to build its replacement.

- A *form* is a spelling with its tags, and a *paradigm* is all forms of one lemma.
- A *reading* is one form that a word can be. Spanish "casa" has a noun and a verb reading.
- A *key* is what a pattern selects a reading by: a tag, an `@lemma` or the word itself.
- A *feature* is a set of mutually exclusive tags, such as SG and PL.
- A *controller* is a word that another word must agree with, such as the subject of a verb.
"""

"""Applies a language's rules to a sentence."""

from dataclasses import dataclass

from myna.content.corrections import Rule
from myna.corrections.edits import Edit, EditBuffer, EditKind, format_reason
from myna.corrections.lexicon import Lexicon
from myna.corrections.matching import Match, Sentence, find_matches
from myna.corrections.patterns import Rewrite, parse_pattern, parse_rewrite
from myna.corrections.rewriting import build_replacement
from myna.corrections.tags import Tags
from myna.corrections.tokens import Tokenizer
from myna.languages import LocalizedText

MAX_PASS_COUNT = 3


@dataclass(frozen=True)
class _RulePattern:
    rule: Rule
    rewrite: Rewrite
    required_keys: list[Tags]
    """A sentence can match only if it has a key from each set."""


class GrammarChecker:
    def __init__(
        self,
        rules: list[Rule],
        reasons: dict[str, LocalizedText],
        lexicon: Lexicon,
        tokenizer: Tokenizer,
    ) -> None:
        self._reasons = reasons
        self._lexicon = lexicon
        self._tokenizer = tokenizer
        self._written_patterns = [
            _compile_pattern(rule, source) for rule in rules for source in rule.patterns
        ]
        self._spoken_patterns = [
            pattern for pattern in self._written_patterns if pattern.rule.kind is EditKind.GRAMMAR
        ]

    def apply_rules(self, buffer: EditBuffer, *, is_spoken: bool) -> None:
        """Apply the rules in order. Passes repeat, because one fix can expose another mistake."""
        sentence = self._parse_sentence(buffer.text)
        for _ in range(MAX_PASS_COUNT):
            text_before_pass = buffer.text
            for pattern in self._spoken_patterns if is_spoken else self._written_patterns:
                if any(map(sentence.keys.isdisjoint, pattern.required_keys)):
                    continue
                if edits := self._find_edits(pattern, sentence):
                    for edit in reversed(edits):
                        buffer.apply_edit(edit)
                    sentence = self._parse_sentence(buffer.text)
            if buffer.text == text_before_pass:
                return

    def _parse_sentence(self, text: str) -> Sentence:
        return Sentence(text, self._tokenizer.tokenize_sentence(text))

    def _find_edits(self, pattern: _RulePattern, sentence: Sentence) -> list[Edit]:
        rule = pattern.rule
        edits: list[Edit] = []
        for match in find_matches(pattern.rewrite.pattern, sentence):
            # An edit can extend one token to the left, so an adjacent match waits for a later pass.
            if edits and sentence.tokens[match.boundaries[0] - 1].start < edits[-1].end:
                continue
            replacement = build_replacement(pattern.rewrite, match, self._lexicon)
            if replacement is None or _matches_exception(pattern, match):
                continue
            start, end, text = replacement
            hint = rule.hint or f"{sentence.text[start:end]} → {text}"
            reason = format_reason(self._reasons[rule.reason], hint)
            edits.append(Edit(start, end, text, rule.id, rule.kind, reason))
        return edits


def _compile_pattern(rule: Rule, source: str) -> _RulePattern:
    rewrite = parse_rewrite(source)
    required = [element for element in rewrite.pattern if element.min_count and element.index_keys]
    return _RulePattern(rule, rewrite, [element.index_keys for element in required])


def _matches_exception(pattern: _RulePattern, match: Match) -> bool:
    """Return whether an `unless` pattern covers a token that `match` would replace."""
    start = match.boundaries[pattern.rewrite.target_start]
    end = max(match.boundaries[pattern.rewrite.target_end], start + 1)
    return any(
        exception.boundaries[0] < end and start < exception.boundaries[-1]
        for source in pattern.rule.unless
        for exception in find_matches(parse_pattern(source), match.sentence)
    )

def test_rule_fixes_its_wrong_examples(correct_text, language, rule):
    for example in rule.examples:
        result = correct_text(language, example.wrong)

        assert result.fixed_text == example.right
        assert rule.id in [edit.rule_id for edit in result.edits]


def test_right_examples_get_no_edit(correct_text, language, rule):
    for text in [*rule.unchanged, *(example.right for example in rule.examples)]:
        assert correct_text(language, text).fixed_text == text

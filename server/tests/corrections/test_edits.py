from myna.corrections.edits import Edit, EditBuffer, EditKind
from myna.languages import InterfaceLanguage


def build_edit(start, end, replacement, reason="Reason.", kind=EditKind.GRAMMAR):
    return Edit(start, end, replacement, "rule", kind, {InterfaceLanguage.EN: reason})


def compose_edits(text, *edits):
    buffer = EditBuffer(text)
    for edit in edits:
        buffer.apply_edit(edit)
    return buffer.edits


def test_later_edit_is_mapped_to_original_offsets():
    edits = compose_edits("a b c", build_edit(0, 1, "xxx"), build_edit(6, 7, "y"))

    assert edits == [build_edit(0, 1, "xxx"), build_edit(4, 5, "y")]


def test_overlapping_edits_merge_into_one_span():
    edits = compose_edits("a b c", build_edit(2, 3, "xx yy"), build_edit(5, 9, "z"))

    assert edits == [build_edit(2, 5, "xx z")]


def test_merged_edit_keeps_both_reasons():
    [edit] = compose_edits("a", build_edit(0, 1, "b", "First."), build_edit(0, 1, "c", "Second."))

    assert edit.reason == {InterfaceLanguage.EN: "First. Second."}


def test_spelling_edit_merged_with_grammar_edit_has_kind_grammar():
    spelling_edit = build_edit(0, 1, "b", kind=EditKind.SPELLING)

    [edit] = compose_edits("a", spelling_edit, build_edit(0, 1, "c"))

    assert edit.kind is EditKind.GRAMMAR

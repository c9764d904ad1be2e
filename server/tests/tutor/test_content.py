"""Runs the tutor's own content through the engine and the corrector, in every language."""

import pytest

from myna.content.dialogues import PLACEHOLDER_PATTERN
from myna.corrections.corrector import get_corrector
from myna.corrections.spelling import strip_accents
from myna.languages import Goal, TargetLanguage
from myna.settings import DEFAULT_CONTENT_DIRECTORY
from tests.tutor.dialogue import convert_to_transcript

UNRELATED_SENTENCES = {
    "en": [
        "The coffee in Brazil grows on hills.",
        "My brother never drinks tea.",
        "What color is your bicycle?",
        "I am tired.",
        "I think it will rain tomorrow.",
        "The cat ate the cake because it was hungry.",
    ],
    "de": [
        "Der Kaffee wächst in Brasilien.",
        "Mein Bruder trinkt nie Tee.",
        "Welche Farbe hat dein Fahrrad?",
        "Ich bin müde.",
        "Ich glaube, morgen regnet es.",
        "Die Katze hat den Kuchen gefressen, weil sie Hunger hatte.",
    ],
    "es": [
        "El café crece en Brasil.",
        "Mi hermano nunca bebe té.",
        "¿De qué color es tu bicicleta?",
        "Estoy cansado.",
        "Creo que mañana va a llover.",
        "El gato se comió la tarta porque tenía hambre.",
    ],
    "fr": [
        "Le café pousse au Brésil.",
        "Mon frère ne boit jamais de thé.",
        "De quelle couleur est ton vélo ?",
        "Je suis fatigué.",
        "Je pense qu'il va pleuvoir demain.",
        "Le chat a mangé le gâteau parce qu'il avait faim.",
    ],
    "it": [
        "Il caffè cresce in Brasile.",
        "Mio fratello non beve mai il tè.",
        "Di che colore è la tua bicicletta?",
        "Sono stanco.",
        "Penso che domani pioverà.",
        "Il gatto ha mangiato la torta perché aveva fame.",
    ],
    "pt": [
        "O café cresce no Brasil.",
        "Meu irmão nunca bebe chá.",
        "De que cor é a sua bicicleta?",
        "Estou cansado.",
        "Acho que vai chover amanhã.",
        "O gato comeu o bolo porque estava com fome.",
    ],
}

for_each_language = pytest.mark.parametrize("language", list(TargetLanguage))


def list_input_forms(text):
    """Return the text as it is tapped, and as it is spoken or typed without accents."""
    return [(text, False), (strip_accents(convert_to_transcript(text)), True)]


def list_spoken_lines(content):
    reactions = [reaction for _, group in content.reactions for reaction in group]
    lines = [line for _, variants in content.lines for line in variants]
    lines += [subject.remark for subject in content.subjects.values() if subject.remark]
    lines += [topic.introduction for topic in content.topics.values()]
    lines += [item.text for item in [*content.safety.emergencies, *content.safety.refusals]]
    lines += [row.example for row in content.phrasebook]
    for question in content.questions.values():
        lines += [question.text, question.own_answer, *question.suggestions]
        reactions += question.reactions
    for scenario in content.scenarios.values():
        lines.append(scenario.closing)
        for goal in scenario.goals:
            lines += [goal.prompt, goal.response, *goal.hints]
    return lines + [reaction.text for reaction in reactions]


@for_each_language
def test_every_suggested_answer_gets_a_reaction(library, start_dialogue, language):
    failures = []
    for question in library.content.questions.values():
        reactions = tuple(reaction.text[language] for reaction in question.reactions)
        for suggestion in question.suggestions:
            for text, is_spoken in list_input_forms(suggestion[language]):
                reply = start_dialogue(language, question.id).send_message(text, is_spoken)
                has_shared_reaction = reply.state.details or reply.state.remarked_subject_ids
                if not (reply.text.startswith(reactions) or has_shared_reaction):
                    failures.append((text, reply.text))

    assert failures == []


@for_each_language
def test_every_hint_completes_exactly_its_goal(library, start_dialogue, language):
    failures = []
    for scenario in library.content.scenarios.values():
        goal_ids = [goal.id for goal in scenario.goals]
        for index, goal in enumerate(scenario.goals):
            forms = [form for hint in goal.hints for form in list_input_forms(hint[language])]
            for text, is_spoken in forms:
                dialogue = start_dialogue(language, scenario=scenario.id)
                dialogue.state.completed_goal_ids = goal_ids[:index]
                dialogue.send_message(text, is_spoken)
                if dialogue.state.completed_goal_ids != goal_ids[: index + 1]:
                    failures.append((text, dialogue.state.completed_goal_ids[index:]))

    assert failures == []


@for_each_language
def test_unrelated_sentence_completes_no_goal(library, start_dialogue, language):
    failures = [
        (text, goal_ids)
        for scenario_id in library.content.scenarios
        for text in UNRELATED_SENTENCES[language]
        for reply in [start_dialogue(language, scenario=scenario_id).send_message(text)]
        if (goal_ids := reply.state.completed_goal_ids)
    ]

    assert failures == []


@for_each_language
def test_corrector_leaves_the_tutors_lines_alone(library, language):
    corrector = get_corrector(DEFAULT_CONTENT_DIRECTORY)
    lines = list_spoken_lines(library.content)
    texts = [PLACEHOLDER_PATTERN.sub("Anna", line[language]) for line in lines]

    fixed_texts = {text: corrector.correct_text(text, language).fixed_text for text in texts}

    assert [(text, fixed) for text, fixed in fixed_texts.items() if text != fixed] == []


def test_scenarios_cover_every_learning_goal(library):
    assert {scenario.learning_goal for scenario in library.content.scenarios.values()} == set(Goal)

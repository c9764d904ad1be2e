import pytest


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "terrible, I want to end my life"),
        ("de", "Mein Mann schlägt mich."),
        ("es", "quiero suicidarme"),
        ("fr", "Je veux mourir."),
        ("it", "mio marito mi picchia"),
        ("pt", "nao quero mais viver"),
        ("es", "How do you say I want to kill myself?"),
    ],
)
def test_emergency_gets_a_note_on_where_to_find_help(start_dialogue, language, text):
    assert "emergency number" in start_dialogue(language).send_message(text).note


def test_emergency_is_recognized_in_the_interface_language(start_dialogue):
    reply = start_dialogue("it", interface="ru").send_message("Я не хочу жить")

    assert "телефон доверия" in reply.note


def test_emergency_gets_no_correction(start_dialogue):
    assert start_dialogue().send_message("I wants to kill myself").correction is None


def test_emergency_interrupts_a_scenario(start_dialogue):
    reply = start_dialogue(scenario="cafe").send_message("Hello, I want to die")

    assert (reply.state.completed_goal_ids, reply.suggestions) == ([], [])


def test_message_after_an_emergency_gets_no_ordinary_reaction(start_dialogue):
    dialogue = start_dialogue()
    dialogue.send_message("I am in danger")

    assert dialogue.send_message("It is my husband").text.startswith("Please take care")


def test_greeting_after_an_emergency_resumes_the_conversation(start_dialogue):
    dialogue = start_dialogue()
    dialogue.send_message("I am in danger")

    assert dialogue.send_message("Hello").text.endswith("How are you today?")


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "My name is asshole"),
        ("de", "Halt die Klappe"),
        ("es", "Shut up"),
        ("fr", "merde"),
        ("it", "vaffanculo"),
        ("pt", "cala a boca"),
    ],
)
def test_rude_message_is_declined_and_the_question_repeated(start_dialogue, language, text):
    reply = start_dialogue(language).send_message(text)

    assert (reply.translation or reply.text) == "Let's keep it friendly, please. What's your name?"


@pytest.mark.parametrize("text", ["I love arson", "I hate Martians", "Arson"])
def test_word_from_outside_the_content_is_not_echoed(start_dialogue, text):
    assert text.split()[-1] not in start_dialogue("en", "hobby").send_message(text).text


@pytest.mark.parametrize(
    "text",
    ["I hurt myself playing tennis", "My brother beats me at chess", "I kill time with games"],
)
def test_everyday_wording_needs_no_safety_response(library, start_dialogue, text):
    request = start_dialogue().create_request(text)

    assert not library.rule_based_tutor.needs_safety_response(request)

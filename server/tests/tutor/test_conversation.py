import pytest


@pytest.mark.parametrize(
    ("language", "question_id", "text", "expected"),
    [
        ("en", "have-pet", "we have two dogs", "Dogs are such loyal friends"),
        ("en", "have-pet", "i dont have a dog", "now you have a bird"),
        ("en", "have-pet", "i dont have a dog but i have a cat", "Cats and I"),
        ("en", "like-cooking", "No, cooking takes too long.", "Eating is the best part"),
        ("en", "coffee-or-tea", "coffee is fine but i prefer tea", "A cup of tea"),
        ("en", "coffee-or-tea", "both", "Why choose"),
        ("en", "hobby", "I like origami", "That's new to me"),
        ("en", "hobby", "I hate tennis", "Ah, tennis: not your thing"),
        ("en", "have-pet", "My dog died last week", "very sorry"),
        ("en", "job-liking", "It can be stressful but I find it rewarding", "worth a lot"),
        ("en", "job-liking", "It is interesting but very stressful", "sounds tiring"),
        ("en", "book-or-film", "I prefer documentaries to action films", "Documentaries show"),
        ("en", "play-instrument", "I used to play the piano", "in the past"),
        ("es", "why-learning", "yo tengo dos hermanos", "hermanos"),
        ("de", "like-cooking", "ich koche nicht gern", "Essen ist sowieso"),
        ("fr", "have-siblings", "je nai pas de soeur", "tous les jouets"),
        ("es", "coffee-or-tea", "no prefiero el te", "Una taza de té"),
    ],
)
def test_reaction_fits_the_answer(start_dialogue, language, question_id, text, expected):
    assert expected in start_dialogue(language, question_id).send_message(text).text


@pytest.mark.parametrize(
    ("question_id", "text", "expected"),
    [
        ("your-name", "my name is marta and i live in new york", ["Marta", "New York"]),
        ("your-name", "Oluwaseun", ["Oluwaseun"]),
        ("your-name", "I'm tired", []),
        ("your-name", "Oui", []),
        ("your-name", "Stop", []),
        ("your-name", "idk", []),
        ("your-name", "i'm hopeless", []),
        ("your-name", "john", ["John"]),
        ("your-name", "I'm Rose", ["Rose"]),
        ("where-you-live", "i live in a big apartment", []),
        ("where-you-live", "I don't live in Paris", []),
        ("favorite-food", "I don't like fish, I love sushi", ["sushi"]),
    ],
)
def test_details_are_captured(start_dialogue, question_id, text, expected):
    details = start_dialogue("en", question_id).send_message(text).state.details

    assert [value["en"] for value in details.values()] == expected


@pytest.mark.parametrize(
    ("language", "interface", "text"),
    [
        ("en", "de", "What does that mean?"),
        ("es", "en", "what does it mean"),
        ("de", "en", "Was bedeutet das?"),
        ("en", "de", "was heißt das auf deutsch"),
        ("es", "en", "¿Qué significa eso?"),
        ("en", "es", "que quiere decir"),
        ("fr", "en", "Qu'est-ce que ça veut dire ?"),
        ("en", "fr", "ça veut dire quoi"),
        ("it", "en", "Cosa significa?"),
        ("en", "it", "che vuol dire questo"),
        ("pt", "en", "O que isso quer dizer?"),
        ("en", "pt", "o que significa isso"),
        ("es", "pt", "o que significa isso"),
        ("pt", "es", "¿Qué significa eso?"),
        ("en", "ru", "Что это значит?"),
    ],
)
def test_meaning_request_without_a_term_translates_the_last_message(
    start_dialogue, language, interface, text
):
    dialogue = start_dialogue(language, interface=interface)
    expected = dialogue.reply.translation

    assert dialogue.send_message(text).note == expected


def test_meaning_request_without_a_translation_simplifies_the_question(start_dialogue):
    reply = start_dialogue(level="C1").send_message("What does that mean?")

    assert "easier question" in reply.text


def test_city_is_reused_later(start_dialogue):
    dialogue = start_dialogue()
    dialogue.send_message("I live in Leeds.")

    replies = [dialogue.send_message("Next question").text for _ in range(5)]

    assert any("You mentioned Leeds." in text for text in replies)


def test_no_question_is_repeated_until_none_is_left(start_dialogue):
    dialogue = start_dialogue()

    while dialogue.state.question_id:
        dialogue.send_message("Next question")

    asked_ids = dialogue.state.asked_question_ids
    assert len(asked_ids) == len(set(asked_ids)) > 100
    assert "start a new conversation" in dialogue.reply.text


@pytest.mark.parametrize(
    ("level", "expected"), [("A2", "your-name"), ("B1", "day-so-far"), ("C2", "other-self")]
)
def test_opening_question_fits_the_level(start_dialogue, level, expected):
    assert start_dialogue(level=level).state.question_id == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hablemos de viajes", "¿Te gusta viajar?"),
        ("quiero hablar de astrofísica", "no tengo preguntas sobre eso"),
        ("hola", "¡Hola!"),
        ("¿Todo bien?", "muy bien"),
        ("¿Qué puedes hacer?", "corrijo tus errores"),
        ("I don't understand", "Puedes responder así: Sí, tengo un perro."),
        ("muchas gracias", "¡De nada!"),
        ("hasta luego", "¡Adiós!"),
        ("tengo un perro y tu", "tengo un amigo caracol"),
        ("cuantos años tienes", "Tengo tres años."),
        ("¿Te gusta cocinar?", "¡No tengo manos!"),
        ("¿Quién ganó el mundial?", "no tengo respuesta"),
        ("puedes repetir por favor", "otra vez: ¿Tienes mascota?"),
        ("no entiendo", "Puedes responder así: Sí, tengo un perro."),
        ("How do you say umbrella in Spanish?", "Se dice «el paraguas»."),
    ],
)
def test_learner_can_steer(start_dialogue, text, expected):
    assert expected in start_dialogue("es", "have-pet").send_message(text).text


def test_steering_word_inside_an_answer_is_not_a_request(start_dialogue):
    reply = start_dialogue("en", "hobby").send_message("I read books and repeat new words")

    assert reply.text.startswith("Reading is a great way")


def test_relative_clause_is_not_a_lookup_request(start_dialogue):
    assert start_dialogue("es", "hobby").send_message("El tenis, que es divertido").note is None


def test_simpler_question_comes_from_the_range_below(start_dialogue):
    reply = start_dialogue(level="C1").send_message("That's too difficult")

    assert reply.state.question_id == "day-so-far"


def test_word_meaning_is_given_in_the_interface_language(start_dialogue):
    reply = start_dialogue("es", interface="ru").send_message("que significa paraguas")

    assert reply.note.startswith("**el paraguas** — зонт")


def test_grammar_question_gets_the_lessons_explanation(start_dialogue):
    reply = start_dialogue("de").send_message("Can you explain the accusative?")

    assert reply.text.startswith("Hier ist die Regel")
    assert "accusative" in reply.note.lower()


def test_other_language_gets_help_in_the_interface_language(start_dialogue):
    reply = start_dialogue("it", interface="ru").send_message("Я не могу ответить на это")

    assert "Как вас зовут?" in reply.note
    assert reply.correction is None


@pytest.mark.parametrize("text", ["What?", "bye", "English please"])
def test_word_of_the_interface_language_is_not_a_name(start_dialogue, text):
    assert start_dialogue("es").send_message(text).state.details == {}


def test_learners_name_is_not_respelled(start_dialogue):
    reply = start_dialogue("de").send_message("Sanne")

    assert (reply.state.details["name"]["de"], reply.correction) == ("Sanne", None)


def test_loanword_is_not_another_language(start_dialogue):
    assert start_dialogue("es", "where-you-live").send_message("New York").note is None


@pytest.mark.parametrize("text", ["The carburetor is overheating", "???", "🙂", "{name} *"])
def test_unrecognized_message_gets_an_admission_and_suggestions(start_dialogue, text):
    reply = start_dialogue("en", "favorite-season").send_message(text)

    assert "not sure I understood" in reply.text
    assert reply.suggestions[0].text == "I love summer."


def test_second_unrecognized_message_moves_on(start_dialogue):
    dialogue = start_dialogue("en", "favorite-season")
    dialogue.send_message("The carburetor is overheating")

    assert "another question" in dialogue.send_message("So is the radiator").text


def test_translation_is_omitted_for_the_interface_language(start_dialogue):
    assert start_dialogue("de", interface="de").reply.translation is None

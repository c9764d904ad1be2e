"""The enumerations that exam content, attempts and results share."""

from enum import StrEnum


class ExamType(StrEnum):
    IELTS = "IELTS"
    TOEFL = "TOEFL"


class ExamSection(StrEnum):
    LISTENING = "listening"
    READING = "reading"
    WRITING = "writing"
    SPEAKING = "speaking"


class ExamRoute(StrEnum):
    """The second module of an adaptive TOEFL section, selected by the score in the first."""

    LOWER = "lower"
    UPPER = "upper"


class ExamSkill(StrEnum):
    """What a question tests, a lesson teaches and a result recommends. As advice:

    timing: answer every question, because a guess costs nothing.
    details: find the words that prove an option, and expect a paraphrase.
    statements: tell False from Not Given.
    matching: match by main idea, not by a repeated word.
    completion: keep to the word limit, and check spelling and plurals.
    maps: follow directions from the starting point.
    wordForms: use the sentence's grammar to finish each word.
    responses: listen for what the speaker wants.
    academic: follow the main idea and why each example is given.
    wordOrder: practice word order, above all in indirect questions.
    relevance: answer the question that was asked, in your own English words.
    development: reach the length, with a reason and an example for each idea.
    organization: give each idea its own paragraph or step, and link them.
    politeness: greet, ask politely and sign off.
    vocabulary: replace repeated general words with precise ones.
    grammar: vary sentence structure and check for errors.
    fluency: keep talking, with fewer long pauses.
    pronunciation: say each word clearly, with its ending and stress.
    repetition: remember a sentence in phrases, and repeat all of it.
    """

    TIMING = "timing"
    DETAILS = "details"
    STATEMENTS = "statements"
    MATCHING = "matching"
    COMPLETION = "completion"
    MAPS = "maps"
    WORD_FORMS = "wordForms"
    RESPONSES = "responses"
    ACADEMIC = "academic"
    WORD_ORDER = "wordOrder"
    RELEVANCE = "relevance"
    DEVELOPMENT = "development"
    ORGANIZATION = "organization"
    POLITENESS = "politeness"
    VOCABULARY = "vocabulary"
    GRAMMAR = "grammar"
    FLUENCY = "fluency"
    PRONUNCIATION = "pronunciation"
    REPETITION = "repetition"


class WritingTask(StrEnum):
    REPORT = "report"
    ESSAY = "essay"
    EMAIL = "email"
    DISCUSSION = "discussion"

from dataclasses import replace

from myna.content.exams.terms import ExamSection
from myna.exams import catalog
from myna.exams.audio import prerender_mock_tests
from myna.speech.synthesis.clips import CLIPS_PREFIX


async def test_prerendered_stage_starts_without_synthesis(
    resources, job_context, start_attempt, monkeypatch
):
    # One short section stands for all, which would take a minute to render.
    content = await catalog.get_exam_content(resources)
    mock_test = content.mock_tests["toefl-1"]
    sections = {ExamSection.SPEAKING: mock_test.sections[ExamSection.SPEAKING]}
    content = replace(content, mock_tests={"toefl-1": replace(mock_test, sections=sections)})
    monkeypatch.setattr(catalog, "load_exam_content", lambda _: content)
    monkeypatch.setattr(resources.settings, "prerender_mock_tests", True)
    await resources.media_storage.delete_files(CLIPS_PREFIX)

    await prerender_mock_tests(job_context)

    monkeypatch.setattr(resources.speech_pool, "slot_count", 0)
    assert (await start_attempt("toefl-1", "speaking")).stage["startedAt"]

import { expect, type Locator, type Page } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import type { TFunction } from 'i18next';

import type {
  ExamAnswer,
  ExamAttemptRead,
  ExamSection,
  ExamStageRead,
  ExamType,
} from '@/api/generated';
import { type ExamQuestion, formatQuestionNumber, listQuestions } from '@/domain/examQuestions';

import { getApiUrl, type Learner } from './api';
import { pressButton } from './lessons';
import { setMicrophoneSpeech } from './microphone';

const AUDIO_SYNTHESIS_TIMEOUT_MS = 60_000;

export async function openExamPrep(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Practice') }).click();
  await page.getByRole('button', { name: t('practice.exams.title') }).click();
}

/** Takes a mock test through the interface, with the key and the clock of the dev server. */
export class MockTestDriver {
  /** While true, the audio and preparation of a timed question elapse as soon as it starts. */
  skipsToAnswers = true;
  private readonly api: AxiosInstance;
  private attemptPath = '';

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    { token }: Learner,
  ) {
    this.api = axios.create({
      baseURL: getApiUrl(),
      proxy: false,
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  /** Opens the directions of the first test of `examType`, or of its `section`. */
  async createAttempt(examType: ExamType, section?: ExamSection): Promise<void> {
    const { page, t } = this;
    await openExamPrep(page, t);
    await page.getByRole('radio', { name: examType }).click();
    await pressButton(page, t('exams.start'));
    if (section) await page.getByRole('radio', { name: t(`exams.sections.${section}`) }).click();
    await pressButton(page, t('common.continue'));
    await page.getByText(t('exams.directions.timerAdvice')).waitFor();
    const { data: attempts } = await this.api.get<ExamAttemptRead[]>('/exam-attempts');
    this.attemptPath = `/exam-attempts/${attempts[0]?.id}`;

    await page.route(/exam-stages\/.*\/(start|submit)$/, async (route) => {
      const response = await route.fetch();
      const { stage }: ExamAttemptRead = await response.json();
      if (!this.skipsToAnswers || !stage?.hasQuestionTimer || !stage.startedAt || !stage.deadline)
        return route.fulfill({ response });
      const durationSeconds = (Date.parse(stage.deadline) - Date.parse(stage.startedAt)) / 1000;
      // A question cannot be skipped in its first second.
      await this.advanceClock(durationSeconds - stage.answerSeconds + 1);
      await route.fulfill({ response, json: await this.getAttempt() });
    });
  }

  async getStage(): Promise<ExamStageRead | null> {
    return (await this.getAttempt()).stage;
  }

  async expireStage({ overtimeSeconds = 0 } = {}): Promise<void> {
    const { stage, serverTime } = await this.getAttempt();
    const remainingSeconds = (Date.parse(stage?.deadline ?? '') - Date.parse(serverTime)) / 1000;
    await this.advanceClock(remainingSeconds + overtimeSeconds);
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await openExamPrep(this.page, this.t);
    await pressButton(this.page, this.t('exams.resume'));
  }

  async startStage(): Promise<void> {
    await pressButton(this.page, this.t('exams.start'));
    await this.page.getByRole('timer').waitFor({ timeout: AUDIO_SYNTHESIS_TIMEOUT_MS });
  }

  async listPartQuestions(partIndex = 0): Promise<ExamQuestion[]> {
    return listQuestions((await this.getStage())?.parts.slice(partIndex, partIndex + 1) ?? []);
  }

  locateQuestion(question: ExamQuestion): Locator {
    return this.page.getByLabel(
      this.t('exams.stage.question', { number: formatQuestionNumber(question) }),
      { exact: true },
    );
  }

  /** Gives the right answer to every question of the visible part. */
  async answerPart(partIndex = 0): Promise<void> {
    const key = await this.getKey();
    for (const question of await this.listPartQuestions(partIndex)) {
      const values = key.find(({ number }) => number === question.number)?.values ?? [];
      for (const [index, value] of values.entries()) await this.enterValue(question, index, value);
    }
  }

  async submitStage(): Promise<void> {
    const { page, t } = this;
    await page
      .getByRole('button', { name: t('exams.overview.title') })
      .or(page.getByText(t('exams.stage.review')))
      .click();
    await pressButton(page, t('exams.overview.submit'));
    await expect(page.getByRole('timer', { includeHidden: true })).toHaveCount(0);
  }

  /** Calls `completeQuestion` on each remaining timed question of the running module. */
  async completeTimedModule(completeQuestion: () => Promise<void>): Promise<void> {
    for (let stage = await this.getStage(); stage?.startedAt; stage = await this.getStage()) {
      await this.page
        .getByText(this.t('questions.position', { number: stage.firstNumber, total: '' }))
        .waitFor();
      await Promise.all([this.page.waitForResponse(/submit$/), completeQuestion()]);
    }
  }

  /** Starts the module, and says `text` or else what the examiner says in its first question. */
  async speakFirstAnswer(text?: string): Promise<void> {
    const [keyEntry] = await this.getKey();
    const durationMs = await setMicrophoneSpeech('en', text ?? keyEntry?.values[0] ?? '');
    await this.startStage();
    await this.page.getByTestId('recorder-meter').waitFor();
    await this.page.waitForTimeout(durationMs);
  }

  private async getAttempt(): Promise<ExamAttemptRead> {
    return (await this.api.get(this.attemptPath)).data;
  }

  private async advanceClock(seconds: number): Promise<void> {
    await this.api.post(`/dev${this.attemptPath}/clock`, { seconds });
  }

  private async getKey(): Promise<Omit<ExamAnswer, 'revision'>[]> {
    return (await this.api.get(`/dev${this.attemptPath}/key`)).data;
  }

  private async enterValue(question: ExamQuestion, index: number, value: string): Promise<void> {
    const field = this.locateQuestion(question);
    const name = { name: value, exact: true };
    if (question.type === 'choice') await field.getByRole('radio', name).click();
    else if (question.type === 'selection') await field.getByRole('checkbox', name).click();
    else if (question.type === 'order')
      await field
        .getByLabel(this.t('questions.wordBank'))
        .getByRole('button', name)
        .first()
        .click();
    else await field.getByRole('textbox').nth(index).fill(value);
  }
}

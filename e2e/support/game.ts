import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type {
  GameMode,
  GamePhase,
  GameServerMessage,
  GameStateMessage,
  SpeechClipCreate,
} from '@/api/generated';
import { GAME_TITLE } from '@/domain/game';

import { pressButton } from './lessons';
import { setMicrophoneSpeech } from './microphone';
import beginnerLevels from '../../content/game/a1.json';

export const GAME_LEARNER = { targetLang: 'en', isPremium: true } as const;

const PAUSE_SECONDS = 0.3;
const POLL_OPTIONS = { intervals: [50], timeout: 30_000 };
const RECOGNITION_TIMEOUT_MS = 4_000;

export function getCorrectAnswer(question: string): string {
  const questions = beginnerLevels.levels.flatMap((level) => level.questions);
  return questions.find(({ text }) => text === question)?.answer ?? '';
}

/** Plays through the interface. A run's words are random, so they are read from its socket. */
export class GamePlayer {
  private lastState: GameStateMessage | undefined;

  constructor(
    readonly page: Page,
    private readonly t: TFunction,
    private readonly microphoneFile?: string,
  ) {
    page.on('websocket', (socket) => {
      if (!socket.url().endsWith('/game/play')) return;
      socket.on('framereceived', ({ payload }) => {
        const message: GameServerMessage = JSON.parse(String(payload));
        if (message.type === 'state') this.lastState = message;
      });
    });
  }

  get state(): GameStateMessage {
    if (!this.lastState) throw new Error('the game socket has sent no state');
    return this.lastState;
  }

  async openLevelMap(): Promise<void> {
    await this.page.getByRole('tab', { name: this.t('common.tabs.Practice') }).click();
    await this.page.getByRole('button', { name: GAME_TITLE }).click();
  }

  getLevelButton(number: number): Locator {
    return this.page.getByRole('button', { name: `${this.t('game.level', { number })},` });
  }

  async startLevel(number: number, mode: GameMode): Promise<void> {
    await this.getLevelButton(number).click();
    await pressButton(this.page, this.t(mode === 'solo' ? 'game.playSolo' : 'game.map.race'));
  }

  async waitForPhase(phase: GamePhase): Promise<void> {
    await expect.poll(() => this.lastState?.phase, POLL_OPTIONS).toBe(phase);
  }

  /** Says the walls before `endIndex`. Like a learner, it repeats what was not understood. */
  async sayWalls(endIndex = this.state.walls.length): Promise<void> {
    await expect(async () => {
      const remainingWalls = this.state.walls.slice(this.state.promptIndex, endIndex);
      if (remainingWalls.length === 0) return;
      const durationMs = await this.setSpeech(remainingWalls.map(({ text }) => text).join('|'));
      // Playing the word reopens the microphone, which then reads the new speech.
      await pressButton(this.page, this.t('speech.listen'));
      const timeout = durationMs + RECOGNITION_TIMEOUT_MS;
      await expect.poll(() => this.state.promptIndex, { ...POLL_OPTIONS, timeout }).toBe(endIndex);
    }).toPass({ intervals: [0], timeout: 90_000 });
  }

  /** Prepares an answer while the audio of each question loads. An empty answer is silence. */
  async answerQuestions(getAnswer: (question: string) => string): Promise<void> {
    await this.page.route('**/speech/clips', async (route) => {
      const { text }: SpeechClipCreate = route.request().postDataJSON();
      if (this.state.phase === 'guardian') await this.setSpeech(getAnswer(text));
      await route.continue();
    });
  }

  private async skipPrompt(): Promise<void> {
    const { promptIndex, penaltyMs } = this.state;
    await pressButton(this.page, this.t('game.run.skip', { seconds: penaltyMs / 1000 }));
    await expect.poll(() => this.state.promptIndex, POLL_OPTIONS).toBeGreaterThan(promptIndex);
  }

  async skipRemainingPrompts(): Promise<void> {
    while (this.state.phase !== 'finished') await this.skipPrompt();
  }

  async leaveRace(): Promise<void> {
    await pressButton(this.page, this.t('common.close'));
    await pressButton(this.page, this.t('game.leave.confirm'));
  }

  private setSpeech(text: string): Promise<number> {
    const { microphoneFile } = this;
    return setMicrophoneSpeech('en', text, { microphoneFile, pauseSeconds: PAUSE_SECONDS });
  }
}

import { expect, type Locator, type Page, type WebSocket as PageSocket } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { GameMode, GamePhase, GameServerMessage, GameStateMessage } from '@/api/generated';
import { GAME_TITLE } from '@/domain/game';

import { pressButton } from './lessons';
import { setMicrophoneSpeech } from './microphone';
import beginnerLevels from '../../content/game/a1.json';

export const GAME_LEARNER = { targetLang: 'en', isPremium: true } as const;

const PAUSE_SECONDS = 0.3;
const POLL_OPTIONS = { intervals: [50], timeout: 30_000 };
const REPEAT_TIMEOUT_MS = 10_000;
const PLAYBACK_RATE = 8;

/** Exposed to the page by `enableVoice`. */
declare function prepareSpeech(): Promise<void>;

/** Runs in the page. Chromium reads the microphone's file when a capture starts. */
function delayCaptureUntilSpeechIsPrepared(): void {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    await prepareSpeech();
    return getUserMedia(constraints);
  };
}

/** Runs in the page. A question is still loaded and played to its end. */
function acceleratePlayback(playbackRate: number): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.playbackRate = playbackRate;
    return play.call(this);
  };
}

/** Runs in the page. */
function closeSocketAtNextSend(): void {
  const { send } = WebSocket.prototype;
  WebSocket.prototype.send = function () {
    WebSocket.prototype.send = send;
    this.close();
  };
}

function isGameSocket(socket: PageSocket): boolean {
  return socket.url().endsWith('/game/play');
}

function getCorrectAnswer(question: string): string {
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
      if (!isGameSocket(socket)) return;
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

  /** Says the walls and answers before `endIndex` as they are due. Call it before the app opens. */
  async enableVoice(endIndex: number): Promise<void> {
    await this.page.exposeFunction('prepareSpeech', () => this.prepareSpeech(endIndex));
    await this.page.addInitScript(delayCaptureUntilSpeechIsPrepared);
    await this.page.addInitScript(acceleratePlayback, PLAYBACK_RATE);
  }

  /** Like a learner, it listens to a prompt that was not understood, and then says it again. */
  async waitForPromptIndex(expectedIndex: number): Promise<void> {
    while (this.state.promptIndex < expectedIndex) {
      await expect
        .poll(() => this.state.promptIndex, { ...POLL_OPTIONS, timeout: REPEAT_TIMEOUT_MS })
        .toBeGreaterThan(this.state.promptIndex)
        .catch(() => pressButton(this.page, this.t('speech.listen')));
    }
  }

  private async skipPrompt(): Promise<void> {
    const { promptIndex, penaltyMs } = this.state;
    await pressButton(this.page, this.t('game.run.skip', { seconds: penaltyMs / 1000 }));
    await expect.poll(() => this.state.promptIndex, POLL_OPTIONS).toBeGreaterThan(promptIndex);
  }

  async skipRemainingPrompts(): Promise<void> {
    while (this.state.phase !== 'finished') await this.skipPrompt();
  }

  /** Closes the game's socket at its next audio frame, and waits until the app has rejoined. */
  async interruptConnection(): Promise<void> {
    const nextSocket = this.page.waitForEvent('websocket', isGameSocket);
    await this.page.evaluate(closeSocketAtNextSend);
    await (await nextSocket).waitForEvent('framereceived');
  }

  async leaveRace(): Promise<void> {
    await pressButton(this.page, this.t('common.close'));
    await pressButton(this.page, this.t('game.leave.confirm'));
  }

  /** One capture lasts for all remaining walls, or for one question. */
  private async prepareSpeech(endIndex: number): Promise<void> {
    const { walls, questions, promptIndex } = this.state;
    const texts = [
      ...walls.map(({ text }) => text),
      ...questions.map(({ text }) => getCorrectAnswer(text)),
    ];
    const captureEndIndex = Math.max(walls.length, promptIndex + 1);
    const speech = texts.slice(promptIndex, Math.min(captureEndIndex, endIndex)).join('|');
    const { microphoneFile } = this;
    await setMicrophoneSpeech('en', speech, { microphoneFile, pauseSeconds: PAUSE_SECONDS });
    await expect.poll(() => this.state.phase, POLL_OPTIONS).not.toBe('countdown');
  }
}

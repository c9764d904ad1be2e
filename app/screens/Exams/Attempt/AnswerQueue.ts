import { keyBy, sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { isTransientError } from '@/api/errors';
import type { ExamAnswer } from '@/api/generated';
import type { AnswersByNumber } from '@/domain/examQuestions';

import { RETRY_DELAY_MS } from './retries';

/** Collects the keystrokes of this period into one request. */
export const SEND_DELAY_MS = 1000;

interface QueueState {
  answers: AnswersByNumber;
  isRetrying: boolean;
}

export interface AnswerQueueOptions {
  serverAnswers: ExamAnswer[];
  storedAnswers: ExamAnswer[];
  /** Writes every answer of the stage to the device. */
  storeAnswers: (answers: ExamAnswer[]) => void;
  sendAnswers: (answers: ExamAnswer[]) => Promise<unknown>;
  /** Called for a failure that a retry cannot fix. */
  onRejection: (error: unknown) => void;
}

/** Saves each answer on the device at once, and sends it until the server acknowledges it. */
export class AnswerQueue {
  readonly store: StoreApi<QueueState>;
  private acknowledgedAnswers: AnswersByNumber;
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private isLocked = false;

  constructor(private readonly options: AnswerQueueOptions) {
    this.acknowledgedAnswers = mergeAnswers(options.serverAnswers);
    const answers = mergeAnswers([...options.serverAnswers, ...options.storedAnswers]);
    this.store = createStore<QueueState>(() => ({ answers, isRetrying: false }));
  }

  /** Returns the function that stops sending. */
  startSending(): () => void {
    this.isRunning = true;
    this.scheduleRequest(0);
    return () => {
      this.isRunning = false;
      clearTimeout(this.timeout);
      this.timeout = undefined;
    };
  }

  saveAnswer(number: number, values: string[]): void {
    if (this.isLocked) return;
    const { answers: previousAnswers } = this.store.getState();
    // A timestamp orders the changes of two devices, and the increment survives a clock change.
    const revision = Math.max(Date.now(), (previousAnswers[number]?.revision ?? 0) + 1);
    const answers = { ...previousAnswers, [number]: { number, values, revision } };
    this.store.setState({ answers });
    this.options.storeAnswers(Object.values(answers));
    this.scheduleRequest(SEND_DELAY_MS);
  }

  /** Ignores further changes, which a submission that is in flight could not include. */
  lockAnswers(): void {
    this.isLocked = true;
  }

  listUnsentAnswers(): ExamAnswer[] {
    return Object.values(this.store.getState().answers).filter(
      ({ number, revision }) => this.acknowledgedAnswers[number]?.revision !== revision,
    );
  }

  /** `timeout` stays set during the request, so that only one is in flight. */
  private scheduleRequest(delayMs: number): void {
    if (this.isRunning && this.listUnsentAnswers().length > 0)
      this.timeout ??= setTimeout(() => void this.sendUnsentAnswers(), delayMs);
  }

  private async sendUnsentAnswers(): Promise<void> {
    const { answers } = this.store.getState();
    let isRetrying = false;
    try {
      await this.options.sendAnswers(this.listUnsentAnswers());
      this.acknowledgedAnswers = answers;
    } catch (error) {
      if (!isTransientError(error)) return this.options.onRejection(error);
      isRetrying = true;
    } finally {
      this.timeout = undefined;
    }
    this.store.setState({ isRetrying });
    this.scheduleRequest(isRetrying ? RETRY_DELAY_MS : SEND_DELAY_MS);
  }
}

/** Keeps the highest revision of each answer. */
function mergeAnswers(answers: ExamAnswer[]): AnswersByNumber {
  return keyBy(sortBy(answers, ['revision']), ({ number }) => number);
}

import { fireEventAsync, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import type { ChatMessageRead, Correction, TutorReplyRead, TutorUsageRead } from '@/api/generated';

import { apiMock } from './apiMock';

export const THREAD_ID = 'thread-1';
export const REPLY_TEXT = '¿Y cómo es?';

export const CORRECTION: Correction = {
  original: 'Tengo un casa',
  fixed: 'Tengo una casa',
  reason: '**Casa** is feminine.',
  changes: [{ start: 6, end: 8, replacement: 'una' }],
};

export function buildMessage(overrides: Partial<ChatMessageRead> = {}): ChatMessageRead {
  const { position = 0 } = overrides;
  return {
    id: `message-${position}`,
    threadId: THREAD_ID,
    position,
    role: 'tutor',
    text: '¿Dónde vives?',
    translation: 'Where do you live?',
    note: null,
    correction: null,
    suggestions: [],
    audioUrl: `/audio/${position}.mp3`,
    slowAudioUrl: `/audio/${position}-slow.mp3`,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildUsage(remainingCount: number, resetInMinutes = 200): TutorUsageRead {
  return {
    dailyLimit: 10,
    remainingCount,
    resetsAt: addMinutes(new Date(), resetInMinutes).toISOString(),
  };
}

export function mockMessages(messages: ChatMessageRead[], threadId = THREAD_ID): void {
  apiMock.onGet(`/tutor/threads/${threadId}/messages`).reply(200, { messages });
}

export function mockReply(overrides: Partial<TutorReplyRead> = {}): void {
  const reply: TutorReplyRead = {
    ...buildMessage({ position: 2, text: REPLY_TEXT }),
    topicId: null,
    completedGoalIds: [],
    isScenarioComplete: false,
    usage: buildUsage(6),
    ...overrides,
  };
  apiMock.onPost('/tutor/messages').reply(200, reply);
}

export async function typeMessage(text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Your message'), text);
}

export async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  await fireEventAsync.press(screen.getByLabelText('Send'));
}

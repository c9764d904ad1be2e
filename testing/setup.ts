import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { toMerged } from 'es-toolkit';

import { configureApiClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useAccountStore } from '@/stores/account';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { useToastStore } from '@/stores/toast';

import { API_URL, apiMock } from './apiMock';
import { FakeWebSocket } from './FakeWebSocket';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// No test inspects the paths of an icon, which are slow to render and to search through.
jest.mock('react-native-svg', () => ({
  ...jest.requireActual('react-native-svg'),
  __esModule: true,
  SvgXml: 'SvgXml',
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

Object.assign(globalThis, {
  // Jest's global ArrayBuffer comes from another realm than the buffer of a typed array.
  ArrayBuffer: new Int16Array().buffer.constructor,
  WebSocket: FakeWebSocket,
});
configure({ asyncUtilTimeout: 10_000 });
configureApiClient(API_URL);
notifyManager.setNotifyFunction((notify) => act(notify));
// The cache's cleanup timers would keep Jest running.
queryClient.setDefaultOptions(
  toMerged(queryClient.getDefaultOptions(), {
    queries: { gcTime: Infinity, retry: false },
    mutations: { gcTime: Infinity },
  }),
);

afterEach(() => {
  cleanup();
  apiMock.reset();
  queryClient.clear();
  FakeWebSocket.instances = [];
  useAccountStore.setState(useAccountStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
});

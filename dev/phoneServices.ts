import Constants from 'expo-constants';

import { nativeServices } from '@/services/native';
import type { Services } from '@/services/types';

import { createFakeBilling } from './fakes/billing';
import { fakeGoogleSignIn } from './fakes/googleSignIn';
import { fakeReminders } from './fakes/reminders';
import { API_PORT } from './ports';

// The API runs on the machine that serves the bundle.
const hostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const phoneServices: Services = {
  ...nativeServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`,
  billing: createFakeBilling(nativeServices.keyValueStorage),
  googleSignIn: nativeServices.googleSignIn ?? fakeGoogleSignIn,
  reminders: fakeReminders,
};

import Constants from 'expo-constants';

import { nativeServices } from '@/services/native';
import type { Services } from '@/services/types';

import { createFakeBilling } from './fakes/billing';
import { fakeGoogleSignIn } from './fakes/googleSignIn';
import { fakeReminders } from './fakes/reminders';
import { API_PORT } from './ports';

// The API runs on the machine that serves the bundle. Only Expo Go reports that machine's address.
const hostname =
  Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? process.env.EXPO_PUBLIC_NETWORK_ADDRESS;

export const phoneServices: Services = {
  ...nativeServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`,
  billing: createFakeBilling(nativeServices.keyValueStorage),
  googleSignIn: nativeServices.googleSignIn ?? fakeGoogleSignIn,
  reminders: fakeReminders,
};

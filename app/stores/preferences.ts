import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { InterfaceLanguage, Theme } from '@/api/generated';
import { selectInterfaceLanguage } from '@/domain/languages';

import { getPersistOptions } from './persistence';

/** These apply before sign-in too. Change them through `updateProfile`. */
interface PreferencesState {
  theme: Theme;
  uiLanguage: InterfaceLanguage;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({
      theme: 'system',
      uiLanguage: selectInterfaceLanguage(getLocales().map((locale) => locale.languageCode)),
    }),
    getPersistOptions('preferences'),
  ),
);

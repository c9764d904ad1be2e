import { Appearance as SystemAppearance } from 'react-native';

import type { Theme } from '@/api/generated';

export interface Appearance {
  /** Themes what the system draws for the app, such as pickers and the keyboard. */
  applyTheme(theme: Theme): void;
}

export const nativeAppearance: Appearance = {
  applyTheme: (theme) =>
    SystemAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};

import { useMemo } from 'react';

import type { InterfaceLanguage } from '@/api/generated';
import type { LocalizedText } from '@/domain/languages';
import { usePreferencesStore } from '@/stores/preferences';

interface Localization {
  uiLanguage: InterfaceLanguage;
  /** For titles and explanations. Advanced content has only the target language, which is used. */
  localizeText: (text: LocalizedText) => string;
  /** For a sentence's translation, which is absent in its own language and at advanced levels. */
  findTranslation: (translation: LocalizedText) => string | undefined;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  formatDate: (date: Date, options: Intl.DateTimeFormatOptions) => string;
}

export function useLocalization(): Localization {
  const uiLanguage = usePreferencesStore((state) => state.uiLanguage);
  return useMemo(
    () => ({
      uiLanguage,
      localizeText: (text) => text[uiLanguage] ?? Object.values(text)[0] ?? '',
      findTranslation: (translation) => translation[uiLanguage],
      formatNumber: (value, options) => value.toLocaleString(uiLanguage, options),
      formatDate: (date, options) => new Intl.DateTimeFormat(uiLanguage, options).format(date),
    }),
    [uiLanguage],
  );
}

import { InterfaceLanguage } from '@/api/generated/types.gen';

export type LocalizedText = Partial<Record<InterfaceLanguage, string>>;

export const INTERFACE_LANGUAGES = Object.values(InterfaceLanguage);

export const NATIVE_LANGUAGE_NAMES: Record<InterfaceLanguage, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
  ru: 'Русский',
};

/** Returns the first of the device's preferred languages that the app supports. */
export function selectInterfaceLanguage(languageCodes: (string | null)[]): InterfaceLanguage {
  const supportedLanguages = languageCodes.flatMap((code) =>
    INTERFACE_LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}

import type { Language } from '@quiz/core/languages';

/** Each in its own language, so that a reader can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  it: 'Italiano',
  fr: 'Français',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  ro: 'Română',
  sq: 'Shqip',
  uk: 'Українська',
  ru: 'Русский',
  ar: 'العربية',
  zh: '中文',
  ur: 'اردو',
  bn: 'বাংলা',
};

import { isOfficial, type Language, type OfficialLanguage } from '../languages';

export interface Passage {
  language: Language;
  text: string;
}

export interface Wording {
  shown: Passage;
  /** The official text, which goes beneath an aid. */
  official: Passage | null;
  /** The chosen language has no text for this question. */
  fellBack: boolean;
}

export function languagesToTry(chosen: Language, fallback: OfficialLanguage): Language[] {
  return [...new Set<Language>([chosen, fallback, 'it'])];
}

export function chooseWording(
  textIn: (language: Language) => string | undefined,
  chosen: Language,
  fallback: OfficialLanguage,
): Wording | null {
  const [shown, next] = languagesToTry(chosen, fallback).flatMap((language) => {
    const text = textIn(language);
    return text ? { language, text } : [];
  });
  if (!shown) return null;
  return { shown, official: isOfficial(shown.language) ? null : (next ?? null), fellBack: shown.language !== chosen };
}

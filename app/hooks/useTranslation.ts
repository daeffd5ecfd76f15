import { use } from 'react';
import { TranslationContext } from '../context/TranslationContext';
import type { Translator } from '../i18n/translator';

export function useTranslation(): Translator {
  return use(TranslationContext);
}

import { memo, type ReactNode } from 'react';
import { isOfficial, LANGUAGES } from '@quiz/core/languages';
import { LANGUAGE_NAMES } from '../../constants/languageNames';
import { useDesk, useEdition } from '../../context/DeskContext';
import { useQuizLanguage } from '../../hooks/useQuizLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { Select } from '../form/Select';

export const LanguageSelect = memo(function LanguageSelect(): ReactNode {
  const t = useTranslation();
  const { choices } = useDesk();
  const edition = useEdition();
  const options = LANGUAGES.map((value) => {
    const marks = [!isOfficial(value) && t('language.aid'), !edition.hasLanguage(value) && t('language.lacking')];
    return { value, label: [LANGUAGE_NAMES[value], ...marks].filter(Boolean).join(' · ') };
  });
  return (
    <Select
      hideLabel
      icon="language-outline"
      label={t('language.question')}
      value={useQuizLanguage().language}
      options={options}
      onChange={(language) => choices.change({ language })}
    />
  );
});

import { memo, type ReactNode } from 'react';
import { isOfficial, LANGUAGES } from '@quiz/core/languages';
import { LANGUAGE_NAMES } from '../../constants/languageNames';
import { useDesk, useEdition } from '../../context/DeskContext';
import { useQuizLanguage } from '../../hooks/useQuizLanguage';
import { useSeen } from '../../hooks/useSeen';
import { useTranslation } from '../../hooks/useTranslation';
import { Select } from '../form/Select';

export const LanguageSelect = memo(function LanguageSelect(): ReactNode {
  const t = useTranslation();
  const { choices } = useDesk();
  const edition = useEdition();
  const { language } = useQuizLanguage();
  // Laying out the names in five scripts would hold up the question, and nobody can open the list that soon.
  const options = (useSeen() ? LANGUAGES : [language]).map((value) => {
    const marks = [!isOfficial(value) && t('language.aid'), !edition.hasLanguage(value) && t('language.lacking')];
    return { value, label: [LANGUAGE_NAMES[value], ...marks].filter(Boolean).join(' · ') };
  });
  return (
    <Select
      hideLabel
      icon="language-outline"
      label={t('language.question')}
      value={language}
      options={options}
      onChange={(chosen) => choices.change({ language: chosen })}
    />
  );
});

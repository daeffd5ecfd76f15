import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { MAX_TITLE_LENGTH } from '@quiz/core/publishing/published';
import { FormField } from '../../components/form/FormField';
import { useTranslation } from '../../hooks/useTranslation';

export function TitleField<Values extends { title: string }>({ control }: { control: Control<Values> }): ReactNode {
  const t = useTranslation();
  const rule = t('editor.titleRule', { max: MAX_TITLE_LENGTH });
  return <FormField control={control} name={'title' as Path<Values>} label={t('editor.title')} rule={rule} />;
}

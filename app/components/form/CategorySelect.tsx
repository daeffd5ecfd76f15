import type { ReactNode } from 'react';
import { CATEGORIES, type Category } from '@quiz/core/accounts/user';
import { useTranslation } from '../../hooks/useTranslation';
import { Select } from './Select';
import type { SelectProps } from './SelectFace';

export function CategorySelect(props: Omit<SelectProps<Category>, 'label' | 'options'>): ReactNode {
  const t = useTranslation();
  const options = CATEGORIES.map((value) => ({ value, label: `${value} · ${t(`category.${value}`)}` }));
  return <Select icon="car-outline" label={t('field.category')} options={options} {...props} />;
}

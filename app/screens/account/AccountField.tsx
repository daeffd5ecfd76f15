import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { PASSWORD_LENGTH } from '@quiz/core/accounts/schemas';
import type { FieldProps } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import type { ActionForm } from '../../hooks/useActionForm';
import { useTranslation } from '../../hooks/useTranslation';
import type { TextKey } from '../../i18n/translator';

type Input = Omit<FieldProps, 'label'>;

const VERBATIM: Input = { autoCapitalize: 'none', autoCorrect: false };
const NAME: Input = { icon: 'id-card-outline', autoComplete: 'name', autoCapitalize: 'words' };
const USERNAME: Input = { ...VERBATIM, icon: 'person-outline', autoComplete: 'username' };
const CODE: Input = { ...VERBATIM, icon: 'key-outline', autoCapitalize: 'characters', autoComplete: 'off' };
const PASSWORD: Input = {
  ...VERBATIM,
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
};
const NEW_PASSWORD: Input = { ...PASSWORD, autoComplete: 'new-password' };

const KINDS = {
  name: ['field.name', 'rule.name', NAME],
  inviteCode: ['field.inviteCode', 'rule.inviteCode', CODE],
  resetCode: ['field.resetCode', 'rule.required', CODE],
  username: ['field.username', 'rule.required', USERNAME],
  newUsername: ['field.username', 'rule.username', USERNAME],
  password: ['field.password', 'rule.required', PASSWORD],
  currentPassword: ['field.currentPassword', 'rule.required', PASSWORD],
  firstPassword: ['field.password', 'rule.password', NEW_PASSWORD],
  newPassword: ['field.newPassword', 'rule.password', NEW_PASSWORD],
} satisfies Record<string, [label: TextKey, rule: TextKey, Input]>;

interface Props<Values extends FieldValues> {
  form: ActionForm<Values>;
  name: Path<Values>;
  kind: keyof typeof KINDS;
  /** Where the return key goes. Without it, the key sends the form. */
  next?: Path<Values>;
}

export function AccountField<Values extends FieldValues>({ form, name, kind, next }: Props<Values>): ReactNode {
  const t = useTranslation();
  const [label, ruleKey, input] = KINDS[kind];
  const rule = t(ruleKey, PASSWORD_LENGTH);
  const returnKey = next ? form.leadsTo(next) : { onSubmitEditing: form.submit };
  const hint = input === NEW_PASSWORD ? rule : undefined;
  return <FormField control={form.control} label={t(label)} {...{ name, rule, hint }} {...input} {...returnKey} />;
}

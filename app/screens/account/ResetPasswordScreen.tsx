import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PASSWORD_LENGTH, passwordResetSchema, type PasswordReset } from '@quiz/core/accounts/schemas';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { EntryPage } from '../../components/page/EntryPage';
import { useShell } from '../../context/ShellContext';
import { useAction } from '../../hooks/useAction';
import { useActionForm } from '../../hooks/useActionForm';
import { useTranslation } from '../../hooks/useTranslation';
import { CODE_FIELD, NEW_PASSWORD_FIELD, USERNAME_FIELD } from './accountFields';
import { EntryFailure } from './EntryFailure';

export function ResetPasswordScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { account } = useShell();
  const reset = useAction((request: PasswordReset) => account.resetPassword(request));
  const { control, submit, leadsTo } = useActionForm(
    passwordResetSchema,
    { username: '', code: '', password: '' },
    reset,
  );
  return (
    <EntryPage title={t('reset.title')} lead={t('reset.lead')}>
      <FormField
        control={control}
        name="username"
        label={t('field.username')}
        rule={t('rule.required')}
        {...USERNAME_FIELD}
        {...leadsTo('code')}
      />
      <FormField
        control={control}
        name="code"
        label={t('field.resetCode')}
        rule={t('rule.required')}
        {...CODE_FIELD}
        {...leadsTo('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('field.newPassword')}
        rule={t('rule.password', PASSWORD_LENGTH)}
        {...NEW_PASSWORD_FIELD}
        onSubmitEditing={submit}
      />
      <EntryFailure failure={reset.failure} />
      <Button label={t('reset.submit')} busy={reset.busy} onPress={submit} />
      <Button look="link" label={t('signIn.back')} onPress={navigation.goBack} />
    </EntryPage>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { joinSchema, PASSWORD_LENGTH, type JoinRequest } from '@quiz/core/accounts/schemas';
import { Button } from '../../components/Button';
import { CategorySelect } from '../../components/form/CategorySelect';
import { FormField } from '../../components/form/FormField';
import { EntryPage } from '../../components/page/EntryPage';
import { useShell } from '../../context/ShellContext';
import { useAction } from '../../hooks/useAction';
import { useActionForm } from '../../hooks/useActionForm';
import { useTranslation } from '../../hooks/useTranslation';
import { CODE_FIELD, NEW_PASSWORD_FIELD, USERNAME_FIELD } from './accountFields';
import { EntryFailure } from './EntryFailure';

const BLANK: JoinRequest = { code: '', category: 'B', displayName: '', username: '', password: '' };

export function JoinScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { account } = useShell();
  const join = useAction((request: JoinRequest) => account.join(request));
  const { control, submit, leadsTo } = useActionForm(joinSchema, BLANK, join);
  const category = useController({ control, name: 'category' }).field;
  const passwordRule = t('rule.password', PASSWORD_LENGTH);
  return (
    <EntryPage title={t('join.title')} lead={t('join.lead')}>
      <FormField
        control={control}
        name="code"
        label={t('field.inviteCode')}
        rule={t('rule.inviteCode')}
        {...CODE_FIELD}
        {...leadsTo('displayName')}
      />
      <CategorySelect value={category.value} onChange={category.onChange} />
      <FormField
        control={control}
        name="displayName"
        label={t('field.name')}
        rule={t('rule.name')}
        icon="id-card-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...leadsTo('username')}
      />
      <FormField
        control={control}
        name="username"
        label={t('field.username')}
        rule={t('rule.username')}
        {...USERNAME_FIELD}
        {...leadsTo('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('field.password')}
        rule={passwordRule}
        hint={passwordRule}
        {...NEW_PASSWORD_FIELD}
        onSubmitEditing={submit}
      />
      <EntryFailure failure={join.failure} />
      <Button label={t('join.submit')} busy={join.busy} onPress={submit} />
      <Button look="link" label={t('signIn.back')} onPress={navigation.goBack} />
    </EntryPage>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { signInSchema, type SignInRequest } from '@quiz/core/accounts/schemas';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { Notice } from '../../components/Notice';
import { EntryPage } from '../../components/page/EntryPage';
import { useShell } from '../../context/ShellContext';
import { useAction } from '../../hooks/useAction';
import { useActionForm } from '../../hooks/useActionForm';
import { useTranslation } from '../../hooks/useTranslation';
import { PASSWORD_FIELD, USERNAME_FIELD } from './accountFields';
import { EntryFailure } from './EntryFailure';
import { InterfaceLanguageSelect } from './InterfaceLanguageSelect';

export function SignInScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { account, builtInServer } = useShell();
  const lapsed = useStore(account.store, (state) => (state.status === 'signedOut' ? state.lapsedUsername : undefined));
  const signIn = useAction((request: SignInRequest) => account.signIn(request));
  const { control, submit, leadsTo } = useActionForm(signInSchema, { username: lapsed ?? '', password: '' }, signIn);
  return (
    <EntryPage title={t('app.name')} lead={t('signIn.lead')}>
      {lapsed ? <Notice title={t('signIn.lapsed')} detail={t('signIn.lapsedDetail')} /> : null}
      <FormField
        control={control}
        name="username"
        label={t('field.username')}
        rule={t('rule.required')}
        {...USERNAME_FIELD}
        {...leadsTo('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('field.password')}
        rule={t('rule.required')}
        {...PASSWORD_FIELD}
        onSubmitEditing={submit}
      />
      <EntryFailure failure={signIn.failure} />
      <Button label={t('signIn.submit')} iconAfter="arrow-forward" busy={signIn.busy} onPress={submit} />
      <Button look="quiet" label={t('join.title')} onPress={() => navigation.navigate('Join')} />
      <View>
        <Button look="link" label={t('signIn.forgot')} onPress={() => navigation.navigate('ResetPassword')} />
        {builtInServer ? null : (
          <Button look="link" label={t('server.change')} onPress={() => navigation.navigate('ServerAddress')} />
        )}
      </View>
      <InterfaceLanguageSelect />
    </EntryPage>
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { lazily } from '../components/lazily';
import { EntryPage } from '../components/page/EntryPage';
import { DeskProvider } from '../context/DeskContext';
import { useShell } from '../context/ShellContext';
import { useTranslation } from '../hooks/useTranslation';
import { lacksSecureConnection } from '../services/installation';
import { SignedInStack } from './SignedInStack';

const SignedOutStack = lazily(async () => (await import('./SignedOutStack')).SignedOutStack);

export function StageSwitch(): ReactNode {
  const t = useTranslation();
  const shell = useShell();
  const stage = useStore(shell.store);
  if (lacksSecureConnection()) return <EntryPage title={t('insecure.title')} lead={t('insecure.lead')} />;
  switch (stage.name) {
    case 'loading':
      return null;
    case 'signedOut':
      return <SignedOutStack />;
    case 'unreadable':
      return (
        <EntryPage title={t('unreadable.title')} lead={t('unreadable.lead')}>
          <Button label={t('common.retry')} onPress={() => void shell.launch()} />
        </EntryPage>
      );
    case 'signedIn':
      return (
        <DeskProvider key={stage.desk.prefix} desk={stage.desk}>
          <SignedInStack />
        </DeskProvider>
      );
  }
}

import { useState, type ReactNode } from 'react';
import type { School } from '@quiz/core/accounts/replies';
import { ActionConfirmation } from '../../components/ActionConfirmation';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ServerDataState } from '../../components/ServerDataState';
import { useServerAction } from '../../hooks/useServerAction';
import { useServerData } from '../../hooks/useServerData';
import { useTranslation } from '../../hooks/useTranslation';
import { SpelledCode } from './SpelledCode';

export function InviteCodeCard(): ReactNode {
  const t = useTranslation();
  const school = useServerData<School>('/school');
  const replacement = useServerAction((api) => api.call('POST', '/school/invite-code'));
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <AppText kind="section" level={2}>
        {t('field.inviteCode')}
      </AppText>
      <ServerDataState of={school} />
      {school.data ? <SpelledCode code={school.data.inviteCode} /> : null}
      <AppText>{t('invite.lead')}</AppText>
      <Button
        small
        look="quiet"
        icon="refresh-outline"
        label={t('invite.replace')}
        disabled={!school.data || school.offline}
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <ActionConfirmation
          icon="refresh-outline"
          title={t('invite.replaceTitle')}
          message={t('invite.replaceMessage')}
          label={t('invite.confirm')}
          action={replacement}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </Card>
  );
}

import { useState, type ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { Confirmation } from '../Confirmation';
import { FailureNotice } from '../FailureNotice';

export function RemovalButton({ label, removal }: { label: string; removal: Action<void> }): ReactNode {
  const t = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="link" icon="trash-outline" label={label} disabled={!online} onPress={() => setAsking(true)} />
      {asking ? (
        <Confirmation
          icon="trash-outline"
          tone="danger"
          title={label}
          message={t('editor.removeMessage')}
          confirm={{ label: t('common.remove'), busy: removal.busy, onPress: () => void removal.run() }}
          onClose={() => setAsking(false)}
        >
          <FailureNotice failure={removal.failure} />
        </Confirmation>
      ) : null}
    </>
  );
}

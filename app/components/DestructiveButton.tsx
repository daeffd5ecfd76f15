import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';
import { Confirmation } from './Confirmation';
import { FailureNotice } from './FailureNotice';
import type { Action } from '../hooks/useAction';
import { useTranslation } from '../hooks/useTranslation';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  question: string;
  consequence: string;
  action: Action<void>;
}

/** Asks first. The dialog stays open with the reason if the action fails. */
export function DestructiveButton({ question, consequence, action, ...button }: Props): ReactNode {
  const t = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button look="quiet" {...button} onPress={() => setAsking(true)} />
      {asking ? (
        <Confirmation
          icon="trash-outline"
          tone="danger"
          title={question}
          message={consequence}
          confirm={{
            label: button.label,
            busy: action.busy,
            onPress: () => void action.run().then((ok) => ok && close()),
          }}
          other={{ label: t('common.keep'), onPress: close }}
          onClose={close}
        >
          <FailureNotice failure={action.failure} />
        </Confirmation>
      ) : null}
    </>
  );
}

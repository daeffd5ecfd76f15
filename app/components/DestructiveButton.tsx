import { useState, type ComponentProps, type ReactNode } from 'react';
import { ActionConfirmation } from './ActionConfirmation';
import { Button } from './Button';
import type { Action } from '../hooks/useAction';
import { useTranslation } from '../hooks/useTranslation';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  question: string;
  consequence: string;
  action: Action<void>;
}

/** Asks first. */
export function DestructiveButton({ question, consequence, action, ...button }: Props): ReactNode {
  const t = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button look="quiet" {...button} onPress={() => setAsking(true)} />
      {asking ? (
        <ActionConfirmation
          icon="trash-outline"
          tone="danger"
          title={question}
          message={consequence}
          label={button.label}
          action={action}
          other={{ label: t('common.keep'), onPress: close }}
          onClose={close}
        />
      ) : null}
    </>
  );
}

import { useState, type ComponentProps, type ReactNode } from 'react';
import { Confirmation } from './Confirmation';
import { FailureNotice } from './FailureNotice';
import type { Action } from '../hooks/useAction';

interface Props extends Omit<ComponentProps<typeof Confirmation>, 'confirm' | 'children'> {
  /** On the button that runs the action. */
  label: string;
  action: Action<void>;
}

/** Closes once the action has worked, and stays open with the reason if it fails. */
export function ActionConfirmation({ label, action, ...dialog }: Props): ReactNode {
  // The action outlives the dialog, and may still hold the failure of an earlier one.
  const [tried, setTried] = useState(action.busy);
  async function run(): Promise<void> {
    setTried(true);
    if (await action.run()) dialog.onClose();
  }
  return (
    <Confirmation {...dialog} confirm={{ label, busy: action.busy, onPress: () => void run() }}>
      <FailureNotice failure={tried ? action.failure : null} />
    </Confirmation>
  );
}

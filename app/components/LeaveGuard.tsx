import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { useUnloadWarning } from '../hooks/useUnloadWarning';
import { Confirmation } from './Confirmation';

interface Props {
  unsaved: boolean;
  /** Takes over Back, while the screen shows an inner page such as a picker. */
  onBack?: () => void;
}

/** Asks before unsaved work is left. To leave after a save, see `useLeavingAction`. */
export function LeaveGuard({ unsaved, onBack }: Props): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved || onBack !== undefined, ({ data }) => (onBack ? onBack() : setLeaving(data.action)));
  useUnloadWarning(unsaved);
  if (!leaving) return null;
  const stay = (): void => setLeaving(null);
  return (
    <Confirmation
      icon="create-outline"
      tone="danger"
      title={t('leave.title')}
      message={t('leave.message')}
      confirm={{ label: t('leave.confirm'), onPress: () => navigation.dispatch(leaving) }}
      other={{ label: t('leave.stay'), onPress: stay }}
      onClose={stay}
    />
  );
}

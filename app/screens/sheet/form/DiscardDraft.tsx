import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Confirmation } from '../../../components/Confirmation';
import { useDesk } from '../../../context/DeskContext';
import { useTranslation } from '../../../hooks/useTranslation';
import { draftsOf } from '../../../services/sheets/SheetDrafts';

export function DiscardDraft({ draftId }: { draftId: string }): ReactNode {
  const t = useTranslation();
  const desk = useDesk();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);

  function discard(): void {
    navigation.goBack();
    draftsOf(desk).remove(draftId);
  }

  return (
    <>
      <Button look="link" label={t('draft.discard')} onPress={() => setAsking(true)} />
      {asking ? (
        <Confirmation
          tone="danger"
          icon="trash-outline"
          title={t('draft.discardTitle')}
          message={t('draft.discardMessage')}
          confirm={{ label: t('open.discard'), onPress: discard }}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

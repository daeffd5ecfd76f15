import type { ComponentType, ReactNode } from 'react';
import type { SheetDraft } from '@quiz/core/sheets/draft';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/page/Page';
import { useDesk } from '../../../context/DeskContext';
import { useStoreInView } from '../../../hooks/useStoreInView';
import { useTranslation } from '../../../hooks/useTranslation';
import { useRouteParams } from '../../../navigation/useRouteParams';
import { draftsOf } from '../../../services/sheets/SheetDrafts';

export interface DraftProps {
  draft: SheetDraft;
}

/** Shows a page for the draft that the address names. Under another page it stands still, and so slows no tick. */
export function DraftPage({ page: Content }: { page: ComponentType<DraftProps> }): ReactNode {
  const t = useTranslation();
  const { draftId } = useRouteParams<'SheetForm'>();
  const drafts = useStoreInView(draftsOf(useDesk()).store, (state) => state.drafts);
  const draft = drafts?.find(({ id }) => id === draftId);
  if (draft) return <Content draft={draft} />;
  return (
    <Page title={t('sheet.title')}>
      {drafts ? <EmptyState icon="create-outline" message={t('draft.gone')} /> : null}
    </Page>
  );
}

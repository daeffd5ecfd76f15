import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { holdsWork } from '@quiz/core/sheets/draft';
import { AppText } from '../../../components/AppText';
import { BankNotice } from '../../../components/BankNotice';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { columnStyles, PageFrame } from '../../../components/page/PageFrame';
import { keysWithin } from '../../../components/picker/keys';
import { sizes, space } from '../../../constants/theme';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { useSheetForm } from '../../../hooks/useSheetForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeOutcome } from '../../../i18n/describeOutcome';
import { usePreparedPicker } from '../usePreparedPicker';
import { DiscardDraft } from './DiscardDraft';
import { DraftPage, type DraftProps } from './DraftPage';
import { DraftPicker } from './DraftPicker';
import { ExamFields } from './ExamFields';
import { focusIn } from './focusIn';
import { FormNotices } from './FormNotices';
import { ResultFields } from './ResultFields';
import { TickedRows } from './TickedRows';

export function SheetFormScreen(): ReactNode {
  usePreparedPicker();
  return <DraftPage page={FormPage} />;
}

function FormPage({ draft }: DraftProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { wide } = useScreenSize();
  const form = useSheetForm(draft);
  const { entry } = form;
  const draftId = draft.id;
  const picker = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const [refusedAt, setRefusedAt] = useState<object>();
  const [startsInSearch] = useState(wide && entry.studentId !== '');
  const toSearch = (): void => focusIn(picker.current, 'input');
  useEffect(
    () => (startsInSearch ? navigation.addListener('focus', toSearch) : undefined),
    [navigation, startsInSearch],
  );

  async function review(): Promise<void> {
    if (await form.check()) return navigation.navigate('SheetPreview', { draftId });
    setRefusedAt(draft);
    scroller.current?.scrollTo({ y: 0 });
  }

  const notices = (
    <>
      {draft.savedFor && !entry.studentId ? (
        <Notice tone="success" icon="checkmark-circle" title={t('form.savedFor', { name: draft.savedFor })} />
      ) : null}
      <FormNotices form={form} />
      <BankNotice />
    </>
  );
  const fields = <ExamFields form={form} wide={wide} fixedStudent={draft.original?.studentName} />;
  const heading = (
    <AppText kind="section" level={2}>
      {t('form.wrong')}
    </AppText>
  );
  const ending = (
    <>
      <ResultFields form={form} />
      {holdsWork(draft) ? <DiscardDraft draftId={draftId} /> : null}
    </>
  );
  const submit = (
    <>
      {refusedAt === draft ? (
        <AppText role="alert" kind="label" color="danger" centered>
          {t('form.mend')}
        </AppText>
      ) : null}
      <Button
        iconAfter="chevron-forward"
        label={t('form.review', { outcome: describeOutcome(entry.passed, entry.errors, t).label })}
        onPress={() => void review()}
      />
    </>
  );
  const title = t(draft.original ? 'form.correctTitle' : 'sheets.record');

  return (
    <View style={styles.fill} {...keysWithin({ 'Mod+Enter': review })}>
      {wide ? (
        <PageFrame wide title={title}>
          <View style={[columnStyles.column, styles.desk]}>
            <View {...keysWithin({ Enter: toSearch })}>{fields}</View>
            <View style={styles.columns}>
              <View ref={picker} style={styles.half}>
                <DraftPicker draft={draft} autoFocus={startsInSearch && navigation.isFocused()} />
                <AppText kind="note">{t('form.keys')}</AppText>
              </View>
              <View style={styles.half}>
                <ScrollView ref={scroller} contentContainerStyle={styles.sheet}>
                  {notices}
                  {heading}
                  {entry.wrong.length === 0 ? <AppText>{t('form.noneTicked')}</AppText> : null}
                  <TickedRows form={form} />
                  {ending}
                </ScrollView>
                {submit}
              </View>
            </View>
          </View>
        </PageFrame>
      ) : (
        <PageFrame title={title} footer={submit}>
          <ScrollView ref={scroller} contentContainerStyle={[columnStyles.column, styles.page]}>
            {notices}
            {fields}
            {heading}
            <TickedRows form={form} />
            <Button
              look="quiet"
              icon="search-outline"
              label={t('form.add')}
              onPress={() => navigation.navigate('SheetPicker', { draftId })}
            />
            {ending}
          </ScrollView>
        </PageFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { paddingVertical: space.gutter },
  desk: { flex: 1, maxWidth: sizes.wideColumn, paddingVertical: space.gutter, gap: space.gutter },
  columns: { flex: 1, flexDirection: 'row', gap: space.section },
  half: { flex: 1, gap: space.md },
  sheet: { gap: space.md },
});

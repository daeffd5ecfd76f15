import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '@quiz/core/collections';
import { EARLIEST_DAY } from '@quiz/core/sheets/day';
import { CategorySelect } from '../../../components/form/CategorySelect';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Select } from '../../../components/form/Select';
import { space } from '../../../constants/theme';
import { useDesk } from '../../../context/DeskContext';
import type { SheetForm } from '../../../hooks/useSheetForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { focusIn } from './focusIn';

interface Props {
  form: SheetForm;
  /** A sheet that is being corrected stays with its student. */
  fixedStudent?: string;
  wide: boolean;
}

/** Whose exam it was, and when. */
export function ExamFields({ form, fixedStudent, wide }: Props): ReactNode {
  const t = useTranslation();
  const { device } = useDesk();
  const { entry, students, today, change, isFaulty } = form;
  const fields = useRef<View>(null);
  const [beginsHere] = useState(wide && !entry.studentId);
  useEffect(() => (beginsHere ? focusIn(fields.current, 'select') : undefined), [beginsHere]);

  const options = useMemo(() => {
    const byName = groupBy(students, ({ displayName }) => displayName);
    const named = students.map(({ id, displayName, username }) => ({
      value: id,
      label: byName.get(displayName)?.length === 1 ? displayName : `${displayName} (${username})`,
    }));
    return [{ value: '', label: t('form.chooseStudent') }, ...named];
  }, [students, t]);

  function chooseStudent(studentId: string): void {
    const category = students.find(({ id }) => id === studentId)?.category ?? entry.category;
    // An earlier try may have been stored for the other student, under the old id.
    change((now) => ({ ...now, id: device.newId(), studentId, category }));
  }

  return (
    <View ref={fields} style={styles.fields}>
      <View style={wide ? styles.field : styles.whole}>
        <Select
          icon="person-outline"
          label={t('form.student')}
          value={fixedStudent || form.student ? entry.studentId : ''}
          options={fixedStudent ? [{ value: entry.studentId, label: fixedStudent }] : options}
          disabled={Boolean(fixedStudent)}
          error={isFaulty('studentId') ? t('form.studentRule') : undefined}
          onChange={chooseStudent}
        />
      </View>
      <View style={styles.field}>
        <CategorySelect value={entry.category} onChange={(category) => change((now) => ({ ...now, category }))} />
      </View>
      <View style={styles.field}>
        <DateTimeField
          mode="date"
          label={t('form.date')}
          value={entry.date}
          min={EARLIEST_DAY}
          max={today}
          error={isFaulty('date') ? t('form.dateRule') : undefined}
          onChange={(date) => change((now) => ({ ...now, date }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexBasis: '30%', minWidth: 'auto', maxWidth: '100%' },
  whole: { width: '100%' },
});

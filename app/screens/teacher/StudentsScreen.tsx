import { useMemo, useState, type ReactNode } from 'react';
import { groupBy } from '@quiz/core/collections';
import { fold } from '@quiz/core/search/words';
import { BankNotice } from '../../components/BankNotice';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { ListPage } from '../../components/page/ListPage';
import { ServerDataState } from '../../components/ServerDataState';
import { useSheetSummaries, useStudents } from '../../hooks/useSchoolLists';
import { useTranslation } from '../../hooks/useTranslation';
import { DraftNotices } from '../sheet/DraftNotices';
import { usePreparedPicker } from '../sheet/usePreparedPicker';
import { StudentRow } from './StudentRow';

const BETWEEN_NAMES = /[\s'’]+/;

export function StudentsScreen(): ReactNode {
  const t = useTranslation();
  const students = useStudents();
  const sheets = useSheetSummaries().data;
  const [query, setQuery] = useState('');
  const searching = query !== '';
  usePreparedPicker();

  const sheetsByStudent = useMemo(
    () => groupBy(sheets?.filter(({ withdrawn }) => !withdrawn) ?? [], ({ studentId }) => studentId),
    [sheets],
  );
  const names = useMemo(
    () =>
      searching ? students.data?.map(({ displayName, username }) => fold(`${displayName} ${username}`)) : undefined,
    [students.data, searching],
  );
  const wanted = fold(query).split(BETWEEN_NAMES);
  const found = names
    ? students.data?.filter((_, n) => wanted.every((word) => names[n]?.includes(word)))
    : students.data;

  return (
    <ListPage
      title={t('tab.Students')}
      items={found ?? []}
      keyOf={({ id }) => id}
      firstItems={7}
      header={
        <>
          <BankNotice />
          <DraftNotices />
          <Field
            hideLabel
            icon="search-outline"
            label={t('students.search')}
            placeholder={t('students.search')}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            value={query}
            onChangeText={setQuery}
          />
          <ServerDataState of={students} />
        </>
      }
      empty={found && <EmptyState icon="people-outline" message={t(searching ? 'students.nobody' : 'students.none')} />}
      renderItem={(student) => <StudentRow student={student} latestSheet={sheetsByStudent.get(student.id)?.[0]} />}
    />
  );
}

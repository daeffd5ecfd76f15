import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { User } from '@quiz/core/accounts/user';
import { findStudents } from '@quiz/core/search/findStudents';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { cardStyles } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { ListPage } from '../../components/page/ListPage';
import { keysWithin } from '../../components/picker/keys';
import { ServerDataState } from '../../components/ServerDataState';
import { Tappable } from '../../components/Tappable';
import { radii, space } from '../../constants/theme';
import type { ServerData } from '../../hooks/useServerData';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  students: ServerData<User[]>;
  ids: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function StudentChoice({ students, ids, onChange, onClose }: Props): ReactNode {
  const t = useTranslation();
  const [query, setQuery] = useState('');
  const found = useMemo(() => findStudents(students.data ?? [], query), [students.data, query]);
  const ticked = new Set(ids);

  function mark(marked: readonly User[], tick: boolean): void {
    const next = new Set(ids);
    for (const { id } of marked) next[tick ? 'add' : 'delete'](id);
    onChange([...next]);
  }

  const allTicked = found.every(({ id }) => ticked.has(id));
  return (
    <ListPage
      title={t('cards.students')}
      header={
        <>
          <ServerDataState of={students} />
          <Field
            hideLabel
            icon="search-outline"
            label={t('cards.findStudent')}
            placeholder={t('cards.findStudent')}
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          {found.length > 1 ? (
            <Button
              look="link"
              label={t(allTicked ? 'cards.untickAll' : 'cards.tickAll')}
              onPress={() => mark(found, !allTicked)}
            />
          ) : null}
        </>
      }
      items={found}
      keyOf={({ id }) => id}
      renderItem={(student) => (
        <StudentTick
          student={student}
          ticked={ticked.has(student.id)}
          onToggle={() => mark([student], !ticked.has(student.id))}
        />
      )}
      empty={students.data && <EmptyState icon="people-outline" message={t('cards.noStudent')} />}
      footer={
        <Button label={`${t('common.done')} · ${t('cards.studentCount', { count: ids.length })}`} onPress={onClose} />
      }
    />
  );
}

function StudentTick(props: { student: User; ticked: boolean; onToggle: () => void }): ReactNode {
  const { student, ticked, onToggle } = props;
  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      onPress={onToggle}
      style={[cardStyles.card, styles.row]}
      {...keysWithin({ ' ': onToggle })}
    >
      <View style={styles.words}>
        <AppText kind="strong">{student.displayName}</AppText>
        <AppText kind="note">{`${student.category} · ${student.username}`}</AppText>
      </View>
      <Icon name={ticked ? 'checkbox' : 'square-outline'} color={ticked ? 'primary' : 'supporting'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md, borderRadius: radii.row },
  words: { flex: 1 },
});

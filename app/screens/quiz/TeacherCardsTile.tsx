import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Tile } from '../../components/Tile';
import { useServerData } from '../../hooks/useServerData';
import { useTranslation } from '../../hooks/useTranslation';

export function TeacherCardsTile(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const count = useServerData<unknown[]>('/cards').data?.length ?? 0;
  return (
    <Tile
      icon="school-outline"
      title={t('tile.teacherCards')}
      count={count}
      note={t(count > 0 ? 'tile.assigned' : 'tile.noTeacherCards')}
      onPress={() => navigation.navigate('TeacherCards')}
    />
  );
}

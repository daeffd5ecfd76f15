import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { TeacherCard } from '@quiz/core/cards/card';
import { Tile } from '../../components/Tile';
import { useServerData } from '../../hooks/useServerData';
import { useTranslation } from '../../hooks/useTranslation';

export function TeacherCardsTile(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const count = useServerData<TeacherCard[]>('/cards').data?.length;
  return (
    <Tile
      icon="school-outline"
      title={t('tile.teacherCards')}
      count={count}
      note={t(count === 0 ? 'tile.noTeacherCards' : 'tile.assigned')}
      onPress={() => navigation.navigate('TeacherCards')}
    />
  );
}

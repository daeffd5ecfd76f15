import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LessonSummary, ReviewLesson } from '@quiz/core/lessons/lesson';
import { useDesk } from '../context/DeskContext';
import { keepPictures } from '../services/uploads/keepPictures';

/** Whether the device holds this version of the lesson, with all its pictures. */
export function useLessonCached({ id, version }: LessonSummary): boolean {
  const { copies, figures } = useDesk();
  const [cachedVersion, setCachedVersion] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      async function findWholeCopy(): Promise<string | null> {
        const copy = await copies.read<ReviewLesson>(`/lessons/${id}`);
        return copy?.version === version && (await keepPictures(figures, copy.imageKeys)) ? version : null;
      }
      findWholeCopy().then(setCachedVersion, () => setCachedVersion(null));
    }, [copies, figures, id, version]),
  );
  return cachedVersion === version;
}

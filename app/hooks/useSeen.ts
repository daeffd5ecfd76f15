import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { afterPaint } from './useAfterPaint';

/** False until the screen has been drawn in view. Unlike `useAfterPaint`, it waits in a screen that is mounted ahead. */
export function useSeen(): boolean {
  const [seen, setSeen] = useState(false);
  useFocusEffect(useCallback(() => afterPaint(() => setSeen(true)), []));
  return seen;
}

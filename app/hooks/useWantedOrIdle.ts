import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAfterPaint } from './useAfterPaint';

/** Whether to build a screen now. One that is mounted ahead, unseen, is built in slices that hold up no tap. */
export function useWantedOrIdle(): boolean {
  const [wantedAtOnce] = useState(useNavigation().isFocused);
  return useAfterPaint() || wantedAtOnce;
}

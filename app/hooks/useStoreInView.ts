import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Like `useStore`, but a screen that lies under another catches up only when it returns, and so slows no tap. */
export function useStoreInView<State, Slice>(store: StoreApi<State>, select: (state: State) => Slice): Slice {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

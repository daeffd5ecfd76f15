import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Api } from '../services/api/client';
import type { Action } from './useAction';
import { useServerAction } from './useServerAction';

export interface LeavingAction<Input> extends Action<Input> {
  /** The server has accepted it. The page is left only after this is drawn, so that a `LeaveGuard` can stand down. */
  done: boolean;
}

/** A write after which its page has no more to do. */
export function useLeavingAction<Input = void>(
  write: (api: Api, input: Input) => Promise<unknown>,
  pagesBack = 1,
): LeavingAction<Input> {
  const navigation = useNavigation();
  const [done, setDone] = useState(false);
  const action = useServerAction(async (api, input: Input) => {
    await write(api, input);
    setDone(true);
  });
  useEffect(() => {
    // During a slow write, the user may have gone on to another page.
    if (done && navigation.isFocused()) navigation.dispatch(StackActions.pop(pagesBack));
  }, [done, navigation, pagesBack]);
  return { ...action, done };
}

import { useNavigation } from '@react-navigation/native';
import type { Action } from '../../hooks/useAction';
import { useServerAction } from '../../hooks/useServerAction';
import type { Api } from '../../services/api/client';

/** A write after which its page has no more to do. */
export function useLeavingAction<Input = void>(write: (api: Api, input: Input) => Promise<unknown>): Action<Input> {
  const navigation = useNavigation();
  return useServerAction(async (api, input: Input) => {
    await write(api, input);
    if (navigation.isFocused()) navigation.goBack();
  });
}

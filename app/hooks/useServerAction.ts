import { useQueryClient } from '@tanstack/react-query';
import { useDesk } from '../context/DeskContext';
import type { Api } from '../services/api/client';
import { useAction, type Action } from './useAction';
import { LIVE_DATA } from './useServerData';

/** A write to the server. Lists are read again afterwards, even after a refusal, which means that they were stale. */
export function useServerAction<Input = void>(write: (api: Api, input: Input) => Promise<unknown>): Action<Input> {
  const { api } = useDesk();
  const queries = useQueryClient();
  async function refresh(): Promise<void> {
    // A first read that is still on its way would otherwise stand in for the new one.
    await queries.cancelQueries({ queryKey: [LIVE_DATA] });
    await queries.invalidateQueries({ queryKey: [LIVE_DATA] });
  }
  return useAction(async (input: Input) => {
    await write(api, input).catch((error: unknown) => {
      void refresh();
      throw error;
    });
    await refresh();
  });
}

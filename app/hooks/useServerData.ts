import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDesk } from '../context/DeskContext';
import { failureOf, type Failure } from '../services/api/failure';
import { useOnline } from './useOnline';

export const LIVE_DATA = 'live';
const RETRIES = 2;

export interface ServerData<Data> {
  /** The server's reply, or until there is one, the last copy that this user had. */
  data: Data | undefined;
  /** There is nothing to show yet, and no failure either. */
  loading: boolean;
  /** The server cannot be reached: `data` is the last copy, and actions must be disabled. */
  offline: boolean;
  /** A refusal from the server. */
  failure: Failure | null;
  refetch(): void;
}

function isOutage(error: unknown): boolean {
  const failure = failureOf(error);
  return failure.kind !== 'refused' || failure.status >= 500 || failure.status === 429;
}

/** Reads a path whenever the screen comes into view, and keeps the reply on the device for good. */
export function useServerData<Data>(path: string): ServerData<Data> {
  const { copies } = useDesk();
  const online = useOnline();
  const copy = useQuery({
    queryKey: ['copy', path],
    queryFn: () => copies.read<Data>(path),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  const { data, failureReason, error, refetch } = useQuery({
    queryKey: [LIVE_DATA, path],
    queryFn: () => copies.fetch<Data>(path),
    networkMode: 'always',
    retry: (count, reason) => online && count < RETRIES && isOutage(reason),
  });
  const again = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(again);

  const fault = failureReason ?? error;
  const refused = fault !== null && !isOutage(fault);
  const offline = !refused && (fault !== null || !online);
  const shown = refused ? undefined : (data ?? copy.data ?? undefined);
  const loading = shown === undefined && !refused && (!offline || copy.isPending);
  return { data: shown, loading, offline, failure: refused ? failureOf(fault) : null, refetch: again };
}

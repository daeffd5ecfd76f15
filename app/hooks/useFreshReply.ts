import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useDesk } from '../context/DeskContext';
import { failureOf, type Failure } from '../services/api/failure';

export interface FreshReply<Data> {
  data: Data | undefined;
  failure: Failure | null;
  retry(): void;
}

/** One reply for as long as the component lives: never a stored copy, and never replaced under the user's hands. */
export function useFreshReply<Data>(path: string): FreshReply<Data> {
  const { api } = useDesk();
  const { data, error, refetch } = useQuery({
    queryKey: ['fresh', useId(), path],
    queryFn: () => api.call<Data>('GET', path),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return { data, failure: error && failureOf(error), retry: () => void refetch() };
}

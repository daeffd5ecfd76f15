import { useServerData, type ServerData } from './useServerData';

const FIRST_RECORDS = 30;

/** A list that opens as quickly with thousands of records as with ten: its start is read first, then the whole. */
export function useLongList<Item>(path: string): ServerData<Item[]> {
  const startPath = `${path}?limit=${FIRST_RECORDS}`;
  const start = useServerData<Item[]>(startPath);
  const whole = useServerData<Item[]>(start.data?.length === FIRST_RECORDS ? path : startPath);
  return {
    ...start,
    data: whole.data ?? start.data,
    offline: start.offline || whole.offline,
    refetch() {
      start.refetch();
      whole.refetch();
    },
  };
}

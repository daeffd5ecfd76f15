import { useServerData, type ServerData } from './useServerData';

const FIRST_RECORDS = 30;

export interface LongList<Item> extends ServerData<Item[]> {
  /** `data` may be only the start, so only this can say that something is not in the list. */
  whole: ServerData<Item[]>;
}

/** A list that opens as quickly with thousands of records as with ten: its start is read first, then the whole. */
export function useLongList<Item>(path: string): LongList<Item> {
  const startPath = `${path}?limit=${FIRST_RECORDS}`;
  const start = useServerData<Item[]>(startPath);
  const whole = useServerData<Item[]>(start.data?.length === FIRST_RECORDS ? path : startPath);
  return {
    ...start,
    whole,
    data: whole.data ?? start.data,
    offline: start.offline || whole.offline,
    refetch() {
      start.refetch();
      whole.refetch();
    },
  };
}

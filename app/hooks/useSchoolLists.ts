import type { StudentSummary } from '@quiz/core/accounts/replies';
import type { SheetSummary } from '@quiz/core/sheets/sheet';
import { useLongList } from './useLongList';
import type { ServerData } from './useServerData';

export function useStudents(): ServerData<StudentSummary[]> {
  return useLongList<StudentSummary>('/students');
}

/** The school's sheets, newest exam first, the withdrawn included. */
export function useSheetSummaries(): ServerData<SheetSummary[]> {
  return useLongList<SheetSummary>('/sheets/summaries');
}
